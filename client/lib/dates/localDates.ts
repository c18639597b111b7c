import dayjs from 'dayjs';

/** A wall-clock date, `YYYY-MM-DD`. Text order is chronological order. */
export type LocalDate = string;
/** A wall-clock time, `HH:mm`. */
export type LocalTime = string;
/** A wall-clock date and time, `YYYY-MM-DDTHH:mm`. */
export type LocalDateTime = string;
/** A UTC instant in ISO 8601, as `Date.toISOString` returns it. */
export type Instant = string;

/** Both ends are included. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

const MILLISECONDS_PER_DAY = 86_400_000;

export function toLocalDateTime(instant: Date): LocalDateTime {
  return dayjs(instant).format('YYYY-MM-DDTHH:mm');
}

export function toLocalDate(instant: Date): LocalDate {
  return getDatePart(toLocalDateTime(instant));
}

export function getDatePart(dateTime: LocalDateTime): LocalDate {
  return dateTime.slice(0, 10);
}

export function getTimePart(dateTime: LocalDateTime): LocalTime {
  return dateTime.slice(11, 16);
}

export function joinDateTime(date: LocalDate, time: LocalTime): LocalDateTime {
  return `${date}T${time}`;
}

/** Counts days since 1970-01-01. The date is read as UTC, so no time zone or daylight saving applies. */
export function toDayNumber(date: LocalDate): number {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

export function fromDayNumber(dayNumber: number): LocalDate {
  return getDatePart(new Date(dayNumber * MILLISECONDS_PER_DAY).toISOString());
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Returns `to` minus `from`, in days. */
export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return toDayNumber(to) - toDayNumber(from);
}
