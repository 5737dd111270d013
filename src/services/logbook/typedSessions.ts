import { calendarDateOf, middayOf } from '../../domain/calendar';
import type { Session } from '../../domain/rows';
import type { Transaction } from '../database/database';
import { findUndeleted, getRow } from '../database/rows';
import type { Reader } from '../database/schema';
import { countRunsOnce } from '../runs/countOnce';
import { findLastSession } from './events';
import { listLaps, setLapValid } from './laps';
import { saveSession } from './sessions';

export type TypedSession = Pick<Session, 'conditions' | 'notes'> & { lapTimesMs: number[] };

export async function loadTypedSession(
  reader: Reader,
  sessionId: string,
): Promise<TypedSession | null> {
  const session = await findUndeleted(reader, 'sessions', sessionId);
  if (session?.source !== 'manual') return null;
  const laps = await listLaps(reader, sessionId);
  return { ...session, lapTimesMs: laps.map((lap) => lap.timeMs) };
}

/** Typed times have no clock, so this only has to keep a day's sessions in the order typed. */
async function nextStartMs(tx: Transaction, eventId: string): Promise<number> {
  const { date } = await getRow(tx, 'events', eventId);
  const last = await findLastSession(tx, eventId);
  const earliestMs = date === calendarDateOf(tx.nowMs) ? tx.nowMs : middayOf(date);
  return last ? Math.max(earliestMs, Date.parse(last.startedAt) + 1) : earliestMs;
}

export async function addTypedSession(
  tx: Transaction,
  eventId: string,
  { lapTimesMs, ...details }: TypedSession,
): Promise<void> {
  const startedAt = new Date(await nextStartMs(tx, eventId)).toISOString();
  const session = { ...details, id: tx.newId(), eventId, source: 'manual' as const, startedAt };
  await saveSession(tx, session, { lapTimesMs });
  await countRunsOnce(tx, new Set([session.id]));
}

/** A time that the driver had marked invalid stays so, wherever it now comes in the list. */
export async function editTypedSession(
  tx: Transaction,
  sessionId: string,
  { lapTimesMs, ...details }: TypedSession,
): Promise<void> {
  const session = await getRow(tx, 'sessions', sessionId);
  const struckOut = (await listLaps(tx, sessionId)).filter((lap) => !lap.valid);
  await saveSession(tx, { ...session, ...details, deletedAt: null }, { lapTimesMs });

  const laps = await listLaps(tx, sessionId);
  for (const old of struckOut) {
    const sameTime = laps.filter((lap) => lap.timeMs === old.timeMs);
    const heir = sameTime.find((lap) => lap.number === old.number) ?? sameTime[0];
    if (heir) await setLapValid(tx, heir.id, false);
  }
}
