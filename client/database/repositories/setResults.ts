import { and, eq, isNotNull } from 'drizzle-orm';

import type { WorkoutKey } from '@/lib/program/types';
import type { ExerciseResult, SetResult } from '@/lib/worksheet/types';

import type { QueryRunner } from '../database';
import { matchWorkoutKey } from '../matchWorkoutKey';
import { exercises, setResults } from '../schema/worksheet';

export function selectWorkoutSetResults(runner: QueryRunner, key: WorkoutKey): Promise<SetResult[]> {
  return runner.select().from(setResults).where(matchWorkoutKey(setResults, key));
}

/**
 * The program's completed sets with their exercises, hidden ones included. Ordered by date, then
 * by workout, then as on the worksheet.
 */
export async function selectProgramResults(
  runner: QueryRunner,
  programId: string,
): Promise<ExerciseResult[]> {
  const rows = await runner
    .select({ exercise: exercises, result: setResults })
    .from(setResults)
    .innerJoin(exercises, eq(exercises.id, setResults.exerciseId))
    .where(and(eq(setResults.programId, programId), isNotNull(setResults.reps)))
    .orderBy(
      setResults.date,
      setResults.dayIndex,
      setResults.workoutIndex,
      exercises.sortIndex,
      setResults.setIndex,
    );
  return rows as ExerciseResult[];
}

export async function upsertSetResult(runner: QueryRunner, result: SetResult): Promise<void> {
  const { programId, dayIndex, workoutIndex, exerciseId, setIndex } = setResults;
  await runner
    .insert(setResults)
    .values(result)
    .onConflictDoUpdate({ target: [programId, dayIndex, workoutIndex, exerciseId, setIndex], set: result });
}

export async function deleteSetResult(runner: QueryRunner, result: SetResult): Promise<void> {
  await runner
    .delete(setResults)
    .where(
      and(
        matchWorkoutKey(setResults, result),
        eq(setResults.exerciseId, result.exerciseId),
        eq(setResults.setIndex, result.setIndex),
      ),
    );
}

export async function deleteWorkoutSetResults(runner: QueryRunner, key: WorkoutKey): Promise<void> {
  await runner.delete(setResults).where(matchWorkoutKey(setResults, key));
}
