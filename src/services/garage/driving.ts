import { millisecondsInDay } from 'date-fns/constants';
import { min, sum } from 'simple-statistics';
import { utcDateOf } from '../../domain/calendar';
import { hasClock, type SessionStart } from '../../domain/importing/madeUpStart';
import type { Consumable, Session } from '../../domain/rows';
import type { Driving, Run } from '../../domain/wear/driving';
import { measurementOf } from '../../domain/wear/partTimes';
import type { Reader } from '../database/schema';

const BEFORE_ANY_DATE = '';

/** Time zones move an event by a day, and some drivers keep a long weekend in one event. */
const EVENT_SPAN_DAYS = [-1, 0, 1, 2, 3];

function dayNumberOf(dateOrInstant: string): number {
  return Math.floor(Date.parse(dateOrInstant) / millisecondsInDay);
}

/** The days of events that may have been under way when one of these parts was worked on. */
function daysToSplit(parts: readonly Consumable[]): Set<number> {
  const workDays = parts
    .flatMap((part) => [
      part.installedAt,
      part.replacedOn ? part.replacedAt : measurementOf(part)?.at,
    ])
    .flatMap((instant) => (instant ? [dayNumberOf(instant)] : []));
  return new Set(workDays.flatMap((day) => EVENT_SPAN_DAYS.map((offset) => day - offset)));
}

type SessionTotal = SessionStart &
  Pick<Session, 'state' | 'durationMs' | 'updatedAt'> &
  Pick<Run, 'date' | 'drivenMs'>;

function hasTrueStart(session: SessionTotal): boolean {
  const daysIntoEvent = dayNumberOf(session.startedAt) - dayNumberOf(session.date);
  return hasClock(session) && EVENT_SPAN_DAYS.includes(daysIntoEvent);
}

function clockOf({ startedAt, durationMs }: SessionTotal): NonNullable<Run['clock']> {
  const startMs = Date.parse(startedAt);
  return { startMs, endMs: startMs + (durationMs ?? Infinity) };
}

function runOf(session: SessionTotal): Run {
  return {
    date: session.date,
    drivenMs: session.drivenMs,
    clock: hasTrueStart(session) ? clockOf(session) : undefined,
    savedMs: session.state === 'finalised' ? session.updatedAt : undefined,
  };
}

async function listSessionRuns({ query }: Reader, eventIds: string[]): Promise<Run[]> {
  if (eventIds.length === 0) return [];
  const sessions = await query
    .selectFrom('countedLaps')
    .innerJoin('sessions', 'sessions.id', 'countedLaps.sessionId')
    .innerJoin('events', 'events.id', 'countedLaps.eventId')
    .select(['date', 'source', 'startedAt', 'isStartMadeUp'])
    .select(['state', 'durationMs', 'sessions.updatedAt'])
    .select(({ fn }) => fn.sum<number>('timeMs').as('drivenMs'))
    .where('countedLaps.eventId', 'in', eventIds)
    .groupBy(['countedLaps.eventId', 'sessionId'])
    .execute();
  return sessions.map(runOf);
}

/** The car's events since the first of these parts was worked on. */
async function listEventsSince(
  { query }: Reader,
  carId: string,
  parts: readonly Consumable[],
): Promise<(Run & { eventId: string })[]> {
  if (parts.length === 0) return [];
  const workDays = parts
    .flatMap((part) => [part.installedOn, measurementOf(part)?.date, part.replacedOn])
    .flatMap((date) => (date ? [dayNumberOf(date)] : []));
  const firstDay = min([...workDays, ...daysToSplit(parts)]);
  return query
    .selectFrom('eventTotals')
    .select(['eventId', 'date', 'drivenMs'])
    .where('carId', '=', carId)
    .where('date', '>=', utcDateOf(firstDay * millisecondsInDay))
    .execute();
}

/**
 * A car's driving, in the detail that these parts need: one run for all that came before them,
 * then event by event, and session by session where they split a day.
 */
export async function loadDriving(
  reader: Reader,
  carId: string,
  parts: readonly Consumable[],
): Promise<Driving> {
  const { totalMs, eventCount } = await reader.query
    .selectFrom('eventTotals')
    .select(({ fn }) => [
      fn<number>('total', ['drivenMs']).as('totalMs'),
      fn.countAll<number>().as('eventCount'),
    ])
    .where('carId', '=', carId)
    .executeTakeFirstOrThrow();
  const events = await listEventsSince(reader, carId, parts);
  const earlierMs = totalMs - sum(events.map((event) => event.drivenMs));
  const splitDays = daysToSplit(parts);
  const isSplit = ({ date }: Run): boolean => splitDays.has(dayNumberOf(date));
  const splitEventIds = events.filter(isSplit).map((event) => event.eventId);

  const runs = [
    { date: BEFORE_ANY_DATE, drivenMs: earlierMs },
    ...events.filter((event) => !isSplit(event)),
    ...(await listSessionRuns(reader, splitEventIds)),
  ];
  return { runs, totalMs, eventCount };
}
