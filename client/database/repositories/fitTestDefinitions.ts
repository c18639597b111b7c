import { eq, notExists, sql } from 'drizzle-orm';

import type { FitTestDefinition } from '@/lib/fitTests/types';

import type { QueryRunner } from '../database';
import { fitTestDefinitions, fitTestResults } from '../schema/fitTests';

export function selectFitTestDefinitions(runner: QueryRunner): Promise<FitTestDefinition[]> {
  return runner.select().from(fitTestDefinitions);
}

/** An existing definition takes the new name and keeps its unit. `definitions` must not be empty. */
export async function upsertFitTestDefinitions(
  runner: QueryRunner,
  definitions: FitTestDefinition[],
): Promise<void> {
  await runner
    .insert(fitTestDefinitions)
    .values(definitions)
    .onConflictDoUpdate({ target: fitTestDefinitions.id, set: { name: sql`excluded.name` } });
}

export async function deleteUnusedFitTestDefinitions(runner: QueryRunner): Promise<void> {
  const results = runner
    .select()
    .from(fitTestResults)
    .where(eq(fitTestResults.definitionId, fitTestDefinitions.id));
  await runner.delete(fitTestDefinitions).where(notExists(results));
}
