export type SqlValue = string | number | Uint8Array | null;

export interface SqliteConnection {
  /** Runs one statement and gives its rows, if it has any. BLOBs come back as Uint8Array. */
  run(sql: string, values: SqlValue[]): Promise<Record<string, unknown>[]>;
  /** Runs several statements that take no values. */
  runScript(sql: string): Promise<void>;
  close(): Promise<void>;
}

export interface SqliteFiles {
  open(fileName: string): Promise<SqliteConnection>;
  /** The file must be closed first. Its write-ahead log goes with it. */
  remove(fileName: string): Promise<void>;
}
