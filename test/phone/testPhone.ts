import { AxiosError, type AxiosAdapter } from 'axios';
import { createServices, type Services } from '../../src/services/createServices';
import type { Database } from '../../src/services/database/database';
import { createTestDevice, type TestDevice } from './testDevice';

export const TEST_USER = {
  id: '00000000-0000-4000-8000-000000000001',
  displayName: 'Test Driver',
  email: 'driver@example.com',
};

export interface TestPhone {
  device: TestDevice;
  services: Services;
  /** The signed-in driver's. */
  readonly database: Database;
  /** The path of every request that the app has made. */
  requests: string[];
  /** New services on the same device, as after the app was killed. */
  restart(): Promise<TestPhone>;
}

/** A server that signs anyone in as TEST_USER, and otherwise can't be reached. */
const signInOnly: AxiosAdapter = async (config) => {
  if (config.url !== '/auth/google') throw new AxiosError('Network Error', 'ERR_NETWORK', config);
  return {
    config,
    status: 200,
    statusText: 'OK',
    headers: {},
    data: { token: 'token', user: TEST_USER },
  };
};

export async function startPhone(
  device = createTestDevice(),
  server = signInOnly,
): Promise<TestPhone> {
  const requests: string[] = [];
  const transport: AxiosAdapter = (config) => {
    requests.push(config.url!);
    return server(config);
  };
  const services = createServices(device, { serverUrl: 'https://stintbook.example', transport });
  await services.ready;
  return {
    device,
    services,
    get database() {
      return services.account.store.getState().driver!.database;
    },
    requests,
    restart: () => startPhone(device, server),
  };
}

/** A phone at the track: signed in, and now without signal. */
export async function offlinePhone(device = createTestDevice()): Promise<TestPhone> {
  const phone = await startPhone(device);
  await phone.services.account.signIn();
  device.connectivity.hasSignal.setState(false);
  phone.requests.length = 0;
  return phone;
}
