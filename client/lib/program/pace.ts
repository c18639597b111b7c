import { addDays, type LocalDate } from '@/lib/dates/localDates';

import { getOpenWorkouts, type ProgramProgress } from './progress';

/** True when the user finished a program day today and has not begun the next one. */
export function hasTrainedToday({ days, nextDay }: ProgramProgress, today: LocalDate): boolean {
  if (nextDay?.state === 'partial') return false;
  return days.some(({ workouts }) =>
    workouts.some(({ entry }) => entry?.status === 'done' && entry.performedDate === today),
  );
}

/** The date of the last program day, at one program day per calendar day. Null once no day is open. */
export function getFinishDate(
  progress: ProgramProgress,
  startDate: LocalDate,
  today: LocalDate,
): LocalDate | null {
  const openDayCount = progress.days.filter(({ workouts }) => getOpenWorkouts(workouts).length > 0).length;
  if (openDayCount === 0) return null;
  const firstFreeDate = hasTrainedToday(progress, today) ? addDays(today, 1) : today;
  return addDays(startDate > firstFreeDate ? startDate : firstFreeDate, openDayCount - 1);
}
