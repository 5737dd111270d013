import { METRES_PER_DEGREE_LAT, metresPerDegreeLon } from '../geo';
import { LONGEST_STEP_MS } from './survey';
import type { Trace } from './trace';

const G_MPS2 = 9.80665;
/** Looking at least this far to each side of a fix keeps a receiver's shake out of the result. */
const REACH_MS = 300;
/** Below this, positions are too close together to give a course. */
const LEAST_STEERING_MPS = 3;

export interface GForces {
  /** Left is positive. */
  gLat: Float32Array;
  /** Accelerating is positive. */
  gLon: Float32Array;
}

/** The angle from one step of a path to the next, positive to the left. */
export function leftTurnRad(
  inEast: number,
  inNorth: number,
  outEast: number,
  outNorth: number,
): number {
  const across = inEast * outNorth - inNorth * outEast;
  // A step of no length would otherwise give half a turn, as atan2(0, -0) is π.
  return across === 0 ? 0 : Math.atan2(across, inEast * outEast + inNorth * outNorth);
}

/** The median of each value and its neighbours: a jump in a phone's position is no swerve. */
function withoutSpikes(values: Float32Array): Float32Array {
  const steady = values.slice();
  for (let i = 1, last = values.length - 1; i < last; i += 1) {
    const rise = values[i]! - values[i - 1]!;
    const fall = values[i]! - values[i + 1]!;
    if (rise * fall > 0) steady[i] = values[Math.abs(rise) < Math.abs(fall) ? i - 1 : i + 1]!;
  }
  return steady;
}

function fromSpeedAndCourse({ tMs, lat, lon, speedMps }: Trace): GForces {
  const last = tMs.length - 1;
  const lonShare = metresPerDegreeLon(lat[0] ?? 0) / METRES_PER_DEGREE_LAT;
  const gLat = new Float32Array(tMs.length);
  const gLon = new Float32Array(tMs.length);
  for (let i = 1, before = 0, after = 1; i < last; i += 1) {
    const nowMs = tMs[i]!;
    while (nowMs - tMs[before + 1]! >= REACH_MS) before += 1;
    while (after < last && tMs[after]! - nowMs < REACH_MS) after += 1;
    const spanMs = tMs[after]! - tMs[before]!;
    if (spanMs > LONGEST_STEP_MS) continue;
    const gPerMps = 1000 / spanMs / G_MPS2;
    gLon[i] = (speedMps[after]! - speedMps[before]!) * gPerMps;
    if (speedMps[i]! < LEAST_STEERING_MPS) continue;

    const inEast = (lon[i]! - lon[before]!) * lonShare;
    const inNorth = lat[i]! - lat[before]!;
    const outEast = (lon[after]! - lon[i]!) * lonShare;
    const outNorth = lat[after]! - lat[i]!;
    const leftRad = leftTurnRad(inEast, inNorth, outEast, outNorth);
    // The two courses are those at the middle of each step, which are half the span apart.
    gLat[i] = 2 * leftRad * speedMps[i]! * gPerMps;
  }
  return { gLat: withoutSpikes(gLat), gLon };
}

/** The source's own car-aligned channels, else G worked out from speed and course. */
export function gForcesOf(trace: Trace): GForces {
  const { gLat, gLon } = trace;
  if (gLat && gLon) return { gLat, gLon };
  const derived = fromSpeedAndCourse(trace);
  return { gLat: gLat ?? derived.gLat, gLon: gLon ?? derived.gLon };
}
