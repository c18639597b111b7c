import type { Exercise } from '@/lib/worksheet/types';

import type { QueryRunner } from '../database';
import { insertRows } from '../insertRows';
import { exercises } from '../schema/worksheet';

export function insertExercises(runner: QueryRunner, rows: readonly Exercise[]): Promise<void> {
  return insertRows(runner, exercises, rows);
}
