import { WEIGHT_SYMBOLS } from '@/lib/numbers/quantities';
import { formatWorkoutName } from '@/lib/program/names';
import type { ScheduledWorkout } from '@/lib/program/progress';
import { getSessionId } from '@/lib/worksheet/sessions';
import { getDisplayWeight } from '@/lib/worksheet/setFormat';

import type { ReportContext } from './context';
import type { CsvRow } from './model';
import { type ExerciseSets, type ResultsByWorkout } from './sections/worksheetResults';

const COLUMNS = [
  'day',
  'workout',
  'status',
  'date',
  'time',
  'session',
  'intensity',
  'difficulty',
  'note',
  'exercise',
  'set',
  'reps',
  'weight',
  'unit',
] as const;

type CsvRecord = Partial<Record<(typeof COLUMNS)[number], CsvRow[number]>>;

function createWorkoutRecord(
  { t }: ReportContext,
  { key, scheduledName, entry }: ScheduledWorkout,
): CsvRecord {
  return {
    day: key.dayIndex,
    workout: formatWorkoutName(entry?.workoutName ?? scheduledName, t),
    status: t(`program.dayStates.${entry?.status ?? 'pending'}`),
    date: entry?.performedDate,
    time: entry?.performedTime,
    session: entry?.session && t(`program.sessions.${entry.session}`),
    intensity: entry?.intensity && t(`program.intensities.${entry.intensity}`),
    difficulty: entry?.difficulty,
    note: entry?.note,
  };
}

function createSetRecords({ t, units }: ReportContext, { exercise, sets }: ExerciseSets): CsvRecord[] {
  return sets.map((set) => ({
    day: set.dayIndex,
    workout: formatWorkoutName(exercise.workoutName, t),
    date: set.date,
    exercise: exercise.name,
    set: set.setIndex + 1,
    reps: set.reps,
    weight: getDisplayWeight(set, units),
    unit: set.weight === null ? null : WEIGHT_SYMBOLS[units],
  }));
}

/** One row per workout, each followed by one row per worksheet set. */
export function createWorkoutsCsvRows(
  context: ReportContext,
  workouts: readonly ScheduledWorkout[],
  resultsByWorkout: ResultsByWorkout,
): CsvRow[] {
  const records = workouts.flatMap((workout) => {
    const exercises = resultsByWorkout.get(getSessionId(workout.key)) ?? [];
    return [
      createWorkoutRecord(context, workout),
      ...exercises.flatMap((exerciseSets) => createSetRecords(context, exerciseSets)),
    ];
  });
  return [
    COLUMNS.map((column) => context.t(`reports.columns.${column}`)),
    ...records.map((record) => COLUMNS.map((column) => record[column] ?? null)),
  ];
}
