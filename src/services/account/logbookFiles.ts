import type { Device } from '../../device/Device';
import type { SignInReply } from '../../domain/wire';
import type { Database } from '../database/database';
import type { Databases } from '../database/databases';
import { findRow } from '../database/rows';
import { seedDriver } from '../logbook/driver';
import { storedJson } from '../storedJson';

export type AccountUser = SignInReply['user'];

/** The logbooks on this phone: one for each account that has signed in on it. */
interface LogbookFiles {
  /** Opens the user's logbook, and starts one if they have none. */
  open(user: AccountUser): Promise<Database>;
  /** Whether a logbook is here from an account that this driver has since deleted. */
  hasOldOnes(user: AccountUser): Promise<boolean>;
  eraseOldOnes(user: AccountUser): Promise<void>;
  /** Erases a logbook with its traces and kept videos. */
  erase(userId: string): Promise<void>;
}

export function createLogbookFiles(
  { storage, videos }: Pick<Device, 'storage' | 'videos'>,
  databases: Databases,
): LogbookFiles {
  const owners = storedJson<AccountUser[]>(storage, 'logbookOwners');

  async function ownersOtherThan(userId: string): Promise<AccountUser[]> {
    return ((await owners.read()) ?? []).filter(({ id }) => id !== userId);
  }

  // A Google account gets a new user id only after its Stintbook account was deleted.
  async function oldAccountsOf(user: AccountUser): Promise<AccountUser[]> {
    return (await ownersOtherThan(user.id)).filter(({ email }) => email && email === user.email);
  }

  async function erase(userId: string): Promise<void> {
    await videos.keepOnly([], userId);
    // A phone restored from a backup lists logbooks that it lacks, and erasing no file fails.
    await databases.open(userId);
    await databases.erase(userId);
    await owners.write(await ownersOtherThan(userId));
  }

  return {
    async open(user) {
      const database = await databases.open(user.id);
      if (await findRow(database, 'users', user.id)) return database;
      await owners.write([...(await ownersOtherThan(user.id)), user]);
      await database.write((tx) => seedDriver(tx, user.displayName));
      return database;
    },
    hasOldOnes: async (user) => (await oldAccountsOf(user)).length > 0,
    async eraseOldOnes(user) {
      for (const { id } of await oldAccountsOf(user)) await erase(id);
    },
    erase,
  };
}
