import type { FastifyInstance } from 'fastify';
import type { User } from '../../src/domain/rows';
import { type SignInReply, signInRequest } from '../../src/domain/wire';
import type { AppOptions } from '../app';
import { signedIn } from '../guards';
import { issueToken } from '../tokens';

export function authRoutes(app: FastifyInstance, { store, verifyGoogleToken }: AppOptions): void {
  app.post('/auth/google', async (request, reply) => {
    const identity = await verifyGoogleToken(signInRequest.parse(request.body).idToken);
    if (!identity) return reply.code(401).send({ error: "The Google sign-in isn't valid" });

    // A Google account may have its e-mail for a name, and a name can become public.
    const name = identity.name.includes('@') ? '' : identity.name;
    const { id, googleName, email } = await store.saveAccount({ ...identity, name });
    const token = await issueToken(store, id);
    // A new phone starts from this name, so Google's must not replace one that the driver chose.
    const [settings] = (await store.findRows(id, 'users', [id])) as User[];
    const displayName = settings?.displayName ?? googleName;
    return { token, user: { id, displayName, email } } satisfies SignInReply;
  });

  app.delete('/auth/token', async (request, reply) => {
    await store.deleteToken(signedIn(request).hash);
    return reply.code(204).send();
  });
}
