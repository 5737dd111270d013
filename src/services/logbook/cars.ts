import type { Car } from '../../domain/rows';
import type { Transaction } from '../database/database';
import { amendRow, saveRows, type Draft } from '../database/rows';
import type { Reader } from '../database/schema';
import { loadDriver } from './driver';

export type GarageCar = Car & { isDefault: boolean };

export async function listCars(reader: Reader): Promise<GarageCar[]> {
  const { defaultCarId } = await loadDriver(reader);
  const cars = await reader.query
    .selectFrom('cars')
    .selectAll()
    .where('deletedAt', 'is', null)
    .orderBy('make')
    .orderBy('model')
    .execute();
  return cars.map((car) => ({ ...car, isDefault: car.id === defaultCarId }));
}

/** Adds a car and gives its id. It becomes the default if no other car is. */
export async function addCar(tx: Transaction, car: Omit<Draft<'cars'>, 'id'>): Promise<string> {
  const id = tx.newId();
  const hasDefault = (await listCars(tx)).some((other) => other.isDefault);
  await saveRows(tx, 'cars', [{ ...car, id }]);
  if (!hasDefault) await amendRow(tx, 'users', tx.userId, { defaultCarId: id });
  return id;
}
