import { createI18n } from '@/locales/i18n';

import { createDateFormatter } from './dateFormatter';

function createFormatter(language: 'en' | 'es', uses24HourClock = false) {
  return createDateFormatter({ language, uses24HourClock, today: '2027-01-10', t: createI18n(language).t });
}

it.each([
  ['en', 'Dec 5'],
  ['es', '5 dic'],
] as const)('formats a recent date in %s as "%s"', (language, expectedText) => {
  expect(createFormatter(language).formatDate('2026-12-05')).toBe(expectedText);
});

it('adds the year to a date of a year ago', () => {
  expect(createFormatter('en').formatDate('2026-01-10')).toBe('Jan 10, 2026');
});

it('adds the year to both ends of a range when one needs it', () => {
  expect(createFormatter('en').formatRange({ from: '2025-03-02', to: '2027-01-08' })).toBe(
    'Mar 2, 2025 – Jan 8, 2027',
  );
});

it('names yesterday', () => {
  expect(createFormatter('es').formatRelativeDate('2027-01-09')).toBe('Ayer');
});

it.each([
  ['00:10', '12:10 AM'],
  ['12:00', '12:00 PM'],
  ['23:30', '11:30 PM'],
])('formats %s as %s on a 12-hour phone', (time, expectedText) => {
  expect(createFormatter('en').formatTime(time)).toBe(expectedText);
});

it('formats a time in English without AM or PM on a 24-hour phone', () => {
  expect(createFormatter('en', true).formatTime('18:05')).toBe('18:05');
});
