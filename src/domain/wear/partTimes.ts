import { millisecondsInHour } from 'date-fns/constants';
import type { Consumable } from '../rows';
import {
  drivenBefore,
  momentAt,
  surelyBetweenMs,
  type Bounds,
  type Driving,
  type Moment,
} from './driving';

/** A rate needs this much driving behind it. */
export const LEAST_DATA_MS = 0.5 * millisecondsInHour;

function installOf(part: Consumable): Moment {
  return { date: part.installedOn, at: part.installedAt };
}

/** When the part was last measured, or null if it never was. */
export function measurementOf(part: Consumable): Moment | null {
  if (part.measuredOn !== null) return { date: part.measuredOn, at: part.measuredAt };
  const hasReading = part.currentValue !== null && part.currentValue !== part.startValue;
  return hasReading ? momentAt(part.updatedAt) : null;
}

/** The car's time on track when the part went on. */
export function drivenAtInstall(part: Consumable, driving: Driving): Bounds {
  const byDate = drivenBefore(driving, installOf(part));
  if (part.hoursAtInstall !== null) {
    const typedMs = Math.round(part.hoursAtInstall * millisecondsInHour);
    // Whatever was typed, laps after the install date were driven on this part.
    return { leastMs: Math.min(typedMs, byDate.mostMs), mostMs: typedMs };
  }
  // The install day's laps all count, unless Replace split that day.
  return part.installedAt === null ? { ...byDate, mostMs: byDate.leastMs } : byDate;
}

interface AroundMeasurement {
  /** The driving that made the measured wear. */
  overMs: number;
  sinceMs: number;
  /** Laps of the measurement's day that are only taken to have come before it. */
  assumedMs: number;
}

export function drivenAroundMeasurement(part: Consumable, driving: Driving): AroundMeasurement {
  const install = drivenAtInstall(part, driving);
  const measurement = measurementOf(part);
  if (!measurement) return { overMs: 0, sinceMs: driving.totalMs - install.leastMs, assumedMs: 0 };

  const { leastMs, mostMs } = drivenBefore(driving, measurement);
  const wasFittedMidDay = part.installedAt !== null && part.hoursAtInstall === null;
  const overMs = wasFittedMidDay
    ? surelyBetweenMs(driving, installOf(part), measurement)
    : leastMs - install.mostMs;
  if (overMs >= LEAST_DATA_MS) return { overMs, sinceMs: driving.totalMs - leastMs, assumedMs: 0 };

  // Wear needs driving, so a reading with next to none before it follows that day's laps.
  return {
    overMs: mostMs - install.mostMs,
    sinceMs: driving.totalMs - mostMs,
    assumedMs: mostMs - leastMs,
  };
}

/** How long a replaced part lasted. Laps that may have come after it are its successor's. */
export function hoursLasted(part: Consumable, replaced: Moment, driving: Driving): number {
  const lastedMs = drivenBefore(driving, replaced).leastMs - drivenAtInstall(part, driving).leastMs;
  return Math.max(lastedMs, 0) / millisecondsInHour;
}
