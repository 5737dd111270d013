import { millisecondsInMinute } from 'date-fns/constants';

const ROUND_STEPS_MS = [100, 200, 500, 1000, 2000, 5000, 10_000, 15_000, 30_000];
const STEPS_WANTED = 4;

/** A few round lap times, fastest first, with both given times strictly between the ends. */
export function timeTicksMs(fastestMs: number, slowestMs: number): number[] {
  const leastStepMs = (slowestMs - fastestMs) / STEPS_WANTED;
  const stepMs =
    ROUND_STEPS_MS.find((step) => step >= leastStepMs) ??
    Math.ceil(leastStepMs / millisecondsInMinute) * millisecondsInMinute;
  const first = Math.ceil(fastestMs / stepMs) - 1;
  const last = Math.floor(slowestMs / stepMs) + 1;
  return Array.from({ length: last - first + 1 }, (_, index) => (first + index) * stepMs);
}
