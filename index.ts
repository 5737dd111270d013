import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { build } from './src/device/adapters/build';
import { createPhoneDevice } from './src/device/adapters/createPhoneDevice';
import { defineGpsTask } from './src/device/adapters/gps';
import { views } from './src/device/adapters/views';
import { createServices } from './src/services/createServices';

const services = createServices(createPhoneDevice(), { serverUrl: build.serverUrl });

defineGpsTask(services.recorder.receive);
registerRootComponent(() => createElement(App, { services, views }));
