import { addDays, type DateRange, type LocalDate } from '@/lib/dates/localDates';

import { getLastEntryDate } from './progress';
import type { Program, ProgramLog } from './types';

export const BASELINE_DAY_COUNT = 14;

/** The dates whose weigh-ins belong to the program. `to` precedes `from` while the start date is ahead. */
export function getProgramRange({ program, entries }: ProgramLog, today: LocalDate): DateRange {
  const to = program.status === 'archived' ? (getLastEntryDate(entries) ?? program.startDate) : today;
  return { from: program.startDate, to };
}

/**
 * Returns a program's own `records` of one kind, oldest first, preceded by its baseline: if none is
 * dated on or before the start date, the latest record of that kind in the 14 days up to it.
 */
export async function addBaseline<Entry>(
  { startDate }: Program,
  records: Entry[],
  getDate: (record: Entry) => LocalDate,
  findLatestInRange: (range: DateRange) => Promise<Entry | null>,
): Promise<Entry[]> {
  if (records.some((record) => getDate(record) <= startDate)) return records;
  const baseline = await findLatestInRange({ from: addDays(startDate, -BASELINE_DAY_COUNT), to: startDate });
  return baseline === null ? records : [baseline, ...records];
}
