import { min, sum } from 'simple-statistics';
import { courseOf, referenceMsAt } from './course';
import { matchLap } from './matchLap';
import type { TracedLap } from './tracedLap';

/** Whole milliseconds that add up to the lap time. */
export type SectorTimesMs = [number, number, number];

/**
 * Each lap's time through the thirds of the reference lap's distance. Null for a lap that starts
 * or ends away from the reference's line.
 */
export function sectorTimesMs(
  reference: TracedLap,
  laps: readonly TracedLap[],
): (SectorTimesMs | null)[] {
  const course = courseOf(reference);
  const thirdMs = (third: number): number => referenceMsAt(course, (course.lengthM * third) / 3);
  const boundariesMs = Float64Array.of(0, thirdMs(1), thirdMs(2), course.timeMs);

  return laps.map((lap) => {
    const { isMatched, deltaMs } = matchLap(course, lap, boundariesMs);
    if (!isMatched) return null;
    const firstMs = Math.round(boundariesMs[1]! + deltaMs[1]!);
    const secondMs = Math.round(boundariesMs[2]! + deltaMs[2]!);
    return [firstMs, secondMs - firstMs, lap.timeMs - secondMs];
  });
}

/** The best time in each sector, added up. Give it valid laps only: a short cut wins its sector. */
export function optimalLapMs(laps: readonly (SectorTimesMs | null)[]): number | null {
  const timed = laps.filter((sectors) => sectors !== null);
  if (timed.length === 0) return null;
  return sum(([0, 1, 2] as const).map((sector) => min(timed.map((sectors) => sectors[sector]))));
}
