import { cutLaps } from '../../domain/laps/cutLaps';
import { timedLapsOf } from '../../domain/laps/lap';
import { createCheckpoint, type JobOptions } from '../../domain/longJob';
import { lineColumns, type TimingLine } from '../../domain/timingLine';
import type { Transaction } from '../database/database';
import { editRow, getRow } from '../database/rows';
import type { Reader } from '../database/schema';
import { timeSession } from '../logbook/sessions';
import { loadTrace } from '../logbook/traces';

/** The ids of a layout's sessions whose trace is on this phone, oldest first. */
export async function listTracedSessions({ query }: Reader, layoutId: string): Promise<string[]> {
  const sessions = await query
    .selectFrom('events')
    .innerJoin('shownSessions as sessions', 'sessions.eventId', 'events.id')
    .innerJoin('traceChunks', 'traceChunks.sessionId', 'sessions.id')
    .select('sessions.id')
    .where('events.layoutId', '=', layoutId)
    .where('traceChunks.position', '=', 0)
    .orderBy('sessions.startedAt')
    .execute();
  return sessions.map((session) => session.id);
}

/** A session that would be left without laps, such as one from another track, keeps those it has. */
export async function retime(
  tx: Transaction,
  sessionIds: readonly string[],
  line: TimingLine,
  options?: JobOptions,
): Promise<void> {
  const checkpoint = createCheckpoint(options);
  for (const [index, sessionId] of sessionIds.entries()) {
    await checkpoint(index / sessionIds.length);
    const trace = await loadTrace(tx, sessionId);
    if (!trace) continue;
    const { source } = await getRow(tx, 'sessions', sessionId);
    const laps = cutLaps(trace, line, { lengthM: null, isImported: source !== 'live' });
    if (timedLapsOf(laps).length > 0) await timeSession(tx, sessionId, { trace, line });
  }
}

/** Gives a layout a new line, and times its sessions on it. */
export async function moveLayoutLine(
  tx: Transaction,
  layoutId: string,
  line: TimingLine,
  options?: JobOptions,
): Promise<void> {
  await editRow(tx, 'layouts', layoutId, lineColumns(line));
  await retime(tx, await listTracedSessions(tx, layoutId), line, options);
}
