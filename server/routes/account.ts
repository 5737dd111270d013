import type { FastifyInstance } from 'fastify';
import type { AppOptions } from '../app';
import { signedIn } from '../guards';

export function accountRoutes(app: FastifyInstance, { store }: AppOptions): void {
  app.get('/export', async (request, reply) => {
    const { userId } = signedIn(request);
    const [account, rows] = await Promise.all([store.account(userId), store.exportedRows(userId)]);
    reply.header('content-disposition', 'attachment; filename="stintbook.json"');
    return { exportedAt: new Date(), account, ...rows };
  });

  app.delete('/account', async (request, reply) => {
    await store.deleteAccount(signedIn(request).userId);
    return reply.code(204).send();
  });
}
