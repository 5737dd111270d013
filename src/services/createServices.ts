import type { Device } from '../device/Device';
import { createAccount, type Account } from './account/account';
import { createServer, type ServerSettings } from './account/server';
import { createDatabases } from './database/databases';
import { clearUnusedVideos } from './importing/keptVideos';
import { createPreferences, type Preferences } from './preferences';
import { createRecorder, type Recorder } from './recording/recorder';
import { createSync, type Sync } from './sync/sync';

/** The services that hold state. The rest are plain functions that take a database. */
export interface Services {
  device: Device;
  serverUrl: string;
  preferences: Preferences;
  account: Account;
  sync: Sync;
  recorder: Recorder;
  /** Settles once the stored preferences and the last driver's logbook are open. */
  ready: Promise<void>;
}

export function createServices(device: Device, serverSettings: ServerSettings): Services {
  const preferences = createPreferences(device);
  const account = createAccount(device, createDatabases(device), createServer(serverSettings));
  account.store.subscribe(({ driver }, before) => {
    if (!driver || driver.database === before.driver?.database) return;
    driver.database.onWrite(() => void clearUnusedVideos(driver.database, device.videos));
  });
  const sync = createSync(device, account);
  const loaded = Promise.all([preferences.load(), account.load()]);
  const recorder = createRecorder({ device, account, preferences, loaded });
  const ready = loaded.then(recorder.resume);
  return {
    device,
    serverUrl: serverSettings.serverUrl,
    preferences,
    account,
    sync,
    recorder,
    ready,
  };
}
