import type { GpsFix } from '../../device/recording';
import { distanceM } from '../../domain/geo';
import { LONGEST_STEP_MS } from '../../domain/traces/survey';
import type { RawFix } from '../../domain/traces/TraceBuilder';

/** A position this vague came from masts or Wi-Fi, not from satellites. */
const USELESS_ACCURACY_M = 50;
const GPS_WANDER_M = 20;
const HARDEST_ACCELERATION_MPS2 = 15;
/** Faster than a walk round the paddock, or than a parked phone's position wanders. */
export const DRIVING_MPS = 5;

export interface TrustedFix extends RawFix {
  /** The reported speed, or else that of the step from the fix before. */
  paceMps: number;
  /** False for the first fix, and for the first after a GPS gap. */
  followsOn: boolean;
}

function reachM(speedMps: number, seconds: number): number {
  return GPS_WANDER_M + speedMps * seconds + (HARDEST_ACCELERATION_MPS2 * seconds ** 2) / 2;
}

/** Null for a fix that is too vague to time with, or further away than the car could have gone. */
export function trustFix(fix: GpsFix, previous: TrustedFix | undefined): TrustedFix | null {
  if ((fix.accuracyM ?? 0) > USELESS_ACCURACY_M) return null;
  const { timestampMs: timeMs, lat, lon } = fix;
  const reportedMps = fix.speedMps ?? -1;
  const followsOn = previous !== undefined && timeMs - previous.timeMs <= LONGEST_STEP_MS;

  let stepMps = 0;
  if (followsOn) {
    const stepM = distanceM(previous, fix);
    const seconds = (timeMs - previous.timeMs) / 1000;
    if (stepM > reachM(Math.max(reportedMps, previous.paceMps), seconds)) return null;
    stepMps = stepM / seconds;
  }

  // Android reports an unknown speed as 0.
  const hasSpeed = reportedMps > 0 || (reportedMps === 0 && stepMps < DRIVING_MPS);
  const speedMps = hasSpeed ? reportedMps : undefined;
  return { timeMs, lat, lon, speedMps, paceMps: speedMps ?? stepMps, followsOn };
}

/** Null when the phone doesn't know. */
export function accuracyMOf({ accuracyM }: GpsFix): number | null {
  return accuracyM !== null && accuracyM > 0 ? accuracyM : null;
}
