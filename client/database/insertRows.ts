import type { SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { QueryRunner } from './database';

/** Keeps a statement far below SQLite's limit of 32,766 parameters. */
const BATCH_ROW_COUNT = 200;

/** Inserts any number of rows, calling `onBatch` with the count inserted so far. */
export async function insertRows<Table extends SQLiteTable>(
  runner: QueryRunner,
  table: Table,
  rows: readonly SQLiteInsertValue<Table>[],
  onBatch?: (insertedRowCount: number) => void | Promise<void>,
): Promise<void> {
  for (let offset = 0; offset < rows.length; offset += BATCH_ROW_COUNT) {
    const batch = rows.slice(offset, offset + BATCH_ROW_COUNT);
    await runner.insert(table).values(batch);
    await onBatch?.(offset + batch.length);
  }
}
