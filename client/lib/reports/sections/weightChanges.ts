import { getDatePart } from '@/lib/dates/localDates';
import { WEIGHT_SYMBOLS } from '@/lib/numbers/quantities';
import type { WeightStatistics } from '@/lib/weight/statistics';
import { getEntryWeight } from '@/lib/weight/trend';
import type { WeightEntry } from '@/lib/weight/types';
import { formatWeight } from '@/lib/weight/weightFormat';
import { createWeightSeries } from '@/lib/weight/weightSeries';

import { formatLabelWithUnit, type LabeledChange, type ReportContext } from '../context';
import type { ChartSection } from '../model';

export interface WeightRecords {
  /** Oldest first. */
  entries: WeightEntry[];
  /** The weigh-ins before the first date of `entries` that the trend depends on, oldest first. */
  earlierEntries: WeightEntry[];
}

export function labelWeightChange(
  { t, units }: ReportContext,
  change: Pick<LabeledChange, 'change' | 'firstDate'> | null,
): LabeledChange | null {
  return change && { ...change, label: t('measurements.fields.weight'), unitSymbol: WEIGHT_SYMBOLS[units] };
}

export function getWeightChange(
  context: ReportContext,
  { change, start }: WeightStatistics,
): LabeledChange | null {
  return labelWeightChange(context, change && { change, firstDate: start.date });
}

export function createWeightChart(
  { t, dates, units }: ReportContext,
  { entries, earlierEntries }: WeightRecords,
  { start, latest }: WeightStatistics,
): ChartSection {
  return {
    type: 'chart',
    title: formatLabelWithUnit(t('measurements.fields.weight'), WEIGHT_SYMBOLS[units]),
    series: createWeightSeries([...earlierEntries, ...entries], units, start.date),
    description: t('reports.weight.chartDescription', {
      startWeight: formatWeight(start.weight, units),
      startDate: dates.formatFullDate(start.date),
      latestWeight: formatWeight(latest.weight, units),
      latestDate: dates.formatFullDate(latest.date),
    }),
    formatDate: dates.formatDate,
    describePoint: ({ entry }) => ({
      title: formatWeight(getEntryWeight(entry, units), units),
      caption: dates.formatDate(getDatePart(entry.recordedAt)),
    }),
  };
}
