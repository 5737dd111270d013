import { max, min } from 'simple-statistics';
import { type GeoPoint, type LocalPlane, planeAround } from '../geo';
import { LONGEST_STEP_MS, STOPPED_MPS } from '../traces/survey';
import { thinTrace } from '../traces/thin';
import type { Trace } from '../traces/trace';
import { type Beam, beamAcrossPath, beamAlong, LEAST_HALF_WIDTH_M } from './beam';
import { centreOf, type TimingLine } from './timingLine';

const SEARCH_STEP_MS = 1000;
/** A pass this much further off than the nearest is on another part of the circuit. */
const SAME_ROAD_M = 10;

interface Approach {
  tMs: number;
  distanceM: number;
  speedMps: number;
}

/** How near a straight step comes to the plane's origin, and at what share of the step. */
export function closestOnStep(
  plane: LocalPlane,
  from: GeoPoint,
  to: GeoPoint,
): { share: number; distanceM: number } {
  const x = plane.x(from.lon);
  const y = plane.y(from.lat);
  const dx = plane.x(to.lon) - x;
  const dy = plane.y(to.lat) - y;
  const squaredM = dx * dx + dy * dy;
  const share = squaredM > 0 ? Math.min(1, Math.max(0, -(x * dx + y * dy) / squaredM)) : 0;
  return { share, distanceM: Math.hypot(x + share * dx, y + share * dy) };
}

/** The closest moment of each time that the car drove within a line's reach of a point. */
function approachesTo(centre: GeoPoint, { tMs, lat, lon, speedMps }: Trace): Approach[] {
  const plane = planeAround(centre);
  const approaches: Approach[] = [];
  let wasClosing = false;
  for (let i = 1; i < tMs.length; i += 1) {
    const from = { lat: lat[i - 1]!, lon: lon[i - 1]! };
    const { share, distanceM } = closestOnStep(plane, from, { lat: lat[i]!, lon: lon[i]! });
    const stepMs = tMs[i]! - tMs[i - 1]!;
    const isDriven = stepMs <= LONGEST_STEP_MS && speedMps[i]! >= STOPPED_MPS;
    if (wasClosing && share < 1 && isDriven && distanceM <= LEAST_HALF_WIDTH_M) {
      approaches.push({ tMs: tMs[i - 1]! + share * stepMs, distanceM, speedMps: speedMps[i]! });
    }
    wasClosing = share === 1;
  }
  return approaches;
}

/** Leaves out a crawl through the paddock and a neighbouring road, which may run at any angle. */
function firstPassOnTrack(approaches: Approach[]): Approach | undefined {
  if (approaches.length === 0) return undefined;
  const fastestMps = max(approaches.map((approach) => approach.speedMps));
  const atSpeed = approaches.filter((approach) => approach.speedMps >= fastestMps / 2);
  const nearestM = min(atSpeed.map((approach) => approach.distanceM));
  return atSpeed.find((approach) => approach.distanceM <= nearestM + SAME_ROAD_M);
}

/** The beam that times a trace. A centre is squared to the car's first pass, and null without one. */
export function squareLine(trace: Trace, line: TimingLine): Beam | null {
  const drawn = beamAlong(line);
  if (drawn) return drawn;
  const centre = centreOf(line);
  const pass = firstPassOnTrack(approachesTo(centre, thinTrace(trace, SEARCH_STEP_MS)));
  const across = pass && beamAcrossPath(trace, pass.tMs);
  return across ? { ...across, centre } : null;
}
