import { z } from 'zod';
import { LIMITS } from './limits';
import type { Rows, TableName } from './rows';
import { epochMs, id } from './rows/fields';

export const slug = z
  .string()
  .regex(/^[a-z0-9-]{3,30}$/, 'Use 3 to 30 lowercase letters, digits and hyphens');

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

/** All that must hold of a push as a whole. Each item is then checked alone, as a `change`. */
export const uncheckedPush = z.object({
  items: z
    .array(z.unknown())
    .max(LIMITS.pushItems, `A push may hold at most ${LIMITS.pushItems} items`)
    .pipe(z.array(z.looseObject({ id: itemId }))),
});
/** `stale`: the server holds that version or a newer one, or has no such row to delete. */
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
/** `url` is the link to hand out. It and `slug` are null until a slug is chosen. */
export const shareReply = z.object({
  slug: slug.nullable(),
  isPublic: z.boolean(),
  url: z.string().nullable(),
});

export type SignInReply = z.infer<typeof signInReply>;
export type Change = z.infer<typeof change>;
export type PushRequest = { items: (Change & { id: z.infer<typeof itemId> })[] };
export type UncheckedPush = z.infer<typeof uncheckedPush>;
export type PushReply = z.infer<typeof pushReply>;
export type PullReply = z.infer<typeof pullReply>;
export type ShareRequest = z.infer<typeof shareRequest>;
export type ShareReply = z.infer<typeof shareReply>;

/** A row as it travels, in either direction. */
export function changeOf(table: TableName, row: Rows[TableName]): Change {
  const op = row.deletedAt === null ? 'upsert' : 'delete';
  return { table, rowId: row.id, op, updatedAt: row.updatedAt, row };
}
