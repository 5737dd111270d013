import type { TrackEvent } from '../../domain/rows';
import type { Transaction } from '../database/database';
import { saveRows } from '../database/rows';
import type { Reader } from '../database/schema';

type TrackDay = Pick<TrackEvent, 'layoutId' | 'date' | 'carId'>;

export async function findEventOfDay({ query }: Reader, day: TrackDay): Promise<TrackEvent | null> {
  const event = await query
    .selectFrom('shownEvents')
    .selectAll()
    .where('layoutId', '=', day.layoutId)
    .where('date', '=', day.date)
    .where('carId', 'is', day.carId)
    .executeTakeFirst();
  return event ?? null;
}

/** The id of the event for that layout, date and car. It is added if there is none. */
export async function ensureEventOfDay(tx: Transaction, day: TrackDay): Promise<string> {
  const existing = await findEventOfDay(tx, day);
  if (existing) return existing.id;
  const id = tx.newId();
  await saveRows(tx, 'events', [{ ...day, id }]);
  return id;
}
