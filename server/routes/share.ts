import type { FastifyInstance, FastifyRequest } from 'fastify';
import { type ShareReply, shareRequest } from '../../src/domain/wire';
import type { AppOptions } from '../app';
import { signedIn } from '../guards';

export function statsPageUrl(slug: string, request: FastifyRequest, publicUrl?: string): string {
  return `${publicUrl ?? `${request.protocol}://${request.host}`}/public/${slug}`;
}

export function shareRoutes(app: FastifyInstance, { store, publicUrl }: AppOptions): void {
  async function currentShare(request: FastifyRequest): Promise<ShareReply> {
    const { slug, isPublic } = await store.account(signedIn(request).userId);
    return { slug, isPublic, url: slug && statsPageUrl(slug, request, publicUrl) };
  }

  app.get('/share', currentShare);

  app.put('/share/slug', async (request, reply) => {
    const { userId } = signedIn(request);
    const outcome = await store.saveShare(userId, shareRequest.parse(request.body));
    if (outcome === 'slugInUse') return reply.code(409).send({ error: 'Slug in use' });
    return currentShare(request);
  });
}
