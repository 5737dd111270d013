import { quantile } from 'simple-statistics';
import { distanceM, METRES_PER_DEGREE_LAT, metresPerDegreeLon } from '../geo';
import { placeOf, readAt } from './columns';
import { positionAt } from './measures';
import { LONGEST_STEP_MS } from './survey';
import type { Trace } from './trace';

const G_MPS2 = 9.80665;
/** Looking at least this far to each side of a fix keeps a receiver's shake out of the result. */
const REACH_MS = { short: 300, middle: 900, long: 1800 };
const SHAKE = { samples: 100, quantile: 0.9, mostG: 0.3 };
/** Below this, positions are too close together to give a course. */
const LEAST_STEERING_MPS = 3;

interface GForces {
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

/** Braking shows in both positions and speeds, so what they disagree by is the positions' shake. */
function shakeG(trace: Trace, reachMs: number): number {
  const seconds = reachMs / 1000;
  const speedAt = (tMs: number): number => readAt(trace.speedMps, placeOf(trace.tMs, tMs));
  const paceFrom = (tMs: number): number =>
    distanceM(positionAt(trace, tMs), positionAt(trace, tMs + reachMs)) / seconds;
  const stride = Math.ceil(trace.tMs.length / SHAKE.samples);
  const errorsMps = [0];
  for (let i = stride; i < trace.tMs.length - stride; i += stride) {
    const tMs = trace.tMs[i]!;
    if (speedAt(tMs) < LEAST_STEERING_MPS) continue;
    const gainMps = (speedAt(tMs + reachMs) - speedAt(tMs - reachMs)) / 2;
    errorsMps.push(Math.abs(paceFrom(tMs) - paceFrom(tMs - reachMs) - gainMps));
  }
  return quantile(errorsMps, SHAKE.quantile) / seconds / G_MPS2;
}

function withReach({ tMs, lat, lon, speedMps }: Trace, reachMs: number): GForces {
  const last = tMs.length - 1;
  const lonShare = metresPerDegreeLon(lat[0] ?? 0) / METRES_PER_DEGREE_LAT;
  const gLat = new Float32Array(tMs.length);
  const gLon = new Float32Array(tMs.length);
  for (let i = 1, before = 0, after = 1; i < last; i += 1) {
    const nowMs = tMs[i]!;
    while (nowMs - tMs[before + 1]! >= reachMs) before += 1;
    while (after < last && tMs[after]! - nowMs < reachMs) after += 1;
    const spanMs = tMs[after]! - tMs[before]!;
    if (spanMs > LONGEST_STEP_MS + reachMs) continue;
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

/** A phone's path can zigzag where its speed is steady, so only cornering needs a longer reach. */
function fromSpeedAndCourse(trace: Trace): GForces {
  const { short, middle, long } = REACH_MS;
  const sharp = withReach(trace, short);
  const reachMs = [short, middle].find((ms) => shakeG(trace, ms) <= SHAKE.mostG) ?? long;
  return reachMs === short ? sharp : { ...sharp, gLat: withReach(trace, reachMs).gLat };
}

/** The source's own car-aligned channels, else G worked out from speed and course. */
export function gForcesOf(trace: Trace): GForces {
  const { gLat, gLon } = trace;
  if (gLat && gLon) return { gLat, gLon };
  const derived = fromSpeedAndCourse(trace);
  return { gLat: gLat ?? derived.gLat, gLon: gLon ?? derived.gLon };
}
