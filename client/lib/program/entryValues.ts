import { getDatePart, getTimePart, type LocalDateTime } from '@/lib/dates/localDates';

import type { DayProgress, ScheduledWorkout } from './progress';
import { SESSIONS, type Session, type WorkoutEntry, type WorkoutKey } from './types';
import { REST, REST_OR_DYNAMIX } from './workoutCatalog';

/** The fields of an entry that the user sets. */
export type EntryValues = Omit<WorkoutEntry, 'id' | keyof WorkoutKey>;

/** The logged session, or by default AM then PM on a two-workout day. Other days have no session. */
export function getSession(day: DayProgress, { key, entry }: ScheduledWorkout): Session | null {
  if (entry && !entry.isBackfilled) return entry.session;
  return day.workouts.length > 1 ? (SESSIONS[key.workoutIndex] ?? null) : null;
}

export function getDefaultValues(
  day: DayProgress,
  workout: ScheduledWorkout,
  now: LocalDateTime,
): EntryValues {
  return {
    workoutName: workout.scheduledName === REST_OR_DYNAMIX ? REST : workout.scheduledName,
    status: 'done',
    performedDate: getDatePart(now),
    performedTime: getTimePart(now),
    intensity: 'normal',
    difficulty: null,
    session: getSession(day, workout),
    note: '',
    isBackfilled: false,
  };
}

/** Drops the ratings from an entry that has nothing to rate: a skipped workout, or rest. */
export function normalizeValues(values: EntryValues): EntryValues {
  const isRated = values.status === 'done' && values.workoutName !== REST;
  return { ...values, note: values.note.trim(), ...(isRated ? {} : { intensity: null, difficulty: null }) };
}
