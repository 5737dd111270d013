import { z } from 'zod';
import { LIMITS } from '../../domain/limits';
import { parseDecimal } from '../../domain/text/parseDecimal';
import type { Strings } from '../../i18n';

// Each of these checks what was typed in one field, and gives the value to store.

function limitedText({ common }: Strings, limit: number): z.ZodString {
  return z.string().trim().max(limit, common.form.tooLong(limit));
}

export function requiredName(strings: Strings): z.ZodType<string, string> {
  return limitedText(strings, LIMITS.nameLength).min(1, strings.common.form.required);
}

export function optionalName(strings: Strings): z.ZodType<string | null, string> {
  return limitedText(strings, LIMITS.nameLength).transform((text) => text || null);
}

export function notesText(strings: Strings): z.ZodType<string, string> {
  return limitedText(strings, LIMITS.notesLength);
}

export function optionalNumber(
  { common }: Strings,
  { min, max }: { min: number; max: number },
): z.ZodType<number | null, string> {
  return z
    .string()
    .trim()
    .refine((typed) => typed === '' || parseDecimal(typed) !== null, common.form.notANumber)
    .transform((typed) => parseDecimal(typed))
    .refine(
      (value) => value === null || (value >= min && value <= max),
      common.form.outOfRange(min, max),
    );
}
