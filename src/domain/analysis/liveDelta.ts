import type { GeoPoint } from '../geo';
import { courseOf } from './course';
import { createFollower } from './follower';
import type { TracedLap } from './tracedLap';

export interface LiveDelta {
  /** Call each time the car crosses the line. */
  startLap(): void;
  /** Time lost to the best lap by this place, or null off its path. Give it each fix in order. */
  deltaMsAt(position: GeoPoint, elapsedMs: number): number | null;
}

export function createLiveDelta(best: TracedLap): LiveDelta {
  const course = courseOf(best);
  let follow = createFollower(course);
  return {
    startLap() {
      follow = createFollower(course);
    },
    deltaMsAt({ lat, lon }, elapsedMs) {
      const match = follow(course.plane.x(lon), course.plane.y(lat), elapsedMs);
      return match && elapsedMs - match.referenceMs;
    },
  };
}
