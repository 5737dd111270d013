import { registerRootComponent } from 'expo';
import { defaultDatabaseDirectory } from 'expo-sqlite';
import { App } from '../../src/App';
import { clock } from '../../src/device/adapters/clock';
import { foreground } from '../../src/device/adapters/foreground';
import { keepAwake } from '../../src/device/adapters/keepAwake';
import { sharing } from '../../src/device/adapters/sharing';
import { speech } from '../../src/device/adapters/speech';
import { createSqliteFiles } from '../../src/device/adapters/sqlite';
import { storage } from '../../src/device/adapters/storage';
import { system } from '../../src/device/adapters/system';
import type { Device } from '../../src/device/Device';
import { createServices } from '../../src/services/createServices';
import { createStandInConnectivity } from '../standIns/connectivity';
import { createStandInGps } from '../standIns/gps';
import { createStandInNotifications } from '../standIns/notifications';
import { createTestLogin } from '../testLogin';
import { BrowserDatePicker } from './BrowserDatePicker';
import { choose, dialogs } from './browserDialogs';
import { files, videos } from './browserFiles';

// Browser tests set these two, so that each has its own server and account.
const serverUrl = localStorage.getItem('dev.serverUrl') ?? `http://${location.hostname}:3000`;
const login = localStorage.getItem('dev.login');

const connectivity = createStandInConnectivity(navigator.onLine);
addEventListener('online', () => connectivity.hasSignal.setState(true));
addEventListener('offline', () => connectivity.hasSignal.setState(false));

const device: Device = {
  googleSignIn: login ? { getIdToken: async () => `test:${login}` } : createTestLogin(choose),
  gps: createStandInGps(),
  notifications: createStandInNotifications(),
  files,
  videos,
  sqlite: createSqliteFiles(defaultDatabaseDirectory),
  secrets: storage,
  storage,
  connectivity,
  foreground,
  clock,
  dialogs,
  sharing: { ...sharing, shareText: async (text) => dialogs.alert('Share', text) },
  speech,
  keepAwake,
  appearance: {
    follow(theme) {
      document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
    },
  },
  system: {
    ...system,
    openSettings: async () => dialogs.alert('Settings', 'A phone opens its settings here.'),
  },
};

device.appearance.follow('system');
const services = createServices(device, { serverUrl });
const views = { DatePicker: BrowserDatePicker, Map: null };

registerRootComponent(() => <App services={services} views={views} />);
