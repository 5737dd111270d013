import { sql } from 'kysely';
import { groupBy } from '../../domain/groupBy';
import type { TrackSummary } from '../../domain/summaries';
import type { Reader } from '../database/schema';
import { listPlaces } from './places';

const atLayout = sql`layoutId = layouts.id`;
const eventCount = sql<number>`(select count(*) from shownEvents where ${atLayout})`;
const bestLapMs = sql<number | null>`(select min(bestLapMs) from eventTotals where ${atLayout})`;

export async function listTracks(reader: Reader): Promise<TrackSummary[]> {
  const totals = await reader.query
    .selectFrom('layouts')
    .select(['id', eventCount.as('eventCount'), bestLapMs.as('bestLapMs')])
    .execute();
  const totalsByLayout = new Map(totals.map((total) => [total.id, total]));

  const placesByTrack = groupBy(await listPlaces(reader), (place) => place.trackId);
  return [...placesByTrack].map(([id, places]) => ({
    id,
    name: places[0].trackName,
    layouts: places.map((place) => ({
      ...place,
      eventCount: 0,
      bestLapMs: null,
      ...totalsByLayout.get(place.id),
    })),
  }));
}
