import { LONGEST_STEP_MS } from '../traces/survey';
import { type Course, referenceMsAt } from './course';

/** Further than this from the course, the car is taken to be somewhere else. */
export const OFF_COURSE_M = 50;
/** How far progress along the course may differ from the distance that the car moved. */
const SLACK = { share: 0.5, metres: 0.5 };
const HEADING_REACH_POINTS = 2;
const SEARCH_STRIDE_POINTS = 5;
const TOP_SPEED_MPS = 100;

/** The point of the course that a position is beside. */
export interface Match {
  distanceM: number;
  /** When the reference lap was there. */
  referenceMs: number;
  /** How far the position is from that point. */
  offM: number;
  /** The part of that which is to the left of the course. */
  leftM: number;
  /** The course's direction there, as a unit vector. */
  headingX: number;
  headingY: number;
}

/** Takes a lap's positions in order. Null while the car is off the course. */
type Follower = (x: number, y: number, elapsedMs: number) => Match | null;

/** Slides along the course from a guess, by at most `slackM`, until level with the position. */
function matchNear(course: Course, x: number, y: number, guessM: number, slackM: number): Match {
  const { stepM, elapsedMs } = course;
  const last = elapsedMs.length - 1;
  const point = Math.min(last, Math.max(0, Math.round(guessM / stepM)));
  const behind = Math.max(0, point - HEADING_REACH_POINTS);
  const ahead = Math.min(last, point + HEADING_REACH_POINTS);
  const headingX = (course.x[ahead]! - course.x[behind]!) / ((ahead - behind) * stepM);
  const headingY = (course.y[ahead]! - course.y[behind]!) / ((ahead - behind) * stepM);

  const dx = x - course.x[point]!;
  const dy = y - course.y[point]!;
  const levelM = point * stepM + dx * headingX + dy * headingY;
  const distanceM = Math.min(guessM + slackM, Math.max(guessM - slackM, levelM));
  const leftM = dy * headingX - dx * headingY;
  return {
    distanceM,
    referenceMs: referenceMsAt(course, distanceM),
    offM: Math.hypot(leftM, levelM - distanceM),
    leftM,
    headingX,
    headingY,
  };
}

interface Move {
  x: number;
  y: number;
  dx: number;
  dy: number;
}

/** The nearest point within reach of `aroundM` where the course runs the way the car is moving. */
function search(course: Course, move: Move, aroundM: number, reachM: number): Match | null {
  const { x, y, stepM } = course;
  const first = Math.max(0, Math.floor((aroundM - reachM) / stepM));
  const last = Math.min(x.length - 2, (aroundM + reachM) / stepM);
  let nearest: number | null = null;
  let nearestM = OFF_COURSE_M;
  for (let i = first; i <= last; i += SEARCH_STRIDE_POINTS) {
    const offM = Math.hypot(move.x - x[i]!, move.y - y[i]!);
    if (offM >= nearestM) continue;
    if ((x[i + 1]! - x[i]!) * move.dx + (y[i + 1]! - y[i]!) * move.dy < 0) continue;
    nearest = i;
    nearestM = offM;
  }
  return nearest === null ? null : matchNear(course, move.x, move.y, nearest * stepM, OFF_COURSE_M);
}

/**
 * Follows one lap along a course. Each position is looked for only where the one before it leads,
 * so the other side of a hairpin, a crossover or a neighbouring straight can't capture it, and the
 * work for each is constant. The course is searched only after the car has been lost.
 */
export function createFollower(course: Course): Follower {
  let previous: { x: number; y: number; match: Match | null } | null = null;
  let lastSeen = { distanceM: 0, elapsedMs: 0 };

  function carryOn(from: Match, { x, y, dx, dy }: Move): Match | null {
    const movedM = Math.hypot(dx, dy);
    const slackM = movedM * SLACK.share + SLACK.metres;
    const match = matchNear(course, x, y, from.distanceM + movedM, slackM);
    return match.offM <= OFF_COURSE_M ? match : null;
  }

  return (x, y, elapsedMs) => {
    const move = { x, y, dx: x - (previous?.x ?? x), dy: y - (previous?.y ?? y) };
    const unseenMs = elapsedMs - lastSeen.elapsedMs;
    const from = unseenMs <= LONGEST_STEP_MS ? previous?.match : null;
    const reachM = OFF_COURSE_M + (TOP_SPEED_MPS * unseenMs) / 1000;
    const match = (from && carryOn(from, move)) ?? search(course, move, lastSeen.distanceM, reachM);
    previous = { x, y, match };
    if (match) lastSeen = { distanceM: match.distanceM, elapsedMs };
    return match;
  };
}
