import { getResult, type FitTestHistory } from '@/lib/fitTests/results';
import { getQuantity, getUnitSymbol } from '@/lib/measurements/totals';
import {
  MEASUREMENT_FIELDS,
  TAPE_FIELDS,
  type MeasurementDay,
  type MeasurementMetric,
} from '@/lib/measurements/types';
import { formatQuantity } from '@/lib/numbers/numberFormat';
import { joinDetails } from '@/lib/program/names';

import {
  formatChangeSummary,
  formatLabelWithUnit,
  formatSubtitle,
  NO_VALUE,
  type ReportContext,
} from './context';
import {
  createTableRows,
  type CsvRow,
  type Report,
  type StatisticsSection,
  type TableColumn,
  type TableSection,
} from './model';
import { roundOptionalQuantity } from './sections/changeTable';
import { createFitTestTable, getFitTestRows, type FitTestRow } from './sections/fitTestChanges';
import {
  createChangeStatistics,
  createMeasurementChangeTable,
  findHeadlineChange,
  getMeasurementChanges,
  type MeasurementChanges,
} from './sections/measurementChanges';
import { createPhotosSection } from './sections/photos';

export interface FitnessRecords {
  /** Oldest first. */
  days: MeasurementDay[];
  fitTestHistory: FitTestHistory;
}

/** Keeps the HTML at a few megabytes, which a phone can still print and send. */
const MAX_PHOTO_COUNT = 24;

const METRICS: readonly MeasurementMetric[] = [...MEASUREMENT_FIELDS, 'total'];

function formatMetricLabel({ t, units }: ReportContext, metric: MeasurementMetric): string {
  return formatLabelWithUnit(t(`measurements.fields.${metric}`), getUnitSymbol(metric, units));
}

function createStatistics({ t }: ReportContext, { overall, weight }: MeasurementChanges): StatisticsSection {
  const overallCaption = overall?.caption ?? t('reports.fitness.overallMissing');
  return {
    type: 'statistics',
    statistics: [
      ...createChangeStatistics(t('reports.statistics.overallChange'), overall),
      ...createChangeStatistics(t('reports.statistics.weightChange'), weight),
    ],
    caption: weight ? `${overallCaption} ${t('reports.fitness.weightSource')}` : overallCaption,
  };
}

function createDayTable(context: ReportContext, days: readonly MeasurementDay[]): TableSection {
  const { t, dates, units } = context;
  const hasNotes = days.some(({ note }) => note !== '');
  const noteColumn: TableColumn = { type: 'note', label: t('reports.columns.note'), detail: 'plain' };

  function formatValue(day: MeasurementDay, metric: MeasurementMetric, missingText: string): string {
    const quantity = getQuantity(day, metric, units);
    return quantity ? formatQuantity(quantity) : missingText;
  }

  return {
    type: 'table',
    title: t('reports.sections.measurementDays'),
    columns: [
      { type: 'date', label: t('reports.columns.date') },
      { type: 'number', label: formatMetricLabel(context, 'weight') },
      ...TAPE_FIELDS.map((field): TableColumn => ({
        type: 'number',
        label: t(`measurements.fields.${field}`),
        detail: 'labeled',
      })),
      { type: 'number', label: formatMetricLabel(context, 'total') },
      ...(hasNotes ? [noteColumn] : []),
    ],
    ...createTableRows([...days].reverse(), (day) => ({
      cells: [
        dates.formatFullDate(day.date),
        formatValue(day, 'weight', NO_VALUE),
        ...TAPE_FIELDS.map((field) => formatValue(day, field, '')),
        formatValue(day, 'total', NO_VALUE),
        day.note,
      ],
    })),
  };
}

function createCsvRows(
  context: ReportContext,
  { days, fitTestHistory }: FitnessRecords,
  { fields, overall, weight }: MeasurementChanges,
  tests: readonly FitTestRow[],
): CsvRow[] {
  const { t, units } = context;
  const header = [
    t('reports.columns.date'),
    t('reports.columns.record'),
    ...METRICS.map((metric) => formatMetricLabel(context, metric)),
    ...tests.map(({ name, unitSymbol }) => formatLabelWithUnit(name, unitSymbol)),
    t('reports.columns.note'),
  ];
  const dayRows = days.map((day) => [
    day.date,
    t('reports.sections.measurements'),
    ...METRICS.map((metric) => roundOptionalQuantity(getQuantity(day, metric, units))),
    ...tests.map(() => null),
    day.note,
  ]);
  const fitTestRows = fitTestHistory.fitTests.map((fitTest) => [
    fitTest.date,
    t('reports.fitness.fitTestRecord'),
    ...METRICS.map(() => null),
    ...tests.map(({ definition }) => roundOptionalQuantity(getResult(fitTest, definition, units))),
    null,
  ]);
  const tapeChanges = TAPE_FIELDS.map((tapeField) => fields.find(({ field }) => field === tapeField));
  const changes = [weight, ...tapeChanges, overall, ...tests].map((row) =>
    roundOptionalQuantity(row?.change ?? null),
  );
  const changeRows = changes.some((change) => change !== null)
    ? [[null, t('reports.columns.change'), ...changes, null]]
    : [];
  return [header, ...dayRows, ...fitTestRows, ...changeRows];
}

function formatRecordCounts({ t }: ReportContext, { days, fitTestHistory }: FitnessRecords): string {
  const fitTestCount = fitTestHistory.fitTests.length;
  return joinDetails([
    days.length > 0 ? t('reports.summaries.measurementDays', { count: days.length }) : null,
    fitTestCount > 0 ? t('reports.summaries.fitTests', { count: fitTestCount }) : null,
  ]);
}

/** Returns null if there is no measurement day and no fit test. */
export function createFitnessReport(
  context: ReportContext,
  records: FitnessRecords,
  includesPhotos: boolean,
): Report | null {
  const { days, fitTestHistory } = records;
  const recordDates = [...days, ...fitTestHistory.fitTests].map(({ date }) => date);
  if (recordDates.length === 0) return null;

  const changes = getMeasurementChanges(context, days);
  const tests = getFitTestRows(context, fitTestHistory);
  const headline = findHeadlineChange(changes);
  const hasDays = days.length > 0;
  return {
    kind: 'fitness',
    title: context.t('reports.titles.fitness'),
    subtitle: formatSubtitle(context, recordDates),
    summary: headline ? formatChangeSummary(context, headline) : formatRecordCounts(context, records),
    sections: [
      hasDays ? createStatistics(context, changes) : null,
      createMeasurementChangeTable(context, changes.fields),
      createFitTestTable(context, tests),
      includesPhotos ? createPhotosSection(context, days, MAX_PHOTO_COUNT) : null,
      hasDays ? createDayTable(context, days) : null,
    ].filter((section) => section !== null),
    getCsvRows: () => createCsvRows(context, records, changes, tests),
  };
}
