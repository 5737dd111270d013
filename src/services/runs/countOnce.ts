import { groupBy } from '../../domain/groupBy';
import { AGREEING_SHARE, intervalOf, overlaps, showsOneRun } from '../../domain/importing/sameRun';
import type { Session } from '../../domain/rows';
import { inBatches } from '../database/batches';
import type { Transaction } from '../database/database';
import type { Reader } from '../database/schema';
import { listLapTimesMs, supersede } from './sameRun';

type Timing = Session & { lapTimesMs: number[] };

/** The sessions that count on the same dates as these, a list for each car's day. */
async function listCarDays({ query }: Reader, sessionIds: readonly string[]): Promise<Session[][]> {
  const counted = query
    .selectFrom('events')
    .innerJoin('shownSessions as sessions', 'sessions.eventId', 'events.id')
    .where('supersededBy', 'is', null);

  const dates = new Set<string>();
  for (const batch of inBatches(sessionIds)) {
    const events = await counted.select('date').where('sessions.id', 'in', batch).execute();
    for (const { date } of events) dates.add(date);
  }

  const days: Session[][] = [];
  for (const batch of inBatches([...dates])) {
    const sessions = await counted
      .selectAll('sessions')
      .select(['date', 'carId'])
      .where('date', 'in', batch)
      .execute();
    days.push(...groupBy(sessions, ({ date, carId }) => date + carId).values());
  }
  return days;
}

function mayCoincide(first: Session, second: Session): boolean {
  const isOneTyped = (first.source === 'manual') !== (second.source === 'manual');
  return isOneTyped || overlaps(intervalOf(first), intervalOf(second));
}

/** The finer timing, unless it lacks a good part of the other's laps. */
function isBetter(timing: Timing, other: Timing): boolean {
  if (timing.lapTimesMs.length < AGREEING_SHARE * other.lapTimesMs.length) return false;
  if (other.lapTimesMs.length < AGREEING_SHARE * timing.lapTimesMs.length) return true;
  return (timing.rateHz ?? 0) > (other.rateHz ?? 0);
}

async function timingOf(reader: Reader, session: Session): Promise<Timing> {
  return { ...session, lapTimesMs: await listLapTimesMs(reader, session.id) };
}

async function settleWith(tx: Transaction, added: Session, others: Session[]): Promise<void> {
  for (const other of others.filter((session) => mayCoincide(added, session))) {
    const [timing, rival] = [await timingOf(tx, added), await timingOf(tx, other)];
    if (!showsOneRun(timing.lapTimesMs, rival.lapTimesMs)) continue;
    if (!isBetter(timing, rival)) return supersede(tx, timing.id, rival.id);
    await supersede(tx, rival.id, timing.id);
  }
}

/**
 * For sessions that were added without Import's question: where one plainly repeats a rival's run,
 * only the better timing counts. Every other session is a rival, unless `rivalIds` says which.
 */
export async function countRunsOnce(
  tx: Transaction,
  addedIds: ReadonlySet<string>,
  rivalIds?: ReadonlySet<string>,
): Promise<void> {
  for (const day of await listCarDays(tx, [...addedIds])) {
    const rivals = day.filter(({ id }) => rivalIds?.has(id) ?? !addedIds.has(id));
    for (const added of day.filter(({ id }) => addedIds.has(id))) {
      await settleWith(tx, added, rivals);
    }
  }
}
