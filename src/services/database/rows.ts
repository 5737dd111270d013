import { CompiledQuery } from 'kysely';
import type { z } from 'zod';
import { columnsOf, rowSchemas, type Rows, type TableName } from '../../domain/rows';
import { inBatches } from './batches';
import type { Transaction } from './database';
import type { Reader } from './schema';

/** A row to save. Fields with a default may be left out, and `updatedAt` is set for it. */
export type Draft<Table extends TableName> = { id: string } & Omit<
  z.input<(typeof rowSchemas)[Table]>,
  'updatedAt'
>;

/** The stored row, deleted or not. */
export async function findRow<Table extends TableName>(
  { query }: Reader,
  table: Table,
  id: string,
): Promise<Rows[Table] | null> {
  const row = await query
    .selectFrom(table as TableName)
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  return (row as Rows[Table] | undefined) ?? null;
}

/** Null for a deleted row too. Tracks, layouts and events can outlive that: read their views. */
export async function findUndeleted<
  Table extends Exclude<TableName, 'tracks' | 'layouts' | 'events'>,
>(reader: Reader, table: Table, id: string): Promise<Rows[Table] | null> {
  const row = await findRow(reader, table, id);
  return row?.deletedAt === null ? row : null;
}

export async function getRow<Table extends TableName>(
  reader: Reader,
  table: Table,
  id: string,
): Promise<Rows[Table]> {
  const row = await findRow(reader, table, id);
  if (!row) throw new Error(`No row ${id} in ${table}.`);
  return row;
}

/** The `updatedAt` of each of these rows that is stored. Give it one batch at a time. */
export async function storedVersions(
  { query }: Reader,
  table: TableName,
  rows: readonly { id: string }[],
): Promise<Map<string, number>> {
  const ids = rows.map((row) => row.id);
  const stored = await query
    .selectFrom(table)
    .select(['id', 'updatedAt'])
    .where('id', 'in', ids)
    .execute();
  return new Map(stored.map((row) => [row.id, row.updatedAt]));
}

/** Stores rows as they are, each unless the phone holds a newer version. It queues nothing. */
export async function storeRows<Table extends TableName>(
  { query }: Transaction,
  table: Table,
  rows: readonly Rows[Table][],
): Promise<void> {
  const columns = columnsOf(table) as (keyof Rows[Table] & string)[];
  const oneRow = `(${columns.map(() => '?').join()})`;
  const takeNewValues = columns.map((column) => `${column} = excluded.${column}`).join();
  for (const batch of inBatches(rows)) {
    const upsert = `insert into ${table} (${columns.join()}) values ${batch.map(() => oneRow).join()}
      on conflict (id) do update set ${takeNewValues} where excluded.updatedAt >= updatedAt`;
    const values = batch.flatMap((row) => columns.map((column) => row[column]));
    await query.executeQuery(CompiledQuery.raw(upsert, values));
  }
}

/** Adds a SyncItem for each row. A session waits until it is finalised. */
export async function queueRows(
  { query }: Transaction,
  tableName: TableName,
  rows: readonly Rows[TableName][],
): Promise<void> {
  const ready = rows.filter((row) => !('state' in row) || row.state === 'finalised');
  for (const batch of inBatches(ready)) {
    const items = batch.map(({ id, updatedAt, deletedAt }) => ({
      tableName,
      rowId: id,
      op: deletedAt ? ('delete' as const) : ('upsert' as const),
      updatedAt,
    }));
    await query.insertInto('syncItems').values(items).execute();
  }
}

/** The one way to make a change of the driver's: it checks, stamps, stores and queues whole rows. */
export async function saveRows<Table extends TableName>(
  tx: Transaction,
  table: Table,
  drafts: readonly Draft<Table>[],
): Promise<void> {
  for (const batch of inBatches(drafts)) {
    const versions = await storedVersions(tx, table, batch);
    const rows = batch.map((draft) => {
      // Later than the version that it replaces, even if this phone's clock is behind.
      const updatedAt = Math.max(tx.nowMs, (versions.get(draft.id) ?? 0) + 1);
      return rowSchemas[table].parse({ ...draft, updatedAt }) as Rows[Table];
    });
    await storeRows(tx, table, rows);
    await queueRows(tx, table, rows);
  }
}

/** Changes some fields of a row. Editing a row undeletes it, unless the change says otherwise. */
export async function editRow<Table extends TableName>(
  tx: Transaction,
  table: Table,
  id: string,
  changes: Partial<Draft<Table>>,
): Promise<void> {
  const row = await getRow(tx, table, id);
  await saveRows(tx, table, [{ ...row, deletedAt: null, ...changes } as Draft<Table>]);
}

/**
 * Changes fields that the app works out for itself. The row is stamped only just after its last
 * version, so the driver's edit or delete on another phone still wins.
 */
export async function amendRow<Table extends TableName>(
  tx: Transaction,
  table: Table,
  id: string,
  changes: Partial<Rows[Table]>,
): Promise<void> {
  const stored = await getRow(tx, table, id);
  const updatedAt = stored.updatedAt + 1;
  const row = rowSchemas[table].parse({ ...stored, ...changes, updatedAt }) as Rows[Table];
  await storeRows(tx, table, [row]);
  await queueRows(tx, table, [row]);
}

/** What to put in `deletedAt` to delete a row now. */
export function deletionTime(tx: Transaction): string {
  return new Date(tx.nowMs).toISOString();
}
