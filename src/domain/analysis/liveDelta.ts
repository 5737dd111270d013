import type { GeoPoint } from '../geo';
import { courseOf } from './course';
import { createFollower } from './follower';
import type { TracedLap } from './tracedLap';

/** Time lost to the best lap by this place, or null off its path. Give it one lap's fixes in order. */
export type LiveDelta = (position: GeoPoint, elapsedMs: number) => number | null;

export function createLiveDelta(best: TracedLap): LiveDelta {
  const course = courseOf(best);
  const follow = createFollower(course);
  return ({ lat, lon }, elapsedMs) => {
    const match = follow(course.plane.x(lon), course.plane.y(lat), elapsedMs);
    return match && elapsedMs - match.referenceMs;
  };
}
