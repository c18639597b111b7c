import type { SqlConnection } from '@/services/sql';

/** Commits if `work` resolves, and rolls back if it or the commit rejects. */
export async function runTransaction<Result>(
  connection: SqlConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and the failing ROLLBACK must not hide that cause.
    await Promise.allSettled([connection.executeScript('ROLLBACK')]);
    throw error;
  }
}
