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
