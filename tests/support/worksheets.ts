import { upsertSetResult } from '@/database/repositories/setResults';
import type { CompletedSet, Exercise, SetResult } from '@/lib/worksheet/types';
import type { Stores } from '@/store/stores';

import { getWorkoutKey } from './programs';

export const WORKOUT_NAME = 'Eccentric Upper';
export const PUSH_UPS_ID = 'Eccentric Upper/Standard Push-Ups';
export const PRESS_ID = 'Eccentric Upper/Military Press';

export function createExercise(fields: Partial<Exercise> = {}): Exercise {
  return {
    id: PRESS_ID,
    workoutName: WORKOUT_NAME,
    name: 'Military Press',
    isWeighted: true,
    setCount: 1,
    sortIndex: 0,
    isHidden: false,
    ...fields,
  };
}

export function createSet(fields: Partial<CompletedSet> = {}): CompletedSet {
  return {
    programId: 'program',
    dayIndex: 1,
    workoutIndex: 0,
    exerciseId: PRESS_ID,
    setIndex: 0,
    date: '2027-01-03',
    reps: 10,
    weight: 20,
    units: 'imperial',
    createdAt: '2027-01-03T12:00:00.000Z',
    ...fields,
  };
}

/** Stores results in the current program. Omitted fields are those of `createSet`. */
export function storeResults(stores: Stores, results: Partial<SetResult>[]): Promise<void> {
  const defaults = createSet(getWorkoutKey(stores, 1));
  return stores.database.write(async (runner) => {
    for (const result of results) await upsertSetResult(runner, { ...defaults, ...result });
  });
}
