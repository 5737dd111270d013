import { millisecondsInHour } from 'date-fns/constants';

const CLOSE_MS = 60_000;

/** NaN for the `2000-00-00T…` that a receiver writes before it locks, which Hermes would accept. */
export function parseIsoMs(instant: string): number {
  return instant.includes('-00T') ? NaN : Date.parse(instant);
}

/** `90358.2` is 09:03:58.2. NaN when the number is no time of day. */
export function unpackTimeMs(hhmmss: number): number {
  const seconds = hhmmss % 100;
  const hhmm = (hhmmss - seconds) / 100;
  const minutes = hhmm % 100;
  const hours = (hhmm - minutes) / 100;
  // Writers that round 59.999 up print a 60th second.
  if (hhmmss < 0 || hours > 24 || minutes > 59 || seconds > 60) return NaN;
  return Math.round(hours * millisecondsInHour + minutes * 60_000 + seconds * 1000);
}

/**
 * Makes a clock that wraps, such as the time of day, run on. Only two close readings in a row
 * move it for good, so a garbled one can't shift those after it.
 */
export function createUnwrapper(periodMs: number): (clockMs: number) => number {
  let earliestMs = 0;
  let previousMs = NaN;
  return (clockMs) => {
    const wraps = clockMs < earliestMs ? Math.ceil((earliestMs - clockMs) / periodMs) : 0;
    const timeMs = clockMs + wraps * periodMs;
    if (timeMs > previousMs && timeMs < previousMs + CLOSE_MS) earliestMs = timeMs - CLOSE_MS;
    previousMs = timeMs;
    return timeMs;
  };
}
