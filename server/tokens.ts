import { createHash, randomBytes } from 'node:crypto';
import { differenceInDays } from 'date-fns/differenceInDays';
import type { Store, Token } from './store/store';

/** Long enough for a driver who does one track day a year. */
const MAX_IDLE_DAYS = 400;

function hashOf(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}

/** Returns the secret for the phone to keep. The store gets only its hash. */
export async function issueToken(store: Store, userId: string): Promise<string> {
  const secret = randomBytes(32).toString('base64url');
  await store.addToken({ hash: hashOf(secret), userId, lastUsedAt: new Date() });
  return secret;
}

/** The token that the secret opens, with its life renewed, or null if there is no live one. */
export async function acceptToken(store: Store, secret: string): Promise<Token | null> {
  const token = await store.findToken(hashOf(secret));
  if (!token) return null;

  const now = new Date();
  const idleDays = differenceInDays(now, token.lastUsedAt);
  if (idleDays > MAX_IDLE_DAYS) return null;
  // Once a day at most, so that a pull with nothing new writes nothing.
  if (idleDays > 0) await store.markTokenUsed(token.hash, now);
  return token;
}
