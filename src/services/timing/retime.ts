import { cutLaps } from '../../domain/laps/cutLaps';
import { timedLapsOf } from '../../domain/laps/lap';
import { lineColumns, type TimingLine } from '../../domain/laps/timingLine';
import { createCheckpoint, type JobOptions } from '../../domain/longJob';
import type { Transaction } from '../database/database';
import { editRow, getRow } from '../database/rows';
import { isImported, timeSession } from '../logbook/sessions';
import { listTracedSessionIds, loadTrace } from '../logbook/traces';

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
    const session = await getRow(tx, 'sessions', sessionId);
    const laps = cutLaps(trace, line, { lengthM: null, isImported: isImported(session) });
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
  await retime(tx, await listTracedSessionIds(tx, layoutId), line, options);
}
