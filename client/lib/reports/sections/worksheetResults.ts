import { joinDetails } from '@/lib/program/names';
import type { WorkoutKey } from '@/lib/program/types';
import { formatSet } from '@/lib/worksheet/setFormat';
import type { CompletedSet, Exercise, ExerciseResult } from '@/lib/worksheet/types';

import type { ReportContext } from '../context';
import { createTableRows, type TableSection } from '../model';
import { formatWorkoutLabel } from './programProgress';

export interface ExerciseSets {
  exercise: Exercise;
  /** In set order. */
  sets: CompletedSet[];
}

/** Each workout's exercises in worksheet order, by `getWorkoutId`. */
export type ResultsByWorkout = Map<string, ExerciseSets[]>;

export function getWorkoutId({ dayIndex, workoutIndex }: WorkoutKey): string {
  return `${dayIndex}/${workoutIndex}`;
}

export function groupResultsByWorkout(results: readonly ExerciseResult[]): ResultsByWorkout {
  const resultsByWorkout: ResultsByWorkout = new Map();
  for (const { exercise, result } of results) {
    const exercises = resultsByWorkout.get(getWorkoutId(result)) ?? [];
    const existing = exercises.find((other) => other.exercise.id === exercise.id);
    if (existing) existing.sets.push(result);
    else exercises.push({ exercise, sets: [result] });
    resultsByWorkout.set(getWorkoutId(result), exercises);
  }
  return resultsByWorkout;
}

export function createResultTable(
  context: ReportContext,
  resultsByWorkout: ResultsByWorkout,
): TableSection | null {
  const { t, dates, units } = context;
  const rows = [...resultsByWorkout.values()].flatMap((exercises) =>
    exercises.map((exerciseSets, index) => ({ ...exerciseSets, startsWorkout: index === 0 })),
  );
  if (rows.length === 0) return null;
  return {
    type: 'table',
    title: t('reports.sections.worksheetResults'),
    startsPage: true,
    columns: [
      { type: 'text', label: t('reports.columns.exercise') },
      { type: 'number', label: t('reports.columns.repsAndWeight') },
    ],
    ...createTableRows(rows, ({ exercise, sets, startsWorkout }) => {
      const [firstSet] = sets;
      const hasWeights = sets.some(({ weight }) => weight !== null);
      return {
        groupTitle:
          startsWorkout && firstSet
            ? joinDetails([
                formatWorkoutLabel(context, firstSet.dayIndex, exercise.workoutName),
                dates.formatDate(firstSet.date),
              ])
            : undefined,
        cells: [exercise.name, sets.map((set) => formatSet(set, units)).join(hasWeights ? '\n' : ', ')],
      };
    }),
  };
}
