import { expect, it, onTestFinished } from 'vitest';
import { TABLE_NAMES } from '../../../src/domain/rows';
import { added, pushOf, trackDay } from '../../../test/server/changes';
import { serverOnPostgres } from '../../../test/server/eachStore';
import { createThrowAwayDatabase, query } from '../../../test/server/postgres';
import { signInTo } from '../../../test/server/testServer';
import { DatabaseUnreachable, openPostgresStore } from '.';

const server = serverOnPostgres();
const run = (sql: string, values?: unknown[]) => query(server.databaseUrl, sql, values);

async function tablesThatMention(text: string) {
  const tables = await run("select tablename from pg_tables where schemaname = 'public'");
  const found: string[] = [];
  for (const { tablename } of tables) {
    const rows = await run(`select from ${tablename} as t where strpos(t::text, $1) > 0`, [text]);
    if (rows.length > 0) found.push(tablename);
  }
  return found;
}

it('lets no row outlive its account', async () => {
  const driver = await signInTo(server.app);
  await driver.push(TABLE_NAMES.map((table) => added(table, { id: driver.user.id })));
  expect(await tablesThatMention(driver.user.id)).toEqual(expect.arrayContaining(TABLE_NAMES));

  await driver.request('DELETE', '/account');

  expect(await tablesThatMention(driver.user.id)).toEqual([]);
});

it('never stores a token as the phone holds it', async () => {
  const { token } = await signInTo(server.app);

  expect(await tablesThatMention(token)).toEqual([]);
});

it('saves none of a push when the database fails part of it', async () => {
  await run('alter table laps add constraint broken check ("timeMs" <> 66000)');
  const driver = await signInTo(server.app);

  const reply = await driver.request('POST', '/sync', pushOf(trackDay({ lapSeconds: [66] }).all));

  expect(reply.statusCode).toBe(500);
  expect(await driver.storedRows()).toEqual([]);
});

it('carries on after PostgreSQL drops its connections', async () => {
  await run(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`);

  const health = async () => (await server.app.inject('/health')).statusCode;
  await expect.poll(health, { timeout: 30_000 }).toBe(200);
});

it('migrates once when several servers start together', async () => {
  const { url, drop } = await createThrowAwayDatabase();
  onTestFinished(drop);

  const stores = await Promise.all([url, url, url].map(openPostgresStore));
  await Promise.all(stores.map((store) => store.close()));

  expect(await query(url, 'select from migrations group by name having count(*) > 1')).toEqual([]);
});

it("says so when the database isn't there", async () => {
  const { url, drop } = await createThrowAwayDatabase();
  await drop();

  await expect(openPostgresStore(url)).rejects.toThrow(DatabaseUnreachable);
});
