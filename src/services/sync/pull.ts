import { z } from 'zod';
import { createCheckpoint } from '../../domain/longJob';
import { rowSchemas, TABLE_NAMES, type Rows, type TableName } from '../../domain/rows';
import type { PullReply } from '../../domain/wire';
import type { DriverServer } from '../account/server';
import { inBatches } from '../database/batches';
import type { Database, Transaction } from '../database/database';
import { readLocalValue, writeLocalValue } from '../database/localValues';
import { storedVersions, storeRows } from '../database/rows';
import { countRunsOnce } from '../runs/countOnce';
import { recountStrandedRuns } from '../runs/stranded';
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
  /** Every session that has changed since the last pull, this phone's own included. */
  sessions: { id: string; updatedAt: number }[];
  cursor: number;
}

/** One unreadable row fails the whole pull: once the cursor had passed it, it would be lost. */
async function collectNews(
  server: DriverServer,
  since: number,
  { justPushed, signal }: PullOptions,
): Promise<News> {
  const rowsByTable: News['rowsByTable'] = new Map();
  const sessions: News['sessions'] = [];
  const checkpoint = createCheckpoint({ signal });
  let page: PullReply = { changes: [], cursor: since, more: true };
  while (page.more) {
    page = await server.pull(page.cursor, signal);
    for (const batch of inBatches(page.changes)) {
      await checkpoint(0);
      for (const change of batch) {
        const { rowId: id, updatedAt } = change;
        if (change.table === 'sessions') sessions.push({ id, updatedAt });
        if (justPushed.has(versionOf(change))) continue;
        const table = tableName.parse(change.table);
        if (!rowsByTable.has(table)) rowsByTable.set(table, []);
        rowsByTable.get(table)!.push(rowSchemas[table].parse(change.row));
      }
    }
  }
  return { rowsByTable, sessions, cursor: page.cursor };
}

/** Sessions from this phone and from others that come in one pull were saved unaware of each other. */
async function sortByOrigin(
  tx: Transaction,
  sessions: News['sessions'],
): Promise<Record<'ownIds' | 'foreignIds', Set<string>>> {
  const [ownIds, foreignIds] = [new Set<string>(), new Set<string>()];
  for (const batch of inBatches(sessions)) {
    const versions = await storedVersions(tx, 'sessions', batch);
    for (const { id, updatedAt } of batch) {
      if (versions.get(id) === updatedAt) ownIds.add(id);
      else foreignIds.add(id);
    }
  }
  return { ownIds, foreignIds };
}

/** Collects every page, then saves the rows and the cursor together. */
export async function pullChanges(
  database: Database,
  server: DriverServer,
  options: PullOptions,
): Promise<void> {
  const since = (await readLocalValue<number>(database, CURSOR_KEY)) ?? 0;
  const { rowsByTable, sessions, cursor } = await collectNews(server, since, options);
  if (cursor === since) return;
  // Not a `write`, which would have every screen read again.
  if (rowsByTable.size === 0) return writeLocalValue(database, CURSOR_KEY, cursor);

  await database.write(async (tx) => {
    const { ownIds, foreignIds } = await sortByOrigin(tx, sessions);
    for (const [table, rows] of rowsByTable) await storeRows(tx, table, rows);
    await recountStrandedRuns(tx);
    await countRunsOnce(tx, ownIds, foreignIds);
    await writeLocalValue(tx, CURSOR_KEY, cursor);
  });
}
