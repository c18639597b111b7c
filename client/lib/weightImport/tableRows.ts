import { forEachInBatches } from '@/lib/async/batches';
import type { ReportProgress } from '@/lib/async/progress';

import type { CalendarReadings } from './calendarDate';
import { isBlankCell } from './cellText';
import { matchColumns, type Columns } from './columns';
import type { CsvRow } from './csvRows';
import { parseDateCell, type DateCell } from './dateCell';
import type { Header } from './header';
import { parseHeading, type Heading } from './headings';
import { selectRowCells, type RowCells } from './rowCells';
import type { DateOrder, ParsedRow, SkippedRow, WeightFile } from './types';
import { parseWeighInRow } from './weighInRow';
import { parseUnitCell } from './weightCell';

/** What the rows read so far mean for the next one. */
interface TableState {
  delimiter: string;
  columns: Columns;
  /** False below the header of another table, such as the activities that follow the weights. */
  isWeightTable: boolean;
  /** The date that applies to the rows below it that give only a time. */
  groupDate: CalendarReadings | null;
  provenDateOrders: Set<DateOrder>;
  /** A file repeats a few measurement names thousands of times. */
  headingsByKind: Map<string, Heading>;
}

/** Applies a further header, or a row of units below a header. Returns false for any other row. */
function applyHeaderRow(state: TableState, row: CsvRow, cells: RowCells): boolean {
  const units = parseUnitCell(cells.weight);
  if (units !== null) {
    state.columns = { ...state.columns, units };
    return true;
  }
  if (parseHeading(cells.date).role === null) return false;

  const match = matchColumns(row.cells);
  if (match.status === 'matched') {
    state.columns = { ...match.columns, units: match.columns.units ?? state.columns.units };
    state.isWeightTable = true;
    return true;
  }
  const isOtherHeader = match.refusal.reason === 'noWeightColumn' && /^\D+$/.test(cells.weight);
  if (isOtherHeader) state.isWeightTable = false;
  return isOtherHeader;
}

/** Records what `dateCell` says about the file, and completes a time with the date of its group. */
function applyDateCell(state: TableState, dateCell: DateCell | null, cells: RowCells): DateCell | null {
  if (dateCell !== null && dateCell.date === null) return { ...dateCell, date: state.groupDate };

  // An unreadable date ends the group, so that the times below it do not get an earlier group's date.
  if (cells.date !== '') state.groupDate = dateCell?.date ?? null;
  if (dateCell?.date?.mdy === null) state.provenDateOrders.add('dmy');
  if (dateCell?.date?.dmy === null) state.provenDateOrders.add('mdy');
  return dateCell;
}

function getKindHeading({ headingsByKind }: TableState, kind: string): Heading {
  const heading = headingsByKind.get(kind) ?? parseHeading(kind);
  headingsByKind.set(kind, heading);
  return heading;
}

function parseTableRow(state: TableState, row: CsvRow): ParsedRow | SkippedRow | null {
  const { columns, delimiter } = state;
  const cells = selectRowCells(row.cells, columns, delimiter);
  const ownDateCell = parseDateCell(cells.date);
  if ((ownDateCell === null && applyHeaderRow(state, row, cells)) || !state.isWeightTable) return null;

  const dateCell = applyDateCell(state, ownDateCell, cells);
  const isUndelimited = row.cells.length === 1 && dateCell === null && /^\s*\d/.test(row.cells[0] ?? '');
  if (isUndelimited || (cells.isMisaligned && !isBlankCell(cells.weight))) {
    return { lineNumber: row.lineNumber, reason: 'misalignedCells', text: row.cells.join(delimiter) };
  }

  const kind = columns.kindIndex === null ? null : getKindHeading(state, cells.kind);
  if (kind !== null && kind.role !== 'weight') return null;
  return parseWeighInRow(row.lineNumber, cells, dateCell, {
    units: kind?.units ?? columns.units,
    isInGrams: columns.isInGrams,
  });
}

/** Reads the rows below `header`. */
export async function parseTableRows(
  csvRows: CsvRow[],
  { delimiter, columns }: Header,
  reportProgress?: ReportProgress,
): Promise<WeightFile> {
  const state: TableState = {
    delimiter,
    columns,
    isWeightTable: true,
    groupDate: null,
    provenDateOrders: new Set(columns.dateOrder === null ? [] : [columns.dateOrder]),
    headingsByKind: new Map(),
  };
  const rows: ParsedRow[] = [];
  const skippedRows: SkippedRow[] = [];

  function collectRow(csvRow: CsvRow): void {
    const row = parseTableRow(state, csvRow);
    if (row === null) return;
    if ('reason' in row) skippedRows.push(row);
    else rows.push(row);
  }

  await forEachInBatches(csvRows, collectRow, reportProgress);
  return { rows, skippedRows, provenDateOrders: [...state.provenDateOrders] };
}
