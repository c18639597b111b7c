export const UNIT_SYSTEMS = ['imperial', 'metric'] as const;
export type Units = (typeof UNIT_SYSTEMS)[number];

export const WEIGHT_SYMBOLS = { imperial: 'lb', metric: 'kg' } as const;
export const LENGTH_SYMBOLS = { imperial: 'in', metric: 'cm' } as const;

const KILOGRAMS_PER_POUND = 0.4536;
const CENTIMETERS_PER_INCH = 2.54;

/** An unrounded weight or length in the display units. */
export interface Quantity {
  value: number;
  /** True for a converted or estimated value, which is displayed with one decimal. */
  isApproximate: boolean;
}

function convertValue(value: number, from: Units, to: Units, metricFactor: number): Quantity {
  if (from === to) return { value, isApproximate: false };
  return { value: to === 'metric' ? value * metricFactor : value / metricFactor, isApproximate: true };
}

export function convertWeight(value: number, from: Units, to: Units): Quantity {
  return convertValue(value, from, to, KILOGRAMS_PER_POUND);
}

export function convertLength(value: number, from: Units, to: Units): Quantity {
  return convertValue(value, from, to, CENTIMETERS_PER_INCH);
}

export function sumQuantities(quantities: readonly Quantity[]): Quantity {
  return {
    value: quantities.reduce((sum, { value }) => sum + value, 0),
    isApproximate: quantities.some(({ isApproximate }) => isApproximate),
  };
}

/** Returns `latest` minus `first`. */
export function getChange(first: Quantity, latest: Quantity): Quantity {
  return { value: latest.value - first.value, isApproximate: first.isApproximate || latest.isApproximate };
}
