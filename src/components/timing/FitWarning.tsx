import type { ReactElement } from 'react';
import { useStrings } from '../../contexts/LanguageContext';
import { isDoubtful, type LayoutFit } from '../../domain/laps/layoutFit';
import type { DisplayUnit, UnitSystem } from '../../domain/units';
import { Banner } from '../ui';

const ROAD_UNITS: Record<UnitSystem, DisplayUnit> = {
  metric: { symbol: 'km', perStored: 1 / 1000 },
  imperial: { symbol: 'mi', perStored: 1 / 1609.344 },
};

interface FitWarningProps {
  fit: LayoutFit;
  placeName: string;
  units: UnitSystem;
}

/** Says so when a trace doesn't look as if it was driven on its layout. */
export function FitWarning({ fit, placeName, units }: FitWarningProps): ReactElement | null {
  const words = useStrings().importing.fit;
  if (!isDoubtful(fit)) return null;
  if (fit.kind !== 'elsewhere') {
    const { title, message } = words[fit.kind];
    return <Banner tone="caution" title={title(placeName)} message={message} />;
  }
  const { symbol, perStored } = ROAD_UNITS[units];
  const title = words.elsewhere.title(Math.round(fit.distanceM * perStored), symbol, placeName);
  return <Banner tone="caution" title={title} message={words.elsewhere.message} />;
}
