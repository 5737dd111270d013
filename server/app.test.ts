import { expect, it } from 'vitest';
import { added, pushOf } from '../test/server/changes';
import { serverOnPostgres } from '../test/server/eachStore';
import { query } from '../test/server/postgres';
import { createTestApp, signInTo } from '../test/server/testServer';
import { openPostgresStore } from './store/postgres';

const server = serverOnPostgres();

it('logs a database failure without tokens or notes', async () => {
  await query(server.databaseUrl, "alter table events add constraint broken check (notes = '')");
  const lines: string[] = [];
  const logger = { stream: { write: (line: string) => lines.push(line) } };
  const driver = await signInTo(createTestApp({ store: server.store, logger }), 'demo-driver');

  await driver.request('POST', '/sync', pushOf([added('events', { notes: 'Brake later' })]));

  const log = lines.join('');
  expect(log).toContain('violates check constraint');
  expect(log).not.toMatch(new RegExp(`Brake later|demo-driver|${driver.token}`));
});

it('is healthy while the database answers', async () => {
  expect((await server.app.inject('/health')).statusCode).toBe(200);
});

it('is unhealthy without the database', async () => {
  const store = await openPostgresStore(server.databaseUrl);
  await store.close();

  expect((await createTestApp({ store }).inject('/health')).statusCode).toBe(503);
});
