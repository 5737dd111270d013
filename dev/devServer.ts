import cors from '@fastify/cors';
import { buildApp } from '../server/app';
import { DatabaseUnreachable, openPostgresStore } from '../server/store/postgres';
import { fakeGoogle } from '../test/server/fakeGoogle';

interface DevServerOptions {
  databaseUrl: string;
  /** 0 takes any free port. */
  port: number;
  host?: string;
}

export interface DevServer {
  url: string;
  close(): Promise<void>;
}

function throwWithAdvice(error: Error): never {
  if (!(error instanceof DatabaseUnreachable)) throw error;
  const advice = 'start it and make the database as the README says, or set DATABASE_URL';
  throw new Error(`${error.message}: ${advice}.`);
}

/** The real server, but with test logins, and open to the browser preview. */
export async function startDevServer({
  databaseUrl,
  port,
  host = '127.0.0.1',
}: DevServerOptions): Promise<DevServer> {
  const store = await openPostgresStore(databaseUrl).catch(throwWithAdvice);
  const app = buildApp({
    store,
    verifyGoogleToken: fakeGoogle,
    contactEmail: 'privacy@example.com',
    requestsPerMinute: { perDriver: 100_000, perAddress: 100_000 },
    logger: { level: 'warn' },
  });
  app.register(cors, { methods: ['GET', 'POST', 'PUT', 'DELETE'] });
  app.addHook('onClose', () => store.close());

  const url = await app.listen({ host, port });
  return { url, close: () => app.close() };
}
