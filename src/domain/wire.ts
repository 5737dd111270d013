import { z } from 'zod';
import { LIMITS } from './limits';
import { epochMs, id } from './rows/fields';

export const slug = z.string().regex(/^[a-z0-9-]{3,30}$/);

export const signInRequest = z.object({ idToken: z.string().min(1).max(8192) });
export const signInReply = z.object({
  token: z.string(),
  user: z.object({ id, displayName: z.string(), email: z.string() }),
});

/** `row` is checked apart, by its table's schema, so that one bad row refuses only itself. */
export const change = z.object({
  table: z.string(),
  rowId: z.string(),
  op: z.enum(['upsert', 'delete']),
  updatedAt: epochMs,
  row: z.unknown().optional(),
});

const itemId = z.union([z.int(), z.string().max(LIMITS.nameLength)]);

export const pushRequest = z.object({
  items: z.array(change.extend({ id: itemId })).max(LIMITS.pushItems),
});
/** `stale` means that the server already holds that version or a newer one. */
export const pushReply = z.object({
  results: z.array(
    z.object({
      id: itemId,
      status: z.enum(['ok', 'stale', 'error']),
      error: z.string().optional(),
    }),
  ),
});

export const pullReply = z.object({ changes: z.array(change), cursor: z.int(), more: z.boolean() });

export const shareRequest = z.object({ slug, isPublic: z.boolean() });
export const shareReply = z.object({ slug: slug.nullable(), isPublic: z.boolean() });

export type SignInReply = z.infer<typeof signInReply>;
export type Change = z.infer<typeof change>;
export type PushRequest = z.infer<typeof pushRequest>;
export type PushReply = z.infer<typeof pushReply>;
export type PullReply = z.infer<typeof pullReply>;
export type ShareRequest = z.infer<typeof shareRequest>;
export type ShareReply = z.infer<typeof shareReply>;
