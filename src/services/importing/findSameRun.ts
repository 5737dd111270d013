import { hasClock } from '../../domain/importing/madeUpStart';
import { movedToDate } from '../../domain/importing/trackDate';
import { createCheckpoint, type Checkpoint } from '../../domain/longJob';
import type { Session } from '../../domain/rows';
import type { SessionSummary } from '../../domain/summaries';
import { durationMsOf } from '../../domain/traces/trace';
import { getRow } from '../database/rows';
import type { Reader } from '../database/schema';
import { loadEvent } from '../logbook/events';
import { listCountedDuring } from '../runs/sameRun';
import { findLookalikes, type TimedFile } from './lookalikes';

/** What the logbook already holds of a file's run. */
export interface SameRun {
  /** The sessions that count for it now. Empty for a run that is new. */
  rivals: SessionSummary[];
  /** When the file starts by a rival's clock, where that is better than its own. */
  startedAtMs: number | null;
}

async function summariseCounted(reader: Reader, sessions: Session[]): Promise<SessionSummary[]> {
  const summaries: SessionSummary[] = [];
  for (const id of new Set(sessions.map((session) => session.supersededBy ?? session.id))) {
    const event = await loadEvent(reader, (await getRow(reader, 'sessions', id)).eventId);
    const summary = event?.sessions.find((session) => session.id === id);
    if (summary) summaries.push(summary);
  }
  return summaries;
}

export async function findSameRun(
  reader: Reader,
  file: TimedFile,
  checkpoint: Checkpoint = createCheckpoint(),
): Promise<SameRun> {
  const sessions: Session[] = [];
  let startedAtMs: number | null = null;
  for (const { sessionId, offsetMs } of await findLookalikes(reader, file, checkpoint)) {
    const session = await getRow(reader, 'sessions', sessionId);
    sessions.push(session);
    const hasBetterClock =
      session.source === 'live' || (file.startedAtMs === null && hasClock(session));
    if (offsetMs !== null && hasBetterClock)
      startedAtMs ??= Date.parse(session.startedAt) + offsetMs;
  }

  const fromMs = startedAtMs ?? ownStartMs(file);
  if (fromMs !== null) {
    const toMs = fromMs + durationMsOf(file.trace);
    sessions.push(...(await listCountedDuring(reader, { fromMs, toMs })));
  }
  return { rivals: await summariseCounted(reader, sessions), startedAtMs };
}

/** Looks on the date that the driver chose too, since the file's own may be wrong. */
export async function findSameRunOn(
  reader: Reader,
  file: TimedFile,
  date: string,
): Promise<SameRun> {
  const onOwnDate = await findSameRun(reader, file);
  if (onOwnDate.rivals.length > 0 || date === file.date) return onOwnDate;
  return findSameRun(reader, { ...file, date });
}

/** When a file starts by its own clock, once put on the date that the driver chose. */
export function ownStartMs(file: TimedFile): number | null {
  if (file.startedAtMs === null || file.date === null) return null;
  return movedToDate(file.startedAtMs, file.trace, file.date);
}
