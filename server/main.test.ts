import { Client } from 'pg';
import { expect, it, onTestFinished, vi } from 'vitest';
import { type RowChange, trackDay } from '../test/server/changes';
import { serverOnPostgres } from '../test/server/eachStore';
import { query } from '../test/server/postgres';
import { type ServerProcess, startServerProcess } from '../test/server/serverProcess';
import { signInTo } from '../test/server/testServer';

const PATIENTLY = { timeout: 30_000 };
const server = serverOnPostgres();

async function releaseServer() {
  const started = await startServerProcess(server.databaseUrl);
  onTestFinished(async () => void (await started.stop()));
  return started;
}

/** Keeps the driver's pushes waiting, as another process's slow push would. */
async function lockAccount(userId: string) {
  const client = new Client(server.databaseUrl);
  await client.connect();
  await client.query('begin');
  await client.query('select from accounts where id = $1 for no key update', [userId]);

  const waiting = `select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  const isPushWaiting = async () => (await query(server.databaseUrl, waiting)).length > 0;
  return {
    untilPushWaits: () => vi.waitUntil(isPushWaiting, PATIENTLY),
    release: () => client.end(),
  };
}

function untilClosedToNewRequests({ url }: ServerProcess) {
  return vi.waitFor(() => expect(fetch(`${url}/health`)).rejects.toThrow(), PATIENTLY);
}

it('refuses a test login', async () => {
  const { url } = await releaseServer();

  const reply = await fetch(`${url}/auth/google`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ idToken: 'test:demo-driver' }),
  });

  expect(reply.status).toBe(401);
});

it('skips nothing for a phone that pulls while two processes take pushes', async () => {
  const processes = await Promise.all([releaseServer(), releaseServer()]);
  const { token } = await signInTo(server.app);
  // A short push can overtake a long one that started before it.
  const pushes: RowChange[][] = Array.from(
    { length: 60 },
    (_, n) => trackDay({ lapSeconds: Array(n % 3 === 0 ? 200 : 1).fill(90) }).all,
  );

  let isPushing = true;
  const pushing = Promise.all(pushes.map((push, n) => processes[n % 2]!.push(token, push))).finally(
    () => (isPushing = false),
  );
  const pulledIds: string[] = [];
  for (let turn = 0, cursor = 0, isDone = false; !isDone; turn += 1) {
    const wasPushing = isPushing;
    const page = await processes[turn % 2]!.pull(token, cursor);
    pulledIds.push(...page.changes.map(({ rowId }) => rowId));
    cursor = page.cursor;
    isDone = !wasPushing && !page.more;
  }
  await pushing;

  const pushedIds = pushes.flat().map(({ rowId }) => rowId);
  expect(pulledIds.sort()).toEqual(pushedIds.sort());
});

it('finishes a push that is under way before it shuts down', async () => {
  const release = await releaseServer();
  const { token, user } = await signInTo(server.app);
  const lock = await lockAccount(user.id);
  const pushing = release.push(token, [trackDay().track]);
  await lock.untilPushWaits();

  const stopping = release.stop();
  await untilClosedToNewRequests(release);
  await lock.release();

  expect((await pushing).results).toMatchObject([{ status: 'ok' }]);
  expect(await stopping).toBe(0);
});
