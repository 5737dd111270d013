import { type Column, indexAtOrBefore, indexOfHighest, indexOfLowest } from './columns';
import type { Trace } from './trace';

/**
 * At most `maxPoints` indexes to draw, in order: the two ends, and the lowest and highest value of
 * each stretch between them, so that no peak is lost.
 */
export function peakIndexes(values: Column, maxPoints: number): number[] {
  if (values.length <= maxPoints) return Array.from(values, (_, i) => i);
  const inner = values.length - 2;
  const stretches = Math.floor((maxPoints - 2) / 2);
  const kept = [0];
  for (let stretch = 0; stretch < stretches; stretch += 1) {
    const first = Math.round((stretch * inner) / stretches) + 1;
    const last = Math.round(((stretch + 1) * inner) / stretches);
    const lowest = indexOfLowest(values, first, last);
    const highest = indexOfHighest(values, first, last);
    kept.push(Math.min(lowest, highest));
    if (lowest !== highest) kept.push(Math.max(lowest, highest));
  }
  return [...kept, values.length - 1];
}

/** A trace's path and speed with about one fix every `stepMs`. It gains no gap. */
export function thinTrace({ tMs, lat, lon, speedMps }: Trace, stepMs: number): Trace {
  const kept: number[] = [];
  for (let i = 0; i < tMs.length; i = Math.max(i + 1, indexAtOrBefore(tMs, tMs[i]! + stepMs))) {
    kept.push(i);
  }
  return {
    tMs: Float64Array.from(kept, (i) => tMs[i]!),
    lat: Float64Array.from(kept, (i) => lat[i]!),
    lon: Float64Array.from(kept, (i) => lon[i]!),
    speedMps: Float32Array.from(kept, (i) => speedMps[i]!),
    rpm: null,
    gLat: null,
    gLon: null,
  };
}
