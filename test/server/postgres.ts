import { randomUUID } from 'node:crypto';
import { Client } from 'pg';
import { openPostgresStore } from '../../server/store/postgres';

/** The development database. Tests only use it to make databases of their own. */
export const DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://stintbook:stintbook@localhost:5432/stintbook';

/** Runs one statement on a connection of its own. */
export async function query(databaseUrl: string, sql: string, values: unknown[] = []) {
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

interface ThrowAwayDatabase {
  url: string;
  drop(): Promise<void>;
}

export async function createThrowAwayDatabase(): Promise<ThrowAwayDatabase> {
  const name = `stintbook_test_${randomUUID().replaceAll('-', '')}`;
  await query(DATABASE_URL, `create database ${name}`);

  const url = new URL(DATABASE_URL);
  url.pathname = name;
  return {
    url: url.href,
    async drop() {
      await query(DATABASE_URL, `drop database ${name}`);
    },
  };
}

export async function openThrowAwayStore() {
  const database = await createThrowAwayDatabase();
  const store = await openPostgresStore(database.url);
  return { store, url: database.url, drop: () => store.close().then(database.drop) };
}
