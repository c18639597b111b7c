import { MAX_NUMERIC_VALUE } from '@/constants/limits';

import { foldText, isBlankCell } from './cellText';
import { parseClockTime } from './clockTime';
import type { Columns } from './columns';
import { toDateReadings, type DateCell } from './dateCell';
import { parseNoteCell } from './noteCell';
import type { RowCells } from './rowCells';
import type { ParsedRow, SkippedRow } from './types';
import { parseUnitCell, parseWeightCell } from './weightCell';

/** Returns null if the row holds no weight. The unit nearest to the number overrides the column's. */
export function parseWeighInRow(
  lineNumber: number,
  cells: RowCells,
  dateCell: DateCell | null,
  column: Pick<Columns, 'units' | 'isInGrams'>,
): ParsedRow | SkippedRow | null {
  if (isBlankCell(cells.weight)) return null;

  const weightCell = parseWeightCell(cells.weight, column.isInGrams);
  if (weightCell === null) return { lineNumber, reason: 'invalidWeight', text: cells.weight };
  const { weight, decimalCount } = weightCell;
  if (weight === 0) return null;

  if (cells.date === '') return { lineNumber, reason: 'missingDate', text: '' };
  if (!dateCell?.date) return { lineNumber, reason: 'invalidDate', text: cells.date };

  // A timestamp with a zone is complete. Any other date takes its time from the time column.
  const usesTimeColumn = !isBlankCell(cells.time) && !dateCell.clockTime?.offset;
  const clockTime = usesTimeColumn ? parseClockTime(foldText(cells.time)) : dateCell.clockTime;
  if (usesTimeColumn && clockTime === null) return { lineNumber, reason: 'invalidTime', text: cells.time };

  if (weight < 0 || weight > MAX_NUMERIC_VALUE) {
    return { lineNumber, reason: 'weightOutOfRange', text: cells.weight };
  }

  const rowUnits = isBlankCell(cells.unit) ? undefined : parseUnitCell(cells.unit);
  if (rowUnits === null) return { lineNumber, reason: 'invalidUnit', text: cells.unit };

  const { note, isNoteShortened } = parseNoteCell(cells.note);
  return {
    lineNumber,
    dateText: cells.date,
    dateReadings: toDateReadings(dateCell.date, clockTime),
    weight,
    decimalCount,
    units: weightCell.units ?? rowUnits ?? column.units,
    note,
    isNoteShortened,
    person: cells.person,
  };
}
