import { planeAround } from '../../src/domain/geo';
import type { TimingLine } from '../../src/domain/laps/timingLine';
import { distancesAlong, placeOf, readAt } from '../../src/domain/traces/columns';
import type { Trace } from '../../src/domain/traces/trace';

// A round track, driven anticlockwise at a steady speed, so a test can name exact lap times.
// For corners and braking, use dev/simulation.

export const LOOP_LENGTH_M = 2700;
const RADIUS_M = LOOP_LENGTH_M / (2 * Math.PI);
/** How far round the loop the car sets off. */
const PIT_EXIT_SHARE = 0.035;

export interface DrivenFix {
  tMs: number;
  lat: number;
  lon: number;
  speedMps: number;
}

/** The car crosses the line at 0, 0 heading east; the loop lies to the north. */
export const loopPlane = planeAround({ lat: 47.2, lon: 14.7 });

export const startFinish = {
  kind: 'ends',
  ends: [loopPlane.toGeo(0, -10), loopPlane.toGeo(0, 10)],
} satisfies TimingLine;

/** The place that is a share of the way round the loop from the line. */
export function pointOnLoop(share: number) {
  const angle = 2 * Math.PI * share;
  return loopPlane.toGeo(RADIUS_M * Math.sin(angle), RADIUS_M * (1 - Math.cos(angle)));
}

export function traceOf(fixes: readonly DrivenFix[]): Trace {
  return {
    tMs: Float64Array.from(fixes, (fix) => fix.tMs - fixes[0]!.tMs),
    lat: Float64Array.from(fixes, (fix) => fix.lat),
    lon: Float64Array.from(fixes, (fix) => fix.lon),
    speedMps: Float32Array.from(fixes, (fix) => fix.speedMps),
    rpm: null,
    gLat: null,
    gLon: null,
  };
}

export function fixesOf(trace: Trace): DrivenFix[] {
  return Array.from(trace.tMs, (tMs, i) => ({
    tMs,
    lat: trace.lat[i]!,
    lon: trace.lon[i]!,
    speedMps: trace.speedMps[i]!,
  }));
}

function drive(loopSeconds: readonly number[], rateHz: number): Trace {
  const loopsMs = [...loopSeconds, loopSeconds.at(-1)!].map((seconds) => seconds * 1000);
  const crossingsMs = [-PIT_EXIT_SHARE * loopsMs[0]!];
  for (const loopMs of loopsMs) crossingsMs.push(crossingsMs.at(-1)! + loopMs);
  const endMs = crossingsMs.at(-2)! + PIT_EXIT_SHARE * loopsMs.at(-1)!;

  const fixes = Array.from({ length: Math.ceil((endMs * rateHz) / 1000) + 1 }, (_, i) => {
    const tMs = (i * 1000) / rateHz;
    const loops = placeOf(crossingsMs, tMs);
    const speedMps = (LOOP_LENGTH_M * 1000) / loopsMs[Math.floor(loops)]!;
    return { tMs, ...pointOnLoop(loops), speedMps };
  });
  return traceOf(fixes);
}

/** Whole loops from just past the line: four give an out-lap and three timed laps. */
export function driveLoops(options: { loops: number; lapSeconds?: number; rateHz?: number }) {
  const { loops, lapSeconds = 90, rateHz = 1 } = options;
  return drive(new Array<number>(loops).fill(lapSeconds), rateHz);
}

/** An out-lap, then timed laps of exactly these lengths. */
export function driveLaps(lapSeconds: readonly number[], { rateHz = 1 } = {}) {
  return drive([lapSeconds[0] ?? 90, ...lapSeconds], rateHz);
}

/** Metres east and north of the line. */
export type Waypoint = [x: number, y: number];

/** Straight from each waypoint to the next at a steady speed, with a fix a second. */
export function driveRoute(waypoints: readonly Waypoint[], { speedMps }: { speedMps: number }) {
  const x = waypoints.map((waypoint) => waypoint[0]);
  const y = waypoints.map((waypoint) => waypoint[1]);
  const distancesM = distancesAlong(x, y);
  const length = Math.floor(distancesM.at(-1)! / speedMps) + 1;
  const fixes = Array.from({ length }, (_, second) => {
    const place = placeOf(distancesM, second * speedMps);
    return { tMs: second * 1000, ...loopPlane.toGeo(readAt(x, place), readAt(y, place)), speedMps };
  });
  return traceOf(fixes);
}

/** The trace with GPS lost between two times. */
export function withoutFixes(trace: Trace, fromMs: number, toMs: number) {
  return traceOf(fixesOf(trace).filter((fix) => fix.tMs <= fromMs || fix.tMs >= toMs));
}

/** The trace with the car standing still for a while, and then carrying on. */
export function withStop(trace: Trace, { atMs, seconds }: { atMs: number; seconds: number }) {
  const fixes = fixesOf(trace);
  const at = fixes.findIndex((fix) => fix.tMs >= atMs);
  const standing = Array.from({ length: seconds + 1 }, (_, second) => ({
    ...fixes[at]!,
    tMs: fixes[at]!.tMs + second * 1000,
    speedMps: 0,
  }));
  const later = fixes.slice(at + 1).map((fix) => ({ ...fix, tMs: fix.tMs + seconds * 1000 }));
  return traceOf([...fixes.slice(0, at), ...standing, ...later]);
}

/** The trace with its positions out by some metres, throughout or between two times. */
export function withDrift(trace: Trace, { eastM = 0, northM = 0, fromMs = 0, toMs = Infinity }) {
  const drifted = fixesOf(trace).map((fix) =>
    fix.tMs < fromMs || fix.tMs > toMs ? fix : { ...fix, ...planeAround(fix).toGeo(eastM, northM) },
  );
  return traceOf(drifted);
}
