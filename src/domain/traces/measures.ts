import { mean, median } from 'simple-statistics';
import { distanceM, type GeoPoint, METRES_PER_DEGREE_LAT, metresPerDegreeLon } from '../geo';
import { placeOf, readAt } from './columns';
import type { Trace } from './trace';

const MOST_STEPS_SAMPLED = 2000;

/** The receiver's fixes a second, whatever it dropped. Null with fewer than two fixes. */
export function rateHzOf({ tMs }: Trace): number | null {
  if (tMs.length < 2) return null;
  const stride = Math.ceil(tMs.length / MOST_STEPS_SAMPLED);
  const stepsMs: number[] = [];
  for (let i = 1; i < tMs.length; i += stride) stepsMs.push(tMs[i]! - tMs[i - 1]!);
  // Loggers round their clocks, so the median step alone can be a tenth out.
  const longestUnbrokenMs = 1.5 * median(stepsMs);
  const rateHz = 1000 / mean(stepsMs.filter((stepMs) => stepMs <= longestUnbrokenMs));
  return rateHz >= 1 ? Math.round(rateHz) : Number(rateHz.toPrecision(1));
}

export function positionAt(trace: Trace, tMs: number): GeoPoint {
  const place = placeOf(trace.tMs, tMs);
  return { lat: readAt(trace.lat, place), lon: readAt(trace.lon, place) };
}

/** When the car was nearest a point, among fixes of at least a speed. Null if there are none. */
export function nearestFixMs(trace: Trace, point: GeoPoint, leastSpeedMps = 0): number | null {
  const { tMs, lat, lon, speedMps } = trace;
  const lonShare = metresPerDegreeLon(point.lat) / METRES_PER_DEGREE_LAT;
  let nearestMs: number | null = null;
  let least = Infinity;
  for (let i = 0, count = tMs.length; i < count; i += 1) {
    const north = lat[i]! - point.lat;
    const east = (lon[i]! - point.lon) * lonShare;
    const squared = north * north + east * east;
    if (squared >= least || speedMps[i]! < leastSpeedMps) continue;
    least = squared;
    nearestMs = tMs[i]!;
  }
  return nearestMs;
}

/** How far a point is from the nearest fix. Infinity for an empty trace. */
export function distanceToTraceM(trace: Trace, point: GeoPoint): number {
  const nearestMs = nearestFixMs(trace, point);
  return nearestMs === null ? Infinity : distanceM(point, positionAt(trace, nearestMs));
}
