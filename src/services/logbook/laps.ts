import type { Lap } from '../../domain/rows';
import type { Transaction } from '../database/database';
import { deletionTime, editRow, getRow, saveRows, type Draft } from '../database/rows';
import type { Reader } from '../database/schema';

type NewLap = Omit<Draft<'laps'>, 'id' | 'sessionId'>;

const NUMBER_DIGITS = 6;

/** A lap's id follows from its session and number, so two phones can't each add the same lap. */
export function lapRowOf(sessionId: string, lap: NewLap): Draft<'laps'> {
  const suffix = lap.number.toString(16).padStart(NUMBER_DIGITS, '0');
  return { ...lap, id: sessionId.slice(0, -NUMBER_DIGITS) + suffix, sessionId };
}

export function typedLaps(lapTimesMs: readonly number[]): NewLap[] {
  return lapTimesMs.map((timeMs, index) => ({ number: index + 1, timeMs, valid: true }));
}

/** A session's laps in order, valid or not. */
export function listLaps({ query }: Reader, sessionId: string): Promise<Lap[]> {
  return query
    .selectFrom('laps')
    .selectAll()
    .where('sessionId', '=', sessionId)
    .where('deletedAt', 'is', null)
    .orderBy('number')
    .execute();
}

/** Rewrites a session's laps in place, by number, and marks the surplus deleted. */
export async function replaceLaps(
  tx: Transaction,
  sessionId: string,
  laps: readonly NewLap[],
): Promise<void> {
  const rows = laps.map((lap) => lapRowOf(sessionId, lap));
  const keptIds = new Set(rows.map((row) => row.id));
  const surplus = (await listLaps(tx, sessionId))
    .filter((lap) => !keptIds.has(lap.id))
    .map((lap) => ({ ...lap, deletedAt: deletionTime(tx) }));
  await saveRows(tx, 'laps', [...rows, ...surplus]);
}

/** The driver's own verdict on a lap. Agreeing with the automatic one withdraws it. */
export async function setLapValid(tx: Transaction, lapId: string, valid: boolean): Promise<void> {
  const lap = await getRow(tx, 'laps', lapId);
  const agrees = valid === (lap.invalidReason === null);
  const choice = valid ? 'valid' : 'invalid';
  await editRow(tx, 'laps', lapId, { valid, driverChoice: agrees ? null : choice });
}
