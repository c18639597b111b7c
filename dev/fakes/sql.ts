import type { Database, SqlJsStatic } from 'sql.js';

import type { Sql, SqlConnection, SqlValue } from '@/services/sql';

import type { Fake } from './fake';
import { SQLITE_FULL_MESSAGE, type Faults } from './faults';

export interface SqlControls {
  /** Runs a statement directly, without fault injection, and returns its rows keyed by column name. */
  selectRows: (query: string, parameters?: SqlValue[]) => Record<string, SqlValue>[];
  /** The database file. Throws during a transaction. */
  exportBytes: () => Uint8Array;
  /** Replaces the database file and closes the app's connection. */
  replaceBytes: (bytes: Uint8Array) => void;
  makeUnreadable: () => void;
  /** Sets a `user_version` that no release of the app supports. */
  makeTooNew: () => void;
  isInTransaction: () => boolean;
  /** Closes the app's connection, which discards its open transaction. */
  closeConnection: () => void;
  quarantinedFiles: Uint8Array[];
}

const WRITE_PATTERN = /^\s*(insert|update|delete|replace|create|drop|alter|commit|pragma user_version =)/i;
const READ_PATTERN = /^\s*(select|with)/i;

function runQuery(database: Database, query: string, parameters: SqlValue[]): SqlValue[][] {
  const statement = database.prepare(query);
  try {
    statement.bind(parameters);
    const rows: SqlValue[][] = [];
    while (statement.step()) rows.push(statement.get() as SqlValue[]);
    return rows;
  } finally {
    statement.free();
  }
}

function isReadable(database: Database): boolean {
  try {
    database.exec('select count(*) from sqlite_master');
    return true;
  } catch {
    return false;
  }
}

export function createFakeSql(sqlJs: SqlJsStatic, faults: Faults): Fake<Sql, SqlControls> {
  const quarantinedFiles: Uint8Array[] = [];
  let database = new sqlJs.Database();
  // sql.js cannot export a file that it cannot read.
  let unreadableBytes: Uint8Array | null = null;
  let openConnection: SqlConnection | null = null;
  let isInTransaction = false;
  let hasForeignKeys = false;

  function rollBackTransaction(): void {
    if (isInTransaction) database.exec('ROLLBACK');
    isInTransaction = false;
  }

  function closeConnection(): void {
    rollBackTransaction();
    if (hasForeignKeys) database.exec('PRAGMA foreign_keys = OFF');
    hasForeignKeys = false;
    openConnection = null;
  }

  function replaceBytes(bytes: Uint8Array): void {
    closeConnection();
    database.close();
    database = new sqlJs.Database(bytes.slice());
    unreadableBytes = isReadable(database) ? null : bytes;
  }

  function exportBytes(): Uint8Array {
    if (isInTransaction) throw new Error('Cannot export the database during a transaction');
    if (unreadableBytes) return unreadableBytes;
    const bytes = database.export();
    // sql.js reopens the file in export(), which resets the pragma.
    if (hasForeignKeys) database.exec('PRAGMA foreign_keys = ON');
    return bytes;
  }

  async function checkStatement(connection: SqlConnection, text: string): Promise<void> {
    try {
      if (WRITE_PATTERN.test(text)) await faults.checkWrite(text, SQLITE_FULL_MESSAGE);
      else await (READ_PATTERN.test(text) ? faults.checkRead(text) : Promise.resolve());
    } catch (error) {
      // SQLite rolls back by itself on a full disk, so the app's own ROLLBACK then fails.
      if (error instanceof Error && error.message === SQLITE_FULL_MESSAGE) rollBackTransaction();
      throw error;
    }
    if (connection !== openConnection) throw new Error('The database connection is closed');
  }

  function createConnection(): SqlConnection {
    const connection: SqlConnection = {
      executeScript: async (script) => {
        await checkStatement(connection, script);
        database.exec(script);
        if (/^(begin|commit|rollback)/i.test(script)) isInTransaction = /^begin/i.test(script);
        if (/^pragma foreign_keys =/i.test(script)) hasForeignKeys = /on$/i.test(script);
      },
      executeQuery: async (query, parameters) => {
        await checkStatement(connection, query);
        return runQuery(database, query, parameters);
      },
      close: async () => {
        if (connection === openConnection) closeConnection();
      },
    };
    return connection;
  }

  return {
    service: {
      openConnection: async () => {
        closeConnection();
        openConnection = createConnection();
        return openConnection;
      },
      quarantineDatabase: async () => {
        await faults.checkWrite('quarantine database', null);
        if (openConnection) throw new Error('Cannot quarantine the database while a connection is open');
        quarantinedFiles.push(exportBytes());
        replaceBytes(new Uint8Array());
      },
      hasQuarantinedDatabase: async () => quarantinedFiles.length > 0,
    },
    controls: {
      quarantinedFiles,
      exportBytes,
      replaceBytes,
      closeConnection,
      isInTransaction: () => isInTransaction,
      makeUnreadable: () => replaceBytes(new Uint8Array(4096).fill(0x55)),
      makeTooNew: () => void database.exec('PRAGMA user_version = 999'),
      selectRows: (query, parameters = []) =>
        database
          .exec(query, parameters)
          .flatMap(({ columns, values }) =>
            values.map((row) =>
              Object.fromEntries(columns.map((column, index) => [column, row[index] as SqlValue])),
            ),
          ),
    },
  };
}
