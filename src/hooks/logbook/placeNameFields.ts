import type { z } from 'zod';
import type { Strings } from '../../i18n';
import { optionalName, requiredName } from '../forms/fields';

export type PlaceNames = Record<'trackName' | 'layoutName', string>;

export function placeNameFields(
  strings: Strings,
): Record<keyof PlaceNames, z.ZodType<string, string>> {
  return {
    trackName: requiredName(strings),
    layoutName: optionalName(strings).transform((name) => name ?? ''),
  };
}
