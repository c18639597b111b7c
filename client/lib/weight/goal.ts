import { countDaysBetween, addDays, type LocalDate } from '@/lib/dates/localDates';
import { roundQuantity } from '@/lib/numbers/numberFormat';
import { getChange, type Quantity, type Units } from '@/lib/numbers/quantities';

import { getEntryWeight } from './trend';
import type { WeightEntry, WeightGoal } from './types';

const MAX_FORECAST_DAY_COUNT = 365;
const MAX_WEIGH_IN_AGE_DAYS = 14;

/** Where the diary stands after its latest entry, in the display units. */
export interface WeightStatus {
  latestDate: LocalDate;
  latestWeight: Quantity;
  trend: Quantity;
  weeklyRate: Quantity | null;
}

export type GoalProgress = { status: 'reached' } | { status: 'pending'; expectedDate: LocalDate | null };

export function createGoal(weight: number, units: Units, latestEntry: WeightEntry): WeightGoal {
  return { weight, units, direction: weight > getEntryWeight(latestEntry, units).value ? 'up' : 'down' };
}

/** A change that is displayed as 0.0 has no direction. */
export function isTowardGoal(change: Quantity, { direction }: WeightGoal): boolean {
  return direction === 'down' ? roundQuantity(change) < 0 : roundQuantity(change) > 0;
}

function forecastGoalDate(
  goal: WeightGoal,
  { latestDate, trend, weeklyRate }: WeightStatus,
  units: Units,
  today: LocalDate,
): LocalDate | null {
  const weighInAgeDays = countDaysBetween(latestDate, today);
  if (!weeklyRate || !isTowardGoal(weeklyRate, goal) || weighInAgeDays > MAX_WEIGH_IN_AGE_DAYS) return null;

  const weekCount = (getEntryWeight(goal, units).value - trend.value) / weeklyRate.value;
  const remainingDayCount = Math.max(Math.round(weekCount * 7) - weighInAgeDays, 1);
  return remainingDayCount <= MAX_FORECAST_DAY_COUNT ? addDays(today, remainingDayCount) : null;
}

/** The goal is reached when the latest weigh-in is at it or past it. */
export function getGoalProgress(
  goal: WeightGoal,
  status: WeightStatus,
  units: Units,
  today: LocalDate,
): GoalProgress {
  const remainingChange = getChange(status.latestWeight, getEntryWeight(goal, units));
  if (!isTowardGoal(remainingChange, goal)) return { status: 'reached' };
  return { status: 'pending', expectedDate: forecastGoalDate(goal, status, units, today) };
}
