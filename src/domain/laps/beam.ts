import { distanceM, type GeoPoint, planeAround } from '../geo';
import { positionAt } from '../traces/measures';
import { surveyOf } from '../traces/survey';
import type { Trace } from '../traces/trace';
import { centreOf, type TimingLine } from './timingLine';

/** A phone's position is often a track's width out, so every line is timed as 50 m or wider. */
export const LEAST_HALF_WIDTH_M = 25;
/** How far to each side of a point the path is followed to find its direction. */
const HEADING_REACH_M = 8;

export type LineWithEnds = Extract<TimingLine, { kind: 'ends' }>;

/** A start/finish line as it is timed. */
export interface Beam {
  centre: GeoPoint;
  /** A unit vector square to the line. It may point either way along the track. */
  through: { east: number; north: number };
  halfWidthM: number;
}

function directionOf(from: GeoPoint, to: GeoPoint): Beam['through'] | null {
  const plane = planeAround(from);
  const [east, north] = [plane.x(to.lon), plane.y(to.lat)];
  const lengthM = Math.hypot(east, north);
  return lengthM > 0 ? { east: east / lengthM, north: north / lengthM } : null;
}

/** Null when the line has no direction of its own: a centre, or two ends at one place. */
export function beamAlong(line: TimingLine): Beam | null {
  if (line.kind === 'centre') return null;
  const along = directionOf(...line.ends);
  if (!along) return null;
  return {
    centre: centreOf(line),
    through: { east: along.north, north: -along.east },
    halfWidthM: Math.max(LEAST_HALF_WIDTH_M, distanceM(...line.ends) / 2),
  };
}

/** A beam square to the car's path at a time. Null if the car never moved. */
export function beamAcrossPath(trace: Trace, tMs: number): Beam | null {
  const { odometerM, timeAtMs } = surveyOf(trace);
  const through = directionOf(
    positionAt(trace, timeAtMs(odometerM(tMs) - HEADING_REACH_M)),
    positionAt(trace, timeAtMs(odometerM(tMs) + HEADING_REACH_M)),
  );
  return through && { centre: positionAt(trace, tMs), through, halfWidthM: LEAST_HALF_WIDTH_M };
}

export function lineAlong({ centre, through, halfWidthM }: Beam): LineWithEnds {
  const plane = planeAround(centre);
  const [eastM, northM] = [through.north * halfWidthM, -through.east * halfWidthM];
  return { kind: 'ends', ends: [plane.toGeo(eastM, northM), plane.toGeo(-eastM, -northM)] };
}
