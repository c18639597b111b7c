import { MAX_WEIGHT_NOTE_LENGTH } from '@/constants/limits';

/** Apps write hyphens for an empty note. */
const PLACEHOLDER_PATTERN = /^-*$/;
/** Exports put an apostrophe before text that a spreadsheet would run as a formula. */
const FORMULA_ESCAPE_PATTERN = /^'(?='*[=+\-@\t\n])/;
/** Every control character but tab and line feed. SQLite ends a text value at NUL. */
const CONTROL_CHARACTER_PATTERN = /[\u0000-\u0008\u000b-\u001f]/g;
const TRAILING_HIGH_SURROGATE_PATTERN = /[\ud800-\udbff]$/;

export function parseNoteCell(cell: string): { note: string; isNoteShortened: boolean } {
  if (PLACEHOLDER_PATTERN.test(cell)) return { note: '', isNoteShortened: false };

  const note = cell.replace(FORMULA_ESCAPE_PATTERN, '').replace(CONTROL_CHARACTER_PATTERN, '').normalize();
  if (note.length <= MAX_WEIGHT_NOTE_LENGTH) return { note, isNoteShortened: false };

  const prefix = note.slice(0, MAX_WEIGHT_NOTE_LENGTH - 1).replace(TRAILING_HIGH_SURROGATE_PATTERN, '');
  return { note: `${prefix}…`, isNoteShortened: true };
}
