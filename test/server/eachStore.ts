import type { FastifyInstance } from 'fastify';
import { beforeAll, describe } from 'vitest';
import type { Store } from '../../server/store/store';
import { createMemoryStore } from './memoryStore';
import { openThrowAwayStore } from './postgres';
import { createTestApp } from './testServer';

/** Its fields are set before the first test runs. */
interface TestServer {
  app: FastifyInstance;
  store: Store;
}

/** Gives the surrounding tests an app on a PostgreSQL database of their own. */
export function serverOnPostgres() {
  const server = {} as TestServer & { databaseUrl: string };
  beforeAll(async () => {
    const { store, url, drop } = await openThrowAwayStore();
    Object.assign(server, { app: createTestApp({ store }), store, databaseUrl: url });
    return drop;
  });
  return server;
}

/** Runs the tests twice, which is what keeps the memory store true to PostgreSQL. */
export function describeOnEachStore(title: string, tests: (server: TestServer) => void) {
  describe(`${title} on PostgreSQL`, () => tests(serverOnPostgres()));
  describe(`${title} in memory`, () => {
    const store = createMemoryStore();
    tests({ app: createTestApp({ store }), store });
  });
}
