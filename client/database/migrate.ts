import { NewerDatabaseError } from '@/lib/errors/storageErrors';
import type { SqlConnection } from '@/services/sql';

import { runTransaction } from './transaction';

/** Applies the `scripts` that the database lacks. The script at index N produces `user_version` N + 1. */
export async function applyMigrations(connection: SqlConnection, scripts: readonly string[]): Promise<void> {
  const [versionRow] = await connection.executeQuery('PRAGMA user_version', []);
  const storedVersion = Number(versionRow?.[0]);
  if (storedVersion > scripts.length) throw new NewerDatabaseError(storedVersion, scripts.length);

  // With foreign keys on, rebuilding a table would cascade and delete its child rows.
  await connection.executeScript('PRAGMA foreign_keys = OFF');
  for (const [offset, script] of scripts.slice(storedVersion).entries()) {
    const version = storedVersion + offset + 1;
    await runTransaction(connection, async () => {
      await connection.executeScript(script);
      const violations = await connection.executeQuery('PRAGMA foreign_key_check', []);
      if (violations.length > 0) {
        throw new Error(`Migration to version ${version} left ${violations.length} foreign key violations`);
      }
      await connection.executeScript(`PRAGMA user_version = ${version}`);
    });
  }
  await connection.executeScript('PRAGMA foreign_keys = ON');
}
