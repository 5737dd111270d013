import type { Restored } from '../../domain/backup/archive';
import { createProgress, type JobOptions } from '../../domain/longJob';
import type { Rows, TableName } from '../../domain/rows';
import type { Database, Transaction } from '../database/database';
import { findUndeleted, queueRows, storedVersions, storeRows } from '../database/rows';
import { hasTrace } from '../logbook/traces';
import { countRunsOnce } from '../runs/countOnce';
import { recountStrandedRuns } from '../runs/stranded';
import { readArchivedRows, readArchivedTrace } from './archiveEntries';
import { longWrite } from './longWrite';
import type { Archive } from './openArchive';

/**
 * Stores and queues the rows that are newer than the phone's, and gives them. They keep their
 * `updatedAt`, so an edit that only the server knows of yet still wins.
 */
async function mergeRows(
  tx: Transaction,
  table: TableName,
  archived: Rows[TableName][],
): Promise<Rows[TableName][]> {
  const rows = table === 'users' ? archived.map((row) => ({ ...row, id: tx.userId })) : archived;
  const versions = await storedVersions(tx, table, rows);
  const newer = rows.filter((row) => row.updatedAt > (versions.get(row.id) ?? -1));
  await storeRows(tx, table, newer);
  await queueRows(tx, table, newer);
  return newer;
}

async function isShownWithoutTrace(tx: Transaction, sessionId: string): Promise<boolean> {
  const session = await findUndeleted(tx, 'sessions', sessionId);
  return session !== null && !(await hasTrace(tx, sessionId));
}

/** Merges an archive into the logbook, whole or not at all. */
export function restoreArchive(
  database: Database,
  { file, tables, traces }: Archive,
  options?: JobOptions,
): Promise<Restored> {
  const totalBytes = [...tables, ...traces].reduce(
    (sum, part) => sum + part.entry.originalBytes,
    0,
  );
  const advance = createProgress(totalBytes, options);

  return longWrite(database, async (tx) => {
    const restored = { rows: 0, events: 0, sessions: 0, traces: 0 };
    const sessionIds = new Set<string>();
    for (const { table, entry } of tables) {
      await readArchivedRows(file, { table, entry }, advance, async (rows) => {
        const merged = await mergeRows(tx, table, rows);
        restored.rows += merged.length;
        if (table === 'sessions') merged.forEach(({ id }) => sessionIds.add(id));
        if (table !== 'events' && table !== 'sessions') return;
        restored[table] += merged.filter((row) => row.deletedAt === null).length;
      });
    }
    await recountStrandedRuns(tx);
    await countRunsOnce(tx, sessionIds);

    for (const { sessionId, entry, videos } of traces) {
      const chunks = await readArchivedTrace(file, entry, advance);
      if (chunks.length === 0 || !(await isShownWithoutTrace(tx, sessionId))) continue;
      for (const [position, data] of chunks.entries()) {
        await tx.query.insertInto('traceChunks').values({ sessionId, position, data }).execute();
      }
      for (const video of videos)
        await tx.query.insertInto('sessionVideos').values(video).execute();
      restored.traces += 1;
    }
    return restored;
  });
}
