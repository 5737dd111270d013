import type { Consumable } from '../../domain/rows';
import { momentAt, momentOn, type Moment } from '../../domain/wear/driving';
import { measurementOf } from '../../domain/wear/partTimes';
import type { Transaction } from '../database/database';
import { deletionTime, editRow, getRow, saveRows, type Draft } from '../database/rows';

/** What the driver says about a part. The instants follow from when they say it. */
export type PartFields = Omit<
  Draft<'consumables'>,
  'id' | 'carId' | 'deletedAt' | 'installedAt' | 'measuredAt' | 'replacedOn' | 'replacedAt'
>;

/** A reading keeps its time for as long as it keeps its date. */
function measuredAtOf(
  tx: Transaction,
  { measuredOn }: PartFields,
  before: Moment | null,
): Consumable['measuredAt'] {
  if (!measuredOn) return null;
  return measuredOn === before?.date ? before.at : momentOn(measuredOn, tx.nowMs).at;
}

/** Fits a part and gives its id. */
export async function addPart(
  tx: Transaction,
  carId: string,
  fields: PartFields,
  installedAt: string | null = null,
): Promise<string> {
  const id = tx.newId();
  const measuredAt = measuredAtOf(tx, fields, null);
  await saveRows(tx, 'consumables', [{ ...fields, id, carId, installedAt, measuredAt }]);
  return id;
}

export async function editPart(tx: Transaction, partId: string, fields: PartFields): Promise<void> {
  const part = await getRow(tx, 'consumables', partId);
  await editRow(tx, 'consumables', partId, {
    ...fields,
    installedAt: fields.installedOn === part.installedOn ? part.installedAt : null,
    measuredAt: measuredAtOf(tx, fields, measurementOf(part)),
  });
}

export function measurePart(tx: Transaction, partId: string, currentValue: number): Promise<void> {
  const { date, at } = momentAt(tx.nowMs);
  return editRow(tx, 'consumables', partId, { currentValue, measuredOn: date, measuredAt: at });
}

/** Retires a part at the moment its successor goes on, and gives the successor's id. */
export async function replacePart(
  tx: Transaction,
  partId: string,
  successor: PartFields,
): Promise<string> {
  const { carId } = await getRow(tx, 'consumables', partId);
  const { date, at } = momentOn(successor.installedOn, tx.nowMs);
  await editRow(tx, 'consumables', partId, { replacedOn: date, replacedAt: at });
  return addPart(tx, carId, successor, at);
}

export function deletePart(tx: Transaction, partId: string): Promise<void> {
  return editRow(tx, 'consumables', partId, { deletedAt: deletionTime(tx) });
}
