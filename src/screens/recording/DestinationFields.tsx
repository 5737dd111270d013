import type { ReactElement } from 'react';
import { carOptions, placeOptions } from '../../components/logbook/options';
import { SelectField, TextField } from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';
import { LIMITS } from '../../domain/limits';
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
