import type { Device } from '../Device';
import { appearance } from './appearance';
import { build } from './build';
import { clock } from './clock';
import { connectivity } from './connectivity';
import { dialogs } from './dialogs';
import { files } from './files';
import { clearTemporaryFolders, folders } from './folders';
import { foreground } from './foreground';
import { createGoogleSignIn } from './googleSignIn';
import { gps } from './gps';
import { keepAwake } from './keepAwake';
import { createNotifications } from './notifications';
import { secrets } from './secrets';
import { sharing } from './sharing';
import { speech } from './speech';
import { createSqliteFiles } from './sqlite';
import { storage } from './storage';
import { system } from './system';
import { videos } from './videos';

/** Call this once, as the app starts. */
export function createPhoneDevice(): Device {
  clearTemporaryFolders();
  return {
    googleSignIn: createGoogleSignIn(build.googleClientId, build.applicationId),
    gps,
    notifications: createNotifications(),
    files,
    videos,
    sqlite: createSqliteFiles(folders.databases.uri),
    secrets,
    storage,
    connectivity,
    foreground,
    clock,
    dialogs,
    sharing,
    speech,
    keepAwake,
    appearance,
    system,
  };
}
