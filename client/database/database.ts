import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { Sql, SqlConnection, SqlValue } from '@/services/sql';

import { applyMigrations } from './migrate';
import migrationScripts from './migrations/scripts.json';
import { runTransaction } from './transaction';

/** The drizzle handle that repositories take. It is valid only inside `read` or `write`. */
export type QueryRunner = SqliteRemoteDatabase;

export type DatabaseWork<Result> = (runner: QueryRunner) => Promise<Result>;

/**
 * One connection, opened and migrated on first use. A mutex serializes all work, so calling
 * `read` or `write` inside another's `work` deadlocks: pass the runner down instead.
 */
export interface Database {
  read: <Result>(work: DatabaseWork<Result>) => Promise<Result>;
  /** Runs `work` in one transaction. */
  write: <Result>(work: DatabaseWork<Result>) => Promise<Result>;
  close: () => Promise<void>;
}

interface OpenDatabase {
  connection: SqlConnection;
  runner: QueryRunner;
}

function createQueryRunner(connection: SqlConnection): QueryRunner {
  return drizzle(
    async (query, parameters: SqlValue[], method) => {
      const rows = await connection.executeQuery(query, parameters);
      // For `get`, drizzle expects the row itself or undefined, although its type says otherwise.
      return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
    },
    undefined,
    { casing: 'snake_case' },
  );
}

async function openDatabase(sql: Sql): Promise<OpenDatabase> {
  const connection = await sql.openConnection();
  try {
    await applyMigrations(connection, migrationScripts);
    await connection.executeScript('PRAGMA journal_mode = WAL');
    return { connection, runner: createQueryRunner(connection) };
  } catch (error) {
    await Promise.allSettled([connection.close()]);
    throw error;
  }
}

export function createDatabase(sql: Sql): Database {
  const mutex = new Mutex();
  let current: OpenDatabase | null = null;

  function runExclusive<Result>(work: (database: OpenDatabase) => Promise<Result>): Promise<Result> {
    return mutex.runExclusive(async () => {
      current ??= await openDatabase(sql);
      return work(current);
    });
  }

  return {
    read: (work) => runExclusive(({ runner }) => work(runner)),
    write: (work) => runExclusive(({ connection, runner }) => runTransaction(connection, () => work(runner))),
    close: () =>
      mutex.runExclusive(async () => {
        const connection = current?.connection;
        current = null;
        await connection?.close();
      }),
  };
}
