import Papa from 'papaparse';

import type { CsvRow } from './model';

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

/**
 * papaparse's default pattern misses a formula that contains a line break. Leading apostrophes match
 * too, so that an import can always remove exactly the one that was added.
 */
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

export function renderCsv(rows: CsvRow[]): string {
  return `${BYTE_ORDER_MARK}${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}
