import { millisecondsInHour } from 'date-fns/constants';
import type { CsvTable } from './csvTable';

/** A clock that restarts reads less than this on a lap's first row. */
const JUST_STARTED_MS = 1500;

interface LapFollower {
  lapStartsMs: number[];
  /** A row's time, run on across laps where the clock starts again with each. */
  sessionMs(clockMs: number, lapCell: string | undefined): number;
}

/** A clock written `1:58.4` has by now been taken to run on into the next hour or day. */
function hasRestarted(lastClockMs: number, clockMs: number): boolean {
  const hasLeapt = clockMs < lastClockMs || clockMs > lastClockMs + millisecondsInHour / 2;
  return hasLeapt && clockMs % millisecondsInHour < JUST_STARTED_MS;
}

/** Follows the lap column. An empty cell leaves the lap as it was. */
export function createLapFollower({ readNumber, writer }: CsvTable): LapFollower {
  const lapStartsMs: number[] = [];
  let lastCell: string | undefined;
  let [lap, lastClockMs, stepMs, earlierLapsMs] = [NaN, NaN, 0, 0];

  function startLap(clockMs: number): void {
    if (hasRestarted(lastClockMs, clockMs)) earlierLapsMs += lastClockMs + stepMs - clockMs;
    if (writer.startsOnLine || !Number.isNaN(lastClockMs))
      lapStartsMs.push(earlierLapsMs + clockMs);
  }

  function sessionMs(clockMs: number, lapCell: string | undefined): number {
    if (lapCell !== lastCell && clockMs >= 0) {
      const number = readNumber(lapCell);
      if (number >= 0 && number !== lap) startLap(clockMs);
      if (number >= 0) lap = number;
      lastCell = lapCell;
    }
    if (clockMs > lastClockMs) stepMs = clockMs - lastClockMs;
    if (clockMs >= 0) lastClockMs = clockMs;
    return earlierLapsMs + clockMs;
  }

  return { lapStartsMs, sessionMs };
}
