import { endMsOf, type LapSpan } from '../laps/lap';
import { indexAtOrBefore } from '../traces/columns';
import type { Trace } from '../traces/trace';

/** Working out G at a lap's ends takes the fixes just outside it. */
const MARGIN_MS = 2000;

/** A lap together with its session's trace. */
export interface TracedLap extends LapSpan {
  trace: Trace;
  /** The session's rate. Some files fill in rows between fixes, so the trace can overstate it. */
  rateHz?: number | null;
}

/** The fixes of one lap, still on the session's clock. */
export function fixesAround(lap: TracedLap): Trace {
  const { tMs, lat, lon, speedMps, rpm, gLat, gLon } = lap.trace;
  const from = indexAtOrBefore(tMs, lap.startMs - MARGIN_MS);
  const to = indexAtOrBefore(tMs, endMsOf(lap) + MARGIN_MS) + 2;
  return {
    tMs: tMs.subarray(from, to),
    lat: lat.subarray(from, to),
    lon: lon.subarray(from, to),
    speedMps: speedMps.subarray(from, to),
    rpm: rpm && rpm.subarray(from, to),
    gLat: gLat && gLat.subarray(from, to),
    gLon: gLon && gLon.subarray(from, to),
  };
}
