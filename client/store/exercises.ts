import {
  insertExercises,
  selectExercise,
  selectExercises,
  updateExercise,
} from '@/database/repositories/exercises';
import { selectBestSets, selectFirstSet, selectLatestSets } from '@/database/repositories/setHistory';
import { findBestSet } from '@/lib/worksheet/bestResults';
import { findExerciseByName } from '@/lib/worksheet/exerciseList';
import { getExerciseSessions } from '@/lib/worksheet/sessions';
import type { Exercise, ExerciseHistory, ExerciseValues } from '@/lib/worksheet/types';

import { commitChange } from './revisions';
import type { Stores } from './stores';

/** In list order, hidden ones included. */
export function loadExercises(stores: Stores, workoutName: string): Promise<Exercise[]> {
  return stores.database.read((runner) => selectExercises(runner, workoutName));
}

/** Appends an exercise. The name of a removed one brings that one back, with its results. */
export function addExercise(stores: Stores, workoutName: string, values: ExerciseValues): Promise<void> {
  return commitChange(stores, ['worksheets'], async (runner) => {
    const exercises = await selectExercises(runner, workoutName);
    const fields = { ...values, sortIndex: (exercises.at(-1)?.sortIndex ?? -1) + 1, isHidden: false };
    const existing = findExerciseByName(exercises, values.name);
    if (existing) await updateExercise(runner, existing.id, fields);
    else await insertExercises(runner, [{ ...fields, id: stores.services.ids.createId(), workoutName }]);
  });
}

export function editExercise(stores: Stores, exerciseId: string, values: ExerciseValues): Promise<void> {
  return commitChange(stores, ['worksheets'], (runner) => updateExercise(runner, exerciseId, values));
}

export function setExerciseHidden(stores: Stores, exerciseId: string, isHidden: boolean): Promise<void> {
  return commitChange(stores, ['worksheets'], (runner) => updateExercise(runner, exerciseId, { isHidden }));
}

/** Swaps the exercise with its visible neighbor: the one above for an `offset` of -1, below for 1. */
export function moveExercise(stores: Stores, { id, workoutName }: Exercise, offset: -1 | 1): Promise<void> {
  return commitChange(stores, ['worksheets'], async (runner) => {
    const exercises = (await selectExercises(runner, workoutName)).filter(({ isHidden }) => !isHidden);
    const index = exercises.findIndex((exercise) => exercise.id === id);
    const exercise = exercises[index];
    const neighbor = exercises[index + offset];
    if (!exercise || !neighbor) return;
    await updateExercise(runner, exercise.id, { sortIndex: neighbor.sortIndex });
    await updateExercise(runner, neighbor.id, { sortIndex: exercise.sortIndex });
  });
}

/** Reads the latest `setLimit` sets, and the first and best set of the whole history. */
export function loadExerciseHistory(
  stores: Stores,
  exerciseId: string,
  setLimit: number,
): Promise<ExerciseHistory> {
  return stores.database.read(async (runner) => {
    const sets = await selectLatestSets(runner, { exerciseId }, setLimit);
    const first = await selectFirstSet(runner, exerciseId);
    const bestSets = await selectBestSets(runner, { exerciseId });
    return {
      exercise: await selectExercise(runner, exerciseId),
      sessions: getExerciseSessions(sets, exerciseId),
      hasMore: sets.length === setLimit,
      first,
      best: first && findBestSet([first, ...bestSets]),
    };
  });
}
