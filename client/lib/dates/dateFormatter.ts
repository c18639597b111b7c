import dayjs from 'dayjs';
import 'dayjs/locale/es';
import utc from 'dayjs/plugin/utc';

import type { Language, Translate } from '@/lib/settings/types';

import { addDays, joinDateTime, type DateRange, type LocalDate, type LocalTime } from './localDates';

dayjs.extend(utc);

export interface DateFormatter {
  /** "Jan 8", with the year when `date` is more than 300 days from today. */
  formatDate: (date: LocalDate) => string;
  /** "Jan 8, 2027" */
  formatFullDate: (date: LocalDate) => string;
  /** "Today", "Yesterday", or as `formatDate`. */
  formatRelativeDate: (date: LocalDate) => string;
  /** "Today", "Yesterday", or "Fri, Jan 8". */
  formatWeekdayDate: (date: LocalDate) => string;
  /** "January", with the year when it is not the current one. */
  formatMonth: (date: LocalDate) => string;
  /** "Dec 5 – Jan 8", with both years when either end needs one. */
  formatRange: (range: DateRange) => string;
  /** "6:40 AM" or "06:40" */
  formatTime: (time: LocalTime) => string;
}

interface DateFormatterOptions {
  language: Language;
  uses24HourClock: boolean;
  today: LocalDate;
  t: Translate;
}

const PATTERNS = {
  en: { date: 'MMM D', fullDate: 'MMM D, YYYY', weekdayDate: 'ddd, MMM D', monthAndYear: 'MMMM YYYY' },
  es: { date: 'D MMM', fullDate: 'D MMM YYYY', weekdayDate: 'ddd D MMM', monthAndYear: 'MMMM [de] YYYY' },
} as const;

const MERIDIEMS = { en: ['AM', 'PM'], es: ['a.\u00A0m.', 'p.\u00A0m.'] } as const;

/** Within this distance from today, a month and a day identify a date without its year. */
const YEARLESS_DAY_COUNT = 300;

export function createDateFormatter({
  language,
  uses24HourClock,
  today,
  t,
}: DateFormatterOptions): DateFormatter {
  const patterns = PATTERNS[language];
  const yesterday = addDays(today, -1);
  const yearlessRange = { from: addDays(today, -YEARLESS_DAY_COUNT), to: addDays(today, YEARLESS_DAY_COUNT) };

  // UTC mode prints the stored text as it is, also for a time inside a daylight-saving gap.
  function applyPattern(text: string, pattern: string): string {
    return dayjs.utc(text).locale(language).format(pattern);
  }

  function needsYear(date: LocalDate): boolean {
    return date < yearlessRange.from || date > yearlessRange.to;
  }

  function formatFullDate(date: LocalDate): string {
    return applyPattern(date, patterns.fullDate);
  }

  function formatDate(date: LocalDate): string {
    return needsYear(date) ? formatFullDate(date) : applyPattern(date, patterns.date);
  }

  function getRelativeName(date: LocalDate): string | null {
    if (date === today) return t('dates.today');
    return date === yesterday ? t('dates.yesterday') : null;
  }

  return {
    formatDate,
    formatFullDate,
    formatRelativeDate: (date) => getRelativeName(date) ?? formatDate(date),
    formatWeekdayDate: (date) => getRelativeName(date) ?? applyPattern(date, patterns.weekdayDate),
    formatMonth: (date) =>
      applyPattern(date, date.slice(0, 4) === today.slice(0, 4) ? 'MMMM' : patterns.monthAndYear),
    formatRange: ({ from, to }) => {
      const formatEnd = needsYear(from) || needsYear(to) ? formatFullDate : formatDate;
      return from === to ? formatEnd(from) : `${formatEnd(from)} – ${formatEnd(to)}`;
    },
    formatTime: (time) => {
      if (uses24HourClock) return time;
      const meridiem = MERIDIEMS[language][time < '12:00' ? 0 : 1];
      return `${applyPattern(joinDateTime(today, time), 'h:mm')} ${meridiem}`;
    },
  };
}
