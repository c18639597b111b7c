import { getChange, type Quantity, type Units } from '@/lib/numbers/quantities';

import { getEntryWeight } from './trend';
import type { WeightEntry } from './types';

export interface DiaryRow {
  entry: WeightEntry;
  weight: Quantity;
  /** Since the previous entry, or null for the oldest one. */
  change: Quantity | null;
}

/** `entries` is newest first. */
export function createDiaryRows(entries: readonly WeightEntry[], units: Units): DiaryRow[] {
  return entries.map((entry, index) => {
    const previousEntry = entries[index + 1];
    const weight = getEntryWeight(entry, units);
    const change = previousEntry ? getChange(getEntryWeight(previousEntry, units), weight) : null;
    return { entry, weight, change };
  });
}

export function getFirstLine(note: string): string {
  return note.trim().split(/\r?\n/, 1).join();
}
