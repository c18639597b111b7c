import { eq } from 'drizzle-orm';

import type { Exercise } from '@/lib/worksheet/types';

import type { QueryRunner } from '../database';
import { insertRows } from '../insertRows';
import { exercises } from '../schema/worksheet';

/** In list order, hidden ones included. */
export function selectExercises(runner: QueryRunner, workoutName: string): Promise<Exercise[]> {
  return runner
    .select()
    .from(exercises)
    .where(eq(exercises.workoutName, workoutName))
    .orderBy(exercises.sortIndex);
}

export async function selectExercise(runner: QueryRunner, exerciseId: string): Promise<Exercise> {
  const exercise = await runner.select().from(exercises).where(eq(exercises.id, exerciseId)).get();
  if (!exercise) throw new Error(`No exercise has exerciseId ${exerciseId}`);
  return exercise;
}

export function insertExercises(runner: QueryRunner, rows: readonly Exercise[]): Promise<void> {
  return insertRows(runner, exercises, rows);
}

export async function updateExercise(
  runner: QueryRunner,
  exerciseId: string,
  changes: Partial<Omit<Exercise, 'id' | 'workoutName'>>,
): Promise<void> {
  await runner.update(exercises).set(changes).where(eq(exercises.id, exerciseId));
}
