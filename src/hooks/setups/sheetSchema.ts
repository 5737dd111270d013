import { z } from 'zod';
import {
  AXLES,
  CORNERS,
  mapPlaces,
  settingsOf,
  type EditedSheet,
  type Settings,
  type Sheet,
} from '../../domain/setups/sheet';
import type { PressureUnit } from '../../domain/units';
import type { Strings } from '../../i18n';
import { optionalName, optionalNumber } from '../forms/fields';

/** The same span in both units, narrow enough to catch a pressure typed in the other. */
const PRESSURE_RANGES = { psi: { min: 4.4, max: 87 }, bar: { min: 0.3, max: 6 } };
const DEGREES_RANGE = { min: -30, max: 30 };
/** Some count clicks back from full hard. */
const CLICKS_RANGE = { min: -100, max: 100 };

export type TypedSheet = Settings<string> & { wing: string; extras: Sheet['extras'] };

export function typedSheet(sheet: Sheet, unit: PressureUnit): TypedSheet {
  const { cold, hot, camber, toe, caster, bump, rebound } = settingsOf(sheet, unit);
  const asText = (value: number | null): string => String(value ?? '');
  return {
    cold: mapPlaces(cold, asText),
    hot: mapPlaces(hot, asText),
    camber: mapPlaces(camber, asText),
    toe: mapPlaces(toe, asText),
    caster: mapPlaces(caster, asText),
    bump: mapPlaces(bump, asText),
    rebound: mapPlaces(rebound, asText),
    wing: sheet.wing ?? '',
    extras: sheet.extras,
  };
}

/** A row left empty is dropped. One with a value needs a name. */
function extrasSchema(strings: Strings): z.ZodType<Sheet['extras'], Sheet['extras']> {
  const row = z
    .object({ key: optionalName(strings), value: optionalName(strings) })
    .refine(({ key, value }) => key !== null || value === null, {
      path: ['key'],
      message: strings.common.form.required,
    });
  return z
    .array(row)
    .transform((rows) =>
      rows.flatMap(({ key, value }) => (key ? [{ key, value: value ?? '' }] : [])),
    );
}

export function sheetSchema(
  strings: Strings,
  unit: PressureUnit,
): z.ZodType<EditedSheet, TypedSheet> {
  const pressure = optionalNumber(strings, PRESSURE_RANGES[unit]);
  const degrees = optionalNumber(strings, DEGREES_RANGE);
  const clicks = optionalNumber(strings, CLICKS_RANGE);
  const [corner, axle] = [z.enum(CORNERS), z.enum(AXLES)];
  return z.object({
    cold: z.record(corner, pressure),
    hot: z.record(corner, pressure),
    camber: z.record(corner, degrees),
    toe: z.record(axle, degrees),
    caster: z.object({ front: degrees }),
    bump: z.record(axle, clicks),
    rebound: z.record(axle, clicks),
    wing: optionalName(strings),
    extras: extrasSchema(strings),
  });
}
