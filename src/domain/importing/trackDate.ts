import { millisecondsInHour } from 'date-fns/constants';
import { calendarDateOf, utcDateOf } from '../calendar';
import type { Trace } from '../traces/trace';

const DEGREES_AN_HOUR = 15;

/** The date at the track, told from its longitude, since the phone may be home again by now. */
export function dateAtTrack(epochMs: number, trace: Trace): string {
  const sunTimeMs = epochMs + (trace.lon[0]! / DEGREES_AN_HOUR) * millisecondsInHour;
  return utcDateOf(sunTimeMs);
}

/** The same time of day on a date. An instant that is on it, at the track or here, stays. */
export function movedToDate(epochMs: number, trace: Trace, date: string): number {
  if (calendarDateOf(epochMs) === date) return epochMs;
  return epochMs + Date.parse(date) - Date.parse(dateAtTrack(epochMs, trace));
}
