import type { Transaction } from '../database/database';
import { amendRow, getRow } from '../database/rows';
import type { Reader } from '../database/schema';
import { handOverRuns } from './sameRun';

/** The sessions that give way to one that doesn't count itself. */
function listStranded({ query }: Reader): Promise<{ id: string }[]> {
  return query
    .selectFrom('shownSessions as stranded')
    .innerJoin('sessions as target', 'target.id', 'stranded.supersededBy')
    .select('stranded.id')
    .where('stranded.supersededBy', 'is not', null)
    .where((where) =>
      where.or([
        where('target.deletedAt', 'is not', null),
        where('target.supersededBy', 'is not', null),
      ]),
    )
    .orderBy('stranded.rateHz', 'desc')
    .orderBy('stranded.id')
    .execute();
}

async function passOverTarget(tx: Transaction, sessionId: string): Promise<void> {
  const { supersededBy } = await getRow(tx, 'sessions', sessionId);
  if (supersededBy === null) return;
  const target = await getRow(tx, 'sessions', supersededBy);
  if (target.deletedAt !== null) return handOverRuns(tx, target);
  if (target.supersededBy === null) return;
  const nextId = target.supersededBy === sessionId ? null : target.supersededBy;
  await amendRow(tx, 'sessions', sessionId, { supersededBy: nextId });
}

/**
 * Two phones' choices can add up to a run that nothing counts: its timing gives way to a deleted
 * one, or two give way to each other. Every phone mends that in the same way.
 */
export async function recountStrandedRuns(tx: Transaction): Promise<void> {
  let stranded = await listStranded(tx);
  while (stranded.length > 0) {
    for (const { id } of stranded) await passOverTarget(tx, id);
    stranded = await listStranded(tx);
  }
}
