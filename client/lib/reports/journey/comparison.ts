import { formatResult } from '@/lib/fitTests/results';
import { formatChange, roundQuantity } from '@/lib/numbers/numberFormat';
import { LENGTH_SYMBOLS, WEIGHT_SYMBOLS } from '@/lib/numbers/quantities';
import { formatScheduleName } from '@/lib/program/names';

import { formatLabelWithUnit, NO_VALUE, type LabeledChange, type ReportContext } from '../context';
import { createTableRows, type TableColumn, type TableSection } from '../model';
import { splitIntoChunks } from '../sections/chunks';
import { formatTestLabel, type FitTestRow } from '../sections/fitTestChanges';
import type { ProgramOutcome } from './outcomes';

/** More programs continue in further tables, so that each fits a phone's width. */
const PROGRAMS_PER_TABLE = 3;

interface ComparedValue {
  value: number;
  text: string;
}

export interface ComparedFigure {
  name: string;
  /** The name with its unit, unless `text` includes the unit. */
  label: string;
  unitSymbol: string | null;
  getValue: (outcome: ProgramOutcome) => ComparedValue | null;
}

function createChangeFigure(
  name: string,
  unitSymbol: string,
  getChange: (outcome: ProgramOutcome) => LabeledChange | null,
): ComparedFigure {
  return {
    name,
    label: formatLabelWithUnit(name, unitSymbol),
    unitSymbol,
    getValue: (outcome) => {
      const change = getChange(outcome)?.change;
      return change ? { value: roundQuantity(change), text: formatChange(change) } : null;
    },
  };
}

function createTestFigure(test: FitTestRow): ComparedFigure {
  const { id, unit } = test.definition;
  return {
    name: test.name,
    label: formatTestLabel(test),
    unitSymbol: test.unitSymbol,
    getValue: ({ tests }) => {
      const result = tests.find(({ definition }) => definition.id === id)?.latest.quantity;
      return result ? { value: roundQuantity(result), text: formatResult(result, unit) } : null;
    },
  };
}

/** The figures that at least one of `outcomes` has. A test's figure is its latest result. */
export function getComparedFigures(
  { t, units }: ReportContext,
  outcomes: readonly ProgramOutcome[],
): ComparedFigure[] {
  const testsById = new Map(outcomes.flatMap(({ tests }) => tests).map((test) => [test.definition.id, test]));
  const figures: ComparedFigure[] = [
    {
      name: t('reports.journey.daysTaken'),
      label: t('reports.journey.daysTaken'),
      unitSymbol: null,
      getValue: ({ elapsedDayCount: value }) => (value === null ? null : { value, text: String(value) }),
    },
    {
      name: t('reports.statistics.complete'),
      label: t('reports.statistics.complete'),
      unitSymbol: '%',
      getValue: ({ progress }) => ({ value: progress.percent, text: `${progress.percent}%` }),
    },
    createChangeFigure(
      t('reports.statistics.weightChange'),
      WEIGHT_SYMBOLS[units],
      ({ changes }) => changes.weight,
    ),
    createChangeFigure(
      t('reports.statistics.overallChange'),
      LENGTH_SYMBOLS[units],
      ({ changes }) => changes.overall,
    ),
    ...[...testsById.values()].map(createTestFigure),
  ];
  return figures.filter(({ getValue }) => outcomes.some((outcome) => getValue(outcome) !== null));
}

function createComparisonTable(
  context: ReportContext,
  outcomes: readonly ProgramOutcome[],
  title: string,
): TableSection {
  const { t, dates } = context;
  const programColumns = outcomes.map(({ program }): TableColumn => ({
    type: 'number',
    label: `${formatScheduleName(program, t)}\n${dates.formatFullDate(program.startDate)}`,
  }));
  return {
    type: 'table',
    title,
    caption: outcomes.some(({ tests }) => tests.length > 0) ? t('reports.journey.comparedTests') : undefined,
    columns: [{ type: 'text', label: t('reports.columns.program') }, ...programColumns],
    ...createTableRows(getComparedFigures(context, outcomes), ({ label, getValue }) => ({
      cells: [label, ...outcomes.map((outcome) => getValue(outcome)?.text ?? NO_VALUE)],
    })),
  };
}

/** Empty with fewer than two programs. */
export function createComparisonTables(
  context: ReportContext,
  outcomes: readonly ProgramOutcome[],
): TableSection[] {
  if (outcomes.length < 2) return [];
  const title = context.t('reports.sections.comparison');
  const chunks = splitIntoChunks(outcomes, PROGRAMS_PER_TABLE);
  return chunks.map((chunk, index) =>
    createComparisonTable(
      context,
      chunk,
      chunks.length > 1 ? `${title} (${index + 1}/${chunks.length})` : title,
    ),
  );
}
