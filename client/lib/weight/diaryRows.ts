import type { LocalDate } from '@/lib/dates/localDates';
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

/** `key` is the first date of the month. `rows` is newest first, and so are the months. */
export function groupRowsByMonth(rows: readonly DiaryRow[]): { key: LocalDate; data: DiaryRow[] }[] {
  const months: { key: LocalDate; data: DiaryRow[] }[] = [];
  for (const row of rows) {
    const key = `${row.entry.recordedAt.slice(0, 7)}-01`;
    const month = months.at(-1);
    if (month?.key === key) month.data.push(row);
    else months.push({ key, data: [row] });
  }
  return months;
}
