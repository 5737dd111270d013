import Sqlite from 'libsql';
import type { SqliteFiles, SqlValue } from '../../src/device/sqlite';

type Row = Record<string, unknown>;

const toBound = (value: SqlValue) =>
  ArrayBuffer.isView(value) ? Buffer.from(value.buffer, value.byteOffset, value.byteLength) : value;

function withByteArrays(row: Row): Row {
  if (typeof row.data === 'object') row.data = new Uint8Array(row.data as ArrayBuffer);
  return row;
}

export function runStatement(sqlite: Sqlite.Database, sql: string, values: SqlValue[]): Row[] {
  const statement = sqlite.prepare(sql);
  if (statement.columns().length > 0) {
    return (statement.all(values.map(toBound)) as Row[]).map(withByteArrays);
  }
  statement.run(values.map(toBound));
  return [];
}

/** SQLite files in memory. Opening one again ends the last connection, as killing the app would. */
export function memorySqliteFiles(): SqliteFiles & { names(): string[] } {
  const files = new Map<string, { sqlite: Sqlite.Database; isOpen: boolean }>();

  function forgetConnection(sqlite: Sqlite.Database) {
    if (sqlite.inTransaction) sqlite.exec('rollback');
    for (const { type, name } of runStatement(
      sqlite,
      'select type, name from temp.sqlite_schema',
      [],
    )) {
      sqlite.exec(`drop ${type} temp.${name}`);
    }
  }

  return {
    names: () => [...files.keys()],
    async open(fileName) {
      const last = files.get(fileName);
      if (last) last.isOpen = false;
      const file = { sqlite: last?.sqlite ?? new Sqlite(':memory:'), isOpen: true };
      files.set(fileName, file);
      forgetConnection(file.sqlite);
      const opened = () => {
        if (!file.isOpen) throw new Error('The database is closed.');
        return file.sqlite;
      };
      return {
        run: async (sql, values) => runStatement(opened(), sql, values),
        runScript: async (sql) => void opened().exec(sql),
        close: async () => void (file.isOpen = false),
      };
    },
    async remove(fileName) {
      if (files.get(fileName)?.isOpen) throw new Error('The database is still open.');
      files.delete(fileName);
    },
  };
}
