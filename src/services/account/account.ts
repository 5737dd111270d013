import { isAxiosError } from 'axios';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Device } from '../../device/Device';
import type { SignInReply } from '../../domain/wire';
import type { Database } from '../database/database';
import type { Databases } from '../database/databases';
import { seedDriver } from '../logbook/driver';
import type { Server } from './server';

const USER_KEY = 'user';
const TOKEN_KEY = 'token';

export type AccountUser = SignInReply['user'];
export type SignInOutcome = 'signedIn' | 'cancelled' | 'offline' | 'failed';

export interface AccountState {
  /** The last driver to sign in on this phone, with their database. Both outlast a sign-out. */
  driver: { user: AccountUser; database: Database } | null;
  isSignedIn: boolean;
}

export interface Account {
  store: StoreApi<AccountState>;
  /** Opens the last driver's logbook. It needs no network. */
  load(): Promise<void>;
  signIn(): Promise<SignInOutcome>;
}

type AccountDevice = Pick<Device, 'googleSignIn' | 'connectivity' | 'secrets' | 'storage'>;

export function createAccount(
  device: AccountDevice,
  databases: Databases,
  server: Server,
): Account {
  const store = createStore<AccountState>(() => ({ driver: null, isSignedIn: false }));

  async function enter({ token, user }: SignInReply): Promise<void> {
    const database = await databases.open(user.id);
    await database.write((tx) => seedDriver(tx, user.displayName));
    await device.secrets.set(TOKEN_KEY, token);
    await device.storage.set(USER_KEY, JSON.stringify({ user, isSignedIn: true }));
    store.setState({ driver: { user, database }, isSignedIn: true });
  }

  return {
    store,
    async load() {
      const saved = await device.storage.get(USER_KEY);
      if (!saved) return;
      const { user, isSignedIn } = JSON.parse(saved) as { user: AccountUser; isSignedIn: boolean };
      store.setState({ driver: { user, database: await databases.open(user.id) }, isSignedIn });
    },
    async signIn() {
      if (!(await device.connectivity.isOnline())) return 'offline';
      try {
        const idToken = await device.googleSignIn.getIdToken();
        if (idToken === null) return 'cancelled';
        await enter(await server.signIn(idToken));
        return 'signedIn';
      } catch (error) {
        return isAxiosError(error) && !error.response ? 'offline' : 'failed';
      }
    },
  };
}
