import { and, desc, eq, lte, not } from 'drizzle-orm';

import type { LocalDate } from '@/lib/dates/localDates';
import type { WorkoutEntry, WorkoutKey } from '@/lib/program/types';

import type { QueryRunner } from '../database';
import { insertRows } from '../insertRows';
import { workoutEntries } from '../schema/program';
import { matchWorkoutKey } from '../matchWorkoutKey';

export function selectWorkoutEntries(runner: QueryRunner, programId: string): Promise<WorkoutEntry[]> {
  return runner
    .select()
    .from(workoutEntries)
    .where(eq(workoutEntries.programId, programId))
    .orderBy(workoutEntries.dayIndex, workoutEntries.workoutIndex);
}

/** The latest time, up to `maxDate` and in any program, that the user logged `workoutName` other than at `key`. */
export async function selectPreviousEntry(
  runner: QueryRunner,
  key: WorkoutKey,
  workoutName: string,
  maxDate: LocalDate,
): Promise<WorkoutEntry | null> {
  const entry = await runner
    .select()
    .from(workoutEntries)
    .where(
      and(
        eq(workoutEntries.workoutName, workoutName),
        lte(workoutEntries.performedDate, maxDate),
        eq(workoutEntries.status, 'done'),
        eq(workoutEntries.isBackfilled, false),
        not(matchWorkoutKey(workoutEntries, key)),
      ),
    )
    .orderBy(
      desc(workoutEntries.performedDate),
      desc(workoutEntries.performedTime),
      desc(workoutEntries.dayIndex),
    )
    .limit(1)
    .get();
  return entry ?? null;
}

export function insertWorkoutEntries(runner: QueryRunner, entries: readonly WorkoutEntry[]): Promise<void> {
  return insertRows(runner, workoutEntries, entries);
}

/** An existing entry with the same key keeps its ID. */
export async function upsertWorkoutEntry(runner: QueryRunner, entry: WorkoutEntry): Promise<void> {
  const { id, ...fields } = entry;
  await runner
    .insert(workoutEntries)
    .values(entry)
    .onConflictDoUpdate({
      target: [workoutEntries.programId, workoutEntries.dayIndex, workoutEntries.workoutIndex],
      set: fields,
    });
}

export async function deleteWorkoutEntry(runner: QueryRunner, key: WorkoutKey): Promise<void> {
  await runner.delete(workoutEntries).where(matchWorkoutKey(workoutEntries, key));
}
