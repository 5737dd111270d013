import { millisecondsInHour } from 'date-fns/constants';
import type { Consumable } from '../rows';
import type { Driving } from './driving';
import { drivenAroundMeasurement, drivenAtInstall, LEAST_DATA_MS } from './partTimes';
import { withoutFloatError } from './rounding';

const WARNING_HOURS = 1;

export type WearStatus = 'replaceNow' | 'low' | 'good' | 'notEnoughData';

export interface Wear {
  status: WearStatus;
  hoursUsed: number;
  /** In the part's own unit. */
  ratePerHour: number | null;
  hoursLeft: number | null;
  eventsLeft: number | null;
  /** From 1 when new to 0 at the minimum. */
  shareLeft: number;
  hoursSinceMeasured: number;
  /** Hours that may have come before the part. They age it, but don't thin out its rate. */
  hoursInDoubt: number;
  /** Hours on the day of the measurement that are only taken to have come before it. */
  hoursAssumed: number;
}

interface Projection {
  hoursLeft: number | null;
  shareLeft: number;
}

export type MeasuredPart = Consumable & Record<'startValue' | 'currentValue' | 'minValue', number>;

export function isMeasured(part: Consumable): part is MeasuredPart {
  return part.startValue !== null && part.currentValue !== null && part.minValue !== null;
}

function ratePerHourOf(part: Consumable, overMs: number): number | null {
  if (!isMeasured(part) || overMs < LEAST_DATA_MS) return null;
  const rate = (part.startValue - part.currentValue) / (overMs / millisecondsInHour);
  return rate > 0 ? rate : null;
}

function byMeasurement(
  part: Consumable,
  ratePerHour: number | null,
  hoursSinceMeasured: number,
): Projection {
  if (!isMeasured(part)) return { hoursLeft: null, shareLeft: 1 };
  const { startValue, currentValue, minValue } = part;
  if (currentValue <= minValue) return { hoursLeft: 0, shareLeft: 0 };
  const usable = currentValue - minValue - (ratePerHour ?? 0) * hoursSinceMeasured;
  return {
    hoursLeft: ratePerHour === null ? null : usable / ratePerHour,
    shareLeft: usable / (startValue - minValue),
  };
}

function byServiceLife({ serviceLifeHours }: Consumable, hoursUsed: number): Projection {
  if (!serviceLifeHours) return { hoursLeft: null, shareLeft: 1 };
  const hoursLeft = serviceLifeHours - hoursUsed;
  return { hoursLeft, shareLeft: hoursLeft / serviceLifeHours };
}

function worseOf(a: Projection, b: Projection): Projection {
  const hoursLeft = Math.min(a.hoursLeft ?? Infinity, b.hoursLeft ?? Infinity);
  return {
    hoursLeft: hoursLeft === Infinity ? null : Math.max(withoutFloatError(hoursLeft), 0),
    shareLeft: Math.max(Math.min(a.shareLeft, b.shareLeft), 0),
  };
}

function statusOf(hoursLeft: number | null): WearStatus {
  if (hoursLeft === null) return 'notEnoughData';
  if (hoursLeft === 0) return 'replaceNow';
  return hoursLeft < WARNING_HOURS ? 'low' : 'good';
}

/** The wear of a part that is on the car. */
export function wearOf(part: Consumable, driving: Driving): Wear {
  const install = drivenAtInstall(part, driving);
  const { overMs, sinceMs, assumedMs } = drivenAroundMeasurement(part, driving);
  const hoursUsed = (driving.totalMs - install.leastMs) / millisecondsInHour;
  const hoursSinceMeasured = sinceMs / millisecondsInHour;
  const ratePerHour = ratePerHourOf(part, overMs);
  const { hoursLeft, shareLeft } = worseOf(
    byMeasurement(part, ratePerHour, hoursSinceMeasured),
    byServiceLife(part, hoursUsed),
  );
  const hoursPerEvent = driving.totalMs / millisecondsInHour / driving.eventCount;

  return {
    status: statusOf(hoursLeft),
    hoursUsed,
    ratePerHour,
    hoursLeft,
    eventsLeft: hoursLeft !== null && hoursPerEvent > 0 ? hoursLeft / hoursPerEvent : null,
    shareLeft,
    hoursSinceMeasured,
    hoursInDoubt:
      (Math.min(install.mostMs, driving.totalMs) - install.leastMs) / millisecondsInHour,
    hoursAssumed: assumedMs / millisecondsInHour,
  };
}

export function isDue({ status }: Wear): boolean {
  return status === 'replaceNow' || status === 'low';
}
