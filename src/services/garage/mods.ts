import type { Mod } from '../../domain/rows';
import type { Transaction } from '../database/database';
import { deletionTime, editRow, saveRows } from '../database/rows';
import type { Reader } from '../database/schema';

/** A car's mods, the latest first. */
export function listMods({ query }: Reader, carId: string): Promise<Mod[]> {
  return query
    .selectFrom('mods')
    .selectAll()
    .where('carId', '=', carId)
    .where('deletedAt', 'is', null)
    .orderBy('installedOn', 'desc')
    .orderBy('name')
    .execute();
}

export type ModFields = Pick<Mod, 'name' | 'installedOn' | 'notes'> & { modId: string | null };

export function saveMod(
  tx: Transaction,
  carId: string,
  { modId, ...mod }: ModFields,
): Promise<void> {
  return saveRows(tx, 'mods', [{ ...mod, carId, id: modId ?? tx.newId() }]);
}

export function deleteMod(tx: Transaction, modId: string): Promise<void> {
  return editRow(tx, 'mods', modId, { deletedAt: deletionTime(tx), notes: '' });
}
