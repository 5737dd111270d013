import { LIMITS } from '../../domain/limits';
import type { Change, PushReply } from '../../domain/wire';
import type { DriverServer } from '../account/server';
import { isServerError } from '../account/serverError';
import type { Reader } from '../database/schema';
import { changesAfter, settleItems } from './queue';

const utf8 = new TextEncoder();

interface Push {
  /** Each item as JSON. */
  items: string[];
  bytes: number;
  /** Each item's `versionOf`, by item id. */
  versions: Map<number, string>;
  lastId: number;
  /** The limits left part of the queue out. */
  isFull: boolean;
}

/** Names one version of one row. */
export function versionOf({ table, rowId, updatedAt }: Change): string {
  return `${table}/${rowId}/${updatedAt}`;
}

function bodyOf(items: readonly string[]): string {
  return `{"items":[${items.join()}]}`;
}

async function fillPush(reader: Reader, afterId: number): Promise<Push> {
  const bytes = bodyOf([]).length;
  const push: Push = { items: [], bytes, versions: new Map(), lastId: afterId, isFull: false };
  let changes = await changesAfter(reader, afterId);
  while (changes.length > 0) {
    for (const change of changes) {
      const item = JSON.stringify(change);
      const bytesWithItem = push.bytes + utf8.encode(item).length + ','.length;
      if (push.items.length === LIMITS.pushItems || bytesWithItem > LIMITS.pushBytes) {
        return { ...push, isFull: true };
      }
      push.items.push(item);
      push.versions.set(change.id, versionOf(change));
      push.bytes = bytesWithItem;
      push.lastId = change.id;
    }
    changes = await changesAfter(reader, push.lastId);
  }
  return push;
}

/** Reads in one transaction, so that a push never holds half of a change. */
function readPush({ userId, query }: Reader, afterId: number): Promise<Push> {
  return query.transaction().execute((snapshot) => fillPush({ userId, query: snapshot }, afterId));
}

async function send(push: Push, server: DriverServer, signal: AbortSignal): Promise<PushReply> {
  try {
    return await server.push({ json: bodyOf(push.items), bytes: push.bytes }, signal);
  } catch (error) {
    if (!isServerError(error, 'refused')) throw error;
    const ids = [...push.versions.keys()];
    return { results: ids.map((id) => ({ id, status: 'error', error: error.message })) };
  }
}

/** Sends the whole queue, split only past the limits. Gives the versions that the server took. */
export async function pushQueue(
  database: Reader,
  server: DriverServer,
  signal: AbortSignal,
): Promise<Set<string>> {
  const taken = new Set<string>();
  let push = await readPush(database, 0);
  while (push.items.length > 0) {
    const { results } = await send(push, server, signal);
    await settleItems(database, results);
    for (const { id, status } of results) {
      if (status === 'ok') taken.add(push.versions.get(Number(id))!);
    }
    if (!push.isFull) break;
    push = await readPush(database, push.lastId);
  }
  return taken;
}
