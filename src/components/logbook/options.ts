import { carName, placeName } from '../../domain/names';
import type { Car, Layout } from '../../domain/rows';
import type { Option } from '../ui';

export function placeOptions(
  places: readonly (Layout & { trackName: string })[],
): Option<string>[] {
  return places.map(({ id, trackName, name }) => ({
    value: id,
    label: placeName(trackName, name),
  }));
}

export function carOptions(cars: readonly Car[]): Option<string>[] {
  return cars.map((car) => ({ value: car.id, label: carName(car) }));
}
