import type { DateFormatter } from '@/lib/dates/dateFormatter';
import { countDaysBetween, type DateRange, type LocalDate } from '@/lib/dates/localDates';
import { formatChange } from '@/lib/numbers/numberFormat';
import type { Quantity, Units } from '@/lib/numbers/quantities';
import { formatScheduleName, joinDetails } from '@/lib/program/names';
import { BASELINE_DAY_COUNT } from '@/lib/program/programRecords';
import type { Program } from '@/lib/program/types';
import type { Translate } from '@/lib/settings/types';

/** What every report builder needs besides its records. */
export interface ReportContext {
  t: Translate;
  dates: DateFormatter;
  units: Units;
  today: LocalDate;
  /** The selected program, or null for all programs. */
  program: Program | null;
  /** The start date of the selected program, or else of the current one. */
  startDate: LocalDate | null;
  /** The selected dates, or null for all dates. */
  range: DateRange | null;
}

export interface LabeledChange {
  label: string;
  change: Quantity;
  unitSymbol: string;
  firstDate: LocalDate;
}

export const NO_VALUE = '—';

/** "Classic · Dec 5, 2026 – Mar 10, 2027". Without a selected range, it names the span of `recordDates`. */
export function formatSubtitle(
  { t, dates, program, range }: ReportContext,
  recordDates: readonly LocalDate[],
): string {
  const sortedDates = [...recordDates].sort();
  const ends = range ? [range.from, range.to] : [...sortedDates.slice(0, 1), ...sortedDates.slice(-1)];
  return joinDetails([
    program ? formatScheduleName(program, t) : t('reports.allPrograms'),
    [...new Set(ends)].map(dates.formatFullDate).join(' – '),
  ]);
}

/** "−3.5 in" */
export function formatChangeWithUnit({ change, unitSymbol }: LabeledChange): string {
  return `${formatChange(change)} ${unitSymbol}`;
}

/** "Waist −3.5 in since day 1", or "… since Jan 8, 2027" when the first record is not near the start. */
export function formatChangeSummary({ t, dates, startDate }: ReportContext, change: LabeledChange): string {
  const values = { label: change.label, change: formatChangeWithUnit(change) };
  const isNearStart =
    startDate !== null && Math.abs(countDaysBetween(startDate, change.firstDate)) <= BASELINE_DAY_COUNT;
  return isNearStart
    ? t('reports.summaries.sinceStart', values)
    : t('reports.summaries.sinceDate', { ...values, date: dates.formatFullDate(change.firstDate) });
}

/** "Waist (in)" */
export function formatLabelWithUnit(label: string, unitSymbol: string): string {
  return `${label} (${unitSymbol})`;
}
