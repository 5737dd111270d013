import axios, { type AxiosAdapter, type AxiosInstance } from 'axios';
import { z } from 'zod';
import { createCheckpoint } from '../../domain/longJob';
import {
  pullReply,
  pushReply,
  shareReply,
  signInReply,
  type PullReply,
  type PushReply,
  type ShareReply,
  type ShareRequest,
  type SignInReply,
} from '../../domain/wire';
import { inBatches } from '../database/batches';
import { asServerError } from './serverError';

const TIMEOUT_MS = 20_000;
/** A paddock's weak signal: 80 kbit/s. */
const SLOW_LINK_BYTES_PER_MS = 10;
const FULL_PAGE_BYTES = 1_000_000;

const uncheckedPushReply = z.object({ results: z.array(z.unknown()) });

export interface ServerSettings {
  serverUrl: string;
  /** Carries each request. Left out, it is the network. */
  transport?: AxiosAdapter;
}

/** The routes that need a token. A request that fails throws a ServerError. */
export interface DriverServer {
  /** Takes JSON text, because writing a large push out in one go would freeze the screen. */
  push(body: { json: string; bytes: number }, signal: AbortSignal): Promise<PushReply>;
  pull(since: number, signal: AbortSignal): Promise<PullReply>;
  loadShare(): Promise<ShareReply>;
  saveShare(share: ShareRequest): Promise<ShareReply | 'slugInUse'>;
  revokeToken(): Promise<void>;
  deleteAccount(): Promise<void>;
}

export interface Server {
  signIn(idToken: string): Promise<SignInReply>;
  withToken(token: string): DriverServer;
}

function timeoutMsFor(bytes: number): number {
  return TIMEOUT_MS + Math.round(bytes / SLOW_LINK_BYTES_PER_MS);
}

/** A little at a time, since checking 20,000 results at once would freeze the screen. */
async function parsePushReply(data: unknown): Promise<PushReply> {
  const checkpoint = createCheckpoint();
  const results: PushReply['results'] = [];
  for (const batch of inBatches(uncheckedPushReply.parse(data).results)) {
    await checkpoint(0);
    results.push(...pushReply.shape.results.parse(batch));
  }
  return { results };
}

function driverRoutes(http: AxiosInstance): DriverServer {
  return {
    async push({ json, bytes }, signal) {
      const { data } = await http.post('/sync', json, {
        signal,
        timeout: timeoutMsFor(bytes),
        headers: { 'Content-Type': 'application/json' },
        // The default would parse the whole text again, to check it.
        transformRequest: [],
      });
      return parsePushReply(data);
    },
    async pull(since, signal) {
      const timeout = timeoutMsFor(FULL_PAGE_BYTES);
      const { data } = await http.get(`/sync?since=${since}`, { signal, timeout });
      return pullReply.parse(data);
    },
    loadShare: async () => shareReply.parse((await http.get('/share')).data),
    async saveShare(share) {
      const validateStatus = (status: number): boolean => status === 200 || status === 409;
      const { status, data } = await http.put('/share/slug', share, { validateStatus });
      return status === 409 ? 'slugInUse' : shareReply.parse(data);
    },
    revokeToken: async () => void (await http.delete('/auth/token')),
    deleteAccount: async () => void (await http.delete('/account')),
  };
}

export function createServer({ serverUrl, transport }: ServerSettings): Server {
  function client(headers: Record<string, string> = {}): AxiosInstance {
    const http = axios.create({
      baseURL: serverUrl,
      timeout: TIMEOUT_MS,
      adapter: transport,
      headers,
    });
    http.interceptors.response.use(null, (error) => Promise.reject(asServerError(error)));
    return http;
  }

  return {
    async signIn(idToken) {
      const { data } = await client().post('/auth/google', { idToken });
      return signInReply.parse(data);
    },
    withToken: (token) => driverRoutes(client({ Authorization: `Bearer ${token}` })),
  };
}
