import { lineColumns, type TimingLine } from '../../domain/laps/timingLine';
import { isSameName } from '../../domain/names';
import type { Layout } from '../../domain/rows';
import type { Transaction } from '../database/database';
import { editRow, getRow, saveRows } from '../database/rows';
import type { Reader } from '../database/schema';

/** A layout with its track's name: where an event happens. */
export type Place = Layout & { trackName: string };

export function listPlaces({ query }: Reader): Promise<Place[]> {
  return query
    .selectFrom('shownLayouts as layouts')
    .innerJoin('tracks', 'tracks.id', 'layouts.trackId')
    .selectAll('layouts')
    .select('tracks.name as trackName')
    .orderBy('tracks.name', (order) => order.collate('nocase'))
    .orderBy('layouts.name', (order) => order.collate('nocase'))
    .execute();
}

export async function placeOfEvent(reader: Reader, eventId: string): Promise<Place> {
  const { layoutId } = await getRow(reader, 'events', eventId);
  const layout = await getRow(reader, 'layouts', layoutId);
  const track = await getRow(reader, 'tracks', layout.trackId);
  return { ...layout, trackName: track.name };
}

export interface NewPlace {
  trackName: string;
  layoutName: string;
  line: TimingLine | null;
}

async function addLayout(tx: Transaction, trackId: string, place: NewPlace): Promise<string> {
  const id = tx.newId();
  await saveRows(tx, 'layouts', [
    { id, trackId, name: place.layoutName, ...lineColumns(place.line) },
  ]);
  return id;
}

/** Adds a track with its first layout, and gives the layout's id. */
export async function addPlace(tx: Transaction, place: NewPlace): Promise<string> {
  const track = {
    id: tx.newId(),
    name: place.trackName,
    createdAt: new Date(tx.nowMs).toISOString(),
  };
  await saveRows(tx, 'tracks', [track]);
  return addLayout(tx, track.id, place);
}

/** The id of the layout with these names. The layout, and its track too, is added if need be. */
export async function ensurePlace(tx: Transaction, place: NewPlace): Promise<string> {
  const atTrack = (await listPlaces(tx)).filter(({ trackName }) =>
    isSameName(trackName, place.trackName),
  );
  if (!atTrack[0]) return addPlace(tx, place);
  const existing = atTrack.find(({ name }) => isSameName(name, place.layoutName));
  return existing?.id ?? addLayout(tx, atTrack[0].trackId, place);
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
