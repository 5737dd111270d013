import { calendarDateOf } from '../calendar';

/** Valid laps driven together: one session's, or a whole event's. */
export interface Run {
  /** Its event's date. */
  date: string;
  drivenMs: number;
  /** When GPS says that it ran. Typed laps have no time of day. */
  clock?: { startMs: number; endMs: number };
  /** When it was last saved, which it can't have been before it was driven. */
  savedMs?: number;
}

/** All that one car has done on track. */
export interface Driving {
  runs: Run[];
  totalMs: number;
  /** Its events with laps. */
  eventCount: number;
}

/** When a part was fitted, measured or replaced: a date, and the instant where that is known. */
export interface Moment {
  date: string;
  at: string | null;
}

/** Time on track that isn't known exactly. Whoever uses it takes the end that is worse. */
export interface Bounds {
  leastMs: number;
  mostMs: number;
}

export function momentAt(epochMs: number): Moment {
  return { date: calendarDateOf(epochMs), at: new Date(epochMs).toISOString() };
}

/** Today means now. Of any other day, only the date is known. */
export function momentOn(date: string, nowMs: number): Moment {
  return date === calendarDateOf(nowMs) ? momentAt(nowMs) : { date, at: null };
}

function epochMsOf({ at }: Moment): number | null {
  return at === null ? null : Date.parse(at);
}

function upToWhole(run: Run, ms: number): number {
  return Math.min(Math.max(ms, 0), run.drivenMs);
}

function surelyBeforeMs(run: Run, date: string, atMs: number | null): number {
  if (atMs === null) return run.date < date ? run.drivenMs : 0;
  const wasSavedBefore = run.savedMs !== undefined && run.savedMs < atMs;
  if (wasSavedBefore && run.date <= date) return run.drivenMs;
  if (run.clock) return run.drivenMs - upToWhole(run, run.clock.endMs - atMs);
  return run.date < date ? run.drivenMs : 0;
}

function possiblyBeforeMs(run: Run, date: string, atMs: number | null): number {
  if (atMs !== null && run.clock) return upToWhole(run, atMs - run.clock.startMs);
  return run.date <= date ? run.drivenMs : 0;
}

/** The car's time on track at a moment. */
export function drivenBefore({ runs }: Driving, moment: Moment): Bounds {
  const [date, atMs] = [moment.date, epochMsOf(moment)];
  const driven = { leastMs: 0, mostMs: 0 };
  for (const run of runs) {
    const surelyMs = surelyBeforeMs(run, date, atMs);
    driven.leastMs += surelyMs;
    driven.mostMs += Math.max(surelyMs, possiblyBeforeMs(run, date, atMs));
  }
  return driven;
}

/** The time on track that can't have come before one moment, nor after the other. */
export function surelyBetweenMs({ runs }: Driving, from: Moment, to: Moment): number {
  const [fromMs, toMs] = [epochMsOf(from), epochMsOf(to)];
  const betweenMs = (run: Run): number =>
    surelyBeforeMs(run, to.date, toMs) - possiblyBeforeMs(run, from.date, fromMs);
  return runs.reduce((totalMs, run) => totalMs + Math.max(betweenMs(run), 0), 0);
}
