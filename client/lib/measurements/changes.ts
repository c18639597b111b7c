import type { LocalDate } from '@/lib/dates/localDates';
import { getChange, type Quantity, type Units } from '@/lib/numbers/quantities';

import { getFilledTapeFields, getQuantity } from './totals';
import type { MeasurementDay, MeasurementField, MeasurementMetric, TapeField } from './types';

// Every `days` parameter in this module is ordered oldest first.

export interface Reading {
  date: LocalDate;
  quantity: Quantity;
}

export interface MeasurementChange {
  first: Reading;
  latest: Reading;
  /** `latest` minus `first`. */
  change: Quantity;
}

export interface OverallChange extends MeasurementChange {
  /** The tape fields that both totals add up. */
  fields: TapeField[];
}

interface DayGroup {
  fields: TapeField[];
  days: MeasurementDay[];
}

export interface DayPair {
  day: MeasurementDay;
  /** The latest earlier day with the same tape fields. */
  previousDay: MeasurementDay | null;
}

/** Only the totals of days with equal keys are comparable. */
function getTapeFieldsKey(day: MeasurementDay): string {
  return getFilledTapeFields(day).join();
}

/** The values of `metric`, leaving out the days without one. */
export function getReadings(
  days: readonly MeasurementDay[],
  metric: MeasurementMetric,
  units: Units,
): Reading[] {
  return days.flatMap((day) => {
    const quantity = getQuantity(day, metric, units);
    return quantity === null ? [] : [{ date: day.date, quantity }];
  });
}

/** The change from the first to the last of `readings`, or null if there are fewer than two. */
export function getReadingsChange(readings: readonly Reading[]): MeasurementChange | null {
  const [first] = readings;
  const latest = readings.at(-1);
  if (!first || !latest || first === latest) return null;
  return { first, latest, change: getChange(first.quantity, latest.quantity) };
}

/** The change of the weight or of one tape field, or null if fewer than two days have it. */
export function getFieldChange(
  days: readonly MeasurementDay[],
  field: MeasurementField,
  units: Units,
): MeasurementChange | null {
  return getReadingsChange(getReadings(days, field, units));
}

/** Groups the days that have a total by their tape fields. The group with the most recent day is first. */
function groupByTapeFields(days: readonly MeasurementDay[]): DayGroup[] {
  const groups = new Map<string, DayGroup>();
  for (const day of days) {
    const fields = getFilledTapeFields(day);
    if (fields.length === 0) continue;
    const key = getTapeFieldsKey(day);
    const group = groups.get(key) ?? { fields, days: [] };
    group.days.push(day);
    // Deleting first moves the key to the end of the map's order.
    groups.delete(key);
    groups.set(key, group);
  }
  return [...groups.values()].reverse();
}

/** Among the groups of two or more days, the one with the most fields, then the most recent. */
function findOverallGroup(days: readonly MeasurementDay[]): DayGroup | null {
  const groups = groupByTapeFields(days).filter((group) => group.days.length >= 2);
  const maxFieldCount = Math.max(...groups.map(({ fields }) => fields.length));
  return groups.find(({ fields }) => fields.length === maxFieldCount) ?? null;
}

/** The change of the total, or null if no two days have the same tape fields. */
export function getOverallChange(days: readonly MeasurementDay[], units: Units): OverallChange | null {
  const group = findOverallGroup(days);
  if (!group) return null;
  const change = getReadingsChange(getReadings(group.days, 'total', units));
  return change && { ...change, fields: group.fields };
}

/** The days whose totals a chart can join: those of the overall change, or else the latest with a total. */
export function findComparableDays(days: readonly MeasurementDay[]): DayGroup | null {
  return findOverallGroup(days) ?? groupByTapeFields(days)[0] ?? null;
}

export function pairWithPreviousDays(days: readonly MeasurementDay[]): DayPair[] {
  const latestDays = new Map<string, MeasurementDay>();
  return days.map((day) => {
    const key = getTapeFieldsKey(day);
    const previousDay = latestDays.get(key) ?? null;
    latestDays.set(key, day);
    return { day, previousDay };
  });
}

/** `to` minus `from`. Null if either lacks `metric`, or if their totals add up different fields. */
export function getDifference(
  from: MeasurementDay,
  to: MeasurementDay,
  metric: MeasurementMetric,
  units: Units,
): Quantity | null {
  if (metric === 'total' && getTapeFieldsKey(from) !== getTapeFieldsKey(to)) return null;
  return getReadingsChange(getReadings([from, to], metric, units))?.change ?? null;
}
