import type { Device, Unsubscribe } from '../../device/Device';

const PULL_EVERY_MS = 20_000;
const FIRST_RETRIES_MS = [5_000, 30_000];
const LATER_RETRIES_MS = 5 * 60_000;

export type ScheduleDevice = Pick<Device, 'clock' | 'connectivity' | 'foreground'>;

/** One push and pull. It never throws. */
type Round = (signal: AbortSignal) => Promise<{ needsRetry: boolean }>;

export interface Schedule {
  /** Settles when a round that began after this call has ended. */
  runNow(): Promise<void>;
  stop(): void;
}

/** Decides when rounds run. Only one runs at a time. */
export function createSchedule(
  { clock, connectivity, foreground }: ScheduleDevice,
  round: Round,
): Schedule {
  let lastRound = Promise.resolve();
  let isRoundWaiting = false;
  let isStopped = false;
  let failures = 0;
  let interruption: AbortController | undefined;
  let cancelTimer: Unsubscribe | undefined;

  function pullIfOpen(): void {
    if (foreground.isActive()) void runNow();
  }

  async function run(): Promise<void> {
    isRoundWaiting = false;
    cancelTimer?.();
    if (isStopped) return;
    interruption = new AbortController();
    const { needsRetry } = await round(interruption.signal);
    cancelTimer = needsRetry
      ? clock.after(FIRST_RETRIES_MS[failures] ?? LATER_RETRIES_MS, runNow)
      : clock.after(PULL_EVERY_MS, pullIfOpen);
    failures = needsRetry ? failures + 1 : 0;
  }

  function runNow(): Promise<void> {
    if (!isRoundWaiting) lastRound = lastRound.then(run);
    isRoundWaiting = true;
    return lastRound;
  }

  const subscriptions = [
    foreground.onChange(pullIfOpen),
    connectivity.onChange((isOnline) => {
      if (isOnline) void runNow();
      // A request on a dead link would hold up the next round until it timed out.
      else interruption?.abort();
    }),
  ];

  return {
    runNow,
    stop() {
      isStopped = true;
      interruption?.abort();
      cancelTimer?.();
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
