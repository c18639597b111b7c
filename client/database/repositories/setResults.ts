import type { WorkoutKey } from '@/lib/program/types';

import type { QueryRunner } from '../database';
import { matchWorkoutKey } from '../matchWorkoutKey';
import { setResults } from '../schema/worksheet';

export async function deleteWorkoutSetResults(runner: QueryRunner, key: WorkoutKey): Promise<void> {
  await runner.delete(setResults).where(matchWorkoutKey(setResults, key));
}
