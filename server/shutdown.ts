import type { FastifyInstance } from 'fastify';

/** Lets requests under way finish when the process is asked to stop. Asking again ends it. */
export function closeOnSignals(close: () => Promise<unknown>): void {
  process.once('SIGINT', close);
  process.once('SIGTERM', close);
}

/** A connection that is busy when closing starts would otherwise be kept alive for a minute. */
export function hangUpWhileClosing(app: FastifyInstance): void {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onSend', async (_request, reply) => {
    if (isClosing) reply.header('connection', 'close');
  });
}
