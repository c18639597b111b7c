import type { Instant, LocalDate } from '@/lib/dates/localDates';
import type { Units } from '@/lib/numbers/quantities';
import type { WorkoutKey } from '@/lib/program/types';

export interface Exercise {
  id: string;
  workoutName: string;
  name: string;
  isWeighted: boolean;
  setCount: number;
  sortIndex: number;
  /** Removing an exercise hides it, so that its results survive. */
  isHidden: boolean;
}

/** One logged or skipped worksheet set. */
export interface SetResult extends WorkoutKey {
  exerciseId: string;
  /** Starts at 0. */
  setIndex: number;
  date: LocalDate;
  /** Null for a skipped set. */
  reps: number | null;
  /** Null for a skipped or unweighted set. */
  weight: number | null;
  units: Units;
  createdAt: Instant;
}

/** The fields of an exercise that the user edits. */
export type ExerciseValues = Pick<Exercise, 'name' | 'isWeighted' | 'setCount'>;

export interface SetValues {
  reps: number;
  weight: number | null;
  units: Units;
}

/** A set that was not skipped. */
export type CompletedSet = SetResult & SetValues;

/** A position in the order of results: by `date`, then by `createdAt`. */
export type ResultTimestamp = Pick<SetResult, 'date' | 'createdAt'>;

/** Completed sets that share a workout key, in set order. */
export interface SetSession {
  id: string;
  date: LocalDate;
  sets: CompletedSet[];
}

export interface ExerciseResult {
  exercise: Exercise;
  result: CompletedSet;
}

/** One workout's results, and the earlier results that they are prefilled from and compared with. */
export interface Worksheet {
  /** In list order, hidden ones included. */
  exercises: Exercise[];
  results: SetResult[];
  /** The latest earlier sets of each exercise, newest first. */
  earlierSets: CompletedSet[];
  /** The best earlier set of each exercise in each unit system. */
  earlierBestSets: CompletedSet[];
}

export interface ExerciseHistory {
  exercise: Exercise;
  /** Newest first. */
  sessions: SetSession[];
  hasMore: boolean;
  /** The latest sessions, newest first, however many `sessions` holds. */
  chartSessions: SetSession[];
  first: CompletedSet | null;
  /** The earliest set that no other beats. Null when that is `first`. */
  personalBest: CompletedSet | null;
}
