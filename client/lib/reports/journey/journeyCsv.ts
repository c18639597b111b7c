import type { LocalDate } from '@/lib/dates/localDates';
import { roundQuantity } from '@/lib/numbers/numberFormat';
import { WEIGHT_SYMBOLS } from '@/lib/numbers/quantities';
import { formatScheduleName, joinDetails } from '@/lib/program/names';
import type { ExerciseProgress } from '@/lib/worksheet/bestResults';
import { getDisplayWeight } from '@/lib/worksheet/setFormat';
import type { CompletedSet } from '@/lib/worksheet/types';

import type { ReportContext } from '../context';
import { type BarsSection, type CsvRow } from '../model';
import type { ChangeRow } from '../sections/changeTable';
import { getComparedFigures } from './comparison';
import type { JourneyNote } from './notes';
import type { ProgramOutcome } from './outcomes';

export interface JourneyFigures {
  outcome: ProgramOutcome;
  bars: BarsSection[];
  exercises: ExerciseProgress[];
  notes: JourneyNote[];
  /** Every program, newest first. */
  outcomes: ProgramOutcome[];
}

const COLUMNS = ['section', 'item', 'figure', 'date', 'value', 'unit'] as const;

interface CsvRecord {
  section: string;
  item: string;
  figure?: string;
  date?: LocalDate;
  value: number | string;
  unit?: string | null;
}

function createSummaryRecords({ t }: ReportContext, { progress, changes }: ProgramOutcome): CsvRecord[] {
  const section = t('reports.sections.summary');
  const changeRecords = [
    { item: t('reports.statistics.weightChange'), labeled: changes.weight },
    { item: t('reports.statistics.overallChange'), labeled: changes.overall },
  ].flatMap(({ item, labeled }) =>
    labeled ? { section, item, value: roundQuantity(labeled.change), unit: labeled.unitSymbol } : [],
  );
  return [
    { section, item: t('reports.statistics.complete'), value: progress.percent, unit: '%' },
    { section, item: t('reports.statistics.workouts'), value: progress.workoutCount },
    { section, item: t('reports.statistics.doneDays'), value: progress.doneDayCount },
    { section, item: t('reports.statistics.skippedDays'), value: progress.skippedDayCount },
    ...changeRecords,
  ];
}

function createChangeRecords({ t }: ReportContext, section: string, row: ChangeRow): CsvRecord[] {
  const { first, latest, change } = row;
  const shared = { section, item: row.name, unit: row.unitSymbol };
  const firstRecord = {
    ...shared,
    figure: t('reports.columns.first'),
    date: first.date,
    value: roundQuantity(first.quantity),
  };
  if (!change) return [firstRecord];
  return [
    firstRecord,
    {
      ...shared,
      figure: t('reports.columns.latest'),
      date: latest.date,
      value: roundQuantity(latest.quantity),
    },
    { ...shared, figure: t('reports.columns.change'), value: roundQuantity(change) },
  ];
}

function createExerciseRecords({ t, units }: ReportContext, progress: ExerciseProgress): CsvRecord[] {
  const { exercise, first, best } = progress;
  const item = joinDetails([exercise.workoutName, exercise.name]);

  function createSetRecords(figure: string, set: CompletedSet): CsvRecord[] {
    const shared = { section: t('reports.sections.exercises'), item, figure, date: set.date };
    const weight = getDisplayWeight(set, units);
    return [
      { ...shared, value: set.reps, unit: t('fitTests.unitSymbols.reps') },
      ...(weight === null ? [] : [{ ...shared, value: weight, unit: WEIGHT_SYMBOLS[units] }]),
    ];
  }

  return [
    ...createSetRecords(t('reports.columns.first'), first),
    ...createSetRecords(t('reports.columns.best'), best),
  ];
}

function createComparisonRecords(context: ReportContext, outcomes: readonly ProgramOutcome[]): CsvRecord[] {
  if (outcomes.length < 2) return [];
  const { t } = context;
  const figures = getComparedFigures(context, outcomes);
  return outcomes.flatMap((outcome) =>
    figures.flatMap(({ name, unitSymbol, getValue }) => {
      const compared = getValue(outcome);
      if (!compared) return [];
      return {
        section: t('reports.sections.comparison'),
        item: formatScheduleName(outcome.program, t),
        figure: name,
        date: outcome.program.startDate,
        value: compared.value,
        unit: unitSymbol,
      };
    }),
  );
}

/** One row per figure, since the report's sections have no columns in common. */
export function createJourneyCsvRows(context: ReportContext, figures: JourneyFigures): CsvRow[] {
  const { t } = context;
  const { outcome, bars, exercises, notes, outcomes } = figures;
  const records: CsvRecord[] = [
    ...createSummaryRecords(context, outcome),
    ...outcome.changes.fields.flatMap((row) =>
      createChangeRecords(context, t('reports.sections.measurements'), row),
    ),
    ...outcome.tests.flatMap((row) => createChangeRecords(context, t('reports.sections.fitTests'), row)),
    ...bars.flatMap((section) =>
      section.bars.map(({ label, value }) => ({ section: section.title, item: label, value })),
    ),
    ...exercises.flatMap((progress) => createExerciseRecords(context, progress)),
    ...notes.map(({ date, source, note }) => ({
      section: t('reports.sections.notes'),
      item: source,
      date,
      value: note,
    })),
    ...createComparisonRecords(context, outcomes),
  ];
  return [
    COLUMNS.map((column) => t(`reports.columns.${column}`)),
    ...records.map((record) => COLUMNS.map((column) => record[column] ?? null)),
  ];
}
