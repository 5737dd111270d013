import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { App } from '../../src/App';
import { createPhoneDevice } from '../../src/device/adapters/createPhoneDevice';
import { defineGpsTask } from '../../src/device/adapters/gps';
import { views } from '../../src/device/adapters/views';
import { createServices } from '../../src/services/createServices';
import { watchForDemoDriver } from '../demo/demoDriver';
import { GpsSourceControls, SignalControl } from '../panel/Controls';
import { WithDevPanel } from '../panel/WithDevPanel';
import { PORTS } from '../ports';
import { createDevSettings, keepAcrossReloads } from '../standIns/devSettings';
import { createStandInGps } from '../standIns/gps';
import { createSignalSwitch } from '../standIns/signalSwitch';
import { simulateDrive } from '../standIns/simulatedDrive';
import { createTestLogin } from '../testLogin';
import { chooseInAlert } from './chooseInAlert';
import { eitherGps } from './eitherGps';

// A phone has its own localhost. The dev server is on the computer that Metro runs on.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);

const phone = createPhoneDevice();
const settings = createDevSettings();
const simulatedGps = createStandInGps();
const restored = Promise.all([
  keepAcrossReloads(settings, phone.storage, 'dev.settings'),
  keepAcrossReloads(simulatedGps.state, phone.storage, 'dev.gps'),
]);
const { connectivity, transport } = createSignalSwitch(phone.connectivity, settings);

const gps = eitherGps(async () => {
  await restored;
  return settings.getState().gpsSource === 'real' ? phone.gps : simulatedGps;
});
const device = { ...phone, gps, connectivity, googleSignIn: createTestLogin(chooseInAlert) };
const serverUrl = `http://${hostname}:${PORTS.server}`;
const services = createServices(device, { serverUrl, transport });
watchForDemoDriver(services);
const { recorder } = services;

defineGpsTask(recorder.receive);
void restored.then(() =>
  simulateDrive({ device, gps: simulatedGps, settings, receive: recorder.receive }),
);

const controls = (
  <>
    <GpsSourceControls settings={settings} gps={simulatedGps} recorder={recorder} />
    <SignalControl settings={settings} />
  </>
);

registerRootComponent(() => (
  <WithDevPanel controls={controls}>
    <App services={services} views={views} />
  </WithDevPanel>
));
