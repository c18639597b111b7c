import { addDays, type LocalDate } from '@/lib/dates/localDates';

export const CHART_RANGES = ['month', 'quarter', 'program', 'year', 'all'] as const;
export type ChartRange = (typeof CHART_RANGES)[number];

const RANGE_DAY_COUNTS = { month: 31, quarter: 92, year: 366 } as const;

/** The `program` range needs a current program. */
export function getAvailableRanges(hasProgram: boolean): ChartRange[] {
  return CHART_RANGES.filter((range) => hasProgram || range !== 'program');
}

/** The first date of a range that has a fixed length and ends today. */
export function getRangeStart(range: keyof typeof RANGE_DAY_COUNTS, today: LocalDate): LocalDate {
  return addDays(today, 1 - RANGE_DAY_COUNTS[range]);
}
