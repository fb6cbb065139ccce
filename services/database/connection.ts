export type SqlValue = string | number | null;

/** Runs one statement with `parameters` bound to its `?` placeholders. */
export type ExecuteSql = <Row = never>(
  sql: string,
  parameters?: SqlValue[],
) => Promise<Row[]>;

export interface SqlConnection {
  execute: ExecuteSql;
  close(): void;
}

/** One database file on one SQLite engine. */
export interface SqlDriver {
  openConnection(): Promise<SqlConnection>;
  /** Must run no SQL, so that it also removes a corrupt file. */
  deleteDatabase(): Promise<void>;
}

/** SQLite resets these to OFF for every new connection. */
export const CONNECTION_PRAGMAS = [
  'PRAGMA foreign_keys = ON',
  'PRAGMA secure_delete = ON',
];
