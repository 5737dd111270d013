import { middayOf } from '../calendar';
import type { Session } from '../rows';

export type SessionStart = Pick<Session, 'source' | 'startedAt' | 'isStartMadeUp'>;

/** A file without a clock starts the instant that its event's last session ends, or at midday. */
export function madeUpStartMs(
  date: string,
  last: Pick<Session, 'startedAt' | 'durationMs'> | null,
): number {
  return last ? Date.parse(last.startedAt) + (last.durationMs ?? 1) : middayOf(date);
}

/** False where `startedAt` only keeps a day's sessions in order. */
export function hasClock({ source, isStartMadeUp }: SessionStart): boolean {
  return source !== 'manual' && !isStartMadeUp;
}
