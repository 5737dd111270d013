import type { Device } from '../../device/Device';
import { storedJson } from '../storedJson';
import type { Server } from './server';
import { isServerError } from './serverError';

/** The tokens in the keychain: the one in use, and retired ones that the server still accepts. */
interface Tokens {
  /** Null unless the token in use is this user's. */
  find(userId: string): Promise<string | null>;
  keep(userId: string, token: string): Promise<void>;
  retire(): Promise<void>;
  /** Never fails: a token that can't be revoked now stays for the next call. */
  revokeRetired(): Promise<void>;
}

export function createTokens(
  { secrets, connectivity }: Pick<Device, 'secrets' | 'connectivity'>,
  server: Server,
): Tokens {
  const inUse = storedJson<{ userId: string; token: string }>(secrets, 'tokenInUse');
  const retired = storedJson<string[]>(secrets, 'retiredTokens');
  const listRetired = async (): Promise<string[]> => (await retired.read()) ?? [];

  async function retire(): Promise<void> {
    const held = await inUse.read();
    if (!held) return;
    await retired.write([...(await listRetired()), held.token]);
    await inUse.remove();
  }

  async function revoke(token: string): Promise<void> {
    try {
      await server.withToken(token).revokeToken();
    } catch (error) {
      if (!isServerError(error, 'signedOut')) throw error;
    }
    await retired.write((await listRetired()).filter((other) => other !== token));
  }

  async function revokeAll(): Promise<void> {
    if (!(await connectivity.isOnline())) return;
    for (const token of await listRetired()) await revoke(token);
  }

  return {
    async find(userId) {
      const held = await inUse.read();
      return held?.userId === userId ? held.token : null;
    },
    async keep(userId, token) {
      await retire();
      await inUse.write({ userId, token });
    },
    retire,
    revokeRetired: () => revokeAll().catch(() => undefined),
  };
}
