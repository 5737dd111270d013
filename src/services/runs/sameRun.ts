import { millisecondsInDay } from 'date-fns/constants';
import { hasClock } from '../../domain/importing/madeUpStart';
import { AGREEING_SHARE, agreementOf, intervalOf, overlaps } from '../../domain/importing/sameRun';
import { timedLapsOf } from '../../domain/laps/lap';
import type { Session } from '../../domain/rows';
import type { Interval } from '../../domain/traces/survey';
import type { Transaction } from '../database/database';
import { amendRow, getRow } from '../database/rows';
import type { Reader } from '../database/schema';
import { listLaps } from '../logbook/laps';

/** Longer than any session, with room for a start that was stored with a zone offset. */
const SEARCH_MARGIN_MS = 2 * millisecondsInDay;

/** The sessions that count, and that by their clocks were driven during an interval. */
export async function listCountedDuring({ query }: Reader, interval: Interval): Promise<Session[]> {
  const sessions = await query
    .selectFrom('shownSessions')
    .selectAll()
    .where('startedAt', '>', new Date(interval.fromMs - SEARCH_MARGIN_MS).toISOString())
    .where('startedAt', '<', new Date(interval.fromMs + SEARCH_MARGIN_MS).toISOString())
    .where('supersededBy', 'is', null)
    .orderBy('startedAt')
    .execute();
  return sessions.filter((session) => overlaps(intervalOf(session), interval) && hasClock(session));
}

function listSupersededBy({ query }: Reader, sessionId: string): Promise<Session[]> {
  return query
    .selectFrom('shownSessions')
    .selectAll()
    .where('supersededBy', '=', sessionId)
    .orderBy('rateHz', 'desc')
    .orderBy('id')
    .execute();
}

/** Makes one timing count in place of another, and of all that the other stood in for. */
export async function supersede(tx: Transaction, sessionId: string, byId: string): Promise<void> {
  const others = await listSupersededBy(tx, sessionId);
  for (const id of [sessionId, ...others.map((other) => other.id)]) {
    await amendRow(tx, 'sessions', id, { supersededBy: byId });
  }
}

/** Without the out-lap. */
export async function listLapTimesMs(reader: Reader, sessionId: string): Promise<number[]> {
  return timedLapsOf(await listLaps(reader, sessionId)).map((lap) => lap.timeMs);
}

/** One timing can hold a whole day, so those that it stood in for may be of several runs. */
async function findTimingOfSameRun(
  reader: Reader,
  session: Session,
  others: readonly Session[],
): Promise<Session | null> {
  const lapTimesMs = await listLapTimesMs(reader, session.id);
  for (const other of others) {
    const otherTimesMs = await listLapTimesMs(reader, other.id);
    const { share } = agreementOf(lapTimesMs, otherTimesMs, AGREEING_SHARE);
    if (share >= AGREEING_SHARE || overlaps(intervalOf(session), intervalOf(other))) return other;
  }
  return null;
}

/** When a timing stops counting, lets one timing count of each run that it stood in for. */
export async function handOverRuns(
  tx: Transaction,
  outgoing: Session,
  favouriteId?: string,
): Promise<void> {
  const isFavourite = (session: Session): number => Number(session.id === favouriteId);
  const waiting = await listSupersededBy(tx, outgoing.id);
  const heirs: Session[] = [];
  for (const session of waiting.sort((a, b) => isFavourite(b) - isFavourite(a))) {
    const heir = await findTimingOfSameRun(tx, session, heirs);
    if (!heir) heirs.push(session);
    await amendRow(tx, 'sessions', session.id, { supersededBy: heir?.id ?? null });
  }
}

/** Makes a superseded session the one that counts for its run. */
export async function countThisTiming(tx: Transaction, sessionId: string): Promise<void> {
  const session = await getRow(tx, 'sessions', sessionId);
  if (session.supersededBy === null) return;
  const outgoing = await getRow(tx, 'sessions', session.supersededBy);
  await handOverRuns(tx, outgoing, sessionId);
  await supersede(tx, outgoing.id, sessionId);
  for (const other of await listCountedDuring(tx, intervalOf(session))) {
    if (other.id !== sessionId) await supersede(tx, other.id, sessionId);
  }
}
