import type { Units } from '@/lib/numbers/quantities';

import { matchColumns, type Columns } from './columns';
import { splitCsvRows, type CsvRow } from './csvRows';
import { parseHeading } from './headings';
import type { Refusal, Refused } from './types';

const DELIMITERS = [',', ';', '\t', '|'];
const SEARCHED_ROW_COUNT = 50;
const SEARCHED_CHARACTER_COUNT = 32_768;

/** When no row is a header, the row that came closest gives the cause. */
const REFUSAL_PRIORITY = ['severalWeightColumns', 'noWeightColumn', 'noDateColumn'] as const;

export interface Header {
  delimiter: string;
  rowIndex: number;
  columns: Columns;
}

/** Reads a line such as "#Units: kg" above the header. */
function findDeclaredUnits(titleRows: CsvRow[]): Units | null {
  const headings = titleRows.map(({ cells }) => parseHeading(cells.join(' ')));
  return headings.find(({ role }) => role === 'unit')?.units ?? null;
}

/**
 * Finds the first row that names a date and a weight, and with it the delimiter. papaparse's own
 * delimiter detection counts cells, which title rows and decimal commas mislead.
 */
export function findHeader(text: string): { status: 'found'; header: Header } | Refused {
  const refusalReasons = new Set<Refusal['reason']>();

  for (const delimiter of DELIMITERS) {
    const rows = splitCsvRows(text.slice(0, SEARCHED_CHARACTER_COUNT), delimiter, SEARCHED_ROW_COUNT);
    for (const [rowIndex, { cells }] of rows.entries()) {
      const match = matchColumns(cells);
      if (match.status === 'matched') {
        const units = match.columns.units ?? findDeclaredUnits(rows.slice(0, rowIndex));
        return { status: 'found', header: { delimiter, rowIndex, columns: { ...match.columns, units } } };
      }
      refusalReasons.add(match.refusal.reason);
    }
  }

  const reason = REFUSAL_PRIORITY.find((candidate) => refusalReasons.has(candidate)) ?? 'noHeader';
  return { status: 'refused', refusal: { reason } };
}
