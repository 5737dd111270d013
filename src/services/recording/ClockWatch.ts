import type { Clock } from '../../device/Device';
import type { GpsFix } from '../../device/recording';
import { distanceM } from '../../domain/geo';
import { LONGEST_STEP_MS } from '../../domain/traces/survey';
import { DRIVING_MPS } from './trustFix';

/** The steady clock can pause while the phone sleeps between fixes, which looks like a step ahead. */
const LEAST_CHANGE_MS = { back: 100, ahead: 1000 };

interface Delivery {
  lastFix: GpsFix;
  phoneMs: number;
  steadyMs: number;
}

/** Notices that the phone's clock was set, on phones that stamp their fixes by it. */
export class ClockWatch {
  private last: Delivery | null = null;

  constructor(private readonly clock: Clock) {}

  /** How much more must be added to the timestamps, from this delivery on. */
  extraShiftMs(fixes: readonly GpsFix[]): number {
    const { clock, last: before } = this;
    const [firstFix] = fixes;
    if (!firstFix) return 0;
    const now = { lastFix: fixes.at(-1)!, phoneMs: clock.now(), steadyMs: clock.steadyMs() };
    this.last = now;
    if (!before) return 0;

    const passedMs = now.steadyMs - before.steadyMs;
    const changeMs = Math.round(now.phoneMs - before.phoneMs - passedMs);
    const stampsChangeMs = now.lastFix.timestampMs - before.lastFix.timestampMs - passedMs;
    if (changeMs <= -LEAST_CHANGE_MS.back && stampsChangeMs < changeMs / 2) return -changeMs;

    // Taking time off by mistake would make a false best lap, so this lap gets a GPS gap instead.
    const isAhead = changeMs >= LEAST_CHANGE_MS.ahead;
    return isAhead && undrivenMs(before.lastFix, firstFix) > changeMs / 2 ? LONGEST_STEP_MS : 0;
  }
}

/** The time between two fixes that the distance between them doesn't account for. */
function undrivenMs(from: GpsFix, to: GpsFix): number {
  const speedMps = Math.min(from.speedMps ?? 0, to.speedMps ?? 0);
  if (speedMps < DRIVING_MPS) return 0;
  return to.timestampMs - from.timestampMs - (1000 * distanceM(from, to)) / speedMps;
}
