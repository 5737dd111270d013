import {
  AxiosError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import type { FastifyInstance, InjectOptions } from 'fastify';
import { sql } from 'kysely';
import { setImmediate } from 'node:timers/promises';
import { statusOf } from '../../src/services/sync/syncState';
import { createTestDevice, type TestDevice } from './testDevice';
import { startPhone, type TestPhone } from './testPhone';

export type Request = InternalAxiosRequestConfig;

export interface SyncingPhone extends Pick<TestPhone, 'device' | 'database'> {
  services: Pick<TestPhone['services'], 'sync'>;
}

/** A reply as axios hands it over: a status that the request doesn't accept is thrown. */
function reply(config: Request, status: number, data: unknown): AxiosResponse {
  const response = { config, status, statusText: '', headers: {}, data };
  if (config.validateStatus!(status)) return response;
  throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
}

export function linkTo(app: FastifyInstance): AxiosAdapter {
  return async (request) => {
    const { statusCode, body } = await app.inject({
      method: request.method as InjectOptions['method'],
      url: request.url,
      headers: request.headers.toJSON() as InjectOptions['headers'],
      payload: request.data,
    });
    return reply(request, statusCode, body);
  };
}

export const deadLink: AxiosAdapter = async (request) => {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
};

export function answering(status: number, data: unknown = {}): AxiosAdapter {
  return async (request) => reply(request, status, data);
}

function createNetwork(app: FastifyInstance) {
  const network = {
    /** What carries the phone's requests. A test may put another in its place. */
    link: linkTo(app),
    sent: [] as Request[],
    pushes: () => network.sent.filter(({ url }) => url === '/sync'),
    repair: (): void => void (network.link = linkTo(app)),

    /** Lets the next request reach the server, and resolves to what releases its reply. */
    holdNextReply: () =>
      new Promise<() => void>((onHeld) => {
        network.link = (request) => {
          network.repair();
          return network.link(request).finally(() => new Promise<void>(onHeld));
        };
      }),
  };
  return network;
}

export type NetworkedPhone = TestPhone & { network: ReturnType<typeof createNetwork> };

/** A phone that reaches the real server, on which nobody has signed in. */
export async function newPhoneOn(app: FastifyInstance, device: TestDevice = createTestDevice()) {
  const network = createNetwork(app);
  const phone = await startPhone(device, (request) => {
    network.sent.push(request);
    return network.link(request);
  });
  return Object.assign(phone, { network });
}

export async function signInAs(phone: TestPhone, login: string) {
  phone.device.googleSignIn.getIdToken = async () => `test:${login}`;
  await phone.services.account.signIn();
  await sync(phone);
}

/** A phone that is signed in to the real server, and has synced once. */
export async function phoneOn(app: FastifyInstance, login = 'driver'): Promise<NetworkedPhone> {
  const phone = await newPhoneOn(app);
  await signInAs(phone, login);
  phone.network.sent.length = 0;
  return phone;
}

/** Syncs each phone in turn. */
export async function sync(...phones: SyncingPhone[]) {
  for (const phone of phones) await phone.services.sync.syncNow();
}

/** Lets a phone do all that it can without the server or a timer. */
export function idle() {
  return setImmediate();
}

export function setSignal(phone: SyncingPhone, hasSignal: boolean) {
  phone.device.connectivity.hasSignal.setState(hasSignal);
}

/** Does the work offline, and leaves the phone offline. */
export async function withoutSignal<Result>(phone: TestPhone, work: () => Promise<Result>) {
  setSignal(phone, false);
  const result = await work();
  await idle();
  return result;
}

export async function reconnect(phone: SyncingPhone) {
  setSignal(phone, true);
  await sync(phone);
}

export function badgeOf(phone: SyncingPhone) {
  return statusOf(phone.services.sync.store.getState());
}

export async function trackNamesOn({ database }: TestPhone) {
  const tracks = await database.query.selectFrom('shownTracks').select('name').execute();
  return tracks.map(({ name }) => name);
}

/** How many rows the app has inserted, changed or deleted in its database so far. */
export async function rowsWrittenBy({ database }: SyncingPhone) {
  const { rows } = await sql<{ count: number }>`select total_changes() as count`.execute(
    database.query,
  );
  return rows[0]!.count;
}

/** Keeps a video named onboard.mp4 for the session. */
export async function givenKeptVideo({ database, device }: TestPhone, sessionId: string) {
  await database.write(async (tx) => {
    const name = 'onboard.mp4';
    const address = await device.videos.keep({ uri: name, name }, tx.userId);
    const video = { sessionId, name, address, position: 0, startMs: 0, durationMs: 240_000 };
    await tx.query.insertInto('sessionVideos').values(video).execute();
  });
}
