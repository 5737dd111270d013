import helmet, { type FastifyHelmetOptions } from '@fastify/helmet';
import fastify, { type FastifyInstance, type FastifyServerOptions } from 'fastify';
import type { VerifyGoogleToken } from './google';
import { identifyDrivers, limitRates, type RequestsPerMinute } from './guards';
import { STYLES_HASH } from './pages/styles';
import { replyToError } from './refusals';
import { accountRoutes } from './routes/account';
import { authRoutes } from './routes/auth';
import { healthRoutes } from './routes/health';
import { pageRoutes } from './routes/pages';
import { shareRoutes } from './routes/share';
import { syncRoutes } from './routes/sync';
import { hangUpWhileClosing } from './shutdown';
import type { Store } from './store/store';

export interface AppOptions {
  store: Store;
  verifyGoogleToken: VerifyGoogleToken;
  /** Whom the legal pages tell drivers to write to. */
  contactEmail: string;
  /** The origin of shared links. Without it, they take the one that the request came to. */
  publicUrl?: string;
  /** Addresses and ranges whose `X-Forwarded-For` is believed. */
  trustedProxies?: string[];
  requestsPerMinute?: RequestsPerMinute;
  logger?: FastifyServerOptions['logger'];
}

const REQUESTS_PER_MINUTE: RequestsPerMinute = { perDriver: 600, perAddress: 300 };
/** Enough for the largest push on a paddock's weak signal. */
const REQUEST_TIMEOUT_MS = 5 * 60_000;

const SECURITY_HEADERS: FastifyHelmetOptions = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: "'none'",
      styleSrc: STYLES_HASH,
      fontSrc: "'self'",
      imgSrc: "'self'",
      baseUri: "'none'",
      formAction: "'none'",
      frameAncestors: "'none'",
    },
  },
};

export function buildApp(options: AppOptions): FastifyInstance {
  const app = fastify({
    logger: options.logger,
    trustProxy: options.trustedProxies,
    requestTimeout: REQUEST_TIMEOUT_MS,
    routerOptions: { ignoreTrailingSlash: true },
    // The default would fail a whole push over one row's key.
    onProtoPoisoning: 'remove',
    onConstructorPoisoning: 'remove',
  });

  app.setErrorHandler(replyToError);
  app.register(helmet, SECURITY_HEADERS);
  app.addHook('onRequest', async (_request, reply) => {
    // A cached stats page would outlive the driver turning it off.
    reply.header('cache-control', 'no-store');
  });
  hangUpWhileClosing(app);
  identifyDrivers(app, options.store);
  limitRates(app, options.requestsPerMinute ?? REQUESTS_PER_MINUTE);

  app.register(async (routes) => {
    healthRoutes(routes, options);
    authRoutes(routes, options);
    syncRoutes(routes, options);
    shareRoutes(routes, options);
    accountRoutes(routes, options);
    pageRoutes(routes, options);
  });
  return app;
}
