import { median, rootMeanSquare } from 'simple-statistics';
import { placesOf, readAll } from '../traces/columns';
import type { Course } from './course';
import { createFollower, type Match, OFF_COURSE_M } from './follower';
import { type LapPath, pathOf } from './lapPath';
import type { TracedLap } from './tracedLap';

/** The gap between two laps changes slowly, so it needs measuring only this often. */
const MATCH_STEP_MS = 500;
/** A stretch this many times further aside than usual, such as the pit lane, is not drift. */
const DETOUR_FACTOR = 4;
const NO_DRIFT: Drift = { x: 0, y: 0 };

interface Drift {
  x: number;
  y: number;
}

/** A lap at the places where the reference lap was at some given times. */
export interface MatchedLap {
  isMatched: boolean;
  scatterM: number;
  /** When the car was at each place, on its session's clock. */
  traceMs: Float64Array;
  /** Time lost to the reference by each place: from 0 to exactly the difference in lap time. */
  deltaMs: Float64Array;
}

/** The lap's lag behind the reference, at the reference's times, wherever the car made progress. */
interface Lag extends Pick<MatchedLap, 'isMatched' | 'scatterM'> {
  atMs: number[];
  lagMs: number[];
}

function followPath(course: Course, { tMs, lat, lon }: LapPath, drift: Drift): (Match | null)[] {
  const follow = createFollower(course);
  const { x, y } = course.plane;
  return tMs.map((ms, i) => follow(x(lon[i]!) - drift.x, y(lat[i]!) - drift.y, ms - tMs[0]!));
}

/** The shift of the whole lap that best explains, by least squares, how far aside it runs. */
function driftOf(matches: readonly (Match | null)[]): Drift {
  const found = matches.filter((match) => match !== null);
  if (found.length === 0) return NO_DRIFT;
  const furthestM = DETOUR_FACTOR * median(found.map((match) => match.offM));

  // Starting from 1 gives no drift along a dead straight path, where any amount would fit.
  let [xx, yy, xy, towardsX, towardsY] = [1, 1, 0, 0, 0];
  for (const match of found) {
    if (match.offM > furthestM) continue;
    const leftX = -match.headingY;
    const leftY = match.headingX;
    xx += leftX * leftX;
    yy += leftY * leftY;
    xy += leftX * leftY;
    towardsX += leftX * match.leftM;
    towardsY += leftY * match.leftM;
  }
  const determinant = xx * yy - xy * xy;
  return {
    x: (towardsX * yy - towardsY * xy) / determinant,
    y: (towardsY * xx - towardsX * xy) / determinant,
  };
}

function isNear(match: Match | null | undefined, distanceM: number): boolean {
  return !!match && Math.abs(match.distanceM - distanceM) <= OFF_COURSE_M;
}

function measureLag(course: Course, lap: TracedLap): Lag {
  const path = pathOf(lap, MATCH_STEP_MS);
  const matches = followPath(course, path, driftOf(followPath(course, path, NO_DRIFT)));
  const startsOnLine = isNear(matches[0], 0);
  const endsOnLine = isNear(matches.at(-1), course.lengthM);

  const referenceMs = matches.map((match) => match?.referenceMs);
  if (!startsOnLine) referenceMs[0] = 0;
  if (!endsOnLine) referenceMs[matches.length - 1] = course.timeMs;
  const finishMs = referenceMs.at(-1)!;

  const atMs: number[] = [];
  const lagMs: number[] = [];
  referenceMs.forEach((ms, i) => {
    if (ms === undefined || ms > finishMs || ms <= (atMs.at(-1) ?? -Infinity)) return;
    atMs.push(ms);
    lagMs.push(path.tMs[i]! - lap.startMs - ms);
  });
  const scatterM = rootMeanSquare(matches.map((match) => match?.leftM ?? 0));
  return { isMatched: startsOnLine && endsOnLine, scatterM, atMs, lagMs };
}

/** `referenceMs` must rise from 0 to the reference's lap time. */
export function matchLap(course: Course, lap: TracedLap, referenceMs: Float64Array): MatchedLap {
  const { isMatched, scatterM, atMs, lagMs } = measureLag(course, lap);
  const lagsMs = readAll(lagMs, placesOf(atMs, referenceMs));
  const traceMs = lagsMs.map((ms, i) => lap.startMs + referenceMs[i]! + ms);
  const last = traceMs.length - 1;

  // Drift moves the line's two crossings a little, so stretch the lap to its measured time.
  const stretch = lap.timeMs / (traceMs[last]! - traceMs[0]!);
  const deltaMs = traceMs.map((ms, i) => (ms - traceMs[0]!) * stretch - referenceMs[i]!);
  deltaMs[last] = lap.timeMs - course.timeMs;
  return { isMatched, scatterM, traceMs, deltaMs };
}
