import { eq } from 'drizzle-orm';

import type { QueryRunner } from '../database';
import { dismissedPrompts } from '../schema/program';

export async function selectDismissedPromptIds(runner: QueryRunner, programId: string): Promise<string[]> {
  const rows = await runner.select().from(dismissedPrompts).where(eq(dismissedPrompts.programId, programId));
  return rows.map(({ promptId }) => promptId);
}

export async function insertDismissedPrompt(
  runner: QueryRunner,
  programId: string,
  promptId: string,
): Promise<void> {
  await runner.insert(dismissedPrompts).values({ programId, promptId }).onConflictDoNothing();
}
