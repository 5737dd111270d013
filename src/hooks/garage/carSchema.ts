import { z } from 'zod';
import type { Mod } from '../../domain/rows';
import type { Strings } from '../../i18n';
import type { CarFields } from '../../services/garage/cars';
import type { ModFields } from '../../services/garage/mods';
import { notesText, optionalName, requiredName } from '../forms/fields';

const YEAR_OR_BLANK = /^((19|20)\d\d)?$/;

export type TypedCar = Record<keyof CarFields, string> & { mods: ModFields[] };
export type CarValues = CarFields & { mods: ModFields[] };

export function modSchema(strings: Strings): z.ZodType<ModFields, ModFields> {
  return z.object({
    modId: z.string().nullable(),
    name: requiredName(strings),
    installedOn: z.string(),
    notes: notesText(strings),
  });
}

export function carSchema(strings: Strings): z.ZodType<CarValues, TypedCar> {
  return z.object({
    make: requiredName(strings),
    model: requiredName(strings),
    year: z
      .string()
      .normalize('NFKC')
      .trim()
      .regex(YEAR_OR_BLANK, strings.garage.car.notAYear)
      .transform((typed) => (typed ? Number(typed) : null)),
    nickname: optionalName(strings),
    mods: z.array(modSchema(strings)),
  });
}

export function typedMod({ id, name, installedOn, notes }: Mod): ModFields {
  return { modId: id, name, installedOn, notes };
}

export function blankMod(today: string): ModFields {
  return { modId: null, name: '', installedOn: today, notes: '' };
}
