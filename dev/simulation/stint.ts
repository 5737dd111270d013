import type { Trace } from '../../src/domain/traces/trace';
import { type CarOptions, createCar } from './car';

const RUN_OUT_MS = 5000;

export interface StintOptions extends CarOptions {
  /** Timed laps, after the out-lap. */
  laps: number;
  rateHz: number;
  noiseM?: number;
}

interface Stint {
  trace: Trace;
  /** The true time of each timed lap. */
  lapTimesMs: number[];
}

/** An out-lap, the timed laps, and a few seconds past the line. */
export function simulateStint({ laps, rateHz, noiseM, ...carOptions }: StintOptions): Stint {
  const car = createCar(carOptions);
  const length = Math.ceil(((car.crossingMs(laps) + RUN_OUT_MS) * rateHz) / 1000);
  const fixes = Array.from({ length }, (_, i) => car.fixAt((i * 1000) / rateHz, noiseM));
  return {
    trace: {
      tMs: Float64Array.from(fixes, (fix) => fix.tMs),
      lat: Float64Array.from(fixes, (fix) => fix.lat),
      lon: Float64Array.from(fixes, (fix) => fix.lon),
      speedMps: Float32Array.from(fixes, (fix) => fix.speedMps),
      rpm: Float32Array.from(fixes, (fix) => fix.rpm),
      gLat: null,
      gLon: null,
    },
    lapTimesMs: Array.from({ length: laps }, (_, i) => car.crossingMs(i + 1) - car.crossingMs(i)),
  };
}
