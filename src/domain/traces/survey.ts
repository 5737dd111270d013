import { METRES_PER_DEGREE_LAT, metresPerDegreeLon } from '../geo';
import { indexAtOrBefore, placeOf, readAt } from './columns';
import type { Trace } from './trace';

/** Fixes further apart than this have a GPS gap between them. */
export const LONGEST_STEP_MS = 5000;
/** A parked car's GPS wanders, but more slowly than this. */
export const STOPPED_MPS = 1;
const SHORTEST_STOP_MS = 5000;
/** Measured in shorter steps, a receiver's shake would count as distance. */
const ODOMETER_STEP_MS = 500;

export interface Interval {
  fromMs: number;
  toMs: number;
}

/** What is true of a trace wherever its start/finish line lies. */
export interface Survey {
  gaps: Interval[];
  stops: Interval[];
  /** The distance driven by a time. */
  odometerM(tMs: number): number;
  /** The time by which a distance was driven. */
  timeAtMs(odometerM: number): number;
}

function findGaps({ tMs }: Trace): Interval[] {
  const gaps: Interval[] = [];
  for (let i = 0; i < tMs.length - 1;) {
    const furthest = indexAtOrBefore(tMs, tMs[i]! + LONGEST_STEP_MS);
    if (furthest === i) gaps.push({ fromMs: tMs[i]!, toMs: tMs[i + 1]! });
    i = Math.max(furthest, i + 1);
  }
  return gaps;
}

function findStops({ tMs, speedMps }: Trace): Interval[] {
  const stops: Interval[] = [];
  for (let i = 0, count = tMs.length; i < count; i += 1) {
    if (speedMps[i]! >= STOPPED_MPS) continue;
    const fromMs = tMs[i]!;
    while (i + 1 < count && speedMps[i + 1]! < STOPPED_MPS) i += 1;
    if (tMs[i]! - fromMs >= SHORTEST_STOP_MS) stops.push({ fromMs, toMs: tMs[i]! });
  }
  return stops;
}

function readOdometer({ tMs, lat, lon }: Trace): { timesMs: number[]; readingsM: number[] } {
  const lonScale = metresPerDegreeLon(lat[0] ?? 0);
  const timesMs = [tMs[0] ?? 0];
  const readingsM = [0];
  let from = 0;
  let totalM = 0;
  let dueMs = ODOMETER_STEP_MS;
  for (let i = 1, last = tMs.length - 1; i <= last; i += 1) {
    if (tMs[i]! < dueMs && i < last) continue;
    const eastM = (lon[i]! - lon[from]!) * lonScale;
    const northM = (lat[i]! - lat[from]!) * METRES_PER_DEGREE_LAT;
    totalM += Math.sqrt(eastM * eastM + northM * northM);
    timesMs.push(tMs[i]!);
    readingsM.push(totalM);
    from = i;
    dueMs = tMs[i]! + ODOMETER_STEP_MS;
  }
  return { timesMs, readingsM };
}

// A trace never changes, and is cut many times while its line is dragged or searched for.
const surveys = new WeakMap<Trace, Survey>();

export function surveyOf(trace: Trace): Survey {
  const known = surveys.get(trace);
  if (known) return known;
  const { timesMs, readingsM } = readOdometer(trace);
  const survey: Survey = {
    gaps: findGaps(trace),
    stops: findStops(trace),
    odometerM: (tMs) => readAt(readingsM, placeOf(timesMs, tMs)),
    timeAtMs: (odometerM) => readAt(timesMs, placeOf(readingsM, odometerM)),
  };
  surveys.set(trace, survey);
  return survey;
}
