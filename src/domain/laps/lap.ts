import type { InvalidReason } from '../rows';

/** A stretch of a session's trace. */
export interface LapSpan {
  startMs: number;
  timeMs: number;
}

export interface CutLap extends LapSpan {
  /** 0 is the out-lap. */
  number: number;
  distanceM: number;
  invalidReason: InvalidReason | null;
}

export function endMsOf(lap: LapSpan): number {
  return lap.startMs + lap.timeMs;
}

/** Whether a lap runs from line to line, as all but the out-lap do. */
export function isTimed(lap: { number: number }): boolean {
  return lap.number > 0;
}

export function timedLapsOf<AnyLap extends { number: number }>(laps: readonly AnyLap[]): AnyLap[] {
  return laps.filter(isTimed);
}

/** The earlier one wins a tie. */
export function fastestOf<AnyLap extends { timeMs: number }>(
  laps: readonly AnyLap[],
): AnyLap | null {
  let fastest: AnyLap | null = null;
  for (const lap of laps) if (!fastest || lap.timeMs < fastest.timeMs) fastest = lap;
  return fastest;
}
