import {
  getDatePart,
  getTimePart,
  joinDateTime,
  toLocalDateTime,
  type LocalDate,
  type LocalDateTime,
} from '@/lib/dates/localDates';

import { parseCalendarDate, type CalendarReadings } from './calendarDate';
import { foldText } from './cellText';
import { parseClockTime, type ClockTime } from './clockTime';
import type { DateReadings } from './types';

/** At least one of the two parts is present. */
export interface DateCell {
  date: CalendarReadings | null;
  clockTime: ClockTime | null;
}

const DEFAULT_TIME = '12:00';

/** Matches what joins a date to the time after it. */
const DATE_TIME_SEPARATOR_PATTERN = /(?:t|,? +(?:at |a las? |- )?)(?=\d{1,2}(?::| ?[ap]\.? ?m\b))/;

/** A spreadsheet counts days from 1899-12-30. This range covers the years 1982 to 2064. */
const SERIAL_DATE_FORMAT = /^[345]\d{4}([.,]\d+)?$/;
const SERIAL_DATE_OF_UNIX_EPOCH = 25_569;
const SECONDS_PER_DAY = 86_400;
/** Seconds or milliseconds, for the years 2001 to 2033. */
const UNIX_TIME_FORMAT = /^(1\d{9})(\d{3})?$/;

function splitUnixTime(secondCount: number, offset: string | null): DateCell {
  const dateTime = new Date(secondCount * 1000).toISOString();
  const date = getDatePart(dateTime);
  return { date: { dmy: date, mdy: date }, clockTime: { time: getTimePart(dateTime), offset } };
}

function parseNumericDate(text: string): DateCell | null {
  const unixTime = UNIX_TIME_FORMAT.exec(text);
  if (unixTime) return splitUnixTime(Number(unixTime[1]), '+00:00');
  if (!SERIAL_DATE_FORMAT.test(text)) return null;

  const dayCount = Number(text.replace(',', '.')) - SERIAL_DATE_OF_UNIX_EPOCH;
  const cell = splitUnixTime(Math.round(dayCount * SECONDS_PER_DAY), null);
  return Number.isInteger(dayCount) ? { date: cell.date, clockTime: null } : cell;
}

/** Reads a date, a time, or a date and a time. Returns null for any other text. */
export function parseDateCell(cell: string): DateCell | null {
  const text = foldText(cell);

  const separator = DATE_TIME_SEPARATOR_PATTERN.exec(text);
  if (separator) {
    const date = parseCalendarDate(text.slice(0, separator.index));
    const clockTime = parseClockTime(text.slice(separator.index + separator[0].length));
    return date && clockTime && { date, clockTime };
  }

  const date = parseCalendarDate(text);
  if (date) return { date, clockTime: null };
  const clockTime = parseClockTime(text);
  return clockTime ? { date: null, clockTime } : parseNumericDate(text);
}

/** Wall-clock text is never made into a Date, so a time inside a daylight-saving gap stays as written. */
function applyClockTime(date: LocalDate | null, clockTime: ClockTime | null): LocalDateTime | null {
  if (date === null) return null;
  const dateTime = joinDateTime(date, clockTime?.time ?? DEFAULT_TIME);
  return clockTime?.offset ? toLocalDateTime(new Date(`${dateTime}:00${clockTime.offset}`)) : dateTime;
}

export function toDateReadings(date: CalendarReadings, clockTime: ClockTime | null): DateReadings {
  const dmy = applyClockTime(date.dmy, clockTime);
  return { dmy, mdy: date.mdy === date.dmy ? dmy : applyClockTime(date.mdy, clockTime) };
}
