import { isSameName } from '../names';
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

/** A car has one set of front pads, but several fluids, which only their labels tell apart. */
export function goesByLabel({ type }: Pick<Consumable, 'type'>): boolean {
  return type === 'fluid' || type === 'other';
}

export function doSameJob(a: Consumable, b: Consumable): boolean {
  return (
    a.type === b.type && a.axle === b.axle && (!goesByLabel(a) || isSameName(a.label, b.label))
  );
}
