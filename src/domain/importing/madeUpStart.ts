import { calendarDateOf, middayOf } from '../calendar';
import type { Session } from '../rows';

type Timespan = Pick<Session, 'startedAt' | 'durationMs'>;

/** A file without a clock starts the instant that its event's last session ends, or at midday. */
export function madeUpStartMs(date: string, last: Timespan | null): number {
  return last ? Date.parse(last.startedAt) + (last.durationMs ?? 1) : middayOf(date);
}

export function isStartMadeUp(session: Timespan, neighbours: readonly Timespan[]): boolean {
  const startMs = Date.parse(session.startedAt);
  const date = calendarDateOf(startMs);
  return [null, ...neighbours].some((last) => madeUpStartMs(date, last) === startMs);
}
