import { MAX_DIFFICULTY } from '@/constants/limits';
import { formatDaysDone, formatWorkoutName } from '@/lib/program/names';
import {
  getProgress,
  type DayState,
  type ProgramProgress,
  type ScheduledWorkout,
} from '@/lib/program/progress';
import { getWeekIndex } from '@/lib/program/schedules';
import type { ProgramLog, WorkoutEntry } from '@/lib/program/types';
import { getSessionId } from '@/lib/worksheet/sessions';
import type { ExerciseResult } from '@/lib/worksheet/types';

import { formatSubtitle, type ReportContext } from './context';
import {
  createTableRows,
  type CalendarSection,
  type Checkbox,
  type Report,
  type StatisticsSection,
  type TableSection,
} from './model';
import {
  createPercentStatistic,
  createWorkoutCountStatistic,
  formatWorkoutLabel,
} from './sections/programProgress';
import { createResultTables, groupResultsByWorkout } from './sections/worksheetResults';
import { isInRange } from './selection';
import { createWorkoutsCsvRows } from './workoutsCsv';

export interface WorkoutRecords {
  log: ProgramLog;
  /** Oldest first. */
  results: ExerciseResult[];
}

function createCheckbox({ t }: ReportContext, dayState: DayState): Checkbox {
  const state = dayState === 'next' ? 'pending' : dayState;
  return { state, label: t(`program.dayStates.${state}`) };
}

function getPerformedName({ entry, scheduledName }: ScheduledWorkout): string {
  return entry?.workoutName ?? scheduledName;
}

function createStatistics(context: ReportContext, progress: ProgramProgress): StatisticsSection {
  const { t, range } = context;
  return {
    type: 'statistics',
    statistics: [
      ...(range ? [] : [createPercentStatistic(context, progress)]),
      createWorkoutCountStatistic(context, progress),
      { label: t('reports.statistics.doneDays'), value: String(progress.doneDayCount) },
      { label: t('reports.statistics.skippedDays'), value: String(progress.skippedDayCount) },
    ],
  };
}

function createCalendar(context: ReportContext, progress: ProgramProgress): CalendarSection {
  return {
    type: 'calendar',
    title: context.t('reports.sections.programDays'),
    days: progress.days.map(({ dayIndex, workouts, state }) => ({
      dayIndex,
      workoutNames: workouts.map((workout) => formatWorkoutName(getPerformedName(workout), context.t)),
      checkbox: createCheckbox(context, state),
    })),
    caption: formatDaysDone(progress, context.t),
  };
}

function formatEntryCells({ t, dates }: ReportContext, entry: WorkoutEntry): string[] {
  return [
    t(`program.dayStates.${entry.status}`),
    dates.formatDate(entry.performedDate),
    entry.performedTime ? dates.formatTime(entry.performedTime) : '',
    entry.session ? t(`program.sessions.${entry.session}`) : '',
    entry.intensity ? t(`program.intensities.${entry.intensity}`) : '',
    entry.difficulty === null ? '' : `${entry.difficulty}/${MAX_DIFFICULTY}`,
    entry.note,
  ];
}

function createWorkoutTable(context: ReportContext, workouts: readonly ScheduledWorkout[]): TableSection {
  const { t, range } = context;
  const weekIndexes = workouts.map(({ key }) => getWeekIndex(key.dayIndex));
  return {
    type: 'table',
    title: t('reports.sections.workoutLog'),
    startsPage: range === null,
    columns: [
      { type: 'text', label: t('reports.columns.workout') },
      { type: 'text', label: t('reports.columns.status'), detail: 'plain' },
      { type: 'date', label: t('reports.columns.date'), detail: 'plain' },
      { type: 'date', label: t('reports.columns.time'), detail: 'plain' },
      { type: 'text', label: t('reports.columns.session'), detail: 'labeled' },
      { type: 'text', label: t('reports.columns.intensity'), detail: 'plain' },
      { type: 'number', label: t('reports.columns.difficulty'), detail: 'labeled' },
      { type: 'note', label: t('reports.columns.note'), detail: 'plain' },
    ],
    ...createTableRows(workouts, (workout, rowIndex) => {
      const { key, entry } = workout;
      const weekIndex = getWeekIndex(key.dayIndex);
      return {
        groupTitle: weekIndex === weekIndexes[rowIndex - 1] ? undefined : t('program.week', { weekIndex }),
        checkbox: createCheckbox(context, entry?.status ?? 'pending'),
        cells: [
          formatWorkoutLabel(context, key.dayIndex, getPerformedName(workout)),
          ...(entry ? formatEntryCells(context, entry) : []),
        ],
      };
    }),
  };
}

/**
 * Without a range, the report is the whole schedule. With one, it has only the workouts that were
 * logged on those dates, since the others have no date, and it is null if there are none.
 */
export function createWorkoutsReport(
  context: ReportContext,
  { log, results }: WorkoutRecords,
): Report | null {
  const { t, range } = context;
  const entries = log.entries.filter(({ performedDate }) => isInRange(performedDate, range));
  const progress = getProgress({ ...log, entries });
  const resultsByWorkout = groupResultsByWorkout(
    results.filter(({ result }) => isInRange(result.date, range)),
  );
  const workouts = getProgress(log)
    .days.flatMap((day) => day.workouts)
    .filter(({ key, entry }) => {
      if (range === null || resultsByWorkout.has(getSessionId(key))) return true;
      return entry !== null && isInRange(entry.performedDate, range);
    });
  if (workouts.length === 0) return null;

  return {
    kind: 'workouts',
    title: t('reports.titles.workouts'),
    subtitle: formatSubtitle(context, [
      log.program.startDate,
      ...entries.map(({ performedDate }) => performedDate),
    ]),
    summary: range
      ? t('reports.summaries.workouts', { count: progress.workoutCount })
      : formatDaysDone(progress, context.t),
    sections: [
      createStatistics(context, progress),
      range ? null : createCalendar(context, progress),
      createWorkoutTable(context, workouts),
      ...createResultTables(context, resultsByWorkout),
    ].filter((section) => section !== null),
    getCsvRows: () => createWorkoutsCsvRows(context, workouts, resultsByWorkout),
  };
}
