import { toChartTime, type ChartPoint } from '@/lib/charts/chartPoints';
import {
  addDays,
  countDaysBetween,
  getDatePart,
  toDayNumber,
  type DateRange,
  type LocalDate,
} from '@/lib/dates/localDates';
import { convertWeight, type Quantity, type Units } from '@/lib/numbers/quantities';

import type { WeightEntry } from './types';

const TREND_TIME_CONSTANT_DAYS = 7;
/** A weigh-in older than this contributes less than 0.02% to the trend. */
const TREND_LOOKBACK_DAY_COUNT = 60;

const RATE_WINDOW_DAY_COUNT = 21;
const MIN_RATE_SAMPLE_COUNT = 4;
const MIN_RATE_SPAN_DAYS = 7;
const DAYS_PER_WEEK = 7;

/** One value for one date, in the display units. */
export interface DailyWeight extends ChartPoint {
  date: LocalDate;
}

export function getEntryWeight(entry: Pick<WeightEntry, 'weight' | 'units'>, units: Units): Quantity {
  return convertWeight(entry.weight, entry.units, units);
}

/** Extends `range` by the earlier days that its trend depends on. */
export function addTrendLookback({ from, to }: DateRange): DateRange {
  return { from: addDays(from, -TREND_LOOKBACK_DAY_COUNT), to };
}

/** The first weigh-in of each date. `entries` is oldest first. */
export function getDailyWeights(entries: readonly WeightEntry[], units: Units): DailyWeight[] {
  const dailyWeights: DailyWeight[] = [];
  for (const entry of entries) {
    const date = getDatePart(entry.recordedAt);
    if (date === dailyWeights.at(-1)?.date) continue;
    dailyWeights.push({
      date,
      time: toChartTime(entry.recordedAt),
      value: getEntryWeight(entry, units).value,
    });
  }
  return dailyWeights;
}

/** An exponential moving average in which a longer gap gives the next weigh-in more influence. */
export function computeTrend(dailyWeights: readonly DailyWeight[]): DailyWeight[] {
  const trend: DailyWeight[] = [];
  for (const daily of dailyWeights) {
    const previous = trend.at(-1) ?? daily;
    const elapsedDays = countDaysBetween(previous.date, daily.date);
    const smoothingFactor = 1 - Math.exp(-elapsedDays / TREND_TIME_CONSTANT_DAYS);
    trend.push({ ...daily, value: previous.value + smoothingFactor * (daily.value - previous.value) });
  }
  return trend;
}

function computeMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/**
 * The least-squares slope, per week, of the 21 days that end on `endDate`. Returns null unless they
 * hold 4 daily weights that span at least 7 days.
 */
export function computeWeeklyRate(dailyWeights: readonly DailyWeight[], endDate: LocalDate): Quantity | null {
  const startDate = addDays(endDate, 1 - RATE_WINDOW_DAY_COUNT);
  const samples = dailyWeights
    .filter(({ date }) => date >= startDate && date <= endDate)
    .map(({ date, value }) => ({ day: toDayNumber(date), value }));
  const days = samples.map(({ day }) => day);
  if (samples.length < MIN_RATE_SAMPLE_COUNT) return null;
  if (Math.max(...days) - Math.min(...days) < MIN_RATE_SPAN_DAYS) return null;

  const meanDay = computeMean(days);
  const meanValue = computeMean(samples.map(({ value }) => value));
  const covariance = computeMean(samples.map(({ day, value }) => (day - meanDay) * (value - meanValue)));
  const variance = computeMean(days.map((day) => (day - meanDay) ** 2));
  return { value: (covariance / variance) * DAYS_PER_WEEK, isApproximate: true };
}
