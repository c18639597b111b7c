/** No heading, date or weight is longer, and the bound keeps every pattern match cheap. */
const MAX_CELL_LENGTH = 100;

const NON_ASCII_PATTERN = /[^ -~]/;
const BLANK_PATTERN = /^[-–—]*$/;

/** Folds letter case, accents, full-width forms and no-break spaces, for matching only. */
export function foldText(cell: string): string {
  const text = cell.slice(0, MAX_CELL_LENGTH).toLowerCase();
  if (!NON_ASCII_PATTERN.test(text)) return text;
  return text.normalize('NFKD').replace(/[\u0300-\u036f\u200b-\u200f\ufeff]/g, '');
}

/** Splits "Weight (kg)", "weight_kg" and "weightKg" alike. */
export function splitWords(cell: string): string[] {
  const spacedText = cell.slice(0, MAX_CELL_LENGTH).replace(/([a-z])([A-Z][a-z])/g, '$1 $2');
  return foldText(spacedText).match(/[a-z0-9%]+/g) ?? [];
}

/** Apps write dashes for a value that they did not measure. */
export function isBlankCell(cell: string): boolean {
  return BLANK_PATTERN.test(cell);
}
