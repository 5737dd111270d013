import {
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type QueryResult,
} from 'kysely';
import type { SqliteConnection, SqlValue } from '../../device/sqlite';
import { rollBack } from './migrate';

// SQLite has neither booleans nor objects, so columns of these names are converted on the way out.
const DECODERS: Record<string, (stored: never) => unknown> = {
  valid: Boolean,
  isStartMadeUp: Boolean,
  pressures: JSON.parse,
  alignment: JSON.parse,
  dampers: JSON.parse,
  extras: JSON.parse,
};

function encode(value: unknown): SqlValue {
  if (typeof value === 'boolean') return Number(value);
  const isJson = typeof value === 'object' && value !== null && !ArrayBuffer.isView(value);
  return isJson ? JSON.stringify(value) : (value as SqlValue);
}

function decode(rows: Record<string, unknown>[]): Record<string, unknown>[] {
  for (const column of Object.keys(rows[0] ?? {})) {
    const decoder = DECODERS[column];
    if (!decoder) continue;
    for (const row of rows) row[column] = decoder(row[column] as never);
  }
  return rows;
}

/** Kysely over one connection. It queues everything else while a transaction is open. */
export function dialectFor(sqlite: SqliteConnection): Dialect {
  const connection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
      return { rows: decode(await sqlite.run(sql, parameters.map(encode))) as Row[] };
    },
    streamQuery() {
      throw new Error('expo-sqlite queries are read whole.');
    },
  };
  return {
    createAdapter: () => new SqliteAdapter(),
    createIntrospector: (kysely) => new SqliteIntrospector(kysely),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createDriver: () => ({
      init: async () => undefined,
      acquireConnection: async () => connection,
      releaseConnection: async () => undefined,
      beginTransaction: () => sqlite.runScript('begin immediate'),
      commitTransaction: () => sqlite.runScript('commit'),
      rollbackTransaction: () => rollBack(sqlite),
      destroy: () => sqlite.close(),
    }),
  };
}
