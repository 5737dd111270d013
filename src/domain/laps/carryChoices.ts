import type { Lap } from '../rows';
import { type CutLap, endMsOf } from './lap';

type EarlierLap = Pick<Lap, 'startMs' | 'timeMs' | 'driverChoice'>;
export type ChosenLap = CutLap & Pick<Lap, 'driverChoice' | 'valid'>;

function overlapMs({ startMs, timeMs }: EarlierLap, lap: CutLap): number {
  if (startMs === null) return 0;
  // An out-lap is part of a lap. Made valid by a timed lap's choice, it would be a false best.
  if (lap.invalidReason === 'outLap' && startMs > 0) return 0;
  return Math.min(startMs + timeMs, endMsOf(lap)) - Math.max(startMs, lap.startMs);
}

function mostOverlapping<Item>(
  items: readonly Item[],
  overlapOf: (item: Item) => number,
): Item | undefined {
  return items.filter((item) => overlapOf(item) > 0).sort((a, b) => overlapOf(b) - overlapOf(a))[0];
}

/** Moves each of the driver's choices to the new lap that overlaps it most; numbers can shift. */
export function carryChoices(earlier: readonly EarlierLap[], laps: readonly CutLap[]): ChosenLap[] {
  const moves = earlier
    .filter((from) => from.driverChoice !== null)
    .map((from) => ({ from, to: mostOverlapping(laps, (lap) => overlapMs(from, lap)) }));

  return laps.map((lap) => {
    const arriving = moves.filter((move) => move.to === lap).map((move) => move.from);
    const chosen = mostOverlapping(arriving, (from) => overlapMs(from, lap));
    const driverChoice = chosen?.driverChoice ?? null;
    const valid = driverChoice ? driverChoice === 'valid' : lap.invalidReason === null;
    return { ...lap, driverChoice, valid };
  });
}
