import { getDatePart, getTimePart, type LocalDateTime, type LocalTime } from '@/lib/dates/localDates';

import type { DayProgress, ScheduledWorkout } from './progress';
import { SESSIONS, type Session, type WorkoutEntry, type WorkoutKey } from './types';
import { DYNAMIX, isRest, REST, REST_OR_DYNAMIX } from './workoutCatalog';

/** The fields of an entry that the user sets. */
export type EntryValues = Omit<WorkoutEntry, 'id' | keyof WorkoutKey> & { performedTime: LocalTime };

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
  const isRated = values.status === 'done' && !isRest(values.workoutName);
  return { ...values, note: values.note.trim(), ...(isRated ? {} : { intensity: null, difficulty: null }) };
}

/** What Workout Log opens with: the stored entry, completed with the defaults that it lacks. */
export function getInitialValues(
  day: DayProgress,
  workout: ScheduledWorkout,
  now: LocalDateTime,
): EntryValues {
  const defaults = getDefaultValues(day, workout, now);
  const { entry } = workout;
  if (!entry) return defaults;
  return {
    ...defaults,
    workoutName: entry.workoutName === REST_OR_DYNAMIX ? REST : entry.workoutName,
    performedDate: entry.performedDate,
    performedTime: entry.performedTime ?? defaults.performedTime,
    intensity: entry.intensity ?? defaults.intensity,
    difficulty: entry.difficulty,
    note: entry.note,
  };
}

/** Both choices of "Rest or Dynamix" count as the scheduled workout. */
export function isSubstitute(workoutName: string, scheduledName: string): boolean {
  if (scheduledName === REST_OR_DYNAMIX && (workoutName === REST || workoutName === DYNAMIX)) return false;
  return workoutName !== scheduledName;
}
