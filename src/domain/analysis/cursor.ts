import { type Column, placeOf, readAt } from '../traces/columns';

// A cursor is a share of the lap's distance, from 0 to 1. These run on the UI thread too.

/** The value of one of an aligned lap's columns under the cursor. */
export function valueAt(column: Column, share: number): number {
  'worklet';
  return readAt(column, Math.min(1, Math.max(0, share)) * (column.length - 1));
}

/** Where the cursor is at a time into the lap, such as that of a playing video. */
export function shareAtElapsed(elapsedMs: Column, ms: number): number {
  'worklet';
  return placeOf(elapsedMs, ms) / (elapsedMs.length - 1);
}
