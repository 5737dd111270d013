import { indexAtOrBefore, placeOf, readAt } from '../../src/domain/traces/columns';
import type { Circuit } from './circuits';
import { easeOff, type LapPlan, planLap } from './lapPlan';
import { seededRandom } from './random';

const PIT_EXIT_M = 80;
const OUT_LAP_COMMITMENT = 0.65;
const IDLE_RPM = 900;
const SHIFT_RPM = 7200;
const GEAR_TOP_SPEEDS_MPS = [15, 25, 35, 45, 56, 72];
/** A receiver's error mostly wanders slowly, with a little shake on top. */
const GPS_WAVES = [
  { periodMs: 310_000, share: 1.1 },
  { periodMs: 71_000, share: 0.8 },
  { periodMs: 17_000, share: 0.25 },
  { periodMs: 3_700, share: 0.03 },
];

/** Time thrown away in one corner. Laps and corners count from 1. */
export interface Mistake {
  lap: number;
  corner: number;
  lossMs: number;
}

export interface CarOptions {
  circuit: Circuit;
  seed?: number;
  /** 1 is on the limit; 0.9 laps about a tenth slower. */
  pace?: number;
  /** The most grip that is left unused in a corner by chance. With 0, laps are identical. */
  variation?: number;
  mistakes?: readonly Mistake[];
}

interface SimulatedFix {
  tMs: number;
  lat: number;
  lon: number;
  speedMps: number;
  rpm: number;
}

/** A car that leaves the pits at time 0 and laps for ever. */
interface SimulatedCar {
  /** `noiseM` is the typical error of the position. */
  fixAt(tMs: number, noiseM?: number): SimulatedFix;
  /** The true time at which a lap ends. Lap 0 is the out-lap. */
  crossingMs(lap: number): number;
}

function rpmAt(speedMps: number): number {
  const gearTopMps = GEAR_TOP_SPEEDS_MPS.find((topMps) => speedMps <= topMps) ?? speedMps;
  return Math.max(IDLE_RPM, Math.round((SHIFT_RPM * speedMps) / gearTopMps));
}

/** An error along one axis, about 1 in size, that depends only on the time. */
function createGpsError(random: () => number): (tMs: number) => number {
  const waves = GPS_WAVES.map((wave) => ({ ...wave, phase: random() }));
  return (tMs) =>
    waves.reduce(
      (sum, wave) => sum + wave.share * Math.sin(2 * Math.PI * (tMs / wave.periodMs + wave.phase)),
      0,
    );
}

export function createCar(options: CarOptions): SimulatedCar {
  const { circuit, seed = 1, pace = 1, variation = 0.12, mistakes = [] } = options;
  const { road, plane } = circuit;
  const random = seededRandom(seed);
  const [errorEast, errorNorth] = [createGpsError(random), createGpsError(random)];
  const plans: LapPlan[] = [];
  const startsMs = [0];

  function planNextLap(): void {
    const previous = plans.at(-1);
    const start = previous
      ? { point: 0, speedMps: previous.speedMps[road.x.length - 1]! }
      : { point: Math.round(PIT_EXIT_M / road.stepM), speedMps: 0 };
    // Lap time goes roughly with the cube root of the grip used.
    const usual = pace ** 3 * (previous ? 1 : OUT_LAP_COMMITMENT);
    let commitments = Array.from(
      { length: circuit.cornerCount },
      () => usual * (1 - variation * random()),
    );
    for (const mistake of mistakes) {
      if (mistake.lap === plans.length) commitments = easeOff(road, start, commitments, mistake);
    }
    const plan = planLap(road, start, commitments);
    plans.push(plan);
    startsMs.push(startsMs.at(-1)! + plan.timeMs);
  }

  return {
    fixAt(tMs, noiseM = 0) {
      while (startsMs.at(-1)! <= Math.max(0, tMs)) planNextLap();
      const lap = indexAtOrBefore(startsMs, tMs);
      const plan = plans[lap]!;
      const place = placeOf(plan.elapsedMs, Math.max(0, tMs - startsMs[lap]!));
      const speedMps = readAt(plan.speedMps, place);
      const { lat, lon } = plane.toGeo(
        readAt(road.x, place) + noiseM * errorEast(tMs),
        readAt(road.y, place) + noiseM * errorNorth(tMs),
      );
      return { tMs, lat, lon, speedMps, rpm: rpmAt(speedMps) };
    },
    crossingMs(lap) {
      while (plans.length <= lap) planNextLap();
      return startsMs[lap + 1]!;
    },
  };
}
