import { sql } from 'kysely';
import { groupBy } from '../../domain/groupBy';
import { TABLE_NAMES, type Rows, type TableName } from '../../domain/rows';
import { changeOf, type Change, type PushReply } from '../../domain/wire';
import { inBatches } from '../database/batches';
import type { Reader } from '../database/schema';

/** Few enough that the screen can draw between two reads. */
const ITEMS_PER_READ = 500;

type QueuedChange = Change & { id: number };

export interface QueueSummary {
  /** How many rows of each table are unsent, parents first. */
  waiting: { table: TableName; count: number }[];
  total: number;
  /** The server's reason, if it refused any of them. */
  refusal: string | null;
}

export const EMPTY_QUEUE: QueueSummary = { waiting: [], total: 0, refusal: null };

export async function summariseQueue({ query }: Reader): Promise<QueueSummary> {
  const tables = await query
    .selectFrom('syncItems')
    .select(({ fn }) => [
      'tableName as table',
      fn.count<number>('rowId').distinct().as('count'),
      fn.max('error').as('error'),
    ])
    .groupBy('tableName')
    .execute();
  tables.sort((a, b) => TABLE_NAMES.indexOf(a.table) - TABLE_NAMES.indexOf(b.table));
  return {
    waiting: tables.map(({ table, count }) => ({ table, count })),
    total: tables.reduce((total, { count }) => total + count, 0),
    refusal: tables.find(({ error }) => error !== null)?.error ?? null,
  };
}

/** 0 when the queue is empty. Ids only grow, even after it was emptied. */
export async function newestItemId({ query }: Reader): Promise<number> {
  const newest = await query
    .selectFrom('syncItems')
    .select('id')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return newest?.id ?? 0;
}

/** The next few items of the queue, in order, each with its row as it is now. */
export async function changesAfter({ query }: Reader, afterId: number): Promise<QueuedChange[]> {
  const items = await query
    .selectFrom('syncItems')
    .select(['id', 'tableName'])
    .where('id', '>', afterId)
    .orderBy('id')
    .limit(ITEMS_PER_READ)
    .execute();

  const changes: QueuedChange[] = [];
  for (const table of new Set(items.map((item) => item.tableName))) {
    const { rows } = await sql<Rows[TableName] & { itemId: number }>`
      select item.id as itemId, stored.*
      from syncItems as item cross join ${sql.table(table)} as stored on stored.id = item.rowId
      where item.tableName = ${table} and item.id > ${afterId} and item.id <= ${items.at(-1)!.id}
    `.execute(query);
    for (const { itemId, ...row } of rows) changes.push({ id: itemId, ...changeOf(table, row) });
  }
  return changes.sort((a, b) => a.id - b.id);
}

type Result = PushReply['results'][number];

/**
 * Clears answered items and marks refused ones. It goes by item id, so an edit made during the
 * push stays queued. No screen reads the queue, so this is not a `write`, which has them all re-read.
 */
export async function settleItems(reader: Reader, results: readonly Result[]): Promise<void> {
  const idsOf = (some: Result[]): number[] => some.map(({ id }) => Number(id));

  await reader.query.transaction().execute(async (query) => {
    for (const batch of inBatches(results)) {
      const answered = batch.filter(({ status }) => status !== 'error');
      await query.deleteFrom('syncItems').where('id', 'in', idsOf(answered)).execute();

      const refused = batch.filter(({ status }) => status === 'error');
      for (const [reason, alike] of groupBy(refused, ({ error }) => error)) {
        await query
          .updateTable('syncItems')
          .set((item) => ({ error: reason ?? '', attempts: item('attempts', '+', 1) }))
          .where('id', 'in', idsOf(alike))
          .execute();
      }
    }
  });
}
