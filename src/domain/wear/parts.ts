import type { Car, Consumable } from '../rows';
import type { Wear } from './wear';

export interface FittedPart {
  part: Consumable;
  wear: Wear;
}

export interface PastPart {
  part: Consumable & { replacedOn: string };
  hoursLasted: number;
}

export interface CarSummary extends Car {
  isDefault: boolean;
  hoursOnTrack: number;
  /** Its events with laps. */
  eventCount: number;
  parts: FittedPart[];
}

/** Sorts the part with the fewest hours left first, and those without an estimate last. */
export function byUrgency(a: FittedPart, b: FittedPart): number {
  return (a.wear.hoursLeft ?? Number.MAX_VALUE) - (b.wear.hoursLeft ?? Number.MAX_VALUE);
}
