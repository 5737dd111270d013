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
import { watchForDemoDriver } from '../demo/demoDriver';
import { CarControls, NotificationDrawer, SignalControl } from '../panel/Controls';
import { WithDevPanel } from '../panel/WithDevPanel';
import { PORTS } from '../ports';
import { createStandInConnectivity } from '../standIns/connectivity';
import { createDevSettings, keepAcrossReloads } from '../standIns/devSettings';
import { createStandInGps } from '../standIns/gps';
import { createStandInNotifications } from '../standIns/notifications';
import { createSignalSwitch } from '../standIns/signalSwitch';
import { simulateDrive } from '../standIns/simulatedDrive';
import { createTestLogin } from '../testLogin';
import { BrowserDatePicker } from './BrowserDatePicker';
import { choose, dialogs } from './browserDialogs';
import { files, videos } from './browserFiles';
import './preview.css';

// Browser tests set these two, so that each has its own server and account.
const serverUrl =
  localStorage.getItem('dev.serverUrl') ?? `http://${location.hostname}:${PORTS.server}`;
const login = localStorage.getItem('dev.login');
// Set this for screenshots.
const isPanelHidden = localStorage.getItem('dev.hidePanel') !== null;

const network = createStandInConnectivity(navigator.onLine);
addEventListener('online', () => network.hasSignal.setState(true));
addEventListener('offline', () => network.hasSignal.setState(false));

const settings = createDevSettings();
const gps = createStandInGps();
const notifications = createStandInNotifications();
const { connectivity, transport } = createSignalSwitch(network, settings);

const device: Device = {
  googleSignIn: login ? { getIdToken: async () => `test:${login}` } : createTestLogin(choose),
  gps,
  notifications,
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
const services = createServices(device, { serverUrl, transport });
watchForDemoDriver(services);
const views = { DatePicker: BrowserDatePicker, Map: null };

void Promise.all([
  keepAcrossReloads(settings, storage, 'dev.settings'),
  keepAcrossReloads(gps.state, storage, 'dev.gps'),
]).then(() => simulateDrive({ device, gps, settings, receive: services.recorder.receive }));

const app = <App services={services} views={views} />;
const controls = (
  <>
    <CarControls settings={settings} gps={gps} />
    <SignalControl settings={settings} />
    <NotificationDrawer drawer={notifications.drawer} />
  </>
);

registerRootComponent(() =>
  isPanelHidden ? app : <WithDevPanel controls={controls}>{app}</WithDevPanel>,
);
