import { formatTestName, formatTestUnit } from '@/lib/fitTests/definitions';
import {
  compareTestResults,
  formatResult,
  formatResultChange,
  type FitTestHistory,
} from '@/lib/fitTests/results';
import type { FitTestDefinition } from '@/lib/fitTests/types';

import { formatLabelWithUnit, type ReportContext } from '../context';
import type { TableSection } from '../model';
import { createChangeTable, type ChangeRow } from './changeTable';

export interface FitTestRow extends ChangeRow {
  definition: FitTestDefinition;
}

export function getFitTestRows({ t, units }: ReportContext, history: FitTestHistory): FitTestRow[] {
  return compareTestResults(history, units).map(({ definition, first, latest, change }) => ({
    definition,
    name: formatTestName(definition, t),
    unitSymbol: formatTestUnit(definition.unit, units, t),
    first: { date: first.date, quantity: first.result },
    latest: { date: latest.date, quantity: latest.result },
    change,
  }));
}

/** "Wall squat (sec)". A count of repetitions needs no unit. */
export function formatTestLabel({ definition, name, unitSymbol }: FitTestRow): string {
  return definition.unit === 'reps' ? name : formatLabelWithUnit(name, unitSymbol);
}

export function createFitTestTable(context: ReportContext, rows: readonly FitTestRow[]): TableSection | null {
  return createChangeTable(context, rows, {
    title: context.t('reports.sections.fitTests'),
    nameColumnLabel: context.t('reports.columns.test'),
    formatCells: (row) => [
      formatTestLabel(row),
      formatResult(row.first.quantity, row.definition.unit),
      formatResult(row.latest.quantity, row.definition.unit),
      row.change && formatResultChange(row.change, row.definition.unit),
    ],
  });
}
