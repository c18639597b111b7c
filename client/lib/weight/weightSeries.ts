import { toChartTime, type ChartPoint } from '@/lib/charts/chartPoints';
import type { LocalDate } from '@/lib/dates/localDates';
import type { Units } from '@/lib/numbers/quantities';

import { computeTrend, getDailyWeights, getEntryWeight } from './trend';
import type { WeightEntry } from './types';

export interface WeightPoint extends ChartPoint {
  entry: WeightEntry;
}

export interface WeightSeries {
  points: WeightPoint[];
  trend: ChartPoint[];
}

/** `entries` is oldest first. Those before `startDate` contribute to the trend and are not drawn. */
export function createWeightSeries(
  entries: readonly WeightEntry[],
  units: Units,
  startDate: LocalDate,
): WeightSeries {
  return {
    points: entries
      .filter(({ recordedAt }) => recordedAt >= startDate)
      .map((entry) => ({
        time: toChartTime(entry.recordedAt),
        value: getEntryWeight(entry, units).value,
        entry,
      })),
    trend: computeTrend(getDailyWeights(entries, units)).filter(({ date }) => date >= startDate),
  };
}
