import { sql } from 'kysely';
import { FINE_RATE_HZ } from '../../domain/analysis/compareLaps';
import type { LoggedLap, SessionFacts } from '../../domain/analysis/loggedLap';
import type { Reader } from '../database/schema';

export interface TracedSession extends SessionFacts {
  id: string;
  bestLapMs: number | null;
}

const lapsOfSession = sql`laps where sessionId = sessions.id and deletedAt is null`;
const bestLapMs = sql<number | null>`(select min(timeMs) from ${lapsOfSession} and valid)`;

function tracedSessions({ query }: Reader, layoutId: string) {
  return query
    .selectFrom('events')
    .innerJoin('shownSessions as sessions', 'sessions.eventId', 'events.id')
    .select(['date', 'source', 'startedAt', 'isStartMadeUp', 'conditions', 'rateHz'])
    .where('layoutId', '=', layoutId)
    .where(sql<boolean>`exists (select 1 from traceChunks where sessionId = sessions.id)`);
}

function tracedLaps(reader: Reader, layoutId: string) {
  return tracedSessions(reader, layoutId)
    .innerJoin('laps', 'laps.sessionId', 'sessions.id')
    .select(['laps.id', 'sessionId', 'number', 'startMs', 'timeMs', 'valid', 'invalidReason'])
    .where('laps.deletedAt', 'is', null)
    .where('startMs', 'is not', null)
    .$narrowType<{ startMs: number }>();
}

function countedTracedLaps(reader: Reader, layoutId: string) {
  return tracedLaps(reader, layoutId)
    .where('supersededBy', 'is', null)
    .where('valid', '=', true)
    .where('number', '>', 0);
}

/** The newest sessions at a layout that have a timed lap and a trace on this phone. */
export function listTracedSessions(
  reader: Reader,
  layoutId: string,
  count: number,
): Promise<TracedSession[]> {
  return tracedSessions(reader, layoutId)
    .select(['sessions.id', bestLapMs.as('bestLapMs')])
    .where(sql<boolean>`exists (select 1 from ${lapsOfSession} and number > 0)`)
    .orderBy('date', 'desc')
    .orderBy('startedAt', 'desc')
    .limit(count)
    .execute();
}

/** A session's laps in order. Empty unless its trace is on this phone. */
export function listTracedLaps(
  reader: Reader,
  layoutId: string,
  sessionId: string,
): Promise<LoggedLap[]> {
  return tracedLaps(reader, layoutId)
    .where('sessions.id', '=', sessionId)
    .orderBy('number')
    .execute();
}

/** In the order asked for. Laps of another layout, or without a trace, are left out. */
export async function findTracedLaps(
  reader: Reader,
  layoutId: string,
  lapIds: readonly string[],
): Promise<LoggedLap[]> {
  const laps = await tracedLaps(reader, layoutId).where('laps.id', 'in', lapIds).execute();
  return laps.sort((a, b) => lapIds.indexOf(a.id) - lapIds.indexOf(b.id));
}

function findFirstDaysBest(
  reader: Reader,
  layoutId: string,
  leastRateHz: number,
): Promise<LoggedLap | undefined> {
  const firstTracedDate = reader.query
    .selectFrom('eventTotals')
    .select(({ fn }) => fn.min('date').as('date'))
    .where('layoutId', '=', layoutId)
    .where('finestTraceHz', '>=', leastRateHz);
  return countedTracedLaps(reader, layoutId)
    .where('date', '>=', firstTracedDate)
    .where(sql`ifnull(rateHz, 0)`, '>=', leastRateHz)
    .where('invalidReason', 'is', null)
    .orderBy('date')
    .orderBy('timeMs')
    .limit(1)
    .executeTakeFirst();
}

/**
 * The lap that gives a layout its sectors and corners: the best of the first day there, so that a
 * new personal best renumbers nothing. A logger's lap is taken over a phone's.
 */
export async function findGuideLap(reader: Reader, layoutId: string): Promise<LoggedLap | null> {
  const fine = await findFirstDaysBest(reader, layoutId, FINE_RATE_HZ);
  return fine ?? (await findFirstDaysBest(reader, layoutId, 0)) ?? null;
}

export interface FastestLap extends LoggedLap {
  /** False when a faster lap was typed, or has its trace on another phone. */
  isPersonalBest: boolean;
}

export async function personalBestMsAt(
  { query }: Reader,
  layoutId: string,
): Promise<number | null> {
  const best = await query
    .selectFrom('eventTotals')
    .select('bestLapMs')
    .where('layoutId', '=', layoutId)
    .orderBy('bestLapMs')
    .limit(1)
    .executeTakeFirst();
  return best?.bestLapMs ?? null;
}

export async function findFastestLap(reader: Reader, layoutId: string): Promise<FastestLap | null> {
  const fastestEventId = reader.query
    .selectFrom('eventTotals')
    .select('eventId')
    .where('layoutId', '=', layoutId)
    .where('bestTracedLapMs', 'is not', null)
    .orderBy('bestTracedLapMs')
    .orderBy('date')
    .limit(1);
  const lap = await countedTracedLaps(reader, layoutId)
    .where('events.id', '=', fastestEventId)
    .orderBy('timeMs')
    .orderBy('startedAt')
    .limit(1)
    .executeTakeFirst();
  if (!lap) return null;
  return { ...lap, isPersonalBest: lap.timeMs === (await personalBestMsAt(reader, layoutId)) };
}
