import type { LocalDate } from '@/lib/dates/localDates';

import type { DateOrder } from './types';

export type CalendarReadings = Record<DateOrder, LocalDate | null>;

const MIN_YEAR = 1900;
/** Some apps write 9999-12-31 for no date, which a time zone would move into a five-digit year. */
const MAX_YEAR = 2999;
/** As in POSIX, a two-digit year from 69 on belongs to the 1900s. */
const TWO_DIGIT_YEAR_PIVOT = 69;

const MONTH_NAMES = [
  'january jan enero ene',
  'february feb febrero',
  'march mar marzo',
  'april apr abril abr',
  'may mayo',
  'june jun junio',
  'july jul julio',
  'august aug agosto ago',
  'september sep sept septiembre setiembre set',
  'october oct octubre',
  'november nov noviembre',
  'december dec diciembre dic',
];
const MONTH_NUMBERS = new Map(
  MONTH_NAMES.flatMap((names, index) => names.split(' ').map((name) => [name, index + 1] as const)),
);

const WEEKDAY = '(?:(?:mon|tue|wed|thu|fri|sat|sun|lun|mar|mie|jue|vie|sab|dom)[a-z]*[.,]* +)?';
const DAY = '(\\d{1,2})(?:st|nd|rd|th)?';
const MONTH_NAME = '([a-z]{3,})';
const YEAR = '(\\d{4}|\\d{2})';
const GAP = '(?: del? |[ ,./-]+)';

function compileFormat(source: string): RegExp {
  return new RegExp(`^${WEEKDAY}${source}$`);
}

const YEAR_FIRST_FORMAT = compileFormat('(\\d{4})[./-](\\d{1,2})[./-](\\d{1,2})');
const COMPACT_FORMAT = /^(\d{4})(\d{2})(\d{2})$/;
const YEAR_LAST_FORMAT = compileFormat('(\\d{1,2})[./-](\\d{1,2})[./-](\\d{4})');
/** Dashes are excluded, because 26-01-05 may also start with its year. */
const SHORT_YEAR_FORMAT = compileFormat('(\\d{1,2})[./](\\d{1,2})[./](\\d{2})');
const YEAR_AND_MONTH_NAME_FORMAT = compileFormat(`(\\d{4})${GAP}${MONTH_NAME}${GAP}${DAY}`);
const DAY_AND_MONTH_NAME_FORMAT = compileFormat(`${DAY}${GAP}${MONTH_NAME}\\.?${GAP}${YEAR}`);
const MONTH_NAME_AND_DAY_FORMAT = compileFormat(`${MONTH_NAME}${GAP}${DAY}${GAP}${YEAR}`);

export function padNumber(value: number): string {
  return value < 10 ? `0${value}` : String(value);
}

function expandYear(yearText: string): number {
  const year = Number(yearText);
  if (yearText.length > 2) return year;
  return year + (year < TWO_DIGIT_YEAR_PIVOT ? 2000 : 1900);
}

function buildDate(yearText = '', month = 0, day = 0): LocalDate | null {
  const year = expandYear(yearText);
  if (year < MIN_YEAR || year > MAX_YEAR || month < 1 || month > 12 || day < 1) return null;
  const isInMonth = Date.UTC(year, month - 1, day) < Date.UTC(year, month, 1);
  return isInMonth ? `${year}-${padNumber(month)}-${padNumber(day)}` : null;
}

function parseUnambiguousDate(text: string): LocalDate | null {
  const numeric = YEAR_FIRST_FORMAT.exec(text) ?? COMPACT_FORMAT.exec(text);
  if (numeric) return buildDate(numeric[1], Number(numeric[2]), Number(numeric[3]));

  const yearFirst = YEAR_AND_MONTH_NAME_FORMAT.exec(text);
  if (yearFirst) return buildDate(yearFirst[1], MONTH_NUMBERS.get(yearFirst[2] ?? ''), Number(yearFirst[3]));

  const dayFirst = DAY_AND_MONTH_NAME_FORMAT.exec(text);
  if (dayFirst) return buildDate(dayFirst[3], MONTH_NUMBERS.get(dayFirst[2] ?? ''), Number(dayFirst[1]));

  const monthFirst = MONTH_NAME_AND_DAY_FORMAT.exec(text);
  return (
    monthFirst && buildDate(monthFirst[3], MONTH_NUMBERS.get(monthFirst[1] ?? ''), Number(monthFirst[2]))
  );
}

/** Reads folded text that holds a date and no time. Returns null if neither order gives a date. */
export function parseCalendarDate(text: string): CalendarReadings | null {
  const match = YEAR_LAST_FORMAT.exec(text) ?? SHORT_YEAR_FORMAT.exec(text);
  if (match === null) {
    const date = parseUnambiguousDate(text);
    return date === null ? null : { dmy: date, mdy: date };
  }
  const dmy = buildDate(match[3], Number(match[2]), Number(match[1]));
  const mdy = buildDate(match[3], Number(match[1]), Number(match[2]));
  return dmy === null && mdy === null ? null : { dmy, mdy };
}
