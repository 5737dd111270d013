import type { Transaction } from '../database/database';
import { deletionTime, editRow, getRow } from '../database/rows';
import { handOverRuns } from '../runs/sameRun';

/** Also erases the session's trace, and lets any timing that it superseded count again. */
export async function deleteSession(tx: Transaction, sessionId: string): Promise<void> {
  await editRow(tx, 'sessions', sessionId, { deletedAt: deletionTime(tx), notes: '' });
  await handOverRuns(tx, await getRow(tx, 'sessions', sessionId));
}

/** A session that is still recording stays, and so keeps its event shown. */
export async function deleteEvent(tx: Transaction, eventId: string): Promise<void> {
  const sessions = await tx.query
    .selectFrom('shownSessions')
    .select('id')
    .where('eventId', '=', eventId)
    .where('state', '!=', 'recording')
    .execute();
  for (const { id } of sessions) await deleteSession(tx, id);
  await editRow(tx, 'events', eventId, { deletedAt: deletionTime(tx), notes: '' });
}

export async function deleteLayout(tx: Transaction, layoutId: string): Promise<void> {
  const events = await tx.query
    .selectFrom('shownEvents')
    .select('id')
    .where('layoutId', '=', layoutId)
    .execute();
  for (const { id } of events) await deleteEvent(tx, id);
  await editRow(tx, 'layouts', layoutId, { deletedAt: deletionTime(tx) });
}

export async function deleteTrack(tx: Transaction, trackId: string): Promise<void> {
  const layouts = await tx.query
    .selectFrom('shownLayouts')
    .select('id')
    .where('trackId', '=', trackId)
    .execute();
  for (const { id } of layouts) await deleteLayout(tx, id);
  await editRow(tx, 'tracks', trackId, { deletedAt: deletionTime(tx) });
}
