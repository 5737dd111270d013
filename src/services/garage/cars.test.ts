import { describe, expect, it } from 'vitest';
import { oneCarGarage, TODAY } from '../../../test/logbook/garage';
import { givenCar } from '../../../test/logbook/logbook';
import { loadDriver } from '../logbook/driver';
import { listSheetEvents } from '../setups/sheets';
import { loadCarWithMods, loadGarage, removeCar, saveCar } from './cars';
import { listMods, saveMod } from './mods';

async function carWithCoilovers() {
  const car = await oneCarGarage();
  const coilovers = { modId: null, name: 'Coilovers', installedOn: TODAY, notes: 'Bought used' };
  await car.write((tx) => saveMod(tx, car.carId, coilovers));
  const opened = (await loadCarWithMods(car.database, car.carId))!;
  const storedNotes = () => car.database.query.selectFrom('mods').select('notes').execute();
  return { ...car, opened, storedNotes, coilovers: { ...coilovers, modId: opened.mods[0]!.id } };
}

it('adds up a car’s hours over its events', async () => {
  const car = await oneCarGarage();
  await car.typeHours(1.5, '2027-04-10');
  await car.typeHours(2);

  expect(await loadGarage(car.database)).toMatchObject([{ hoursOnTrack: 3.5, eventCount: 2 }]);
});

describe('saving the car editor', () => {
  it('blanks the notes of a mod that was taken off the list', async () => {
    const { write, opened, storedNotes } = await carWithCoilovers();

    await write((tx) => saveCar(tx, opened, { ...opened, mods: [] }));

    expect(await storedNotes()).toEqual([{ notes: '' }]);
  });

  it('leaves alone a mod that changed elsewhere while it was open', async () => {
    const { database, carId, write, opened, coilovers } = await carWithCoilovers();
    await write((tx) => saveMod(tx, carId, { ...coilovers, notes: 'Rebuilt' }));

    await write((tx) => saveCar(tx, opened, { ...opened, mods: [coilovers] }));

    expect(await listMods(database, carId)).toMatchObject([{ notes: 'Rebuilt' }]);
  });
});

describe('a removed car', () => {
  it('keeps its name and laps on its events', async () => {
    const car = await oneCarGarage();
    await car.setUp(TODAY, {});
    await car.typeHours(1);

    await car.write((tx) => removeCar(tx, car.carId));

    expect(await listSheetEvents(car.database)).toMatchObject([
      { carName: 'Mazda MX-5', lapCount: 30 },
    ]);
  });

  it('blanks its mods’ notes', async () => {
    const { carId, write, storedNotes } = await carWithCoilovers();

    await write((tx) => removeCar(tx, carId));

    expect(await storedNotes()).toEqual([{ notes: '' }]);
  });

  it('passes the star to the only car left', async () => {
    const { database, carId, write } = await oneCarGarage();
    const otherId = await givenCar(database);

    await write((tx) => removeCar(tx, carId));

    expect((await loadDriver(database)).defaultCarId).toBe(otherId);
  });

  it('leaves the star to the driver when several cars are left', async () => {
    const { database, carId, write } = await oneCarGarage();
    await givenCar(database);
    await givenCar(database);

    await write((tx) => removeCar(tx, carId));

    expect((await loadDriver(database)).defaultCarId).toBeNull();
  });
});
