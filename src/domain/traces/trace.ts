/** One session's GPS fixes, a column a channel. Every column has one value for each fix. */
export interface Trace {
  /** Time since the first fix: starts at 0 and always rises. */
  tMs: Float64Array;
  lat: Float64Array;
  lon: Float64Array;
  speedMps: Float32Array;
  rpm: Float32Array | null;
  /** Left is positive. Null unless the source has a channel aligned with the car. */
  gLat: Float32Array | null;
  /** Accelerating is positive. Null unless the source has a channel aligned with the car. */
  gLon: Float32Array | null;
}

export function durationMsOf(trace: Trace): number {
  return trace.tMs[trace.tMs.length - 1] ?? 0;
}
