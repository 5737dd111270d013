import { carNameIfAny } from '../../domain/names';
import type { Session } from '../../domain/rows';
import type { EventDetail, EventSummary, SessionSummary } from '../../domain/summaries';
import type { Reader } from '../database/schema';

const EVENTS_OFFERED = 30;

async function summarise(
  { query }: Reader,
  { count, id }: { count: number; id?: string },
): Promise<EventSummary[]> {
  const rows = await query
    .selectFrom('shownEvents as events')
    .innerJoin('layouts', 'layouts.id', 'events.layoutId')
    .innerJoin('tracks', 'tracks.id', 'layouts.trackId')
    .leftJoin('cars', 'cars.id', 'events.carId')
    .leftJoin('eventTotals as totals', 'totals.eventId', 'events.id')
    .selectAll('events')
    .select(['trackId', 'tracks.name as trackName', 'layouts.name as layoutName'])
    .select(['make', 'model', 'nickname', 'lapCount', 'drivenMs', 'bestLapMs'])
    .select(({ selectFrom }) =>
      selectFrom('eventTotals as rivals')
        .select('rivals.eventId')
        .whereRef('rivals.layoutId', '=', 'events.layoutId')
        .orderBy('rivals.bestLapMs')
        .orderBy('rivals.date')
        .limit(1)
        .as('fastestEventId'),
    )
    .$if(id !== undefined, (select) => select.where('events.id', '=', id!))
    .orderBy('events.date', 'desc')
    .limit(count)
    .execute();

  return rows.map(({ make, model, nickname, fastestEventId, ...event }) => ({
    ...event,
    carName: carNameIfAny({ make, model, nickname }),
    lapCount: event.lapCount ?? 0,
    drivenMs: event.drivenMs ?? 0,
    isPersonalBest: fastestEventId === event.id,
  }));
}

export function listNewestEvents(reader: Reader, count: number): Promise<EventSummary[]> {
  return summarise(reader, { count });
}

/** An event's sessions in the order driven, each with its valid laps' count and best. */
function listSessions({ query }: Reader, eventId: string): Promise<SessionSummary[]> {
  return query
    .selectFrom('shownSessions as sessions')
    .leftJoin('laps', (join) =>
      join
        .onRef('laps.sessionId', '=', 'sessions.id')
        .on('laps.valid', '=', true)
        .on('laps.deletedAt', 'is', null),
    )
    .selectAll('sessions')
    .select(({ fn }) => [
      fn.count<number>('laps.id').as('lapCount'),
      fn.min('laps.timeMs').as('bestLapMs'),
    ])
    .where('eventId', '=', eventId)
    .groupBy('sessions.id')
    .orderBy('startedAt')
    .execute();
}

export async function findLastSession({ query }: Reader, eventId: string): Promise<Session | null> {
  const last = await query
    .selectFrom('shownSessions')
    .selectAll()
    .where('eventId', '=', eventId)
    .orderBy('startedAt', 'desc')
    .executeTakeFirst();
  return last ?? null;
}

export async function loadEvent(reader: Reader, id: string): Promise<EventDetail | null> {
  const [event] = await summarise(reader, { count: 1, id });
  return event ? { ...event, sessions: await listSessions(reader, id) } : null;
}

/** The events that a session can be put in: the newest, and these however old they are. */
export async function listEventsToOffer(
  reader: Reader,
  suggestedIds: readonly (string | null)[],
): Promise<EventSummary[]> {
  const events = await listNewestEvents(reader, EVENTS_OFFERED);
  for (const id of suggestedIds) {
    if (id === null || events.some((event) => event.id === id)) continue;
    const older = await loadEvent(reader, id);
    if (older) events.unshift(older);
  }
  return events;
}
