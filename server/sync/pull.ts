import { changeOf, type PullReply } from '../../src/domain/wire';
import type { Store } from '../store/store';

export const PAGE_ROWS = 2000;

export async function pull(store: Store, userId: string, since: number): Promise<PullReply> {
  const rows = await store.rowsAfter(userId, since, PAGE_ROWS + 1);
  const page = rows.slice(0, PAGE_ROWS);
  return {
    changes: page.map(({ table, row }) => changeOf(table, row)),
    cursor: page.at(-1)?.seq ?? since,
    more: rows.length > page.length,
  };
}
