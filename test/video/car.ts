import type { Trace } from '../../src/domain/traces/trace';
import { fixesOf } from '../laps/driving';
import type { Mp4Options } from './mp4';

export const TICKS_PER_MS = 10_000;
/** What the car's clock shows at the first frame. */
export const CAR_CLOCK = '2026-05-16T23:45:10';
/** Logged where a trace has no channel of its own: accelerating through a left-hander. */
export const STEADY = { rpm: 5200, gLat: 0.8, gLon: 0.25 };

export interface CarVideoOptions extends Mp4Options {
  lapMarksMs?: number[];
  isLockedAt?: (tMs: number) => boolean;
}

/** A trace's fixes, with the other channels that a car logs. */
export function carFixesOf(trace: Trace, { isLockedAt = () => true }: CarVideoOptions) {
  return fixesOf(trace).map((fix, at) => ({
    ...fix,
    rpm: trace.rpm?.[at] ?? STEADY.rpm,
    gLat: trace.gLat?.[at] ?? STEADY.gLat,
    gLon: trace.gLon?.[at] ?? STEADY.gLon,
    isLocked: isLockedAt(fix.tMs),
  }));
}

export type CarFix = ReturnType<typeof carFixesOf>[number];
