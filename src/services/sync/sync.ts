import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Account } from '../account/account';
import type { Database } from '../database/database';
import { pullChanges } from './pull';
import { pushQueue } from './push';
import { newestItemId, summariseQueue } from './queue';
import { createSchedule, type Schedule, type ScheduleDevice } from './schedule';
import { BEFORE_FIRST_ROUND, problemOf, type SyncState } from './syncState';

export interface Sync {
  store: StoreApi<SyncState>;
  /** Pushes and pulls at once. It never throws: the store tells how it went. */
  syncNow(): Promise<void>;
}

/** Syncs one logbook, for as long as its driver stays signed in. */
function startSyncing(
  device: ScheduleDevice,
  account: Account,
  database: Database,
  report: (news: Partial<SyncState>) => void,
): Schedule {
  let newestSeenId = 0;

  async function reportQueue(): Promise<void> {
    report({ queue: await summariseQueue(database) });
  }

  async function pushAndPull(signal: AbortSignal): Promise<void> {
    await reportQueue();
    await account.callServer(database.userId, async (server) => {
      const justPushed = await pushQueue(database, server, signal).finally(reportQueue);
      await pullChanges(database, server, { justPushed, signal });
    });
  }

  const schedule = createSchedule(device, async (signal) => {
    try {
      await pushAndPull(signal);
      report({ problem: null, syncedAtMs: device.clock.now() });
      return { needsRetry: false };
    } catch (error) {
      const problem = signal.aborted ? 'offline' : problemOf(error);
      report({ problem });
      return { needsRetry: problem !== 'offline' };
    }
  });

  /** Many writes queue nothing, such as a pull's or a running recording's. */
  async function syncIfQueued(): Promise<void> {
    const newestId = await newestItemId(database);
    if (newestId <= newestSeenId) return;
    newestSeenId = newestId;
    void schedule.runNow();
    await reportQueue();
  }

  const stopWatching = database.onWrite(() => {
    syncIfQueued().catch((error: unknown) => report({ problem: problemOf(error) }));
  });
  void schedule.runNow();

  return {
    runNow: schedule.runNow,
    stop() {
      stopWatching();
      schedule.stop();
    },
  };
}

/** Keeps the logbook of whoever is signed in in step with the server. */
export function createSync(device: ScheduleDevice, account: Account): Sync {
  const store = createStore(() => BEFORE_FIRST_ROUND);
  let current: Schedule | null = null;

  account.store.subscribe(({ driver, isSignedIn }, before) => {
    if (driver === before.driver && isSignedIn === before.isSignedIn) return;
    current?.stop();
    current = null;
    store.setState(BEFORE_FIRST_ROUND);
    if (!driver || !isSignedIn) return;

    // A round that ends after its driver has left must not speak for the next one.
    const syncing = startSyncing(device, account, driver.database, (news) => {
      if (syncing === current) store.setState(news);
    });
    current = syncing;
  });

  return { store, syncNow: async () => current?.runNow() };
}
