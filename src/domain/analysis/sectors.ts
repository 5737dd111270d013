import { min, sum } from 'simple-statistics';
import { type Course, referenceMsAt } from './course';
import { matchLap } from './matchLap';
import type { TracedLap } from './tracedLap';

/** Whole milliseconds that add up to the lap time. */
export type SectorTimesMs = [number, number, number];

export interface OptimalLap {
  timeMs: number;
  sectorsMs: SectorTimesMs;
}

/** A lap's time through each third of a course. Null if it starts or ends away from its line. */
export function sectorTimesMs(course: Course, lap: TracedLap): SectorTimesMs | null {
  const thirdMs = (third: number): number => referenceMsAt(course, (course.lengthM * third) / 3);
  const boundariesMs = Float64Array.of(0, thirdMs(1), thirdMs(2), course.timeMs);
  const { isMatched, deltaMs } = matchLap(course, lap, boundariesMs);
  if (!isMatched) return null;
  const firstMs = Math.round(boundariesMs[1]! + deltaMs[1]!);
  const secondMs = Math.round(boundariesMs[2]! + deltaMs[2]!);
  return [firstMs, secondMs - firstMs, lap.timeMs - secondMs];
}

/** The best time in each sector. Give it valid laps only: a short cut wins its sector. */
export function optimalLapOf(laps: readonly (SectorTimesMs | null)[]): OptimalLap | null {
  const timed = laps.filter((sectors) => sectors !== null);
  if (timed.length === 0) return null;
  const bestMs = (sector: 0 | 1 | 2): number => min(timed.map((sectors) => sectors[sector]));
  const sectorsMs: SectorTimesMs = [bestMs(0), bestMs(1), bestMs(2)];
  return { timeMs: sum(sectorsMs), sectorsMs };
}

/** `38.204` */
export function formatSectorTime(timeMs: number): string {
  return (timeMs / 1000).toFixed(3);
}
