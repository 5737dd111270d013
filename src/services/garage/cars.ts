import { millisecondsInHour } from 'date-fns/constants';
import type { Car, Mod } from '../../domain/rows';
import type { SheetEvent } from '../../domain/setups/sheet';
import type { CarSummary } from '../../domain/wear/parts';
import type { Transaction } from '../database/database';
import { deletionTime, editRow, findUndeleted, saveRows } from '../database/rows';
import type { Reader } from '../database/schema';
import { addCar, listCars, type GarageCar } from '../logbook/cars';
import { editDriver, loadDriver } from '../logbook/driver';
import { listSheetEvents } from '../setups/sheets';
import { loadDriving } from './driving';
import { deleteMod, listMods, saveMod, type ModFields } from './mods';
import { listFittedParts } from './parts';

async function summarise(reader: Reader, car: GarageCar): Promise<CarSummary> {
  const { totalMs, eventCount } = await loadDriving(reader, car.id, []);
  const parts = await listFittedParts(reader, car.id);
  return { ...car, hoursOnTrack: totalMs / millisecondsInHour, eventCount, parts };
}

export async function loadGarage(reader: Reader): Promise<CarSummary[]> {
  const cars = await listCars(reader);
  return Promise.all(cars.map((car) => summarise(reader, car)));
}

export interface CarPage {
  car: CarSummary;
  sheetEvents: SheetEvent[];
  mods: Mod[];
}

export async function loadCarPage(reader: Reader, carId: string): Promise<CarPage | null> {
  const car = (await listCars(reader)).find(({ id }) => id === carId);
  if (!car) return null;
  return {
    car: await summarise(reader, car),
    sheetEvents: await listSheetEvents(reader, carId),
    mods: await listMods(reader, carId),
  };
}

export function makeDefaultCar(tx: Transaction, carId: string): Promise<void> {
  return editDriver(tx, { defaultCarId: carId });
}

export type CarFields = Pick<Car, 'make' | 'model' | 'year' | 'nickname'>;
export type CarWithMods = Car & { mods: Mod[] };

export async function loadCarWithMods(reader: Reader, carId: string): Promise<CarWithMods | null> {
  const car = await findUndeleted(reader, 'cars', carId);
  return car && { ...car, mods: await listMods(reader, carId) };
}

function isUnchanged(fields: ModFields, mod: Mod): boolean {
  const { modId, name, installedOn, notes } = fields;
  return (
    modId === mod.id && name === mod.name && installedOn === mod.installedOn && notes === mod.notes
  );
}

/**
 * Saves the car editor and gives the car's id. Only mods that differ from those it opened with
 * are written, so that one edited on another phone meanwhile stays as it is.
 */
export async function saveCar(
  tx: Transaction,
  opened: CarWithMods | null,
  { mods, ...fields }: CarFields & { mods: ModFields[] },
): Promise<string> {
  if (opened) await editRow(tx, 'cars', opened.id, fields);
  const carId = opened?.id ?? (await addCar(tx, fields));
  const before = opened?.mods ?? [];
  const dropped = before.filter(({ id }) => !mods.some(({ modId }) => modId === id));
  const changed = mods.filter((mod) => !before.some((old) => isUnchanged(mod, old)));
  for (const { id } of dropped) await deleteMod(tx, id);
  for (const mod of changed) await saveMod(tx, carId, mod);
  return carId;
}

/** The car's row stays, so that its events keep its name. Its mods and parts hide with it. */
export async function removeCar(tx: Transaction, carId: string): Promise<void> {
  const withNotes = (await listMods(tx, carId)).filter((mod) => mod.notes !== '');
  await saveRows(
    tx,
    'mods',
    withNotes.map((mod) => ({ ...mod, notes: '' })),
  );
  await editRow(tx, 'cars', carId, { deletedAt: deletionTime(tx) });

  if ((await loadDriver(tx)).defaultCarId !== carId) return;
  // A guess among several cars would put new laps, and so their wear, on the wrong one.
  const [heir, ...others] = await listCars(tx);
  await editDriver(tx, { defaultCarId: heir && others.length === 0 ? heir.id : null });
}
