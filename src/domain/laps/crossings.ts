import { min } from 'simple-statistics';
import type { Survey } from '../traces/survey';
import type { Beam } from './beam';
import {
  isUnbroken,
  isUsualDistance,
  type MeasuredLap,
  measureLap,
  measureLaps,
  usualDistanceM,
} from './judgeLaps';
import { endMsOf } from './lap';
import type { Pass } from './passes';

const SHORTEST_LAP_MS = 20_000;

function dropTooSoon(timesMs: readonly number[]): number[] {
  const accepted: number[] = [];
  for (const tMs of timesMs) {
    if (tMs - (accepted.at(-1) ?? -Infinity) >= SHORTEST_LAP_MS) accepted.push(tMs);
  }
  return accepted;
}

/** The near misses that cut a lap into pieces of one lap's length each. Empty if none do. */
function splitsOf(lap: MeasuredLap, missesMs: number[], oneLapM: number, survey: Survey): number[] {
  const isOneLap = (fromMs: number, toMs: number): boolean => {
    const { distanceM, hasGap } = measureLap(survey, fromMs, toMs);
    // A gap is measured as a straight line, so a lap that holds one comes out short.
    const isCutShort = hasGap && distanceM > oneLapM / 2 && distanceM < oneLapM;
    return isCutShort || isUsualDistance(distanceM, oneLapM);
  };
  const splitsMs: number[] = [];
  for (const missMs of missesMs.filter((tMs) => tMs > lap.startMs && tMs < endMsOf(lap))) {
    if (isOneLap(splitsMs.at(-1) ?? lap.startMs, missMs)) splitsMs.push(missMs);
  }
  return isOneLap(splitsMs.at(-1) ?? lap.startMs, endMsOf(lap)) ? splitsMs : [];
}

/** When most laps are doubled the median is too, so the shortest lap is tried as well. */
function likelyLapLengthsM(laps: MeasuredLap[], lengthM: number | null): number[] {
  const unbrokenM = laps.filter(isUnbroken).map((lap) => lap.distanceM);
  const shortestM = unbrokenM.length > 0 ? min(unbrokenM) : null;
  return [usualDistanceM(laps, null), lengthM, shortestM].filter((metres) => metres !== null);
}

/** The passes that end a lap: those through the line, and near misses that GPS drift explains. */
export function crossingsAmong(
  passes: readonly Pass[],
  { halfWidthM }: Beam,
  survey: Survey,
  lengthM: number | null,
): number[] {
  const hitsMs = passes.filter((pass) => pass.offCentreM <= halfWidthM).map((pass) => pass.tMs);
  const missesMs = passes.filter((pass) => pass.offCentreM > halfWidthM).map((pass) => pass.tMs);
  const crossingsMs = dropTooSoon(hitsMs);
  if (missesMs.length === 0) return crossingsMs;

  const laps = measureLaps(survey, crossingsMs);
  const lengthsM = likelyLapLengthsM(laps, lengthM);
  const splitsMs = laps.flatMap((lap) => {
    const tries = lengthsM.map((oneLapM) => splitsOf(lap, missesMs, oneLapM, survey));
    return tries.find((splits) => splits.length > 0) ?? [];
  });
  return dropTooSoon([...crossingsMs, ...splitsMs].sort((a, b) => a - b));
}
