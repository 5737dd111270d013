import type { ReactElement } from 'react';
import { useStrings } from '../../contexts/LanguageContext';
import type { GpsSignal } from '../../domain/liveRecording';
import { DISTANCE_UNITS, type UnitSystem } from '../../domain/units';
import { Chip } from '../ui';

const LOOKS = {
  searching: { icon: 'locate-outline', color: 'inkSoft' },
  good: { icon: 'locate', color: 'faster' },
  weak: { icon: 'warning', color: 'caution' },
  lost: { icon: 'warning', color: 'caution' },
} as const;

export function GpsChip({ signal, units }: { signal: GpsSignal; units: UnitSystem }): ReactElement {
  const name = useStrings().recording.gps[signal.quality];
  const { perStored, symbol } = DISTANCE_UNITS[units];
  const { accuracyM } = signal;
  const label = accuracyM ? `${name} ±${Math.ceil(accuracyM * perStored)} ${symbol}` : name;
  return <Chip label={label} {...LOOKS[signal.quality]} />;
}
