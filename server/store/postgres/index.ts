import { join } from 'node:path';
import { runner } from 'node-pg-migrate';
import { Pool } from 'pg';
import type { Store } from '../store';
import { accountQueries } from './accounts';
import { shownQueries } from './shownRows';
import { syncQueries } from './syncedRows';
import { tokenQueries } from './tokens';

interface PostgresStore extends Store {
  close(): Promise<void>;
}

export class DatabaseUnreachable extends Error {
  constructor(cause: NodeJS.ErrnoException) {
    // When every address of a host refuses, Node's error has a code but no message.
    super(`Can't reach PostgreSQL (${cause.message || cause.code})`);
  }
}

async function migrate(pool: Pool): Promise<void> {
  const dbClient = await pool.connect().catch((cause: Error) => {
    throw new DatabaseUnreachable(cause);
  });
  try {
    await runner({
      dbClient,
      dir: join(__dirname, '../../migrations'),
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      // Processes that start together take turns.
      advisoryLockMode: 'wait',
      logger: { info: () => {}, warn: console.warn, error: console.error },
    });
  } finally {
    dbClient.release();
  }
}

/** Connects, and brings the database's tables up to date. */
export async function openPostgresStore(databaseUrl: string): Promise<PostgresStore> {
  const pool = new Pool({ connectionString: databaseUrl, connectionTimeoutMillis: 15_000 });
  // Unheard, a connection's failure would end the process. The pool opens another.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  await migrate(pool);

  return {
    ...accountQueries(pool),
    ...tokenQueries(pool),
    ...syncQueries(pool),
    ...shownQueries(pool),
    async ping() {
      await pool.query('select 1');
    },
    close: () => pool.end(),
  };
}
