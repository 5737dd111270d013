import { distancesAlong, evenSteps, placesOf, readAll } from '../../src/domain/traces/columns';

const STEP_M = 2;
const POINTS_PER_BEND = 600;
const APEX_TIGHTENING = 1.3;

/** Where two straights would meet, in metres from the line, and the radius that joins them. */
export type Bend = readonly [x: number, y: number, radiusM: number];

/** A closed path in even steps. Its first and last points are both on the start/finish line. */
export interface Road {
  lengthM: number;
  stepM: number;
  x: Float64Array;
  y: Float64Array;
  radiusM: Float64Array;
  /** The corner, counted from 1, that each point is in or is heading for. */
  corner: Uint8Array;
}

interface Point {
  x: number;
  y: number;
}

function directionBetween(from: Bend, to: Bend): Point {
  const length = Math.hypot(to[0] - from[0], to[1] - from[1]);
  return { x: (to[0] - from[0]) / length, y: (to[1] - from[1]) / length };
}

/** A conic arc that, like a racing line, is tightest at its apex. */
function arcThrough(previous: Bend, bend: Bend, next: Bend): Point[] {
  const [x, y, radiusM] = bend;
  const back = directionBetween(bend, previous);
  const ahead = directionBetween(bend, next);
  const halfAngle = Math.acos(back.x * ahead.x + back.y * ahead.y) / 2;
  const reachM = radiusM / Math.tan(halfAngle);
  const weight = Math.sin(halfAngle) * APEX_TIGHTENING;
  return Array.from(evenSteps(0, 1, 1 / POINTS_PER_BEND), (share) => {
    const entry = (1 - share) ** 2;
    const exit = share ** 2;
    const scale = reachM / (entry + 2 * weight * share * (1 - share) + exit);
    return {
      x: x + (back.x * entry + ahead.x * exit) * scale,
      y: y + (back.y * entry + ahead.y * exit) * scale,
    };
  });
}

function radiiOf(x: Float64Array, y: Float64Array, stepM: number): Float64Array {
  return x.map((_, i) => {
    if (i === 0 || i === x.length - 1) return Infinity;
    const bowM = Math.hypot(x[i - 1]! + x[i + 1]! - 2 * x[i]!, y[i - 1]! + y[i + 1]! - 2 * y[i]!);
    return stepM ** 2 / bowM;
  });
}

/** The line is at 0, 0, which must lie on the straight from the last bend to the first. */
export function buildRoad(bends: readonly Bend[]): Road {
  const line = { x: 0, y: 0, corner: 1 };
  const arcs = bends.flatMap((bend, i) => {
    const arc = arcThrough(bends.at(i - 1)!, bend, bends[(i + 1) % bends.length]!);
    return arc.map(({ x, y }) => ({ x, y, corner: i + 1 }));
  });
  const outline = [line, ...arcs, line];
  const outlineX = outline.map((point) => point.x);
  const outlineY = outline.map((point) => point.y);
  const distancesM = distancesAlong(outlineX, outlineY);
  const lengthM = distancesM[outline.length - 1]!;

  const places = placesOf(distancesM, evenSteps(0, lengthM, STEP_M));
  const stepM = lengthM / (places.length - 1);
  const x = readAll(outlineX, places);
  const y = readAll(outlineY, places);
  const corner = Uint8Array.from(places, (place) => outline[Math.ceil(place)]!.corner);
  return { lengthM, stepM, x, y, radiusM: radiiOf(x, y, stepM), corner };
}
