import { getDefaultRange } from './chartRanges';

it.each([
  ['program', 'the program has a week of weigh-ins', '2027-01-03', '2027-01-10'],
  ['quarter', 'the program began 6 days before the latest weigh-in', '2027-01-04', '2027-01-10'],
  ['quarter', 'there is no program', null, '2027-01-10'],
  ['all', 'the latest weigh-in is older than a quarter', '2027-01-03', '2026-06-12'],
])('opens with the %s range when %s', (expectedRange, _, programStartDate, latestDate) => {
  expect(getDefaultRange(programStartDate, latestDate, '2027-01-10')).toBe(expectedRange);
});
