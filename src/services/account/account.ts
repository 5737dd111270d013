import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Device } from '../../device/Device';
import type { SignInReply } from '../../domain/wire';
import type { Database } from '../database/database';
import type { Databases } from '../database/databases';
import { findRunningSession } from '../recording/sessionRows';
import { storedJson } from '../storedJson';
import { createLogbookFiles, type AccountUser } from './logbookFiles';
import type { DriverServer, Server } from './server';
import { isServerError, ServerError } from './serverError';
import { createTokens } from './tokens';

export type SignInOutcome = 'signedIn' | 'cancelled' | 'offline' | 'failed';

export interface AccountState {
  /** The last driver to sign in on this phone, with their database. Both outlast a sign-out. */
  driver: { user: AccountUser; database: Database } | null;
  isSignedIn: boolean;
  /** The server, and not the driver, ended the last sign-in. */
  hasExpired: boolean;
  /** This phone holds a logbook from an account that the driver has since deleted. */
  hasOldLogbook: boolean;
}

export interface Account {
  store: StoreApi<AccountState>;
  /** Opens the last driver's logbook. It needs no network. */
  load(): Promise<void>;
  signIn(): Promise<SignInOutcome>;
  /** The logbook and its unsent changes stay on the phone. */
  signOut(): Promise<void>;
  /** Erases nothing here until the server has deleted the account. */
  deleteAccount(): Promise<void>;
  eraseOldLogbook(): Promise<void>;
  /**
   * The one way to call the server as a driver. It sends nothing while offline, uses no other
   * user's token, and returns to Sign-in on a 401.
   */
  callServer<Result>(
    userId: string,
    work: (server: DriverServer) => Promise<Result>,
  ): Promise<Result>;
}

type AccountDevice = Pick<
  Device,
  'googleSignIn' | 'connectivity' | 'foreground' | 'secrets' | 'storage' | 'videos'
>;

const NOBODY = { driver: null, isSignedIn: false, hasExpired: false, hasOldLogbook: false };

export function createAccount(
  device: AccountDevice,
  databases: Databases,
  server: Server,
): Account {
  const store = createStore<AccountState>(() => NOBODY);
  const lastUser = storedJson<{ user: AccountUser; isSignedIn: boolean }>(device.storage, 'user');
  const tokens = createTokens(device, server);
  const logbooks = createLogbookFiles(device, databases);
  device.connectivity.onChange(tokens.revokeRetired);
  device.foreground.onChange(tokens.revokeRetired);

  function currentUser(): AccountUser {
    const { driver } = store.getState();
    if (!driver) throw new Error('No driver has signed in.');
    return driver.user;
  }

  async function openLogbook(user: AccountUser, isSignedIn: boolean): Promise<void> {
    const database = await logbooks.open(user);
    const hasOldLogbook = await logbooks.hasOldOnes(user);
    store.setState({ driver: { user, database }, isSignedIn, hasExpired: false, hasOldLogbook });
  }

  async function enter({ token, user }: SignInReply): Promise<void> {
    await tokens.keep(user.id, token);
    await lastUser.write({ user, isSignedIn: true });
    await openLogbook(user, true);
  }

  async function discardToken(): Promise<void> {
    // If the keychain is locked, the next launch or sign-in retires the token.
    await tokens.retire().catch(() => undefined);
    void tokens.revokeRetired();
  }

  async function leave({ hasExpired }: Pick<AccountState, 'hasExpired'>): Promise<void> {
    await lastUser.write({ user: currentUser(), isSignedIn: false });
    await discardToken();
    store.setState({ isSignedIn: false, hasExpired });
  }

  /** A recording carries on. The sync that follows Stop is refused too, and signs out then. */
  async function expire(userId: string, refusedToken: string | null): Promise<void> {
    const { driver, isSignedIn } = store.getState();
    if (!isSignedIn || driver?.user.id !== userId) return;
    const hasSignedInAgain = (await tokens.find(userId)) !== refusedToken;
    if (hasSignedInAgain || (await findRunningSession(driver.database))) return;
    await leave({ hasExpired: true });
  }

  const callServer: Account['callServer'] = async (userId, work) => {
    if (!(await device.connectivity.isOnline())) throw new ServerError('offline');
    const token = await tokens.find(userId);
    try {
      if (token === null) throw new ServerError('signedOut');
      return await work(server.withToken(token));
    } catch (error) {
      if (isServerError(error, 'signedOut')) await expire(userId, token);
      throw error;
    }
  };

  return {
    store,
    callServer,
    async load() {
      const last = await lastUser.read();
      // An iPhone's keychain outlasts the app, so a fresh install can find a token too.
      if (!last?.isSignedIn) await discardToken();
      else void tokens.revokeRetired();
      if (last) await openLogbook(last.user, last.isSignedIn);
    },
    async signIn() {
      if (!(await device.connectivity.isOnline())) return 'offline';
      try {
        const idToken = await device.googleSignIn.getIdToken();
        if (idToken === null) return 'cancelled';
        await enter(await server.signIn(idToken));
        return 'signedIn';
      } catch (error) {
        return isServerError(error, 'unreachable') ? 'offline' : 'failed';
      }
    },
    signOut: () => leave({ hasExpired: false }),
    async deleteAccount() {
      const user = currentUser();
      await callServer(user.id, (asDriver) => asDriver.deleteAccount());
      store.setState(NOBODY);
      await lastUser.remove();
      await discardToken();
      await logbooks.erase(user.id);
      await logbooks.eraseOldOnes(user);
    },
    async eraseOldLogbook() {
      await logbooks.eraseOldOnes(currentUser());
      store.setState({ hasOldLogbook: false });
    },
  };
}
