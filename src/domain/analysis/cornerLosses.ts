import { indexAtOrBefore, indexOfLowest } from '../traces/columns';
import { type AlignedLap, type Comparison, hasFineRate } from './compareLaps';
import type { Corner } from './corners';

const CORNERS_LISTED = 3;
/** Smaller differences than these are within the error of GPS. */
const LEAST = { fineLossMs: 30, coarseLossMs: 100, metres: 5, speedMps: 0.5 };
/** Two receivers can disagree on a distance by this much. */
const DISTANCE_DOUBT_SHARE = 0.02;
const BRAKING_G = -0.25;
const APEX_REACH_MS = 1000;

/** How a lap differed from the reference. A null is too small to tell, or beyond the data's rate. */
export interface CornerLoss {
  corner: Corner;
  lostMs: number;
  /** Negative is later. */
  brakedEarlierM: number | null;
  /** Negative is faster. */
  apexSlowerMps: number | null;
  /** Negative is faster. */
  exitSlowerMps: number | null;
  /** Negative is a longer line. */
  lineShorterM: number | null;
}

/** Where the hardest braking between two points reached half its force. Null without braking. */
function brakingPoint({ gLon }: AlignedLap, first: number, last: number): number | null {
  const hardest = indexOfLowest(gLon, first, last);
  if (gLon[hardest]! > BRAKING_G) return null;
  let point = hardest;
  while (point > 0 && gLon[point - 1]! <= gLon[hardest]! / 2) point -= 1;
  // Braking that began before the line is outside the lap.
  return point > 0 ? point : null;
}

/** The lowest speed near the apex, which holds even when a receiver reports speed late. */
function apexSpeedMps({ speedMps, elapsedMs }: AlignedLap, apex: number): number {
  const first = indexAtOrBefore(elapsedMs, elapsedMs[apex]! - APEX_REACH_MS);
  const last = indexAtOrBefore(elapsedMs, elapsedMs[apex]! + APEX_REACH_MS);
  return speedMps[indexOfLowest(speedMps, first, last)]!;
}

/** From speed and time, which a wandering position doesn't lengthen. */
function drivenM({ speedMps, elapsedMs }: AlignedLap, first: number, last: number): number {
  let metres = 0;
  for (let i = first; i < last; i += 1) {
    metres += (speedMps[i]! * (elapsedMs[i + 1]! - elapsedMs[i]!)) / 1000;
  }
  return metres;
}

/** The corners, at most three, that cost a lap most against the reference, worst first. */
export function costliestCorners(
  { laps, stepM }: Comparison,
  corners: readonly Corner[],
  lapIndex: number,
): CornerLoss[] {
  const [reference, lap] = [laps[0]!, laps[lapIndex]];
  if (!lap?.isMatched) return [];
  const isFine = hasFineRate(reference) && hasFineRate(lap);
  const leastLossMs = isFine ? LEAST.fineLossMs : LEAST.coarseLossMs;
  const pointAt = (distanceM: number): number => Math.round(distanceM / stepM);

  const shortfall = (measure: (of: AlignedLap) => number | null, least: number): number | null => {
    const [target, actual] = [measure(reference), measure(lap)];
    if (target === null || actual === null || Math.abs(target - actual) < least) return null;
    return target - actual;
  };

  const lossIn = (corner: Corner): CornerLoss => {
    const [start, apex] = [pointAt(corner.startM), pointAt(corner.apexM)];
    const end = pointAt(corner.endM);
    const leastLineM = Math.max(LEAST.metres, (corner.endM - corner.startM) * DISTANCE_DOUBT_SHARE);
    const brakingM = (of: AlignedLap): number | null => {
      const point = brakingPoint(of, start, apex);
      return point === null ? null : point * stepM;
    };
    const exitMps = (of: AlignedLap): number => of.speedMps[pointAt(corner.exitM)]!;
    return {
      corner,
      lostMs: Math.round(lap.deltaMs[end]! - lap.deltaMs[start]!),
      brakedEarlierM: isFine ? shortfall(brakingM, LEAST.metres) : null,
      apexSlowerMps: shortfall((of) => apexSpeedMps(of, apex), LEAST.speedMps),
      exitSlowerMps: isFine ? shortfall(exitMps, LEAST.speedMps) : null,
      lineShorterM: isFine ? shortfall((of) => drivenM(of, start, end), leastLineM) : null,
    };
  };

  // Positions that are out sideways are out along the track too, at both ends of the stretch.
  const doubtMs = ({ startM, endM }: Corner): number => {
    const msPerM = (atM: number): number => 1000 / reference.speedMps[pointAt(atM)]!;
    return lap.scatterM * Math.hypot(msPerM(startM), msPerM(endM));
  };

  return corners
    .map(lossIn)
    .filter((loss) => loss.lostMs >= Math.max(leastLossMs, doubtMs(loss.corner)))
    .sort((a, b) => b.lostMs - a.lostMs)
    .slice(0, CORNERS_LISTED);
}
