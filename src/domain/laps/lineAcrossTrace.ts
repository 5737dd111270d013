import { planeAround, type GeoPoint } from '../geo';
import { indexAtOrBefore, readAt } from '../traces/columns';
import { nearestFixMs } from '../traces/measures';
import { STOPPED_MPS, surveyOf } from '../traces/survey';
import type { Trace } from '../traces/trace';
import { beamAcrossPath, lineAlong, type LineWithEnds } from './beam';
import { closestOnStep } from './squareLine';

/** At 1 Hz fixes lie 50 m apart, so the steps on both sides of the nearest are searched too. */
function nearestMomentMs({ tMs, lat, lon }: Trace, point: GeoPoint, fixMs: number): number {
  const plane = planeAround(point);
  const fixAt = (i: number): GeoPoint => ({ lat: lat[i]!, lon: lon[i]! });
  const at = indexAtOrBefore(tMs, fixMs);
  const back = closestOnStep(plane, fixAt(at), fixAt(Math.max(0, at - 1)));
  const ahead = closestOnStep(plane, fixAt(at), fixAt(Math.min(tMs.length - 1, at + 1)));
  return readAt(tMs, ahead.distanceM < back.distanceM ? at + ahead.share : at - back.share);
}

/**
 * A line square to the car's path where it comes nearest a point, or some way further on from
 * there. Null if the car never moved.
 */
export function lineAcrossTrace(
  trace: Trace,
  point: GeoPoint,
  furtherOnM = 0,
): LineWithEnds | null {
  const fixMs = nearestFixMs(trace, point, STOPPED_MPS);
  if (fixMs === null) return null;
  const { odometerM, timeAtMs } = surveyOf(trace);
  const nearestM = odometerM(nearestMomentMs(trace, point, fixMs));
  const beam = beamAcrossPath(trace, timeAtMs(nearestM + furtherOnM));
  return beam && lineAlong(beam);
}
