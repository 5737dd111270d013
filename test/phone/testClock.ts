import type { Clock } from '../../src/device/Device';

export interface TestClock extends Clock {
  /** Lets time pass, and calls the timers that fall due. */
  advance(ms: number): void;
  /** Changes the date, as a driver or a network can. No time passes. */
  set(epochMs: number): void;
}

/** A clock that stands still until a test moves it. It starts at 10:00 on 15 May 2027, local time. */
export function createTestClock(): TestClock {
  let epochAtStart = new Date(2027, 4, 15, 10).getTime();
  let elapsedMs = 0;
  const timers = new Set<{ dueMs: number; callback(): void }>();

  return {
    now: () => epochAtStart + elapsedMs,
    steadyMs: () => elapsedMs,
    after(delayMs, callback) {
      const timer = { dueMs: elapsedMs + delayMs, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    advance(ms) {
      elapsedMs += ms;
      for (const timer of [...timers].sort((a, b) => a.dueMs - b.dueMs)) {
        if (timer.dueMs <= elapsedMs && timers.delete(timer)) timer.callback();
      }
    },
    set(epochMs) {
      epochAtStart = epochMs - elapsedMs;
    },
  };
}
