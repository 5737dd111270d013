import type { SessionStart } from '../importing/madeUpStart';
import { fastestOf, type LapSpan } from '../laps/lap';
import type { Lap, Session, TrackEvent } from '../rows';

export const COMPARED_LAPS = { min: 2, max: 4 } as const;

/** What tells one session from the others at a layout. */
export type SessionFacts = SessionStart &
  Pick<Session, 'conditions' | 'rateHz'> &
  Pick<TrackEvent, 'date'>;

/** A lap of the logbook whose trace is on this phone. */
export type LoggedLap = LapSpan &
  SessionFacts &
  Pick<Lap, 'id' | 'sessionId' | 'number' | 'valid' | 'invalidReason'>;

/** The fastest valid lap. */
export function bestLapOf<AnyLap extends Pick<Lap, 'valid' | 'timeMs'>>(
  laps: readonly AnyLap[],
): AnyLap | null {
  return fastestOf(laps.filter((lap) => lap.valid));
}

/** The laps with this one first, as the reference. If that makes too many, the last goes. */
export function withReference(reference: LoggedLap, laps: readonly LoggedLap[]): LoggedLap[] {
  return [reference, ...laps.filter(({ id }) => id !== reference.id)].slice(0, COMPARED_LAPS.max);
}

/** The laps with the best of them as the reference. */
export function bestFirst(laps: readonly LoggedLap[]): readonly LoggedLap[] {
  const best = bestLapOf(laps);
  return best ? withReference(best, laps) : laps;
}
