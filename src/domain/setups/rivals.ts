import type { ComparedEvent, SheetEvent } from './sheet';

type Mismatch = 'layouts' | 'conditions' | 'cars';

/** What, besides the setup, could explain a difference in lap times. */
export function mismatchesOf(a: ComparedEvent, b: ComparedEvent): Mismatch[] {
  const areConditionsKnown = a.conditions.length > 0 && b.conditions.length > 0;
  const wasEitherWet = [...a.conditions, ...b.conditions].some((each) => each !== 'dry');
  const differs: Record<Mismatch, boolean> = {
    layouts: a.layoutId !== b.layoutId,
    // Drivers note rain, but often leave a dry day unmarked.
    conditions: (areConditionsKnown || wasEitherWet) && a.conditions.join() !== b.conditions.join(),
    cars: a.carId !== b.carId,
  };
  return (Object.keys(differs) as Mismatch[]).filter((mismatch) => differs[mismatch]);
}

/** The last event up to a date, or else the first one after it. */
export function nearestTo(date: string, newestFirst: readonly SheetEvent[]): SheetEvent | null {
  return newestFirst.find((event) => event.date <= date) ?? newestFirst.at(-1) ?? null;
}

/**
 * The sheet to hold an event's against: the same car's, at the same layout if there is one, and
 * from before rather than after. `newestFirst` may include the event itself.
 */
export function likeliestRival(
  event: SheetEvent,
  newestFirst: readonly SheetEvent[],
): SheetEvent | null {
  const others = newestFirst.filter(({ eventId }) => eventId !== event.eventId);
  const sameCar = others.filter(({ carId }) => carId === event.carId);
  const sameLayout = sameCar.filter(({ layoutId }) => layoutId === event.layoutId);
  const likeliest = [sameLayout, sameCar].find((events) => events.length > 0) ?? others;
  return nearestTo(event.date, likeliest);
}
