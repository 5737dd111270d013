import { carName } from '../../domain/names';
import type { DrivenEvent } from '../../domain/progress/progressFilters';
import type { LayoutSummary, TrackSummary } from '../../domain/summaries';
import type { Reader } from '../database/schema';
import { listTracks } from '../logbook/tracks';

export interface TrackProgress {
  track: TrackSummary;
  layout: LayoutSummary;
  /** The layout's events that have counted laps. */
  events: DrivenEvent[];
}

/** Removed cars are included, since their events stay. */
async function loadCarsById({ query }: Reader): Promise<Map<string | null, DrivenEvent['car']>> {
  const cars = await query.selectFrom('cars').selectAll().execute();
  return new Map(cars.map((car) => [car.id, { id: car.id, name: carName(car) }]));
}

async function listDrivenEvents(reader: Reader, layoutId: string): Promise<DrivenEvent[]> {
  const carsById = await loadCarsById(reader);
  // A row for each session: one for each lap takes several times as long to bring out of SQLite.
  const sessions = await reader.query
    .selectFrom('events')
    .innerJoin('shownSessions as sessions', 'sessions.eventId', 'events.id')
    .select(['eventId', 'date', 'carId', 'conditions'])
    .select(({ selectFrom }) =>
      selectFrom('countedLaps')
        .select(({ fn }) => fn<string | null>('group_concat', ['timeMs']).as('times'))
        .whereRef('sessionId', '=', 'sessions.id')
        .as('lapTimes'),
    )
    .where('layoutId', '=', layoutId)
    .execute();

  const events = new Map<string, DrivenEvent>();
  for (const { eventId: id, date, carId, conditions, lapTimes } of sessions) {
    if (lapTimes === null) continue;
    const event = events.get(id) ?? { id, date, car: carsById.get(carId) ?? null, sessions: [] };
    event.sessions.push({ conditions, lapTimesMs: JSON.parse(`[${lapTimes}]`) });
    events.set(id, event);
  }
  return [...events.values()];
}

/** Without a `layoutId` that the track has, it takes the layout with the most events. */
export async function loadTrackProgress(
  reader: Reader,
  trackId: string,
  layoutId?: string,
): Promise<TrackProgress | null> {
  const track = (await listTracks(reader)).find(({ id }) => id === trackId);
  if (!track) return null;
  const [mostDriven] = [...track.layouts].sort((a, b) => b.eventCount - a.eventCount);
  const layout = track.layouts.find(({ id }) => id === layoutId) ?? mostDriven!;
  return { track, layout, events: await listDrivenEvents(reader, layout.id) };
}
