import { roundToDecimals } from '@/lib/numbers/numberFormat';
import type { Units } from '@/lib/numbers/quantities';

import { foldText } from './cellText';

const MAX_DECIMAL_COUNT = 2;
/** A gram is 1e-3 kilograms. */
const GRAM_EXPONENT = -3;

const POUND_PATTERN = /^(lbs?|pounds?|libras?)$/;
const KILOGRAM_PATTERN = /^(kgs?|kilos?|kilogram(me|o)?s?)$/;

/** The decimal mark is a dot, a comma or, as written by hand in Spain, an apostrophe. */
const WEIGHT_PATTERN = /^([+-]?\d+)(?:[.,'’](\d*))?(?:e([+-]?\d+))?\s*([a-z]*)\.?$/;
/** "1,234" and "1.234" may be either a decimal or a thousand. */
const THOUSANDS_PATTERN = /^[1-9][.,]\d{3}$/;

export interface WeightCell {
  weight: number;
  decimalCount: number;
  units: Units | null;
}

export function getUnitsOfWord(word: string): Units | null {
  if (KILOGRAM_PATTERN.test(word)) return 'metric';
  return POUND_PATTERN.test(word) ? 'imperial' : null;
}

/** Reads a cell that holds only a unit: "kg", "Lbs.", "(kg)". */
export function parseUnitCell(cell: string): Units | null {
  return getUnitsOfWord(foldText(cell).replace(/[()[\].]/g, ''));
}

/** Reads "81.35", "68,4" or "203.4 lbs". Returns null for any other text. */
export function parseWeightCell(cell: string, isInGrams = false): WeightCell | null {
  const text = foldText(cell);
  const match = WEIGHT_PATTERN.exec(text);
  if (match === null || THOUSANDS_PATTERN.test(text)) return null;

  const fraction = match[2] ?? '';
  const exponent = Number(match[3] ?? 0) + (isInGrams ? GRAM_EXPONENT : 0);
  const unitWord = match[4] ?? '';
  const units = unitWord === '' ? null : getUnitsOfWord(unitWord);
  if (unitWord !== '' && (units === null || isInGrams)) return null;

  return {
    weight: roundToDecimals(Number(`${match[1]}.${fraction}e${exponent}`), MAX_DECIMAL_COUNT),
    decimalCount: Math.min(Math.max(fraction.length - exponent, 0), MAX_DECIMAL_COUNT),
    units,
  };
}
