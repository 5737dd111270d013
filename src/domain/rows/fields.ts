import { z } from 'zod';
import { LIMITS } from '../limits';

// A NUL or half an emoji can come in with pasted text, and PostgreSQL can store neither.
const text = z.string().overwrite((typed) => typed.replace(/[\0\ud800-\udfff]/gu, ''));

export const id = z.guid();
export const name = text.max(LIMITS.nameLength);
export const notes = text.max(LIMITS.notesLength).default('');
/** `YYYY-MM-DD`. It never shifts with the time zone. */
export const calendarDate = z.iso.date();
export const instant = z.iso.datetime({ offset: true });
export const epochMs = z.int().nonnegative();

/** A field that may be left out, and is then null. */
export function orNull<Field extends z.ZodType>(field: Field): z.ZodDefault<z.ZodNullable<Field>> {
  return field.nullable().default(null);
}

/** What every synced row has. Deleting is an ordinary write that sets `deletedAt`. */
export const syncedRow = z.object({ id, updatedAt: epochMs, deletedAt: orNull(instant) });
