import { z } from 'zod';
import { createCheckpoint } from '../../domain/longJob';
import { rowSchemas, TABLE_NAMES, type Rows, type TableName } from '../../domain/rows';
import type { Change } from '../../domain/wire';
import type { DriverServer } from '../account/server';
import { inBatches } from '../database/batches';
import type { Database } from '../database/database';
import { readLocalValue, writeLocalValue } from '../database/localValues';
import { storeRows } from '../database/rows';
import { versionOf } from './push';

const CURSOR_KEY = 'syncCursor';
const tableName = z.enum(TABLE_NAMES);

type RowsByTable = Map<TableName, Rows[TableName][]>;

async function collectPages(
  server: DriverServer,
  since: number,
  signal: AbortSignal,
): Promise<{ changes: Change[]; cursor: number }> {
  let page = await server.pull(since, signal);
  const pages = [page];
  while (page.more) {
    page = await server.pull(page.cursor, signal);
    pages.push(page);
  }
  return { changes: pages.flatMap(({ changes }) => changes), cursor: page.cursor };
}

/** One unreadable row fails the whole pull: once the cursor had passed it, it would be lost. */
async function checkedRows(changes: readonly Change[], signal: AbortSignal): Promise<RowsByTable> {
  const checkpoint = createCheckpoint({ signal });
  const rows: RowsByTable = new Map(TABLE_NAMES.map((table) => [table, []]));
  for (const batch of inBatches(changes)) {
    for (const change of batch) {
      const table = tableName.parse(change.table);
      rows.get(table)!.push(rowSchemas[table].parse(change.row));
    }
    await checkpoint(0);
  }
  return rows;
}

/**
 * Collects every page, then saves the rows and the cursor together. The server also sends back
 * the versions that were `justPushed`, which are no news.
 */
export async function pullChanges(
  database: Database,
  server: DriverServer,
  { justPushed, signal }: { justPushed: ReadonlySet<string>; signal: AbortSignal },
): Promise<void> {
  const since = (await readLocalValue<number>(database, CURSOR_KEY)) ?? 0;
  const { changes, cursor } = await collectPages(server, since, signal);
  if (cursor === since) return;

  const news = changes.filter((change) => !justPushed.has(versionOf(change)));
  // Not a `write`, which would have every screen read again.
  if (news.length === 0) return writeLocalValue(database, CURSOR_KEY, cursor);

  const rowsByTable = await checkedRows(news, signal);
  await database.write(async (tx) => {
    for (const [table, rows] of rowsByTable) await storeRows(tx, table, rows);
    await writeLocalValue(tx, CURSOR_KEY, cursor);
  });
}
