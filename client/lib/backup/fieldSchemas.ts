import * as v from 'valibot';

import { MAX_NAME_LENGTH, MAX_NUMERIC_VALUE } from '@/constants/limits';
import { fromDayNumber, getDatePart, toDayNumber } from '@/lib/dates/localDates';
import { UNIT_SYSTEMS } from '@/lib/numbers/quantities';

const MAX_ID_LENGTH = 200;

/** Date.parse rejects some impossible dates and rolls others, such as February 30, into the next month. */
function startsWithCalendarDate(text: string): boolean {
  const date = getDatePart(text);
  const dayNumber = toDayNumber(date);
  return Number.isInteger(dayNumber) && fromDayNumber(dayNumber) === date;
}

function createDateSchema(pattern: RegExp): v.GenericSchema<string> {
  return v.pipe(v.string(), v.regex(pattern), v.check(startsWithCalendarDate));
}

export function createIntegerSchema(minimum: number, maximum: number): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(minimum), v.maxValue(maximum));
}

/** Counts code points, as SQLite's `length` does. */
export function createTextSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(v.string(), v.maxCodePoints(maxLength));
}

export const id = v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_ID_LENGTH));
export const name = v.pipe(createTextSchema(MAX_NAME_LENGTH), v.nonEmpty());
export const index = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
export const units = v.picklist(UNIT_SYSTEMS);
export const positiveValue = v.pipe(v.number(), v.gtValue(0), v.maxValue(MAX_NUMERIC_VALUE));
export const localTime = v.pipe(v.string(), v.isoTime());
export const localDate = createDateSchema(/^\d{4}-\d\d-\d\d$/);
export const localDateTime = createDateSchema(/^\d{4}-\d\d-\d\dT([01]\d|2[0-3]):[0-5]\d$/);
export const instant = createDateSchema(/^\d{4}-\d\d-\d\dT([01]\d|2[0-3])(:[0-5]\d){2}\.\d{3}Z$/);
