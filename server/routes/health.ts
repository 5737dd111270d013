import type { FastifyInstance } from 'fastify';
import type { AppOptions } from '../app';

export function healthRoutes(app: FastifyInstance, { store }: AppOptions): void {
  app.get('/health', { logLevel: 'warn', config: { rateLimit: false } }, async (request, reply) => {
    try {
      await store.ping();
      return { status: 'ok' };
    } catch (error) {
      request.log.warn({ reason: String(error) }, 'the database is out of reach');
      return reply.code(503).send({ error: "Can't reach the database" });
    }
  });
}
