import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { SignedOut } from './refusals';
import type { Store, Token } from './store/store';
import { acceptToken } from './tokens';

declare module 'fastify' {
  interface FastifyRequest {
    token: Token | null;
  }
}

export interface RequestsPerMinute {
  perDriver: number;
  /** For everyone at one address who isn't signed in. */
  perAddress: number;
}

export function identifyDrivers(app: FastifyInstance, store: Store): void {
  app.decorateRequest('token', null);
  app.addHook('onRequest', async (request) => {
    const secret = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
    if (secret) request.token = await acceptToken(store, secret);
  });
}

/** A paddock's drivers share one address, so each one who is signed in is counted alone. */
export function limitRates(app: FastifyInstance, limits: RequestsPerMinute): void {
  app.register(rateLimit, {
    timeWindow: '1 minute',
    keyGenerator: (request) => request.token?.userId ?? normalizeIP(request.ip),
    max: (request) => (request.token ? limits.perDriver : limits.perAddress),
  });
}

/** The request's token. Without one, the request ends with a 401. */
export function signedIn(request: FastifyRequest): Token {
  if (!request.token) throw new SignedOut();
  return request.token;
}
