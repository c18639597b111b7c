import {
  convertLength,
  convertWeight,
  LENGTH_SYMBOLS,
  sumQuantities,
  WEIGHT_SYMBOLS,
  type Quantity,
  type Units,
} from '@/lib/numbers/quantities';

import {
  TAPE_FIELDS,
  type MeasurementField,
  type MeasurementMetric,
  type MeasurementValues,
  type TapeField,
} from './types';

export function getUnitSymbol(metric: MeasurementMetric, units: Units): string {
  return metric === 'weight' ? WEIGHT_SYMBOLS[units] : LENGTH_SYMBOLS[units];
}

export function getFilledTapeFields(values: MeasurementValues): TapeField[] {
  return TAPE_FIELDS.filter((field) => values[field] !== null);
}

function getFieldQuantity(values: MeasurementValues, field: MeasurementField, units: Units): Quantity | null {
  const value = values[field];
  if (value === null) return null;
  return (field === 'weight' ? convertWeight : convertLength)(value, values.units, units);
}

/** The sum of the filled tape fields in `units`, or null if none is filled. */
export function getTotal(values: MeasurementValues, units: Units): Quantity | null {
  const lengths = TAPE_FIELDS.flatMap((field) => getFieldQuantity(values, field, units) ?? []);
  return lengths.length === 0 ? null : sumQuantities(lengths);
}

/** A field's value or the total in `units`, or null if it was not measured. */
export function getQuantity(
  values: MeasurementValues,
  metric: MeasurementMetric,
  units: Units,
): Quantity | null {
  return metric === 'total' ? getTotal(values, units) : getFieldQuantity(values, metric, units);
}
