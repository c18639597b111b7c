import { getDatePart, getTimePart, type LocalDate } from '@/lib/dates/localDates';
import { formatQuantity, roundQuantity } from '@/lib/numbers/numberFormat';
import { WEIGHT_SYMBOLS } from '@/lib/numbers/quantities';
import { getProgramRange } from '@/lib/program/programRecords';
import type { ProgramLog } from '@/lib/program/types';
import { computeWeightStatistics, type WeightStatistics } from '@/lib/weight/statistics';
import { computeWeeklyRate, getDailyWeights, getEntryWeight } from '@/lib/weight/trend';
import type { WeightEntry } from '@/lib/weight/types';
import { formatWeight, formatWeightChange } from '@/lib/weight/weightFormat';

import { formatChangeSummary, formatLabelWithUnit, formatSubtitle, type ReportContext } from './context';
import {
  createTableRows,
  type CsvRow,
  type Report,
  type StatisticsSection,
  type TableSection,
} from './model';
import { createChangeStatistics } from './sections/measurementChanges';
import { createWeightChart, getWeightChange, type WeightRecords } from './sections/weightChanges';

const WEIGHT_FIGURES = ['start', 'latest', 'lowest', 'highest'] as const;

/** Today, as in the diary, unless the selected program or range ended earlier. */
function getEndDate({ today, range }: ReportContext, log: ProgramLog | null): LocalDate {
  const endDate = log ? getProgramRange(log, today).to : today;
  return range && range.to < endDate ? range.to : endDate;
}

function createStatistics(
  context: ReportContext,
  { entries, earlierEntries }: WeightRecords,
  statistics: WeightStatistics,
  endDate: LocalDate,
): StatisticsSection {
  const { t, dates, units } = context;
  const rate = computeWeeklyRate(getDailyWeights([...earlierEntries, ...entries], units), endDate);
  const rateStatistics = rate
    ? [{ label: t('reports.statistics.weeklyRate'), value: formatWeightChange(rate, units) }]
    : [];
  return {
    type: 'statistics',
    statistics: [
      ...WEIGHT_FIGURES.map((figure) => ({
        label: t(`reports.statistics.${figure}`),
        value: formatWeight(statistics[figure].weight, units),
      })),
      ...createChangeStatistics(t('reports.columns.change'), getWeightChange(context, statistics)),
      ...rateStatistics,
    ],
    caption: rate ? t('reports.weight.rateWindow', { date: dates.formatDate(endDate) }) : undefined,
  };
}

function createEntryTable({ t, dates, units }: ReportContext, entries: readonly WeightEntry[]): TableSection {
  return {
    type: 'table',
    title: t('reports.sections.weightEntries'),
    columns: [
      { type: 'date', label: t('reports.columns.date') },
      { type: 'date', label: t('reports.columns.time'), detail: 'plain' },
      { type: 'number', label: formatLabelWithUnit(t('reports.columns.weight'), WEIGHT_SYMBOLS[units]) },
      { type: 'note', label: t('reports.columns.note'), detail: 'plain' },
    ],
    ...createTableRows([...entries].reverse(), (entry) => ({
      cells: [
        dates.formatFullDate(getDatePart(entry.recordedAt)),
        dates.formatTime(getTimePart(entry.recordedAt)),
        formatQuantity(getEntryWeight(entry, units)),
        entry.note,
      ],
    })),
  };
}

/** The weight import reads this format back. */
function createCsvRows({ t, units }: ReportContext, entries: readonly WeightEntry[]): CsvRow[] {
  return [
    (['date', 'time', 'weight', 'unit', 'note'] as const).map((column) => t(`reports.columns.${column}`)),
    ...entries.map((entry) => [
      getDatePart(entry.recordedAt),
      getTimePart(entry.recordedAt),
      roundQuantity(getEntryWeight(entry, units)),
      WEIGHT_SYMBOLS[units],
      entry.note,
    ]),
  ];
}

/** `log` is the selected program's. Returns null if there is no weigh-in. */
export function createWeightReport(
  context: ReportContext,
  records: WeightRecords,
  log: ProgramLog | null,
): Report | null {
  const { t, dates, units } = context;
  const statistics = computeWeightStatistics(records.entries, units);
  if (!statistics) return null;

  const { start, latest } = statistics;
  const change = getWeightChange(context, statistics);
  return {
    kind: 'weight',
    title: t('reports.titles.weight'),
    subtitle: formatSubtitle(context, [start.date, latest.date]),
    summary: change
      ? formatChangeSummary(context, change)
      : t('reports.summaries.singleWeight', {
          weight: formatWeight(latest.weight, units),
          date: dates.formatFullDate(latest.date),
        }),
    sections: [
      createStatistics(context, records, statistics, getEndDate(context, log)),
      { ...createWeightChart(context, records, statistics), caption: t('reports.weight.chartLegend') },
      createEntryTable(context, records.entries),
    ],
    getCsvRows: () => createCsvRows(context, records.entries),
  };
}
