import { Kysely } from 'kysely';
import type { Device, Unsubscribe } from '../../device/Device';
import type { SqliteConnection } from '../../device/sqlite';
import { SHOWN_ROWS_SQL } from '../../domain/rows/shown';
import { dialectFor } from './dialect';
import { refreshEventTotals, WATCH_TOTALS_SQL } from './eventTotals';
import { migrate } from './migrate';
import { MIGRATIONS } from './migrations';
import type { Reader, Schema } from './schema';

export interface Transaction extends Reader {
  nowMs: number;
  newId(): string;
}

/** One account's SQLite file. */
export interface Database extends Reader {
  /**
   * Runs `work` in one transaction. Inside it, read through `tx`: the database's own `query`
   * waits for the transaction to end.
   */
  write<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result>;
  /** Called after each `write` commits. */
  onWrite(listener: () => void): Unsubscribe;
  close(): Promise<void>;
}

export type DatabaseDevice = Pick<Device, 'sqlite' | 'clock' | 'system'>;

export function fileNameOf(userId: string): string {
  return `stintbook-${userId}.db`;
}

async function prepare(connection: SqliteConnection): Promise<void> {
  await connection.runScript(`
    pragma journal_mode = wal;
    pragma journal_size_limit = 4194304;
    pragma busy_timeout = 5000;
    pragma temp_store = memory`);
  await migrate(connection, MIGRATIONS);
  // Views and triggers are temporary, so that changing a rule needs no migration.
  for (const [name, select] of Object.entries(SHOWN_ROWS_SQL)) {
    await connection.runScript(`create temp view ${name} as ${select}`);
  }
  await connection.runScript(WATCH_TOTALS_SQL);
}

export async function openDatabase(device: DatabaseDevice, userId: string): Promise<Database> {
  const connection = await device.sqlite.open(fileNameOf(userId));
  try {
    await prepare(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }
  const query = new Kysely<Schema>({ dialect: dialectFor(connection) });
  const listeners = new Set<() => void>();

  return {
    userId,
    query,
    async write(work) {
      const result = await query.transaction().execute(async (inTransaction) => {
        const nowMs = Math.round(device.clock.now());
        const tx = { userId, query: inTransaction, nowMs, newId: device.system.newId };
        const outcome = await work(tx);
        await refreshEventTotals(tx);
        return outcome;
      });
      listeners.forEach((listener) => listener());
      return result;
    },
    onWrite(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    // Taking the connection first waits for an open transaction.
    close: () => query.connection().execute(() => connection.close()),
  };
}
