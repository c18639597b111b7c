import type { Units } from '@/lib/numbers/quantities';

import { parseHeading, type ColumnRole, type Heading } from './headings';
import type { DateOrder, Refused } from './types';

const MAX_COLUMN_COUNT = 300;

/** Cell indexes. An optional column that the file lacks is null. */
export interface Columns {
  count: number;
  dateIndex: number;
  timeIndex: number | null;
  weightIndex: number;
  /** True if the weight column holds grams, which are read as kilograms. */
  isInGrams: boolean;
  unitIndex: number | null;
  noteIndex: number | null;
  /** Set when each row names who was weighed, as a family's scale does. */
  personIndex: number | null;
  /** Set when each row names its own measurement, and only some rows are body weights. */
  kindIndex: number | null;
  units: Units | null;
  dateOrder: DateOrder | null;
}

/** Returns the first column that has the earliest of `roles`. */
function findIndex(headings: Heading[], ...roles: ColumnRole[]): number | null {
  const indexes = roles.map((role) => headings.findIndex((heading) => heading.role === role));
  return indexes.find((index) => index >= 0) ?? null;
}

function findWeightColumn(headings: Heading[]): Pick<Columns, 'weightIndex' | 'kindIndex'> | null {
  // In a lifting log, the weight beside the repetitions is the one on the bar.
  if (findIndex(headings, 'repetitions') !== null) return null;

  const weightIndex = findIndex(headings, 'weight', 'weightInGrams', 'unitAsWeight');
  if (weightIndex !== null) return { weightIndex, kindIndex: null };

  const kindIndex = findIndex(headings, 'measurementKind');
  const valueIndex = findIndex(headings, 'measurementValue');
  return kindIndex === null || valueIndex === null ? null : { weightIndex: valueIndex, kindIndex };
}

/** One weight in two units is fine. Two columns in one unit are two people or two tables. */
function hasSeveralWeightColumns(headings: Heading[]): boolean {
  const weightUnits = headings.filter(({ role }) => role === 'weight').map(({ units }) => units);
  return new Set(weightUnits).size < weightUnits.length;
}

/** Reads `cells` as a header row. */
export function matchColumns(cells: string[]): { status: 'matched'; columns: Columns } | Refused {
  const headings = cells.slice(0, MAX_COLUMN_COUNT).map(parseHeading);
  const dateIndex = findIndex(headings, 'date', 'day', 'time');
  const weightColumn = findWeightColumn(headings);

  if (dateIndex === null) {
    return { status: 'refused', refusal: { reason: weightColumn === null ? 'noHeader' : 'noDateColumn' } };
  }
  if (weightColumn === null) return { status: 'refused', refusal: { reason: 'noWeightColumn' } };
  if (hasSeveralWeightColumns(headings)) {
    return { status: 'refused', refusal: { reason: 'severalWeightColumns' } };
  }

  const timeIndex = findIndex(headings, 'time');
  const weightHeading = headings[weightColumn.weightIndex];
  const isInGrams = weightHeading?.role === 'weightInGrams';
  return {
    status: 'matched',
    columns: {
      ...weightColumn,
      count: cells.length,
      dateIndex,
      timeIndex: timeIndex === dateIndex ? null : timeIndex,
      unitIndex: findIndex(headings, 'unit'),
      noteIndex: findIndex(headings, 'note'),
      personIndex: findIndex(headings, 'person'),
      isInGrams,
      units: isInGrams ? 'metric' : (weightHeading?.units ?? null),
      dateOrder: headings[dateIndex]?.dateOrder ?? null,
    },
  };
}
