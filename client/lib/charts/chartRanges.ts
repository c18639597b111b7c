import { addDays, type LocalDate } from '@/lib/dates/localDates';

const CHART_RANGES = ['month', 'quarter', 'program', 'year', 'all'] as const;
export type ChartRange = (typeof CHART_RANGES)[number];

const RANGE_DAY_COUNTS = { month: 31, quarter: 92, year: 366 } as const;
/** A younger program has too few weigh-ins to open with. */
const MIN_PROGRAM_RANGE_DAY_COUNT = 7;

/** The `program` range needs a current program. */
export function getAvailableRanges(hasProgram: boolean): ChartRange[] {
  return CHART_RANGES.filter((range) => hasProgram || range !== 'program');
}

/** The first date of a range that has a fixed length and ends today. */
export function getRangeStart(range: keyof typeof RANGE_DAY_COUNTS, today: LocalDate): LocalDate {
  return addDays(today, 1 - RANGE_DAY_COUNTS[range]);
}

/** The range that the diary opens with, chosen so that it contains the weigh-in of `latestDate`. */
export function getDefaultRange(
  programStartDate: LocalDate | null,
  latestDate: LocalDate,
  today: LocalDate,
): ChartRange {
  if (programStartDate !== null && latestDate >= addDays(programStartDate, MIN_PROGRAM_RANGE_DAY_COUNT)) {
    return 'program';
  }
  return latestDate >= getRangeStart('quarter', today) ? 'quarter' : 'all';
}
