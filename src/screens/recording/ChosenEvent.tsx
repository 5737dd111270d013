import type { ReactElement } from 'react';
import { ListRow, RowGroup } from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';
import { carName, placeName } from '../../domain/names';
import type { TrackEvent } from '../../domain/rows';
import type { Paddock } from '../../services/recording/destination';

/** The event that Record was opened from, in place of the fields. */
export function ChosenEvent({
  paddock,
  event,
}: {
  paddock: Paddock;
  event: TrackEvent;
}): ReactElement {
  const { common } = useStrings();
  const place = paddock.places.find(({ id }) => id === event.layoutId);
  const car = paddock.cars.find(({ id }) => id === event.carId);
  return (
    <RowGroup>
      {place && <ListRow icon="map-outline" title={placeName(place.trackName, place.name)} />}
      <ListRow icon="calendar-outline" title={common.date(event.date)} />
      {car && <ListRow icon="car-sport-outline" title={carName(car)} />}
    </RowGroup>
  );
}
