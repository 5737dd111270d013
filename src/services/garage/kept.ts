import type { Rows } from '../../domain/rows';
import { findRow } from '../database/rows';
import type { Reader } from '../database/schema';

/** A row of the garage, unless it is missing or deleted. */
export async function findKept<Table extends 'cars' | 'mods' | 'consumables' | 'setups'>(
  reader: Reader,
  table: Table,
  id: string,
): Promise<Rows[Table] | null> {
  const row = await findRow(reader, table, id);
  return row?.deletedAt === null ? row : null;
}
