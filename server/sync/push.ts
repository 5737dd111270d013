import { groupBy } from '../../src/domain/groupBy';
import type { TableName } from '../../src/domain/rows';
import type { PushReply, UncheckedPush } from '../../src/domain/wire';
import type { Row, Store, TableRow } from '../store/store';
import { checkChange, type CheckedChange } from './checkChange';

type RowsByKey = Map<string, Row>;

/** A row as one change leaves it. */
interface Version extends TableRow {
  change: CheckedChange;
}

function keyOf(table: TableName, rowId: string): string {
  return `${table}/${rowId}`;
}

function asDeleted(row: Row, updatedAt: number): Row {
  const deletedAt = row.deletedAt ?? new Date(updatedAt).toISOString();
  const deleted = { ...row, updatedAt, deletedAt };
  return 'notes' in deleted ? { ...deleted, notes: '' } : deleted;
}

/** The stored rows that are to be deleted by changes that came without one. */
async function findRowsNotSent(
  store: Store,
  userId: string,
  changes: CheckedChange[],
): Promise<RowsByKey> {
  const rowless = changes.filter(({ row }) => row === null);
  const found: RowsByKey = new Map();
  for (const [table, ofTable] of groupBy(rowless, (change) => change.table)) {
    const ids = ofTable.map(({ rowId }) => rowId);
    const rows = await store.findRows(userId, table, ids);
    for (const row of rows) found.set(keyOf(table, row.id), row);
  }
  return found;
}

/** Plays the changes in order, since a push may name a row more than once. */
function newestVersions(changes: CheckedChange[], stored: RowsByKey): Version[] {
  const newest = new Map<string, Version>();
  for (const change of changes) {
    const { table, updatedAt } = change;
    const key = keyOf(table, change.rowId);
    const previous = newest.get(key)?.row ?? stored.get(key);
    if (previous && previous.updatedAt >= updatedAt) continue;

    const row = change.row ?? previous;
    if (!row) continue;
    newest.set(key, { table, change, row: change.isDelete ? asDeleted(row, updatedAt) : row });
  }
  return [...newest.values()];
}

export async function push(
  store: Store,
  userId: string,
  { items }: UncheckedPush,
): Promise<PushReply> {
  const checked = items.map((item) => checkChange(item, userId));
  const changes = checked.filter((outcome) => 'table' in outcome);

  const versions = newestVersions(changes, await findRowsNotSent(store, userId, changes));
  const savedIndexes = await store.saveNewer(userId, versions);
  const savedChanges = new Set(savedIndexes.map((index) => versions[index]!.change));

  return {
    results: checked.map((outcome, index) => {
      const { id } = items[index]!;
      if ('error' in outcome) return { id, status: 'error', error: outcome.error };
      return { id, status: savedChanges.has(outcome) ? 'ok' : 'stale' };
    }),
  };
}
