import { carNameIfAny, placeName } from '../../domain/names';
import { nearestTo } from '../../domain/setups/rivals';
import { BLANK_SHEET, type Sheet, type SheetEvent } from '../../domain/setups/sheet';
import type { PressureUnit } from '../../domain/units';
import type { Transaction } from '../database/database';
import {
  deletionTime,
  editRow,
  findUndeleted,
  getRow,
  saveRows,
  type Draft,
} from '../database/rows';
import type { Reader } from '../database/schema';
import { loadDriver } from '../logbook/driver';

/**
 * The events that have a sheet, newest first, for one car or for all. An event's car can change
 * after its sheet is made, so a sheet's own `carId` is never read.
 */
export async function listSheetEvents({ query }: Reader, carId?: string): Promise<SheetEvent[]> {
  const all = query
    .selectFrom('shownEvents as events')
    .innerJoin('setups', 'setups.id', 'events.id')
    .innerJoin('layouts', 'layouts.id', 'events.layoutId')
    .innerJoin('tracks', 'tracks.id', 'layouts.trackId')
    .leftJoin('cars', 'cars.id', 'events.carId')
    .leftJoin('eventTotals', 'eventTotals.eventId', 'events.id')
    .select(['events.id', 'events.date', 'events.layoutId', 'events.carId'])
    .select(['tracks.name as trackName', 'layouts.name as layoutName', 'make', 'model', 'nickname'])
    .select(['lapCount', 'drivenMs', 'bestLapMs'])
    .where('setups.deletedAt', 'is', null)
    .orderBy('events.date', 'desc')
    .orderBy('setups.updatedAt', 'desc');
  const rows = await (carId ? all.where('events.carId', '=', carId) : all).execute();

  return rows.map(({ make, model, nickname, lapCount, drivenMs, ...row }) => ({
    eventId: row.id,
    date: row.date,
    layoutId: row.layoutId,
    place: placeName(row.trackName, row.layoutName),
    carId: row.carId,
    carName: carNameIfAny({ make, model, nickname }),
    lapCount: lapCount ?? 0,
    bestLapMs: row.bestLapMs,
    averageLapMs: drivenMs === null || lapCount === null ? null : drivenMs / lapCount,
  }));
}

export interface OpenedSheet {
  sheet: Sheet;
  isSaved: boolean;
  /** The event whose sheet a new one starts from. */
  copiedFrom: SheetEvent | null;
  pressureUnit: PressureUnit;
}

/** An event's sheet for editing. A new one starts from its car's last. */
export async function openSheet(reader: Reader, eventId: string): Promise<OpenedSheet | null> {
  const event = await reader.query
    .selectFrom('shownEvents')
    .select(['carId', 'date'])
    .where('id', '=', eventId)
    .executeTakeFirst();
  if (!event) return null;
  const { pressureUnit } = await loadDriver(reader);
  const saved = await findUndeleted(reader, 'setups', eventId);
  if (saved) return { sheet: saved, isSaved: true, copiedFrom: null, pressureUnit };

  const carsSheets = event.carId ? await listSheetEvents(reader, event.carId) : [];
  const copiedFrom = nearestTo(event.date, carsSheets);
  const sheet = copiedFrom ? await getRow(reader, 'setups', copiedFrom.eventId) : BLANK_SHEET;
  return { sheet, isSaved: false, copiedFrom, pressureUnit };
}

export async function saveSheet(
  tx: Transaction,
  eventId: string,
  sheet: Pick<Draft<'setups'>, keyof Sheet>,
): Promise<void> {
  const { carId } = await getRow(tx, 'events', eventId);
  await saveRows(tx, 'setups', [{ ...sheet, id: eventId, eventId, carId }]);
}

export function deleteSheet(tx: Transaction, eventId: string): Promise<void> {
  return editRow(tx, 'setups', eventId, { ...BLANK_SHEET, deletedAt: deletionTime(tx) });
}
