import { formatDaysDone, formatWorkoutName } from '@/lib/program/names';
import { getProgramRange } from '@/lib/program/programRecords';
import type { WeightEntry } from '@/lib/weight/types';
import { getExerciseProgress, type ExerciseProgress } from '@/lib/worksheet/bestResults';
import { formatSet } from '@/lib/worksheet/setFormat';
import type { ExerciseResult } from '@/lib/worksheet/types';

import { formatChangeSummary, formatSubtitle, type ReportContext } from '../context';
import { createTableRows, type Report, type ReportSection, type TableSection } from '../model';
import { createFitTestTable } from '../sections/fitTestChanges';
import {
  createChangeStatistics,
  createMeasurementChangeTable,
  findHeadlineChange,
} from '../sections/measurementChanges';
import { createPhotosSection } from '../sections/photos';
import { createPercentStatistic, createWorkoutCountStatistic } from '../sections/programProgress';
import { createWeightChart } from '../sections/weightChanges';
import { createComparisonTables } from './comparison';
import { createJourneyCsvRows } from './journeyCsv';
import { createNoteTable, getJourneyNotes } from './notes';
import { getProgramOutcome, type ProgramOutcome, type ProgramRecords } from './outcomes';
import { createWorkoutBars } from './workoutBars';

export interface JourneyRecords extends ProgramRecords {
  /** The weigh-ins before the program's own that the trend depends on, oldest first. */
  earlierWeightEntries: WeightEntry[];
  /** Oldest first. */
  results: ExerciseResult[];
  /** Every program, this one included, newest first. */
  outcomes: ProgramOutcome[];
}

/** One row of photos fits on the first page. */
const MAX_PHOTO_COUNT = 4;

function createOverview(
  context: ReportContext,
  records: JourneyRecords,
  outcome: ProgramOutcome,
): (ReportSection | null)[] {
  const { t } = context;
  const { progress, changes, weightStatistics, tests } = outcome;
  const weightRecords = { entries: records.weightEntries, earlierEntries: records.earlierWeightEntries };
  return [
    {
      type: 'statistics',
      statistics: [
        createPercentStatistic(context, progress),
        createWorkoutCountStatistic(context, progress),
        ...createChangeStatistics(t('reports.statistics.weightChange'), changes.weight),
        ...createChangeStatistics(t('reports.statistics.overallChange'), changes.overall),
      ],
    },
    weightStatistics && { ...createWeightChart(context, weightRecords, weightStatistics), isCompact: true },
    {
      type: 'dayGrid',
      title: t('reports.sections.programDays'),
      isCompact: weightStatistics !== null,
      states: progress.days.map(({ state }) => state),
      caption: formatDaysDone(progress, context.t),
    },
    createMeasurementChangeTable(context, changes.fields),
    createFitTestTable(context, tests),
  ];
}

function createExerciseTable(
  { t, units }: ReportContext,
  exercises: readonly ExerciseProgress[],
): TableSection | null {
  if (exercises.length === 0) return null;
  const workoutNames = [...new Set(exercises.map(({ exercise }) => exercise.workoutName))];
  const rows = workoutNames.flatMap((workoutName) =>
    exercises
      .filter(({ exercise }) => exercise.workoutName === workoutName)
      .map((progress, index) => ({ ...progress, startsWorkout: index === 0 })),
  );
  return {
    type: 'table',
    title: t('reports.sections.exercises'),
    columns: [
      { type: 'text', label: t('reports.columns.exercise') },
      { type: 'number', label: t('reports.columns.first'), detail: 'labeled' },
      { type: 'number', label: t('reports.columns.best') },
    ],
    ...createTableRows(rows, ({ exercise, first, best, startsWorkout }) => ({
      groupTitle: startsWorkout ? formatWorkoutName(exercise.workoutName, t) : undefined,
      cells: [exercise.name, formatSet(first, units), formatSet(best, units)],
    })),
  };
}

export function createJourneyReport(
  context: ReportContext,
  records: JourneyRecords,
  includesPhotos: boolean,
): Report {
  const { log, days, results, outcomes } = records;
  const outcome = getProgramOutcome(context, records);
  const bars = createWorkoutBars(context, log.entries);
  const exercises = getExerciseProgress(results);
  const notes = getJourneyNotes(context, records);
  const headline = findHeadlineChange(outcome.changes);
  const { from, to } = getProgramRange(log, context.today);
  return {
    kind: 'journey',
    title: context.t('reports.titles.journey'),
    subtitle: formatSubtitle(context, to < from ? [from] : [from, to]),
    summary: headline ? formatChangeSummary(context, headline) : formatDaysDone(outcome.progress, context.t),
    sections: [
      ...createOverview(context, records, outcome),
      includesPhotos ? createPhotosSection(context, days, MAX_PHOTO_COUNT) : null,
      ...bars,
      createExerciseTable(context, exercises),
      createNoteTable(context, notes),
      ...createComparisonTables(context, outcomes),
    ].filter((section) => section !== null),
    getCsvRows: () => createJourneyCsvRows(context, { outcome, bars, exercises, notes, outcomes }),
  };
}
