import { groupBy } from '../groupBy';
import { nameKey } from '../names';
import type { Car } from '../rows';
import { carKeys, sheetCarName } from './carNames';
import type { PlannedName } from './plan';

export function matchedCar(car: Car): PlannedName {
  return { id: car.id, isNew: false, name: sheetCarName(car) };
}

/** Makes a function that gives the car that a row names: one in the garage, or else a new one. */
export function createCarMatcher(
  garage: readonly Car[],
  newId: () => string,
): (name: string) => PlannedName {
  const cars = new Map(garage.map(matchedCar).map((car) => [nameKey(car.name), car]));
  const namings = garage.flatMap((car) => [...new Set(carKeys(car))].map((key) => ({ key, car })));
  for (const [key, [{ car }, another]] of groupBy(namings, (naming) => naming.key)) {
    if (!another) cars.set(key, matchedCar(car));
  }

  return (name) => {
    const key = nameKey(name);
    const car = cars.get(key) ?? { id: newId(), isNew: true, name };
    cars.set(key, car);
    return car;
  };
}
