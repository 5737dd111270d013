import { sql } from 'kysely';
import { isSameName } from '../../domain/names';
import type { TrackSummary } from '../../domain/summaries';
import { lineColumns, type TimingLine } from '../../domain/timingLine';
import type { Transaction } from '../database/database';
import { editRow, saveRows } from '../database/rows';
import type { Reader } from '../database/schema';
import { addPlace, listPlaces, type NewPlace, type Place } from './places';

const atLayout = sql`layoutId = layouts.id`;
const eventCount = sql<number>`(select count(*) from shownEvents where ${atLayout})`;
const bestLapMs = sql<number | null>`(select min(bestLapMs) from eventTotals where ${atLayout})`;

export async function listTracks(reader: Reader): Promise<TrackSummary[]> {
  const totals = await reader.query
    .selectFrom('layouts')
    .select(['id', eventCount.as('eventCount'), bestLapMs.as('bestLapMs')])
    .execute();
  const totalsByLayout = new Map(totals.map((total) => [total.id, total]));

  const tracks = new Map<string, TrackSummary>();
  for (const place of await listPlaces(reader)) {
    const track = tracks.get(place.trackId) ?? {
      id: place.trackId,
      name: place.trackName,
      layouts: [],
    };
    track.layouts.push({
      ...place,
      eventCount: 0,
      bestLapMs: null,
      ...totalsByLayout.get(place.id),
    });
    tracks.set(track.id, track);
  }
  return [...tracks.values()];
}

/** The id of the layout with these names. The layout, and its track too, is added if need be. */
export async function ensurePlace(tx: Transaction, place: NewPlace): Promise<string> {
  const atTrack = (await listPlaces(tx)).filter(({ trackName }) =>
    isSameName(trackName, place.trackName),
  );
  if (!atTrack[0]) return addPlace(tx, place);
  const existing = atTrack.find(({ name }) => isSameName(name, place.layoutName));
  if (existing) return existing.id;

  const layout = { id: tx.newId(), trackId: atTrack[0].trackId, name: place.layoutName };
  await saveRows(tx, 'layouts', [{ ...layout, ...lineColumns(place.line) }]);
  return layout.id;
}

/** Renames a layout and its track. The line stays as it is unless one is given. */
export async function editPlace(
  tx: Transaction,
  place: Place,
  { trackName, layoutName, line }: Omit<NewPlace, 'line'> & { line?: TimingLine | null },
): Promise<void> {
  if (trackName !== place.trackName)
    await editRow(tx, 'tracks', place.trackId, { name: trackName });
  const lineChange = line === undefined ? {} : lineColumns(line);
  await editRow(tx, 'layouts', place.id, { name: layoutName, ...lineChange });
}

/** The newest session at a layout whose trace is on this phone. */
export async function findTracedSessionId(
  { query }: Reader,
  layoutId: string,
): Promise<string | null> {
  const session = await query
    .selectFrom('shownSessions as sessions')
    .innerJoin('events', 'events.id', 'sessions.eventId')
    .innerJoin('traceChunks', 'traceChunks.sessionId', 'sessions.id')
    .select('sessions.id')
    .where('layoutId', '=', layoutId)
    .where('position', '=', 0)
    .orderBy('events.date', 'desc')
    .limit(1)
    .executeTakeFirst();
  return session?.id ?? null;
}
