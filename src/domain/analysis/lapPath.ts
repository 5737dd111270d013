import { endMsOf } from '../laps/lap';
import { evenSteps, placesOf } from '../traces/columns';
import { LONGEST_STEP_MS } from '../traces/survey';
import type { TracedLap } from './tracedLap';

/** Where the car was at even times through a lap, on its session's clock. GPS gaps are left out. */
export interface LapPath {
  tMs: number[];
  lat: number[];
  lon: number[];
}

/** False across a GPS gap, and beyond either end of the trace. */
function isStep(tMs: Float64Array, from: number): boolean {
  return from >= 0 && from + 1 < tMs.length && tMs[from + 1]! - tMs[from]! <= LONGEST_STEP_MS;
}

/** A Catmull-Rom curve. Straight steps at 1 Hz would cut every corner by a metre or more. */
function curveAt(column: Float64Array, tMs: Float64Array, place: number): number {
  const from = place | 0;
  const share = place - from;
  if (share === 0) return column[from]!;
  const to = from + 1;
  const before = isStep(tMs, from - 1) ? from - 1 : from;
  const after = isStep(tMs, to) ? to + 1 : to;
  const stepMs = tMs[to]! - tMs[from]!;
  const change = column[to]! - column[from]!;
  const leaving = ((column[to]! - column[before]!) * stepMs) / (tMs[to]! - tMs[before]!);
  const arriving = ((column[after]! - column[from]!) * stepMs) / (tMs[after]! - tMs[from]!);
  const bow = (1 - share) * (leaving - change) - share * (arriving - change);
  return column[from]! + share * change + share * (1 - share) * bow;
}

export function pathOf(lap: TracedLap, stepMs: number): LapPath {
  const { tMs, lat, lon } = lap.trace;
  const timesMs = evenSteps(lap.startMs, endMsOf(lap), stepMs);
  const path: LapPath = { tMs: [], lat: [], lon: [] };
  placesOf(tMs, timesMs).forEach((place, i) => {
    const isEnd = i === 0 || i === timesMs.length - 1;
    if (!isEnd && !isStep(tMs, place | 0)) return;
    path.tMs.push(timesMs[i]!);
    path.lat.push(curveAt(lat, tMs, place));
    path.lon.push(curveAt(lon, tMs, place));
  });
  return path;
}
