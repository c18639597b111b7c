import type { Columns } from './columns';

/** The trimmed cells of one row, by meaning. A cell that the row lacks is empty. */
export interface RowCells {
  date: string;
  time: string;
  weight: string;
  unit: string;
  note: string;
  kind: string;
  person: string;
  /** True if the cells do not line up with the header, so that none of them can be trusted. */
  isMisaligned: boolean;
}

function getCell(cells: string[], index: number | null): string {
  return index === null ? '' : (cells[index]?.trim() ?? '');
}

/** Detects `68,4` typed without quotes in a comma-separated file, which would read as 68. */
function hasSplitDecimal(cells: string[], { weightIndex, noteIndex, count }: Columns): boolean {
  const nextIndex = weightIndex + 1;
  return (
    (nextIndex === noteIndex || cells.length > count) &&
    /^\d+$/.test(getCell(cells, weightIndex)) &&
    /^\d{1,2}$/.test(cells[nextIndex] ?? '')
  );
}

export function selectRowCells(cells: string[], columns: Columns, delimiter: string): RowCells {
  const hasExtraCells = cells.length > columns.count && cells.slice(columns.count).join('').trim() !== '';
  // A typed note often contains the delimiter. In the last column, the extra cells can only be its rest.
  const hasSplitNote = hasExtraCells && columns.noteIndex === columns.count - 1;

  return {
    date: getCell(cells, columns.dateIndex),
    time: getCell(cells, columns.timeIndex),
    weight: getCell(cells, columns.weightIndex),
    unit: getCell(cells, columns.unitIndex),
    note: hasSplitNote
      ? cells
          .slice(columns.count - 1)
          .join(delimiter)
          .trim()
      : getCell(cells, columns.noteIndex),
    kind: getCell(cells, columns.kindIndex),
    person: getCell(cells, columns.personIndex),
    isMisaligned: (hasExtraCells && !hasSplitNote) || (delimiter === ',' && hasSplitDecimal(cells, columns)),
  };
}
