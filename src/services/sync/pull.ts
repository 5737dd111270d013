import { z } from 'zod';
import { createCheckpoint } from '../../domain/longJob';
import { rowSchemas, TABLE_NAMES, type Rows, type TableName } from '../../domain/rows';
import type { PullReply } from '../../domain/wire';
import type { DriverServer } from '../account/server';
import { inBatches } from '../database/batches';
import type { Database } from '../database/database';
import { readLocalValue, writeLocalValue } from '../database/localValues';
import { storeRows } from '../database/rows';
import { versionOf } from './push';

const CURSOR_KEY = 'syncCursor';
const tableName = z.enum(TABLE_NAMES);

interface PullOptions {
  /** The server sends these versions back too, and they are no news. */
  justPushed: ReadonlySet<string>;
  signal: AbortSignal;
}

interface News {
  rowsByTable: Map<TableName, Rows[TableName][]>;
  cursor: number;
}

/** One unreadable row fails the whole pull: once the cursor had passed it, it would be lost. */
async function collectNews(
  server: DriverServer,
  since: number,
  { justPushed, signal }: PullOptions,
): Promise<News> {
  const rowsByTable: News['rowsByTable'] = new Map();
  let page: PullReply = { changes: [], cursor: since, more: true };
  while (page.more) {
    page = await server.pull(page.cursor, signal);
    const checkpoint = createCheckpoint({ signal });
    for (const batch of inBatches(page.changes)) {
      await checkpoint(0);
      for (const change of batch.filter((each) => !justPushed.has(versionOf(each)))) {
        const table = tableName.parse(change.table);
        if (!rowsByTable.has(table)) rowsByTable.set(table, []);
        rowsByTable.get(table)!.push(rowSchemas[table].parse(change.row));
      }
    }
  }
  return { rowsByTable, cursor: page.cursor };
}

/** Collects every page, then saves the rows and the cursor together. */
export async function pullChanges(
  database: Database,
  server: DriverServer,
  options: PullOptions,
): Promise<void> {
  const since = (await readLocalValue<number>(database, CURSOR_KEY)) ?? 0;
  const { rowsByTable, cursor } = await collectNews(server, since, options);
  if (cursor === since) return;
  // Not a `write`, which would have every screen read again.
  if (rowsByTable.size === 0) return writeLocalValue(database, CURSOR_KEY, cursor);

  await database.write(async (tx) => {
    for (const [table, rows] of rowsByTable) await storeRows(tx, table, rows);
    await writeLocalValue(tx, CURSOR_KEY, cursor);
  });
}
