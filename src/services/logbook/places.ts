import type { Layout } from '../../domain/rows';
import { lineColumns, type TimingLine } from '../../domain/timingLine';
import type { Transaction } from '../database/database';
import { saveRows } from '../database/rows';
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

export interface NewPlace {
  trackName: string;
  layoutName: string;
  line: TimingLine | null;
}

/** Adds a track with its first layout, and gives the layout's id. */
export async function addPlace(tx: Transaction, place: NewPlace): Promise<string> {
  const track = {
    id: tx.newId(),
    name: place.trackName,
    createdAt: new Date(tx.nowMs).toISOString(),
  };
  const layout = { id: tx.newId(), trackId: track.id, name: place.layoutName };
  await saveRows(tx, 'tracks', [track]);
  await saveRows(tx, 'layouts', [{ ...layout, ...lineColumns(place.line) }]);
  return layout.id;
}
