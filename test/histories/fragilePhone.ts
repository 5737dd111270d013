import type { AxiosAdapter } from 'axios';
import { createAccount } from '../../src/services/account/account';
import { createServer } from '../../src/services/account/server';
import { createDatabases } from '../../src/services/database/databases';
import { createSync } from '../../src/services/sync/sync';
import { idle, type SyncingPhone } from '../phone/syncedPhones';
import { deviceWithSqlGate, type TestDevice } from '../phone/testDevice';
import { LOGIN } from './network';

export class Crash extends Error {}

/** Starts the part of the app that syncs. */
async function launch(device: TestDevice, transport: AxiosAdapter): Promise<SyncingPhone> {
  const server = createServer({ serverUrl: 'https://stintbook.example', transport });
  const account = createAccount(device, createDatabases(device), server);
  const sync = createSync(device, account);
  await account.load();
  if (!account.store.getState().driver) await account.signIn();
  return { device, services: { sync }, database: account.store.getState().driver!.database };
}

/** A signed-in phone whose app can be made to die between any two SQLite statements. */
export async function startFragilePhone(transport: AxiosAdapter, newId: () => string) {
  let statementsLeft = Infinity;
  const device = deviceWithSqlGate(() => {
    statementsLeft -= 1;
    if (statementsLeft < 0) throw new Crash();
  });
  device.googleSignIn.getIdToken = async () => `test:${LOGIN}`;
  device.system.newId = newId;

  const phone = {
    app: await launch(device, transport),
    crashAfter: (statements: number): void => void (statementsLeft = statements),
    async restartIfCrashed() {
      if (statementsLeft >= 0) return;
      statementsLeft = Infinity;
      phone.app = await launch(device, transport);
      await idle();
    },
  };
  return phone;
}

export type FragilePhone = Awaited<ReturnType<typeof startFragilePhone>>;
