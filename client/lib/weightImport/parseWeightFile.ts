import type { ReportProgress } from '@/lib/async/progress';

import { normalizeLineEndings, splitCsvRows } from './csvRows';
import { findHeader } from './header';
import { MAX_FILE_BYTE_COUNT, MAX_ROW_COUNT } from './limits';
import { parseTableRows } from './tableRows';
import type { Refusal, Refused, WeightFile } from './types';

export type ParseResult = { status: 'parsed'; file: WeightFile } | Refused;

export function refuseFile(refusal: Refusal): Refused {
  return { status: 'refused', refusal };
}

function decodeUtf8(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

function hasSeveralPeople({ rows }: WeightFile): boolean {
  return new Set(rows.map(({ person }) => person.toLowerCase()).filter((person) => person !== '')).size > 1;
}

/** Reads the weigh-ins of a CSV file. Any content gives a result or a refusal, never an exception. */
export async function parseWeightFile(
  bytes: Uint8Array,
  reportProgress?: ReportProgress,
): Promise<ParseResult> {
  if (bytes.length > MAX_FILE_BYTE_COUNT) return refuseFile({ reason: 'tooLarge' });

  const decodedText = decodeUtf8(bytes);
  if (decodedText === null) return refuseFile({ reason: 'notUtf8' });
  const text = normalizeLineEndings(decodedText);
  if (text.trim() === '') return refuseFile({ reason: 'empty' });

  const search = findHeader(text);
  if (search.status === 'refused') return search;
  const { delimiter, rowIndex } = search.header;

  const allowedRowCount = rowIndex + 1 + MAX_ROW_COUNT;
  const rows = splitCsvRows(text.trimEnd(), delimiter, allowedRowCount + 1);
  if (rows.length > allowedRowCount) return refuseFile({ reason: 'tooManyRows' });

  const brokenRow = rows.find((row) => row.hasUnclosedQuote);
  if (brokenRow) return refuseFile({ reason: 'unclosedQuote', lineNumber: brokenRow.lineNumber });

  const file = await parseTableRows(rows.slice(rowIndex + 1), search.header, reportProgress);
  return hasSeveralPeople(file) ? refuseFile({ reason: 'severalPeople' }) : { status: 'parsed', file };
}
