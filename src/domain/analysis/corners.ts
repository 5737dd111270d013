import { planeAround } from '../geo';
import { indexOfHighest, indexOfLowest, placesOf, readAll } from '../traces/columns';
import { leftTurnRad } from '../traces/gForces';
import { type AlignedLap, type Comparison, hasFineRate } from './compareLaps';

/** Turning is measured over this long to each side. A phone's zigzags need longer to cancel. */
const TURN_REACH_MS = { fine: 1000, coarse: 2500 };
const LEAST_TURN = { degreesPerSecond: 6, degrees: 25 };
/** A corner's stretch opens this far before the reference slows, to take in earlier braking. */
const APPROACH_M = 50;

/** Distances are on the comparison's axis. One corner's stretch ends where the next one's starts. */
export interface Corner {
  /** Counted from the line, so it can differ from the circuit's own numbering. */
  number: number;
  startM: number;
  apexM: number;
  /** Where the car stops turning. */
  exitM: number;
  endM: number;
}

/** Points of the axis through which the car keeps turning one way. */
interface Turn {
  entry: number;
  exit: number;
}

/** In degrees a second, positive to the left. */
function turnRatesOf(lap: AlignedLap): Float64Array {
  const { elapsedMs, lat, lon } = lap;
  const reachMs = hasFineRate(lap) ? TURN_REACH_MS.fine : TURN_REACH_MS.coarse;
  const plane = planeAround({ lat: lat[0]!, lon: lon[0]! });
  const x = lon.map(plane.x);
  const y = lat.map(plane.y);
  const shiftedBy = (shiftMs: number): { x: Float64Array; y: Float64Array } => {
    const shiftedMs = elapsedMs.map((ms) => ms + shiftMs);
    const places = placesOf(elapsedMs, shiftedMs);
    return { x: readAll(x, places), y: readAll(y, places) };
  };
  const before = shiftedBy(-reachMs);
  const after = shiftedBy(reachMs);
  const ratePerRad = 180 / Math.PI / (reachMs / 1000);
  return x.map((hereX, i) => {
    const hereY = y[i]!;
    const turnRad = leftTurnRad(
      hereX - before.x[i]!,
      hereY - before.y[i]!,
      after.x[i]! - hereX,
      after.y[i]! - hereY,
    );
    return turnRad * ratePerRad;
  });
}

function findTurns(rates: Float64Array, elapsedMs: Float64Array): Turn[] {
  const turns: Turn[] = [];
  for (let i = 0; i < rates.length - 1; i += 1) {
    const entry = i;
    const side = Math.sign(rates[i]!);
    let degrees = 0;
    for (; i < rates.length - 1 && rates[i]! * side >= LEAST_TURN.degreesPerSecond; i += 1) {
      degrees += (rates[i]! * side * (elapsedMs[i + 1]! - elapsedMs[i]!)) / 1000;
    }
    if (degrees >= LEAST_TURN.degrees) turns.push({ entry, exit: i - 1 });
  }
  return turns;
}

/** The slowest point; or the middle, where the car only gains or only loses speed. */
function apexOf({ entry, exit }: Turn, speedMps: Float64Array): number {
  const slowest = indexOfLowest(speedMps, entry, exit);
  return slowest > entry && slowest < exit ? slowest : Math.round((entry + exit) / 2);
}

/** The reference lap's corners, each with its braking zone and the straight that follows. */
export function findCorners({ laps, stepM, lengthM }: Comparison): Corner[] {
  const reference = laps[0]!;
  const turns = findTurns(turnRatesOf(reference), reference.elapsedMs);
  const startsM = turns.map((turn, i) => {
    const previousExit = turns[i - 1]?.exit ?? 0;
    const fastest = indexOfHighest(reference.speedMps, previousExit, turn.entry);
    return Math.max(previousExit * stepM, fastest * stepM - APPROACH_M);
  });
  return turns.map((turn, i) => ({
    number: i + 1,
    startM: startsM[i]!,
    apexM: apexOf(turn, reference.speedMps) * stepM,
    exitM: turn.exit * stepM,
    endM: startsM[i + 1] ?? lengthM,
  }));
}
