import { METRES_PER_DEGREE_LAT, metresPerDegreeLon } from '../geo';
import { placeOf, readAt } from './columns';
import type { Trace } from './trace';

/** Fixes further apart than this have a GPS gap between them. */
export const LONGEST_STEP_MS = 5000;
/** A parked car's GPS wanders, but more slowly than this. */
export const STOPPED_MPS = 1;
const SHORTEST_STOP_MS = 5000;
/** Measured in shorter steps, a receiver's shake would count as distance. */
const ODOMETER_STEP_MS = 500;
/** Weak GPS jumps by less. A car that gets this much further than its speed allows has lost time. */
const LEAP_M = 60;

export interface Interval {
  fromMs: number;
  toMs: number;
}

/** What is true of a trace wherever its start/finish line lies. */
export interface Survey {
  gaps: Interval[];
  /** Where driving is missing though the clock shows no gap, as when it was set back. */
  leaps: Interval[];
  stops: Interval[];
  /** The distance driven by a time. */
  odometerM(tMs: number): number;
  /** The time by which a distance was driven. */
  timeAtMs(odometerM: number): number;
  /** Where among the fixes a distance was driven, as an index with a fraction. */
  placeAt(odometerM: number): number;
  totalM: number;
}

/** The first fix, the first after each odometer step, and the last. Only these need a visit. */
function findMarks({ tMs }: Trace): number[] {
  const last = tMs.length - 1;
  const marks = last < 0 ? [] : [0];
  let stride = 1;
  for (let from = 0; from < last; from += stride) {
    const dueMs = tMs[from]! + ODOMETER_STEP_MS;
    // The last stride is nearly always right again.
    let next = Math.min(last, from + stride);
    while (tMs[next - 1]! >= dueMs) next -= 1;
    while (tMs[next]! < dueMs && next < last) next += 1;
    marks.push(next);
    stride = next - from;
  }
  return marks;
}

function findGaps({ tMs }: Trace, marks: readonly number[]): Interval[] {
  return marks
    .filter((i) => i > 0 && tMs[i]! - tMs[i - 1]! > LONGEST_STEP_MS)
    .map((i) => ({ fromMs: tMs[i - 1]!, toMs: tMs[i]! }));
}

function findStops({ tMs, speedMps }: Trace, marks: readonly number[]): Interval[] {
  const stops: Interval[] = [];
  let last = -1;
  for (const mark of marks) {
    if (mark <= last || speedMps[mark]! >= STOPPED_MPS) continue;
    let first = mark;
    while (first > 0 && speedMps[first - 1]! < STOPPED_MPS) first -= 1;
    last = mark;
    while (last + 1 < tMs.length && speedMps[last + 1]! < STOPPED_MPS) last += 1;
    const stop = { fromMs: tMs[first]!, toMs: tMs[last]! };
    if (stop.toMs - stop.fromMs >= SHORTEST_STOP_MS) stops.push(stop);
  }
  return stops;
}

function readOdometerM({ lat, lon }: Trace, marks: readonly number[]): number[] {
  const lonScale = metresPerDegreeLon(lat[0] ?? 0);
  let from = 0;
  let totalM = 0;
  return marks.map((to) => {
    const eastM = (lon[to]! - lon[from]!) * lonScale;
    const northM = (lat[to]! - lat[from]!) * METRES_PER_DEGREE_LAT;
    totalM += Math.sqrt(eastM * eastM + northM * northM);
    from = to;
    return totalM;
  });
}

function findLeaps(
  { tMs, speedMps }: Trace,
  marks: readonly number[],
  readingsM: readonly number[],
): Interval[] {
  const leaps: Interval[] = [];
  for (let i = 1; i < marks.length; i += 1) {
    const from = marks[i - 1]!;
    const to = marks[i]!;
    const drivenM = (Math.max(speedMps[from]!, speedMps[to]!) * (tMs[to]! - tMs[from]!)) / 1000;
    if (readingsM[i]! - readingsM[i - 1]! > drivenM + LEAP_M) {
      leaps.push({ fromMs: tMs[from]!, toMs: tMs[to]! });
    }
  }
  return leaps;
}

// A trace never changes, and is cut many times while its line is dragged or searched for.
const surveys = new WeakMap<Trace, Survey>();

export function surveyOf(trace: Trace): Survey {
  const known = surveys.get(trace);
  if (known) return known;
  const marks = findMarks(trace);
  const timesMs = marks.map((i) => trace.tMs[i]!);
  const readingsM = readOdometerM(trace, marks);
  const survey: Survey = {
    gaps: findGaps(trace, marks),
    leaps: findLeaps(trace, marks, readingsM),
    stops: findStops(trace, marks),
    odometerM: (tMs) => readAt(readingsM, placeOf(timesMs, tMs)),
    timeAtMs: (odometerM) => readAt(timesMs, placeOf(readingsM, odometerM)),
    placeAt: (odometerM) => readAt(marks, placeOf(readingsM, odometerM)),
    totalM: readingsM.at(-1) ?? 0,
  };
  surveys.set(trace, survey);
  return survey;
}
