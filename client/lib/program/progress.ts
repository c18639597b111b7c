import type { DateRange, LocalDate } from '@/lib/dates/localDates';

import type { ProgramLog, ProgramStatus, WorkoutEntry, WorkoutKey } from './types';
import { isRest } from './workoutCatalog';

/** `partial` is a two-workout day with one entry, or with one workout done and the other skipped. */
export type DayState = 'pending' | 'next' | 'partial' | 'done' | 'skipped';

export interface ScheduledWorkout {
  key: WorkoutKey;
  scheduledName: string;
  entry: WorkoutEntry | null;
}

export interface DayProgress {
  dayIndex: number;
  workouts: ScheduledWorkout[];
  state: DayState;
}

export interface ProgramProgress {
  days: DayProgress[];
  /** The lowest day with a workout that is neither done nor skipped. Null once there is none. */
  nextDay: DayProgress | null;
  /** The first workout of `nextDay` without an entry. */
  nextWorkout: ScheduledWorkout | null;
  doneDayCount: number;
  skippedDayCount: number;
  percent: number;
  /** Done workouts, leaving out days spent resting. */
  workoutCount: number;
  lastWorkoutDate: LocalDate | null;
}

export function getOpenWorkouts(workouts: readonly ScheduledWorkout[]): ScheduledWorkout[] {
  return workouts.filter(({ entry }) => entry === null);
}

function getLoggedState(workouts: readonly ScheduledWorkout[]): Exclude<DayState, 'next'> {
  if (workouts.every(({ entry }) => entry === null)) return 'pending';
  if (workouts.every(({ entry }) => entry?.status === 'done')) return 'done';
  if (workouts.every(({ entry }) => entry?.status === 'skipped')) return 'skipped';
  return 'partial';
}

function getDays({ program, days, entries }: ProgramLog): DayProgress[] {
  const entriesByKey = new Map(entries.map((entry) => [`${entry.dayIndex}/${entry.workoutIndex}`, entry]));
  return days.map(({ dayIndex, workouts: scheduledNames }) => {
    const workouts = scheduledNames.map((scheduledName, workoutIndex) => ({
      key: { programId: program.id, dayIndex, workoutIndex },
      scheduledName,
      entry: entriesByKey.get(`${dayIndex}/${workoutIndex}`) ?? null,
    }));
    return { dayIndex, workouts, state: getLoggedState(workouts) };
  });
}

export function getLastEntryDate(entries: readonly WorkoutEntry[]): LocalDate | null {
  return (
    entries
      .map(({ performedDate }) => performedDate)
      .sort()
      .at(-1) ?? null
  );
}

export function getProgress(log: ProgramLog): ProgramProgress {
  const days = getDays(log);
  const nextDay = days.find(({ workouts }) => getOpenWorkouts(workouts).length > 0) ?? null;
  if (nextDay?.state === 'pending') nextDay.state = 'next';

  const doneDayCount = days.filter(({ state }) => state === 'done').length;
  const trainedEntries = log.entries.filter(
    ({ status, workoutName }) => status === 'done' && !isRest(workoutName),
  );
  return {
    days,
    nextDay,
    nextWorkout: getOpenWorkouts(nextDay?.workouts ?? [])[0] ?? null,
    doneDayCount,
    skippedDayCount: days.filter(({ state }) => state === 'skipped').length,
    percent: Math.round((100 * doneDayCount) / days.length),
    workoutCount: trainedEntries.length,
    lastWorkoutDate: getLastEntryDate(trainedEntries),
  };
}

/** The status of a program that is not archived. */
export function deriveStatus(log: ProgramLog): Exclude<ProgramStatus, 'archived'> {
  return getProgress(log).nextDay === null ? 'completed' : 'active';
}

/** From the start date, or an entry that precedes it, to the last entry. */
export function getLoggedRange({ program, entries }: ProgramLog): DateRange {
  const [firstDate = program.startDate] = entries.map(({ performedDate }) => performedDate).sort();
  return {
    from: firstDate < program.startDate ? firstDate : program.startDate,
    to: getLastEntryDate(entries) ?? program.startDate,
  };
}
