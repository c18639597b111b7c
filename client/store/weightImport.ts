import type { QueryRunner } from '@/database/database';
import { insertWeightEntries, selectWeightEntries } from '@/database/repositories/weightEntries';
import { forEachInBatches } from '@/lib/async/batches';
import type { ReportProgress } from '@/lib/async/progress';
import { getDatePart, type DateRange } from '@/lib/dates/localDates';
import type { WeightEntry } from '@/lib/weight/types';
import { partitionDuplicates, type PartitionedRows } from '@/lib/weightImport/duplicates';
import { MAX_FILE_BYTE_COUNT } from '@/lib/weightImport/limits';
import { parseWeightFile, refuseFile, type ParseResult } from '@/lib/weightImport/parseWeightFile';
import { listOpenQuestions, listQuestions } from '@/lib/weightImport/questions';
import { resolveRows } from '@/lib/weightImport/resolveRows';
import type { Answers, ResolvedRow, SkippedRow, WeightFile } from '@/lib/weightImport/types';
import type { FileLocation, PickedDocument } from '@/services/files';

import { createRecordIdentity, getToday } from './environment';
import { commitChange } from './revisions';
import type { Stores } from './stores';

const STAGED_FILE: FileLocation = { directory: 'temporary', fileName: 'weight-import.csv' };

export interface ImportPreview extends PartitionedRows {
  skippedRows: SkippedRow[];
  /** Null if the file has no readable row. */
  range: DateRange | null;
}

/** Reads one byte past the limit at most, because a provider may not have reported the size. */
async function readDocumentBytes(
  { services: { files } }: Stores,
  document: PickedDocument,
): Promise<Uint8Array> {
  try {
    await document.copyTo(STAGED_FILE);
    const reader = await files.openReader(STAGED_FILE);
    return await reader
      .readBytes(0, Math.min(reader.byteCount, MAX_FILE_BYTE_COUNT + 1))
      .finally(() => reader.close());
  } finally {
    // A copy that cannot be deleted is in the cache, and the next import replaces it.
    await Promise.allSettled([files.deleteFile(STAGED_FILE)]);
  }
}

export async function readWeightDocument(
  stores: Stores,
  document: PickedDocument,
  reportProgress?: ReportProgress,
): Promise<ParseResult> {
  if ((document.byteCount ?? 0) > MAX_FILE_BYTE_COUNT) return refuseFile({ reason: 'tooLarge' });
  return parseWeightFile(await readDocumentBytes(stores, document), reportProgress);
}

function getDateRange(rows: ResolvedRow[]): DateRange | null {
  const [first, last] = [rows[0], rows.at(-1)];
  return first && last ? { from: getDatePart(first.recordedAt), to: getDatePart(last.recordedAt) } : null;
}

async function readPreview(
  stores: Stores,
  runner: QueryRunner,
  file: WeightFile,
  answers: Answers,
): Promise<ImportPreview> {
  const { rows, skippedRows } = await resolveRows(file, answers, getToday(stores));
  const range = getDateRange(rows);
  const storedEntries = range === null ? [] : await selectWeightEntries(runner, range);
  return { ...(await partitionDuplicates(rows, storedEntries)), skippedRows, range };
}

/** Null while the date order is open. While only the unit is open, numbers are compared as stored. */
export async function loadImportPreview(
  stores: Stores,
  file: WeightFile,
  answers: Answers,
): Promise<ImportPreview | null> {
  if (listOpenQuestions(listQuestions(file), answers).includes('dateOrder')) return null;
  return stores.database.read((runner) => readPreview(stores, runner, file, answers));
}

async function createEntries(stores: Stores, rows: ResolvedRow[]): Promise<WeightEntry[]> {
  const entries: WeightEntry[] = [];
  await forEachInBatches(rows, ({ lineNumber, recordedAt, weight, units, note }) => {
    if (units === null) throw new Error(`Line ${lineNumber} has no units, and answers.units is null`);
    entries.push({ ...createRecordIdentity(stores), recordedAt, weight, units, note });
  });
  return entries;
}

/**
 * Adds the new rows in one transaction and returns their IDs, which `deleteWeights` takes to undo it.
 * Duplicates are found again inside the transaction, so a repeated call adds nothing.
 */
export async function importWeights(
  stores: Stores,
  file: WeightFile,
  answers: Answers,
  reportProgress?: ReportProgress,
): Promise<string[]> {
  const openQuestions = listOpenQuestions(listQuestions(file), answers);
  if (openQuestions.length > 0) throw new Error(`Unanswered import questions: ${openQuestions.join(', ')}`);

  return commitChange(stores, ['weights'], async (runner) => {
    const { newRows } = await readPreview(stores, runner, file, answers);
    const entries = await createEntries(stores, newRows);
    await insertWeightEntries(runner, entries, (insertedRowCount) =>
      reportProgress?.(insertedRowCount / entries.length),
    );
    return entries.map(({ id }) => id);
  });
}
