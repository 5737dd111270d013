import { randomUUID } from 'node:crypto';
import type { FastifyInstance, InjectOptions } from 'fastify';
import { type AppOptions, buildApp } from '../../server/app';
import { pullReply, pushReply, signInReply } from '../../src/domain/wire';
import { pushOf } from './changes';
import { fakeGoogle } from './fakeGoogle';
import { createMemoryStore } from './memoryStore';

/** The real app with test logins and, unless given another, an empty memory store. */
export function createTestApp(options: Partial<AppOptions> = {}) {
  return buildApp({
    store: createMemoryStore(),
    verifyGoogleToken: fakeGoogle,
    contactEmail: 'privacy@example.com',
    publicUrl: 'https://stintbook.example.com',
    requestsPerMinute: { perDriver: 100_000, perAddress: 100_000 },
    ...options,
  });
}

/** Signs a driver in, a new one unless `sub` names one, and makes requests as them. */
export async function signInTo(app: FastifyInstance, sub: string = randomUUID()) {
  const payload = { idToken: `test:${sub}` };
  const signIn = await app.inject({ method: 'POST', url: '/auth/google', payload });
  const { token, user } = signInReply.parse(signIn.json());

  function request(method: InjectOptions['method'], url: string, payload?: object) {
    return app.inject({ method, url, payload, headers: { authorization: `Bearer ${token}` } });
  }

  async function pull(since = 0) {
    return pullReply.parse((await request('GET', `/sync?since=${since}`)).json());
  }

  return {
    token,
    user,
    request,
    pull,

    /** Resolves to each change's status. */
    async push(changes: object[]) {
      const reply = await request('POST', '/sync', pushOf(changes));
      return pushReply.parse(reply.json()).results.map(({ status }) => status);
    },

    async storedRows() {
      return (await pull()).changes.map(({ row }) => row);
    },

    /** Turns the public page on, and resolves to its slug. */
    async share() {
      const slug = user.id.slice(0, 18);
      await request('PUT', '/share/slug', { slug, isPublic: true });
      return slug;
    },
  };
}

export type TestDriver = Awaited<ReturnType<typeof signInTo>>;
