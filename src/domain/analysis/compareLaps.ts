import type { LapSpan } from '../laps/lap';
import { placesOf, readAll } from '../traces/columns';
import { gForcesOf } from '../traces/gForces';
import { rateHzOf } from '../traces/measures';
import { type Course, courseOf, SMOOTH_STEP_MS } from './course';
import { pathOf } from './lapPath';
import { type MatchedLap, matchLap } from './matchLap';
import { fixesAround, type TracedLap } from './tracedLap';

export const FINE_RATE_HZ = 5;

/** A lap on a comparison's distance axis: point `i` of every column is at `i * stepM`. */
export interface AlignedLap extends LapSpan {
  rateHz: number;
  /** False when the lap starts or ends away from the reference's line, so its delta means little. */
  isMatched: boolean;
  /** How far the lap's path typically lies from the reference's, once drift is taken out. */
  scatterM: number;
  elapsedMs: Float64Array;
  /** Time lost to the reference lap so far. It ends at exactly the difference in lap time. */
  deltaMs: Float64Array;
  lat: Float64Array;
  lon: Float64Array;
  speedMps: Float64Array;
  rpm: Float64Array | null;
  gLat: Float64Array;
  gLon: Float64Array;
}

export interface Comparison {
  lengthM: number;
  stepM: number;
  /** In the order given, so the first is the reference. */
  laps: AlignedLap[];
}

/** Slower receivers cover tens of metres between fixes, and their speed trails their position. */
export function hasFineRate(lap: AlignedLap): boolean {
  return lap.rateHz >= FINE_RATE_HZ;
}

function alignLap(course: Course, lap: TracedLap, matched: MatchedLap): AlignedLap {
  const { isMatched, scatterM, traceMs, deltaMs } = matched;
  const fixes = fixesAround(lap);
  const { gLat, gLon } = gForcesOf(fixes);
  const amongFixes = placesOf(fixes.tMs, traceMs);
  const path = pathOf(lap, SMOOTH_STEP_MS);
  const alongPath = placesOf(path.tMs, traceMs);
  return {
    startMs: lap.startMs,
    timeMs: lap.timeMs,
    rateHz: lap.rateHz ?? rateHzOf(fixes) ?? 0,
    isMatched,
    scatterM,
    elapsedMs: deltaMs.map((ms, i) => course.elapsedMs[i]! + ms),
    deltaMs,
    lat: readAll(path.lat, alongPath),
    lon: readAll(path.lon, alongPath),
    speedMps: readAll(fixes.speedMps, amongFixes),
    rpm: fixes.rpm && readAll(fixes.rpm, amongFixes),
    gLat: readAll(gLat, amongFixes),
    gLon: readAll(gLon, amongFixes),
  };
}

function matchReference({ elapsedMs }: Course, { startMs }: TracedLap): MatchedLap {
  const traceMs = elapsedMs.map((ms) => startMs + ms);
  return { isMatched: true, scatterM: 0, traceMs, deltaMs: new Float64Array(elapsedMs.length) };
}

/** Puts one or more laps on the first one's distance axis, matched by position on track. */
export function compareLaps(laps: readonly TracedLap[]): Comparison {
  const [reference, ...others] = laps;
  if (!reference) throw new Error('A comparison needs at least one lap');
  const course = courseOf(reference);
  return {
    lengthM: course.lengthM,
    stepM: course.stepM,
    laps: [
      alignLap(course, reference, matchReference(course, reference)),
      ...others.map((lap) => alignLap(course, lap, matchLap(course, lap, course.elapsedMs))),
    ],
  };
}
