import { placeOf, readAt } from '../traces/columns';
import { compareLaps, type Comparison } from './compareLaps';
import { type Corner, findCorners } from './corners';
import { type Course, courseOf } from './course';
import { matchLap } from './matchLap';
import type { TracedLap } from './tracedLap';

/** A layout's sectors and corners, taken from one lap so that every other lap shares them. */
export interface TrackGuide {
  course: Course;
  corners: Corner[];
}

export function trackGuideOf(lap: TracedLap): TrackGuide {
  return { course: courseOf(lap), corners: findCorners(compareLaps([lap])) };
}

/** The guide's corners on a comparison's axis. None if its reference has another start line. */
export function placeCorners(
  { course, corners }: TrackGuide,
  reference: TracedLap,
  { laps, stepM }: Comparison,
): Corner[] {
  const { isMatched, deltaMs } = matchLap(course, reference, course.elapsedMs);
  if (!isMatched) return [];

  const onAxisM = (guideM: number): number => {
    const place = Math.min(guideM / course.stepM, deltaMs.length - 1);
    const elapsedMs = readAt(course.elapsedMs, place) + readAt(deltaMs, place);
    return placeOf(laps[0]!.elapsedMs, elapsedMs) * stepM;
  };
  return corners.map((corner) => ({
    number: corner.number,
    startM: onAxisM(corner.startM),
    apexM: onAxisM(corner.apexM),
    exitM: onAxisM(corner.exitM),
    endM: onAxisM(corner.endM),
  }));
}
