import { lineOf } from '../../domain/laps/timingLine';
import type { Session } from '../../domain/rows';
import type { Transaction } from '../database/database';
import { editRow, getRow, saveRows, type Draft } from '../database/rows';
import { loadEvent } from '../logbook/events';
import { retime } from './retime';

// Two edits can move laps to another layout. They are then timed on its line, like the laps there.

export type SessionFields = Pick<Session, 'eventId' | 'conditions' | 'notes'>;

async function retimeAt(tx: Transaction, layoutId: string, sessionIds: string[]): Promise<void> {
  const line = lineOf(await getRow(tx, 'layouts', layoutId));
  if (line) await retime(tx, sessionIds, line);
}

export async function saveEvent(tx: Transaction, event: Draft<'events'>): Promise<void> {
  const before = await loadEvent(tx, event.id);
  await saveRows(tx, 'events', [event]);
  if (!before || before.layoutId === event.layoutId) return;
  const sessionIds = before.sessions.map(({ id }) => id);
  await retimeAt(tx, event.layoutId, sessionIds);
}

export async function editSession(
  tx: Transaction,
  id: string,
  fields: SessionFields,
): Promise<void> {
  const { eventId } = await getRow(tx, 'sessions', id);
  const from = await getRow(tx, 'events', eventId);
  const to = await getRow(tx, 'events', fields.eventId);
  await editRow(tx, 'sessions', id, fields);
  if (to.layoutId !== from.layoutId) await retimeAt(tx, to.layoutId, [id]);
}
