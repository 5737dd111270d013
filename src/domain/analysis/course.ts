import { type LocalPlane, planeAround } from '../geo';
import { distancesAlong, evenSteps, placesOf, readAll } from '../traces/columns';
import { positionAt } from '../traces/measures';
import { pathOf } from './lapPath';
import type { TracedLap } from './tracedLap';

/** Fine enough that straight steps stay within a few centimetres of the car's path. */
export const SMOOTH_STEP_MS = 200;
const STEP_M = 2;

/** A reference lap's path in even steps: the ruler that other laps are measured against. */
export interface Course {
  plane: LocalPlane;
  lengthM: number;
  stepM: number;
  timeMs: number;
  x: Float64Array;
  y: Float64Array;
  /** The reference lap's time at each point. */
  elapsedMs: Float64Array;
}

export function courseOf(reference: TracedLap): Course {
  const plane = planeAround(positionAt(reference.trace, reference.startMs));
  const path = pathOf(reference, SMOOTH_STEP_MS);
  const x = path.lon.map(plane.x);
  const y = path.lat.map(plane.y);
  const distancesM = distancesAlong(x, y);
  const lengthM = distancesM[distancesM.length - 1]!;
  const places = placesOf(distancesM, evenSteps(0, lengthM, STEP_M));
  // A lap that starts at a standstill is at 0 m for a while; the course starts when the lap does.
  places[0] = 0;
  return {
    plane,
    lengthM,
    stepM: lengthM / (places.length - 1),
    timeMs: reference.timeMs,
    x: readAll(x, places),
    y: readAll(y, places),
    elapsedMs: readAll(path.tMs, places).map((tMs) => tMs - reference.startMs),
  };
}

/** The reference lap's time at a distance. It carries on at the same speed beyond either end. */
export function referenceMsAt({ elapsedMs, stepM }: Course, distanceM: number): number {
  const place = distanceM / stepM;
  const from = Math.min(elapsedMs.length - 2, Math.max(0, Math.floor(place)));
  return elapsedMs[from]! + (elapsedMs[from + 1]! - elapsedMs[from]!) * (place - from);
}
