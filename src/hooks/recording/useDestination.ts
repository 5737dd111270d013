import { useState } from 'react';
import { useStrings } from '../../contexts/LanguageContext';
import type { GeoPoint } from '../../domain/geo';
import {
  suggestCarId,
  suggestLayoutId,
  type Destination,
  type Paddock,
} from '../../services/recording/destination';

export interface DestinationChoice {
  /** Null for a new track. */
  layoutId: string | null;
  /** Nothing is chosen, and without a position nothing can be suggested yet. */
  isLocating: boolean;
  trackName: string;
  /** What a new track is called if the driver types nothing. */
  defaultTrackName: string;
  carId: string | null;
  hasEventToday: boolean;
  destination: Destination;
  chooseLayout(layoutId: string | null): void;
  nameTrack(trackName: string): void;
  chooseCar(carId: string | null): void;
}

/** Where the recording will go: what the driver picks, and a suggestion for the rest. */
export function useDestination(paddock: Paddock, position: GeoPoint | null): DestinationChoice {
  const { common, recording } = useStrings();
  const [chosenLayoutId, chooseLayout] = useState<string | null>();
  const [chosenCarId, chooseCar] = useState<string | null>();
  const [trackName, setTrackName] = useState('');

  const isGuess = chosenLayoutId === undefined;
  const layoutId = isGuess ? suggestLayoutId(paddock, position) : chosenLayoutId;
  const carId = chosenCarId === undefined ? suggestCarId(paddock, layoutId) : chosenCarId;
  const defaultTrackName = recording.unnamedTrack(common.date(paddock.today));

  function destination(): Destination {
    if (layoutId) return { kind: 'layout', layoutId, carId };
    if (trackName.trim()) return { kind: 'typedTrack', trackName: trackName.trim(), carId };
    return { kind: 'newTrack', trackName: defaultTrackName, carId, isGuess };
  }

  return {
    layoutId,
    isLocating: isGuess && !layoutId && !position && paddock.places.length > 0,
    trackName,
    defaultTrackName,
    carId,
    hasEventToday: paddock.todaysEvents.some(
      (event) => event.layoutId === layoutId && event.carId === carId,
    ),
    destination: destination(),
    chooseLayout,
    nameTrack(name) {
      chooseLayout(null);
      setTrackName(name);
    },
    chooseCar,
  };
}
