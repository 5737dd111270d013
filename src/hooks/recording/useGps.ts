import { useEffect, useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import type { GeoPoint } from '../../domain/geo';
import {
  GPS_SILENCE_MS,
  signalOf,
  type GpsReading,
  type GpsSignal,
} from '../../domain/liveRecording';
import { accuracyMOf } from '../../services/recording/trustFix';

type Position = GeoPoint & GpsReading;

/** Where the phone is, before a recording starts. Watching also warms the receiver up. */
export function usePosition(isAllowed: boolean): Position | null {
  const { gps, clock } = useServices().device;
  const [position, setPosition] = useState<Position | null>(null);

  useEffect(() => {
    if (!isAllowed) return undefined;
    const watching = gps
      .watch((fix) =>
        setPosition({ ...fix, accuracyM: accuracyMOf(fix), atSteadyMs: clock.steadyMs() }),
      )
      .catch(console.warn);
    return () => void watching.then((stopWatching) => stopWatching?.());
  }, [clock, gps, isAllowed]);

  return position;
}

/** A reading's quality, which turns to `lost` when no other follows it. */
export function useGpsSignal(reading: GpsReading | null): GpsSignal {
  const { clock } = useServices().device;
  const [lastBeforeSilence, setLastBeforeSilence] = useState<GpsReading | null>();

  useEffect(() => {
    const ageMs = reading ? clock.steadyMs() - reading.atSteadyMs : 0;
    return clock.after(GPS_SILENCE_MS - ageMs, () => setLastBeforeSilence(reading));
  }, [clock, reading]);

  return signalOf(reading, lastBeforeSilence === reading);
}
