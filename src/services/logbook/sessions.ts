import { carryChoices } from '../../domain/laps/carryChoices';
import { cutLaps } from '../../domain/laps/cutLaps';
import { learnLengthM } from '../../domain/laps/judgeLaps';
import { isElsewhere } from '../../domain/laps/layoutFit';
import type { TimingLine } from '../../domain/laps/timingLine';
import type { Layout, Session } from '../../domain/rows';
import { rateHzOf } from '../../domain/traces/measures';
import { durationMsOf, type Trace } from '../../domain/traces/trace';
import type { Transaction } from '../database/database';
import { amendRow, getRow, saveRows, type Draft } from '../database/rows';
import { listLaps, replaceLaps, typedLaps } from './laps';
import { placeOfEvent } from './places';
import { storeTrace } from './traces';

/** A layout's length is learnt again when a session measures it this much off. */
const RELEARN_LENGTH_SHARE = 0.03;

export type NewSession = Omit<Draft<'sessions'>, 'state' | 'durationMs'>;

/** A trace and the line to time it on. Without a line it is kept, to be timed later. */
interface TracedTiming {
  trace: Trace;
  line: TimingLine | null;
}

/**
 * The one way to save a finished session, whether recorded, imported or typed. Store its
 * `sessionVideos` first, so that its laps get their place in the video.
 */
export async function saveSession(
  tx: Transaction,
  session: NewSession,
  timing: TracedTiming | { lapTimesMs: readonly number[] },
): Promise<void> {
  if ('lapTimesMs' in timing) {
    await saveRows(tx, 'sessions', [{ ...session, state: 'finalised' }]);
    await replaceLaps(tx, session.id, typedLaps(timing.lapTimesMs));
    return;
  }
  const durationMs = Math.round(durationMsOf(timing.trace));
  const rateHz = session.rateHz ?? rateHzOf(timing.trace);
  await saveRows(tx, 'sessions', [{ ...session, state: 'finalised', durationMs, rateHz }]);
  await storeTrace(tx, session.id, timing.trace);
  await timeSession(tx, session.id, timing);
}

export function isImported({ source }: Session): boolean {
  return source !== 'live';
}

/** Cuts a saved session's trace into laps. The driver's valid/invalid choices carry over. */
export async function timeSession(
  tx: Transaction,
  sessionId: string,
  { trace, line }: TracedTiming,
): Promise<void> {
  const session = await getRow(tx, 'sessions', sessionId);
  const layout = await placeOfEvent(tx, session.eventId);
  const isAtLayout = !isElsewhere(trace, layout);
  const rules = {
    lengthM: isAtLayout ? layout.lengthM : null,
    isImported: isImported(session),
  };
  const cut = line ? cutLaps(trace, line, rules) : [];
  const firstFrameMs = await firstFrameMsOf(tx, sessionId);

  const laps = carryChoices(await listLaps(tx, sessionId), cut).map((lap) => ({
    ...lap,
    videoOffsetMs: firstFrameMs === null ? null : Math.round(lap.startMs - firstFrameMs),
  }));
  await replaceLaps(tx, sessionId, laps);
  if (isAtLayout) await rememberLength(tx, layout, learnLengthM(cut));
}

async function firstFrameMsOf(tx: Transaction, sessionId: string): Promise<number | null> {
  const firstVideo = await tx.query
    .selectFrom('sessionVideos')
    .select('startMs')
    .where('sessionId', '=', sessionId)
    .orderBy('position')
    .executeTakeFirst();
  return firstVideo?.startMs ?? null;
}

async function rememberLength(
  tx: Transaction,
  layout: Layout,
  lengthM: number | null,
): Promise<void> {
  if (lengthM === null) return;
  if (layout.lengthM && Math.abs(lengthM / layout.lengthM - 1) < RELEARN_LENGTH_SHARE) return;
  await amendRow(tx, 'layouts', layout.id, { lengthM });
}
