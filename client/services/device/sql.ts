import { Directory, Paths } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { Sql, SqlValue } from '../sql';

const DATABASE_FILE_NAME = 'roundbook.db';
/** The default directory of expo-sqlite, which creates it when it opens a database. */
const DATABASE_DIRECTORY_NAME = 'SQLite';

async function executeQuery(
  database: SQLiteDatabase,
  query: string,
  parameters: SqlValue[],
): Promise<SqlValue[][]> {
  const statement = await database.prepareAsync(query);
  try {
    const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
    return await result.getAllAsync();
  } finally {
    // Finalizing a failed statement fails too, and that error must not replace the first one.
    await Promise.allSettled([statement.finalizeAsync()]);
  }
}

function resolveQuarantineDirectory(copyNumber: number): Directory {
  return new Directory(Paths.document, `${DATABASE_DIRECTORY_NAME}-unreadable-${copyNumber}`);
}

/** One rename of the directory keeps the database and its journal files together, whatever fails. */
async function quarantineDatabase(): Promise<void> {
  const directory = new Directory(Paths.document, DATABASE_DIRECTORY_NAME);
  if (!directory.exists) return;
  let copyNumber = 1;
  while (resolveQuarantineDirectory(copyNumber).exists) copyNumber += 1;
  await directory.move(resolveQuarantineDirectory(copyNumber));
}

export const sql: Sql = {
  openConnection: async () => {
    // A cached connection can outlive a JavaScript reload, with its pragmas and an open transaction.
    const database = await openDatabaseAsync(DATABASE_FILE_NAME, { useNewConnection: true });
    return {
      executeScript: (script) => database.execAsync(script),
      executeQuery: (query, parameters) => executeQuery(database, query, parameters),
      close: () => database.closeAsync(),
    };
  },
  quarantineDatabase,
  hasQuarantinedDatabase: async () => resolveQuarantineDirectory(1).exists,
};
