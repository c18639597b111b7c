import { deleteWorkoutSetResults } from '@/database/repositories/setResults';
import {
  deleteWorkoutEntry,
  selectPreviousEntry,
  upsertWorkoutEntry,
} from '@/database/repositories/workoutEntries';
import type { LocalDate } from '@/lib/dates/localDates';
import { normalizeValues, type EntryValues } from '@/lib/program/entryValues';
import type { WorkoutEntry, WorkoutKey } from '@/lib/program/types';

import { commitProgramChange } from './programs';
import { markChanged } from './revisions';
import type { Stores } from './stores';

export interface WorkoutUpdate {
  key: WorkoutKey;
  values: EntryValues;
}

/** Creates or replaces the entries of `updates` in one transaction. */
export function saveWorkouts(stores: Stores, updates: readonly WorkoutUpdate[]): Promise<void> {
  return commitProgramChange(stores, async (runner) => {
    for (const { key, values } of updates) {
      await upsertWorkoutEntry(runner, {
        ...normalizeValues(values),
        ...key,
        id: stores.services.ids.createId(),
      });
    }
  });
}

/** Removes the entry and keeps its worksheet results. */
export function undoWorkout(stores: Stores, key: WorkoutKey): Promise<void> {
  return commitProgramChange(stores, (runner) => deleteWorkoutEntry(runner, key));
}

/** Removes the entry and its worksheet results. */
export async function deleteWorkout(stores: Stores, key: WorkoutKey): Promise<void> {
  await commitProgramChange(stores, async (runner) => {
    await deleteWorkoutEntry(runner, key);
    await deleteWorkoutSetResults(runner, key);
  });
  markChanged(stores, ['worksheets']);
}

export function loadPreviousEntry(
  stores: Stores,
  key: WorkoutKey,
  workoutName: string,
  maxDate: LocalDate,
): Promise<WorkoutEntry | null> {
  return stores.database.read((runner) => selectPreviousEntry(runner, key, workoutName, maxDate));
}
