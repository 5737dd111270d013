import type { FastifyInstance, RouteShorthandOptions } from 'fastify';
import { z } from 'zod';
import { LIMITS } from '../../src/domain/limits';
import { uncheckedPush } from '../../src/domain/wire';
import type { AppOptions } from '../app';
import { signedIn } from '../guards';
import { pull } from '../sync/pull';
import { push } from '../sync/push';

const pullQuery = z.object({ since: z.coerce.number().int().nonnegative().default(0) });

const largeBodyForDrivers: RouteShorthandOptions = {
  bodyLimit: LIMITS.pushBytes,
  // Refuses a stranger before the body is read.
  async preParsing(request) {
    signedIn(request);
  },
};

export function syncRoutes(app: FastifyInstance, { store }: AppOptions): void {
  app.post('/sync', largeBodyForDrivers, async (request) =>
    push(store, signedIn(request).userId, uncheckedPush.parse(request.body)),
  );

  app.get('/sync', async (request) =>
    pull(store, signedIn(request).userId, pullQuery.parse(request.query).since),
  );
}
