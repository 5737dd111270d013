import { carName, placeName } from '../../domain/names';
import type { Car, Layout } from '../../domain/rows';
import type { EventSummary } from '../../domain/summaries';
import type { Strings } from '../../i18n';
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

export function eventOptions(
  events: readonly EventSummary[],
  { common }: Strings,
): Option<string>[] {
  return events.map((event) => ({
    value: event.id,
    label: `${common.date(event.date)}, ${placeName(event.trackName, event.layoutName)}`,
    detail: event.carName ?? undefined,
  }));
}
