import { getDatePart, type LocalDate } from '@/lib/dates/localDates';
import { getChange, type Quantity, type Units } from '@/lib/numbers/quantities';

import { getEntryWeight } from './trend';
import type { WeightEntry } from './types';

export interface DatedWeight {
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
