import { groupBy } from '../../domain/groupBy';
import type { StoredEvent, StoredNames } from '../../domain/history/matchEvents';
import type { StoredSession } from '../../domain/history/plan';
import { inBatches } from '../database/batches';
import type { Reader } from '../database/schema';
import { listPlaces } from '../logbook/places';

async function loadEventsOn({ query }: Reader, dates: string[]): Promise<StoredEvent[]> {
  const events = query.selectFrom('shownEvents').select(['id', 'date', 'layoutId', 'carId']);
  const pages: StoredEvent[][] = [];
  for (const batch of inBatches(dates)) {
    pages.push(await events.where('date', 'in', batch).execute());
  }
  return pages.flat();
}

/** What the rows of a sheet with these dates can be matched to. */
export async function loadStoredNames(reader: Reader, dates: string[]): Promise<StoredNames> {
  const tracks = await reader.query.selectFrom('shownTracks').select(['id', 'name']).execute();
  const places = await listPlaces(reader);
  return {
    tracks: tracks.map((track) => ({ ...track, isNew: false })),
    layouts: places.map(({ id, name, trackId, trackName }) => ({
      id,
      name,
      isNew: false,
      track: { id: trackId, name: trackName, isNew: false },
    })),
    cars: await reader.query.selectFrom('cars').selectAll().execute(),
    events: await loadEventsOn(reader, dates),
  };
}

/** These events' sessions in order, by event id. */
export async function loadStoredSessions(
  { query }: Reader,
  eventIds: string[],
): Promise<Map<string, StoredSession[]>> {
  const sessions = query.selectFrom('shownSessions').selectAll().orderBy('startedAt');
  const laps = query
    .selectFrom('laps')
    .select(['sessionId', 'number', 'timeMs', 'valid'])
    .where('deletedAt', 'is', null)
    .orderBy('sessionId')
    .orderBy('number');

  const stored: StoredSession[] = [];
  for (const someEventIds of inBatches(eventIds)) {
    for (const batch of inBatches(await sessions.where('eventId', 'in', someEventIds).execute())) {
      const ids = batch.map((session) => session.id);
      const theirLaps = await laps.where('sessionId', 'in', ids).execute();
      const lapsBySession = groupBy(theirLaps, (lap) => lap.sessionId);
      for (const session of batch) {
        stored.push({ ...session, laps: lapsBySession.get(session.id) ?? [] });
      }
    }
  }
  return groupBy(stored, (session) => session.eventId);
}
