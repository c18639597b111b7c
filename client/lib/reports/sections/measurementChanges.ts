import { getFieldChange, getOverallChange, getReadings, getReadingsChange } from '@/lib/measurements/changes';
import { TAPE_FIELDS, type MeasurementDay, type TapeField } from '@/lib/measurements/types';
import { formatChange, formatQuantity } from '@/lib/numbers/numberFormat';
import { LENGTH_SYMBOLS } from '@/lib/numbers/quantities';

import { formatChangeWithUnit, type LabeledChange, type ReportContext } from '../context';
import type { Statistic, TableSection } from '../model';
import { createChangeTable, type ChangeRow } from './changeTable';
import { labelWeightChange } from './weightChanges';

export interface MeasurementChanges {
  fields: (ChangeRow & { field: TapeField })[];
  overall: (LabeledChange & { caption: string }) | null;
  weight: LabeledChange | null;
}

function getFieldRows(
  { t, units }: ReportContext,
  days: readonly MeasurementDay[],
): MeasurementChanges['fields'] {
  return TAPE_FIELDS.flatMap((field) => {
    const readings = getReadings(days, field, units);
    const [first] = readings;
    if (!first) return [];
    return {
      field,
      name: t(`measurements.fields.${field}`),
      unitSymbol: LENGTH_SYMBOLS[units],
      ...(getReadingsChange(readings) ?? { first, latest: first, change: null }),
    };
  });
}

function getOverall(
  { t, dates, units }: ReportContext,
  days: readonly MeasurementDay[],
): MeasurementChanges['overall'] {
  const overall = getOverallChange(days, units);
  if (!overall) return null;
  const values = {
    from: dates.formatFullDate(overall.first.date),
    to: dates.formatFullDate(overall.latest.date),
    fields: overall.fields.map((field) => t(`measurements.fields.${field}`).toLowerCase()).join(', '),
  };
  const hasAllFields = overall.fields.length === TAPE_FIELDS.length;
  return {
    label: t('measurements.fields.total'),
    change: overall.change,
    unitSymbol: LENGTH_SYMBOLS[units],
    firstDate: overall.first.date,
    caption: t(hasAllFields ? 'reports.fitness.overallDates' : 'reports.fitness.overallFields', values),
  };
}

/** `days` is oldest first. */
export function getMeasurementChanges(
  context: ReportContext,
  days: readonly MeasurementDay[],
): MeasurementChanges {
  const weight = getFieldChange(days, 'weight', context.units);
  return {
    fields: getFieldRows(context, days),
    overall: getOverall(context, days),
    weight: labelWeightChange(context, weight && { change: weight.change, firstDate: weight.first.date }),
  };
}

/** The change that a summary names: the waist's, or else the overall change, or else the weight's. */
export function findHeadlineChange({ fields, overall, weight }: MeasurementChanges): LabeledChange | null {
  const waist = fields.find(({ field }) => field === 'waist');
  if (!waist?.change) return overall ?? weight;
  return {
    label: waist.name,
    change: waist.change,
    unitSymbol: waist.unitSymbol,
    firstDate: waist.first.date,
  };
}

export function createChangeStatistics(label: string, change: LabeledChange | null): Statistic[] {
  return change ? [{ label, value: formatChangeWithUnit(change) }] : [];
}

export function createMeasurementChangeTable(
  context: ReportContext,
  rows: readonly ChangeRow[],
): TableSection | null {
  return createChangeTable(context, rows, {
    title: context.t('reports.sections.measurements'),
    nameColumnLabel: LENGTH_SYMBOLS[context.units],
    formatCells: ({ name, first, latest, change }) => [
      name,
      formatQuantity(first.quantity),
      formatQuantity(latest.quantity),
      change && formatChange(change),
    ],
  });
}
