import { forEachInBatches } from '@/lib/async/batches';
import { getDatePart, type LocalDate } from '@/lib/dates/localDates';

import type { Answers, DateOrder, ResolvedRow, SkippedRow, WeightFile } from './types';

export interface ResolvedRows {
  /** Oldest first. */
  rows: ResolvedRow[];
  /** In line order. */
  skippedRows: SkippedRow[];
}

function getDateOrder({ provenDateOrders }: WeightFile, answers: Answers): DateOrder {
  const provenOrder = provenDateOrders.length === 1 ? provenDateOrders[0] : undefined;
  // A file that neither proves an order nor asks for one reads the same in both.
  return provenOrder ?? answers.dateOrder ?? 'dmy';
}

function compareTimes(first: ResolvedRow, second: ResolvedRow): number {
  if (first.recordedAt === second.recordedAt) return 0;
  return first.recordedAt < second.recordedAt ? -1 : 1;
}

/**
 * Applies `answers` where the file settles nothing, and skips the rows dated after `today`. The caller
 * must have the answer to a `dateOrder` question. Without an answer to `unit`, rows keep null units.
 */
export async function resolveRows(
  file: WeightFile,
  answers: Answers,
  today: LocalDate,
): Promise<ResolvedRows> {
  const dateOrder = getDateOrder(file, answers);
  const rows: ResolvedRow[] = [];
  const skippedRows = [...file.skippedRows];

  await forEachInBatches(file.rows, (row) => {
    const { lineNumber, weight, decimalCount, note, isNoteShortened } = row;
    const recordedAt = row.dateReadings[dateOrder];
    if (recordedAt === null) {
      skippedRows.push({ lineNumber, reason: 'invalidDate', text: row.dateText });
    } else if (getDatePart(recordedAt) > today) {
      skippedRows.push({ lineNumber, reason: 'futureDate', text: row.dateText });
    } else {
      const units = row.units ?? answers.units;
      rows.push({ lineNumber, recordedAt, weight, decimalCount, units, note, isNoteShortened });
    }
  });

  return {
    rows: rows.sort(compareTimes),
    skippedRows: skippedRows.sort((first, second) => first.lineNumber - second.lineNumber),
  };
}
