import type { Reader } from './schema';

/** A small value that belongs to this account on this phone, or null if it was never set. */
export async function readLocalValue<Value>({ query }: Reader, key: string): Promise<Value | null> {
  const row = await query
    .selectFrom('localValues')
    .select('value')
    .where('key', '=', key)
    .executeTakeFirst();
  return row ? (JSON.parse(row.value) as Value) : null;
}

export async function writeLocalValue(
  { query }: Reader,
  key: string,
  value: unknown,
): Promise<void> {
  await query
    .replaceInto('localValues')
    .values({ key, value: JSON.stringify(value) })
    .execute();
}
