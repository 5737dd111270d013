import type { ReactElement } from 'react';
import { carOptions, placeOptions } from '../../components/logbook/options';
import { ListRow, RowGroup, SelectField, TextField } from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';
import { LIMITS } from '../../domain/limits';
import { carName, placeName } from '../../domain/names';
import type { TrackEvent } from '../../domain/rows';
import type { DestinationChoice } from '../../hooks/recording/useDestination';
import type { Paddock } from '../../services/recording/destination';

const FIND_BY_GPS = 'findByGps';

interface DestinationFieldsProps {
  paddock: Paddock;
  choice: DestinationChoice;
}

export function DestinationFields({ paddock, choice }: DestinationFieldsProps): ReactElement {
  const { common, recording } = useStrings();
  const { layoutId, isLocating } = choice;
  const places = [
    ...(isLocating ? [{ value: FIND_BY_GPS, label: recording.findTrack }] : []),
    { value: null, label: recording.newTrack },
    ...placeOptions(paddock.places),
  ];
  const cars = carOptions(paddock.cars);
  const eventHint = choice.hasEventToday ? recording.joinsEvent : recording.startsEvent;
  const trackHint = isLocating ? recording.findTrackHint : recording.newTrackHint;

  return (
    <>
      <SelectField
        label={recording.track}
        hint={layoutId ? eventHint : trackHint}
        options={places}
        value={isLocating ? FIND_BY_GPS : layoutId}
        onChange={(value) => value !== FIND_BY_GPS && choice.chooseLayout(value)}
      />
      {!layoutId && !isLocating && (
        <TextField
          label={recording.trackName}
          placeholder={choice.defaultTrackName}
          autoCapitalize="words"
          returnKeyType="done"
          maxLength={LIMITS.nameLength}
          value={choice.trackName}
          onChangeText={choice.nameTrack}
        />
      )}
      {cars.length > 0 && (
        <SelectField
          label={recording.car}
          options={[...cars, { value: null, label: common.noCar }]}
          value={choice.carId}
          onChange={choice.chooseCar}
        />
      )}
    </>
  );
}

/** The event that Record was opened from, in place of the fields. */
export function EventSummary({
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
