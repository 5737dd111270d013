import type { GeoPoint } from '../geo';
import { nearestFixMs } from '../traces/measures';
import { STOPPED_MPS } from '../traces/survey';
import type { Trace } from '../traces/trace';
import { beamAcrossPath, lineAlong, type LineWithEnds } from './beam';

/** A line square to the car's path at the fix nearest a point. Null if the car never moved. */
export function lineAcrossTrace(trace: Trace, point: GeoPoint): LineWithEnds | null {
  const nearestMs = nearestFixMs(trace, point, STOPPED_MPS);
  const beam = nearestMs === null ? null : beamAcrossPath(trace, nearestMs);
  return beam && lineAlong(beam);
}
