import type { Quantity } from './quantities';

const MINUS_SIGN = '\u2212';

/** Absorbs binary representation error, so that 1.005 rounds up as its decimal text does. */
const ROUNDING_EPSILON = 1e-7;

/** Rounds half away from zero and never returns negative zero. */
export function roundToDecimals(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  const magnitude = Math.round(Math.abs(value) * factor + ROUNDING_EPSILON) / factor;
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}

/** Returns the number that `formatQuantity` displays. */
export function roundQuantity({ value, isApproximate }: Quantity): number {
  return roundToDecimals(value, isApproximate ? 1 : 2);
}

/** Formats repetitions, seconds or a lifted weight, without trailing zeros: "12", "22.5". */
export function formatCount(value: number): string {
  return String(roundToDecimals(value, 2)).replace('-', MINUS_SIGN);
}

/** Formats a body weight or a length with one or two decimals: "180.0", "14.25". */
export function formatQuantity(quantity: Quantity): string {
  const value = roundQuantity(quantity);
  return Number.isInteger(value) ? `${formatCount(value)}.0` : formatCount(value);
}

/** As `formatQuantity`, with a sign unless the displayed value is zero: "+0.25", "−3.5", "0.0". */
export function formatChange(change: Quantity): string {
  return `${roundQuantity(change) > 0 ? '+' : ''}${formatQuantity(change)}`;
}

/** As `formatCount`, with a sign unless the displayed value is zero: "+7", "−9", "0". */
export function formatCountChange(change: number): string {
  return `${roundToDecimals(change, 2) > 0 ? '+' : ''}${formatCount(change)}`;
}
