import type { Change, PullReply } from '../../src/domain/wire';
import type { Store, TableRow } from '../store/store';

export const PAGE_ROWS = 2000;

function asChange({ table, row }: TableRow): Change {
  const op = row.deletedAt === null ? 'upsert' : 'delete';
  return { table, rowId: row.id, op, updatedAt: row.updatedAt, row };
}

export async function pull(store: Store, userId: string, since: number): Promise<PullReply> {
  const rows = await store.rowsAfter(userId, since, PAGE_ROWS + 1);
  const page = rows.slice(0, PAGE_ROWS);
  return {
    changes: page.map(asChange),
    cursor: page.at(-1)?.seq ?? since,
    more: rows.length > page.length,
  };
}
