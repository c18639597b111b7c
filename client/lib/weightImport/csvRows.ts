import Papa from 'papaparse';

export interface CsvRow {
  /** The line on which the row starts, counted from 1. A quoted cell may continue on later lines. */
  lineNumber: number;
  cells: string[];
  /** True if a stray quotation mark made the row absorb the lines after it. */
  hasUnclosedQuote: boolean;
}

/** papaparse takes one line ending per file, and a file that was edited on two systems has two. */
export function normalizeLineEndings(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}

/** papaparse recognizes a quote only directly after the delimiter, and people type `a, "b, c"`. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  if (!text.includes(`${delimiter} "`)) return text;
  // Each quoted cell is matched whole, so that its content is never taken for a cell boundary.
  const quotedCellPattern = new RegExp(`(^|[\\n${delimiter}]) *((?:"[^"]*"){1,1000})`, 'g');
  return text.replace(quotedCellPattern, '$1$2');
}

function countLineBreaks(cells: string[]): number {
  return cells.join('').split('\n').length - 1;
}

/** Returns the first `maxRowCount` rows, empty ones included. `text` has `\n` line endings. */
export function splitCsvRows(text: string, delimiter: string, maxRowCount: number): CsvRow[] {
  const { data, errors } = Papa.parse<string[]>(removeSpacesBeforeQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
    preview: maxRowCount,
  });
  const quoteErrorIndexes = new Set(errors.filter(({ type }) => type === 'Quotes').map(({ row }) => row));

  let nextLineNumber = 1;
  return data.map((cells, index) => {
    const lineNumber = nextLineNumber;
    const lineBreakCount = countLineBreaks(cells);
    nextLineNumber += 1 + lineBreakCount;
    return { lineNumber, cells, hasUnclosedQuote: lineBreakCount > 0 && quoteErrorIndexes.has(index) };
  });
}
