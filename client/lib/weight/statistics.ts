import { getDatePart, type LocalDate } from '@/lib/dates/localDates';
import { getChange, type Quantity, type Units } from '@/lib/numbers/quantities';

import type { WeightStatus } from './goal';
import { computeTrend, computeWeeklyRate, getDailyWeights, getEntryWeight } from './trend';
import type { WeightEntry } from './types';

interface DatedWeight {
  date: LocalDate;
  weight: Quantity;
}

export interface WeightStatistics {
  start: DatedWeight;
  latest: DatedWeight;
  lowest: DatedWeight;
  highest: DatedWeight;
  /** `latest` minus `start`, or null with a single entry. */
  change: Quantity | null;
}

/** `entries` is oldest first. Returns null if it is empty. */
export function computeWeightStatistics(
  entries: readonly WeightEntry[],
  units: Units,
): WeightStatistics | null {
  const weights = entries.map((entry) => ({
    date: getDatePart(entry.recordedAt),
    weight: getEntryWeight(entry, units),
  }));
  const start = weights[0];
  const latest = weights.at(-1);
  if (!start || !latest) return null;
  return {
    start,
    latest,
    lowest: weights.reduce((lowest, next) => (next.weight.value < lowest.weight.value ? next : lowest)),
    highest: weights.reduce((highest, next) => (next.weight.value > highest.weight.value ? next : highest)),
    change: weights.length > 1 ? getChange(start.weight, latest.weight) : null,
  };
}

/** `entries` is oldest first and ends with the diary's latest. Returns null if it is empty. */
export function computeWeightStatus(
  entries: readonly WeightEntry[],
  units: Units,
  today: LocalDate,
): WeightStatus | null {
  const dailyWeights = getDailyWeights(entries, units);
  const latestTrend = computeTrend(dailyWeights).at(-1);
  const latestEntry = entries.at(-1);
  if (!latestTrend || !latestEntry) return null;
  return {
    latestDate: latestTrend.date,
    latestWeight: getEntryWeight(latestEntry, units),
    trend: { value: latestTrend.value, isApproximate: true },
    weeklyRate: computeWeeklyRate(dailyWeights, today),
  };
}
