import type { LocalTime } from '@/lib/dates/localDates';

import { padNumber } from './calendarDate';

export interface ClockTime {
  time: LocalTime;
  /** An ISO 8601 offset such as "+05:30". Null for a wall-clock time. */
  offset: string | null;
}

const HOUR_AND_MINUTE = '(\\d{1,2})(?::([0-5]\\d)(?::[0-5]\\d(?:[.,]\\d+)?)?)?';
const MERIDIEM = '(?: ?([ap])\\.? ?m\\.?| ?(?:h|hrs?)\\.?)?';
const ZONE = ' ?(z|utc|gmt)?(?:([+-](?:0\\d|1[0-4]))(?::?([0-5]\\d))?)?';
const TIME_FORMAT = new RegExp(`^${HOUR_AND_MINUTE}${MERIDIEM}${ZONE}$`);

function getHourOfDay(hour: number, meridiem: string | undefined): number | null {
  if (meridiem === undefined) return hour < 24 ? hour : null;
  return hour <= 12 ? (hour % 12) + (meridiem === 'p' ? 12 : 0) : null;
}

/** Reads folded text such as "20:30:13.974", "9:05 p. m.", "7 am" or "06:30+01:00". Drops the seconds. */
export function parseClockTime(text: string): ClockTime | null {
  const match = TIME_FORMAT.exec(text);
  if (match === null) return null;

  const [, hourText, minuteText, meridiem, utcName, offsetHours, offsetMinutes = '00'] = match;
  const hour = getHourOfDay(Number(hourText), meridiem);
  const isBareNumber = minuteText === undefined && meridiem === undefined;
  if (hour === null || isBareNumber) return null;

  const time = `${padNumber(hour)}:${minuteText ?? '00'}`;
  if (offsetHours !== undefined) return { time, offset: `${offsetHours}:${offsetMinutes}` };
  return { time, offset: utcName === undefined ? null : '+00:00' };
}
