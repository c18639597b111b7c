export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one or more statements without parameters. */
  executeScript: (script: string) => Promise<void>;
  /** Runs one statement and returns its rows as arrays in column order. */
  executeQuery: (query: string, parameters: SqlValue[]) => Promise<SqlValue[][]>;
  close: () => Promise<void>;
}

export interface Sql {
  /** Opens the app's database file, creating it if absent. Foreign keys start off. */
  openConnection: () => Promise<SqlConnection>;
  /** Renames the closed database and its journal files to an unused name, so the next open starts empty. */
  quarantineDatabase: () => Promise<void>;
  hasQuarantinedDatabase: () => Promise<boolean>;
}
