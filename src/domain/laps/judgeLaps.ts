import { median } from 'simple-statistics';
import type { InvalidReason } from '../rows';
import type { Interval, Survey } from '../traces/survey';
import type { CutLap, LapSpan } from './lap';

const DISTANCE_TOLERANCE = 0.1;
const LAPS_FOR_USUAL = 3;
const TOO_SLOW_FACTOR = 3;

export interface MeasuredLap extends LapSpan {
  distanceM: number;
  hasGap: boolean;
  hasLeap: boolean;
  hasStop: boolean;
}

export function measureLap(survey: Survey, fromMs: number, toMs: number): MeasuredLap {
  const isInLap = (interval: Interval): boolean => interval.toMs > fromMs && interval.fromMs < toMs;
  return {
    startMs: Math.round(fromMs),
    timeMs: Math.round(toMs - fromMs),
    distanceM: survey.odometerM(toMs) - survey.odometerM(fromMs),
    hasGap: survey.gaps.some(isInLap),
    hasLeap: survey.leaps.some(isInLap),
    hasStop: survey.stops.some(isInLap),
  };
}

export function measureLaps(survey: Survey, crossingsMs: readonly number[]): MeasuredLap[] {
  return crossingsMs.slice(1).map((toMs, i) => measureLap(survey, crossingsMs[i]!, toMs));
}

export function isUsualDistance(distanceM: number, usualM: number): boolean {
  return Math.abs(distanceM - usualM) <= usualM * DISTANCE_TOLERANCE;
}

export function isUnbroken(lap: MeasuredLap): boolean {
  return !lap.hasGap && !lap.hasStop;
}

function medianDistanceM(laps: readonly { distanceM: number }[]): number | null {
  return laps.length < LAPS_FOR_USUAL ? null : median(laps.map((lap) => lap.distanceM));
}

/** The median of three or more laps without stops or gaps, else the layout's known length. */
export function usualDistanceM(
  laps: readonly MeasuredLap[],
  lengthM: number | null,
): number | null {
  return medianDistanceM(laps.filter(isUnbroken)) ?? lengthM;
}

/** The length for a layout to remember, or null when too few laps are valid to tell. */
export function learnLengthM(laps: readonly CutLap[]): number | null {
  const lengthM = medianDistanceM(laps.filter((lap) => lap.invalidReason === null));
  return lengthM === null ? null : Math.round(lengthM);
}

/** Numbers a session's timed laps from 1, and gives each the first reason to distrust it. */
export function judgeLaps(laps: readonly MeasuredLap[], lengthM: number | null): CutLap[] {
  if (laps.length === 0) return [];
  const usualM = usualDistanceM(laps, lengthM);
  const medianMs = median(laps.map((lap) => lap.timeMs));

  function reasonAgainst(lap: MeasuredLap): InvalidReason | null {
    if (lap.hasGap) return 'gpsGap';
    if (lap.hasStop) return 'stop';
    if (usualM !== null && !isUsualDistance(lap.distanceM, usualM)) return 'distance';
    if (lap.hasLeap) return 'gpsGap';
    if (lap.timeMs > TOO_SLOW_FACTOR * medianMs) return 'tooSlow';
    return null;
  }

  return laps.map((lap, i) => ({
    number: i + 1,
    startMs: lap.startMs,
    timeMs: lap.timeMs,
    distanceM: lap.distanceM,
    invalidReason: reasonAgainst(lap),
  }));
}
