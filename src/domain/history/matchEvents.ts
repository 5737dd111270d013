import { groupBy } from '../groupBy';
import { isSameName, nameKey } from '../names';
import type { Car, TrackEvent } from '../rows';
import { carKeys } from './carNames';
import { createCarMatcher, matchedCar } from './matchCars';
import { createLayoutMatcher, placeKey } from './matchLayouts';
import type { PlannedEvent, PlannedLayout, PlannedName } from './plan';
import type { SheetLap } from './sheet';

export type StoredEvent = Pick<TrackEvent, 'id' | 'date' | 'layoutId' | 'carId'>;

export interface StoredNames {
  tracks: PlannedName[];
  layouts: PlannedLayout[];
  /** Deleted ones too, since their events keep their names. */
  cars: Car[];
  events: StoredEvent[];
}

export interface EventMatch {
  /** Where the row's lap goes if it is new. */
  event: PlannedEvent;
  /** Every stored event that the row could be about, and so may hold its lap already. */
  storedIds: string[];
}

type Names = Pick<SheetLap, 'track' | 'layout' | 'car'>;

/** A row that leaves out the layout or the car fits an event with any. */
function createEventFinder(stored: StoredNames): (date: string, names: Names) => PlannedEvent[] {
  const eventsByDay = groupBy(stored.events, ({ date, layoutId }) => date + layoutId);
  const namings = stored.layouts.flatMap((layout) => {
    const keys = new Set([placeKey(layout.track.name, layout.name), placeKey(layout.track.name)]);
    return [...keys].map((key) => ({ key, layout }));
  });
  const layoutsByKey = groupBy(namings, ({ key }) => key);
  const cars = new Map<string | null, { planned: PlannedName; keys: string[] }>(
    stored.cars.map((car) => [car.id, { planned: matchedCar(car), keys: carKeys(car) }]),
  );

  return (date, names) => {
    const carKey = nameKey(names.car);
    return (layoutsByKey.get(placeKey(names.track, names.layout)) ?? []).flatMap(({ layout }) =>
      (eventsByDay.get(date + layout.id) ?? [])
        .filter(({ carId }) => carKey === '' || cars.get(carId)?.keys.includes(carKey))
        .map(({ id, carId }) => ({
          id,
          isNew: false,
          date,
          layout,
          car: cars.get(carId)?.planned ?? null,
        })),
    );
  };
}

function closestOf(events: PlannedEvent[], names: Names): PlannedEvent | undefined {
  const hasSameLayout = ({ layout }: PlannedEvent): boolean =>
    placeKey(layout.track.name, layout.name) === placeKey(names.track, names.layout);
  const withSameCar = events.filter(({ car }) => isSameName(car?.name ?? '', names.car));
  return withSameCar.find(hasSameLayout) ?? withSameCar[0] ?? events[0];
}

/** Makes a function that gives a row's event. Rows of one day, layout and car share a new one. */
export function createEventMatcher(
  stored: StoredNames,
  newId: () => string,
): (date: string, names: Names) => EventMatch {
  const findStored = createEventFinder(stored);
  const matchLayout = createLayoutMatcher(stored, newId);
  const garage = stored.cars.filter((car) => car.deletedAt === null);
  const matchCar = createCarMatcher(garage, newId);
  const added = new Map<string, PlannedEvent>();

  function newEvent(date: string, names: Names): PlannedEvent {
    const layout = matchLayout(names.track, names.layout);
    const car = names.car ? matchCar(names.car) : null;
    const key = date + layout.id + car?.id;
    const event = added.get(key) ?? { id: newId(), isNew: true, date, layout, car };
    added.set(key, event);
    return event;
  }

  return (date, names) => {
    const fitting = findStored(date, names);
    const event = closestOf(fitting, names) ?? newEvent(date, names);
    return { event, storedIds: fitting.map(({ id }) => id) };
  };
}
