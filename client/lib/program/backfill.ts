import { addDays, type LocalDate } from '@/lib/dates/localDates';

import type { Program, ScheduleDay, WorkoutEntry } from './types';

/** Moves `chosenDate` back, if needed, so that the days before `firstDayIndex` end yesterday at the latest. */
export function getEffectiveStartDate(
  chosenDate: LocalDate,
  firstDayIndex: number,
  today: LocalDate,
): LocalDate {
  if (firstDayIndex === 1) return chosenDate;
  const latestDate = addDays(today, 1 - firstDayIndex);
  return chosenDate < latestDate ? chosenDate : latestDate;
}

/** Marks every workout before `firstDayIndex` as done, one program day per date from the start date. */
export function createBackfilledEntries(
  program: Program,
  days: readonly ScheduleDay[],
  firstDayIndex: number,
  createId: () => string,
): WorkoutEntry[] {
  return days
    .filter(({ dayIndex }) => dayIndex < firstDayIndex)
    .flatMap(({ dayIndex, workouts }) =>
      workouts.map((workoutName, workoutIndex) => ({
        id: createId(),
        programId: program.id,
        dayIndex,
        workoutIndex,
        workoutName,
        status: 'done',
        performedDate: addDays(program.startDate, dayIndex - 1),
        performedTime: null,
        intensity: null,
        difficulty: null,
        session: null,
        note: '',
        isBackfilled: true,
      })),
    );
}
