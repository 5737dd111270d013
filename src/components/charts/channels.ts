import { useMemo } from 'react';
import { useStrings } from '../../contexts/LanguageContext';
import { SPEED_UNITS, type DisplayUnit, type UnitSystem } from '../../domain/units';
import type { Strings } from '../../i18n';

export interface Figure extends DisplayUnit {
  decimals: number;
  /** How long it can get. */
  characters: number;
  isSigned?: boolean;
}

/** One column of a lap, as the driver reads it. */
export interface Channel extends Figure {
  title: string;
  column: 'speedMps' | 'rpm' | 'gLat' | 'gLon' | 'deltaMs' | 'elapsedMs';
}

type Channels = Record<keyof Strings['session']['channels'], Channel>;

export const WHOLE = { decimals: 0, characters: 5 };
const G = { symbol: 'g', perStored: 1, decimals: 2, characters: 5, isSigned: true };
const SECONDS = { symbol: 's', perStored: 1 / 1000, decimals: 2, characters: 6 };

export function useChannels(units: UnitSystem): Channels {
  const titles = useStrings().session.channels;
  return useMemo(
    () => ({
      speed: {
        title: titles.speed,
        column: 'speedMps',
        ...SPEED_UNITS[units],
        decimals: 0,
        characters: 3,
      },
      rpm: { title: titles.rpm, column: 'rpm', symbol: '', perStored: 1, ...WHOLE },
      gLat: { title: titles.gLat, column: 'gLat', ...G },
      gLon: { title: titles.gLon, column: 'gLon', ...G },
      delta: { title: titles.delta, column: 'deltaMs', ...SECONDS, isSigned: true },
      elapsed: { title: titles.elapsed, column: 'elapsedMs', ...SECONDS },
    }),
    [titles, units],
  );
}

export function formatFigure(stored: number, { perStored, decimals, isSigned }: Figure): string {
  'worklet';
  const digits = Math.abs(stored * perStored).toFixed(decimals);
  if (Number(digits) === 0) return digits;
  if (stored < 0) return `−${digits}`;
  return isSigned ? `+${digits}` : digits;
}

/** `18 m`: a whole number of a unit, without its sign. */
export function formatAmount(stored: number, { perStored, symbol }: DisplayUnit): string {
  return `${Math.round(Math.abs(stored) * perStored)} ${symbol}`;
}
