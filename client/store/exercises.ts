import { MAX_SET_COUNT } from '@/constants/limits';
import {
  insertExercises,
  selectExercise,
  selectExercises,
  updateExercise,
} from '@/database/repositories/exercises';
import { selectEarliestBestSets, selectFirstSet, selectLatestSets } from '@/database/repositories/setHistory';
import { findBestSet, isBetterSet } from '@/lib/worksheet/bestResults';
import { findExerciseByName, normalizeExerciseValues } from '@/lib/worksheet/exerciseList';
import { groupSessions } from '@/lib/worksheet/sessions';
import type { Exercise, ExerciseHistory, ExerciseValues } from '@/lib/worksheet/types';

import { commitChange } from './revisions';
import type { Stores } from './stores';

const CHART_SESSION_COUNT = 50;

/** In list order, hidden ones included. */
export function loadExercises(stores: Stores, workoutName: string): Promise<Exercise[]> {
  return stores.database.read((runner) => selectExercises(runner, workoutName));
}

/** Appends an exercise. The name of a removed one brings that one back, with its results. */
export function addExercise(stores: Stores, workoutName: string, values: ExerciseValues): Promise<void> {
  return commitChange(stores, ['worksheets'], async (runner) => {
    const exercises = await selectExercises(runner, workoutName);
    const fields = {
      ...normalizeExerciseValues(values),
      sortIndex: (exercises.at(-1)?.sortIndex ?? -1) + 1,
      isHidden: false,
    };
    const existing = findExerciseByName(exercises, values.name);
    if (existing) await updateExercise(runner, existing.id, fields);
    else await insertExercises(runner, [{ ...fields, id: stores.services.ids.createId(), workoutName }]);
  });
}

export function editExercise(stores: Stores, exerciseId: string, values: ExerciseValues): Promise<void> {
  return commitChange(stores, ['worksheets'], (runner) =>
    updateExercise(runner, exerciseId, normalizeExerciseValues(values)),
  );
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

/** Reads the latest `sessionCount` sessions, those of the chart, and the first and best set of all. */
export function loadExerciseHistory(
  stores: Stores,
  exerciseId: string,
  sessionCount: number,
): Promise<ExerciseHistory> {
  return stores.database.read(async (runner) => {
    // Enough sets for one session more than is needed, which tells whether there are more.
    const limit = (Math.max(sessionCount, CHART_SESSION_COUNT) + 1) * MAX_SET_COUNT;
    const sessions = groupSessions(await selectLatestSets(runner, { exerciseId }, limit));
    const first = await selectFirstSet(runner, exerciseId);
    const best = findBestSet(await selectEarliestBestSets(runner, exerciseId));
    return {
      exercise: await selectExercise(runner, exerciseId),
      sessions: sessions.slice(0, sessionCount),
      hasMore: sessions.length > sessionCount,
      chartSessions: sessions.slice(0, CHART_SESSION_COUNT),
      first,
      personalBest: first && best && isBetterSet(best, first) ? best : null,
    };
  });
}
