import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { App } from '../../src/App';
import { createPhoneDevice } from '../../src/device/adapters/createPhoneDevice';
import { views } from '../../src/device/adapters/views';
import { createServices } from '../../src/services/createServices';
import { PORTS } from '../ports';
import { createTestLogin } from '../testLogin';
import { chooseInAlert } from './chooseInAlert';

// A phone has its own localhost. The dev server is on the computer that Metro runs on.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);

const device = { ...createPhoneDevice(), googleSignIn: createTestLogin(chooseInAlert) };
const services = createServices(device, { serverUrl: `http://${hostname}:${PORTS.server}` });

registerRootComponent(() => createElement(App, { services, views }));
