import { MAX_SET_COUNT } from '@/constants/limits';
import type { QueryRunner } from '@/database/database';
import { selectExercises } from '@/database/repositories/exercises';
import { selectBestSets, selectLatestSets } from '@/database/repositories/setHistory';
import { selectWorkoutSetResults } from '@/database/repositories/setResults';
import type { WorkoutKey } from '@/lib/program/types';
import type { ResultTimestamp, Worksheet } from '@/lib/worksheet/types';
import {
  findEarliestTimestamp,
  getSetRows,
  getWorksheetProgress,
  type WorksheetProgress,
} from '@/lib/worksheet/worksheetRows';

import { getToday } from './environment';
import type { Stores } from './stores';

export interface WorksheetTarget {
  workoutKey: WorkoutKey;
  workoutName: string;
}

/** A new result is dated today, unless it is added to a workout that is already logged as done. */
export function createResultTimestamp(stores: Stores, key: WorkoutKey): ResultTimestamp {
  const entry = stores.program
    .getState()
    .log?.entries.find(
      ({ programId, dayIndex, workoutIndex }) =>
        programId === key.programId && dayIndex === key.dayIndex && workoutIndex === key.workoutIndex,
    );
  return {
    date: entry?.status === 'done' ? entry.performedDate : getToday(stores),
    createdAt: stores.services.clock.getNow().toISOString(),
  };
}

/** A swapped workout shares its key with the scheduled one, so the results are filtered by exercise. */
async function readOwnResults(
  runner: QueryRunner,
  { workoutKey, workoutName }: WorksheetTarget,
): Promise<Pick<Worksheet, 'exercises' | 'results'>> {
  const exercises = await selectExercises(runner, workoutName);
  const exerciseIds = new Set(exercises.map(({ id }) => id));
  const results = await selectWorkoutSetResults(runner, workoutKey);
  return { exercises, results: results.filter(({ exerciseId }) => exerciseIds.has(exerciseId)) };
}

export function loadWorksheet(stores: Stores, target: WorksheetTarget): Promise<Worksheet> {
  const { workoutKey, workoutName } = target;
  return stores.database.read(async (runner) => {
    const { exercises, results } = await readOwnResults(runner, target);
    const start = findEarliestTimestamp(results) ?? createResultTimestamp(stores, workoutKey);
    const scope = { workoutName, earlierThan: { ...start, ...workoutKey } };
    return {
      exercises,
      results,
      earlierSets: await selectLatestSets(runner, scope, MAX_SET_COUNT),
      earlierBestSets: await selectBestSets(runner, scope),
    };
  });
}

/** Reads no history. */
export async function loadWorksheetProgress(
  stores: Stores,
  target: WorksheetTarget,
): Promise<WorksheetProgress> {
  const ownResults = await stores.database.read((runner) => readOwnResults(runner, target));
  return getWorksheetProgress(getSetRows({ ...ownResults, earlierSets: [], earlierBestSets: [] }));
}
