import { describe, expect, it } from 'vitest';
import {
  BRAKE_FLUID,
  fluid,
  NEW_PADS,
  oneCarGarage,
  TODAY,
  WORN_PADS,
} from '../../../test/logbook/garage';
import { givenCar, givenEvent, givenSession } from '../../../test/logbook/logbook';
import { editRow } from '../database/rows';
import { deleteSession } from '../logbook/deleting';
import { removeCar } from './cars';
import { editPart, measurePart, replacePart } from './partChanges';
import { listDueParts, listPastParts } from './parts';

async function padsWornInFourHours() {
  const car = await oneCarGarage();
  await car.typeHours(4, '2027-04-10');
  return { ...car, padsId: await car.fit(WORN_PADS) };
}

describe('the estimate', () => {
  it('gives a rate, hours left and events left', async () => {
    const car = await padsWornInFourHours();

    expect(await car.wear()).toMatchObject({ ratePerHour: 1, hoursLeft: 5, eventsLeft: 1.25 });
  });

  it('is the same when the pads are entered before that day’s laps', async () => {
    const car = await oneCarGarage();
    await car.fit({ ...WORN_PADS, installedOn: TODAY });

    await car.typeHours(4);

    expect(await car.wear()).toMatchObject({ ratePerHour: 1, hoursLeft: 5 });
  });

  it('loses the hours driven since the measurement', async () => {
    const car = await padsWornInFourHours();

    await car.typeHours(4, '2027-05-22');

    expect(await car.wear()).toMatchObject({ ratePerHour: 1, hoursLeft: 1, status: 'good' });
  });

  it('is unchanged by adding last year’s events', async () => {
    const car = await padsWornInFourHours();

    await car.typeHours(3, '2026-06-01');
    await car.importHours(2, '2026-07-01T09:00');

    expect(await car.wear()).toMatchObject({ ratePerHour: 1, hoursLeft: 5 });
  });

  it('is unchanged by another car’s laps', async () => {
    const car = await padsWornInFourHours();
    const carId = await givenCar(car.database);

    await givenSession(car.database, await givenEvent(car.database, { carId }), [600, 600]);

    expect((await car.wear()).hoursLeft).toBe(5);
  });

  it('gets back the hours of a deleted session', async () => {
    const car = await padsWornInFourHours();
    const sessionId = await car.typeHours(2, '2027-05-22');

    await car.write((tx) => deleteSession(tx, sessionId));

    expect((await car.wear()).hoursLeft).toBe(5);
  });

  it('leaves events without laps out of the mean hours per event', async () => {
    const car = await padsWornInFourHours();

    await car.eventOn('2027-06-01');

    expect((await car.wear()).eventsLeft).toBe(1.25);
  });
});

describe('a measurement in the middle of a day', () => {
  async function measuredAtNoon({ morningHours = 0 } = {}) {
    const car = await oneCarGarage();
    const padsId = await car.fit(NEW_PADS);
    await car.typeHours(2, '2027-04-10');
    await car.typeHours(morningHours);
    car.waitUntil('12:00');
    await car.write((tx) => measurePart(tx, padsId, 8));
    car.waitUntil('19:00');
    return { ...car, padsId };
  }

  it('comes between the laps typed before it and those typed after', async () => {
    const car = await measuredAtNoon({ morningHours: 2 });

    await car.typeHours(1);

    expect(await car.wear()).toMatchObject({ ratePerHour: 1, hoursLeft: 4 });
  });

  it('comes between the morning’s and the afternoon’s laps, imported that evening', async () => {
    const car = await measuredAtNoon();

    await car.importHours(2, `${TODAY}T09:00`);
    await car.importHours(1, `${TODAY}T14:00`);

    expect(await car.wear()).toMatchObject({ ratePerHour: 1, hoursLeft: 4 });
  });

  it('comes before laps typed later, whose time of day is unknown', async () => {
    const car = await measuredAtNoon();

    await car.typeHours(1);

    expect(await car.wear()).toMatchObject({ ratePerHour: 2, hoursLeft: 1.5 });
  });

  it('comes before the afternoon’s laps of an event dated the day before', async () => {
    const car = await measuredAtNoon();

    await car.importHours(1, `${TODAY}T14:00`, '2027-05-14');

    expect(await car.wear()).toMatchObject({ ratePerHour: 2, hoursLeft: 1.5 });
  });

  it('ignores a logger’s clock that is years out', async () => {
    const car = await measuredAtNoon();

    await car.importHours(1, '2007-09-29T14:00', TODAY);

    expect(await car.wear()).toMatchObject({ ratePerHour: 2, hoursLeft: 1.5 });
  });

  it('comes before a file without a clock, whatever start import made up for it', async () => {
    const car = await measuredAtNoon();
    await car.importHours(2, `${TODAY}T09:00`);
    const sessionId = await car.importHours(1, `${TODAY}T11:00`);

    await car.write((tx) => editRow(tx, 'sessions', sessionId, { isStartMadeUp: true }));

    expect(await car.wear()).toMatchObject({ ratePerHour: 1, hoursLeft: 4 });
  });

  it('keeps its time when the part is edited later that day', async () => {
    const car = await measuredAtNoon();
    await car.typeHours(1);

    await car.write((tx) => editPart(tx, car.padsId, { ...WORN_PADS, label: 'Renamed' }));

    expect((await car.wear()).hoursLeft).toBe(1.5);
  });

  it('moves to the start of the day when its date is edited', async () => {
    const car = await measuredAtNoon();
    await car.typeHours(1, '2027-05-01');

    await car.write((tx) => editPart(tx, car.padsId, { ...WORN_PADS, measuredOn: '2027-05-01' }));

    expect(await car.wear()).toMatchObject({ ratePerHour: 2, hoursLeft: 1.5 });
  });

  it('gives no rate from laps that GPS timed after it', async () => {
    const car = await oneCarGarage();
    await car.fit({ ...WORN_PADS, currentValue: 11.8 });
    car.waitUntil('19:00');

    await car.importHours(2, `${TODAY}T14:00`);

    expect((await car.wear()).status).toBe('notEnoughData');
  });
});

describe('replacing', () => {
  async function fluidChangedAtNoon() {
    const car = await oneCarGarage();
    const oldId = await car.fit(BRAKE_FLUID);
    await car.typeHours(3);
    car.waitUntil('12:00');
    await car.write((tx) => replacePart(tx, oldId, { ...BRAKE_FLUID, installedOn: TODAY }));
    car.waitUntil('19:00');
    const hoursLasted = async () =>
      (await listPastParts(car.database, car, 1)).parts[0]!.hoursLasted;
    return { ...car, oldId, hoursLasted };
  }

  it('starts the successor unused', async () => {
    const car = await fluidChangedAtNoon();

    expect(await car.wear()).toMatchObject({ hoursUsed: 0, hoursLeft: 6 });
  });

  it('splits the day’s imported laps at that moment', async () => {
    const car = await fluidChangedAtNoon();

    await car.importHours(1, `${TODAY}T09:00`);
    await car.importHours(2, `${TODAY}T14:00`);

    expect([await car.hoursLasted(), (await car.wear()).hoursUsed]).toEqual([4, 2]);
  });

  it('gives laps typed afterwards to the successor', async () => {
    const car = await fluidChangedAtNoon();

    await car.typeHours(2);

    expect([await car.hoursLasted(), (await car.wear()).hoursUsed]).toEqual([3, 2]);
  });

  it('keeps laps that the old pads may have driven out of the new pads’ rate', async () => {
    const car = await padsWornInFourHours();
    const newId = await car.write((tx) =>
      replacePart(tx, car.padsId, { ...NEW_PADS, installedOn: TODAY }),
    );
    car.waitUntil('19:00');
    await car.typeHours(2);
    await car.importHours(1, `${TODAY}T14:00`);

    await car.write((tx) => measurePart(tx, newId, 11));

    expect(await car.wear()).toMatchObject({ ratePerHour: 1, hoursInDoubt: 2 });
  });

  it('takes laps typed after measuring off pads that were fitted that morning', async () => {
    const car = await padsWornInFourHours();
    const newId = await car.write((tx) =>
      replacePart(tx, car.padsId, { ...NEW_PADS, installedOn: TODAY }),
    );
    car.waitUntil('13:00');
    await car.importHours(1, `${TODAY}T11:00`);
    await car.write((tx) => measurePart(tx, newId, 11));

    await car.typeHours(2);

    expect(await car.wear()).toMatchObject({ ratePerHour: 1, hoursLeft: 6 });
  });

  it('lists a fluid’s predecessors without the car’s other fluids', async () => {
    const car = await fluidChangedAtNoon();
    const oil = { ...BRAKE_FLUID, label: 'Engine oil' };
    const oilId = await car.fit(oil);
    await car.write((tx) => replacePart(tx, oilId, oil));

    const { parts } = await listPastParts(car.database, { ...car, sameJobAs: fluid() }, 10);

    expect(parts.map(({ part }) => part.id)).toEqual([car.oldId]);
  });
});

describe('warnings', () => {
  async function nearlyWornOut() {
    const car = await padsWornInFourHours();
    await car.typeHours(4.5);
    return car;
  }

  it('name a part with under an hour left', async () => {
    const { database, padsId } = await nearlyWornOut();

    expect(await listDueParts(database)).toMatchObject([
      { part: { id: padsId }, wear: { status: 'low' } },
    ]);
  });

  it('for one car leave out another’s parts', async () => {
    const { database } = await nearlyWornOut();

    expect(await listDueParts(database, await givenCar(database))).toEqual([]);
  });

  it('end when the car is removed', async () => {
    const { database, carId } = await nearlyWornOut();

    await database.write((tx) => removeCar(tx, carId));

    expect(await listDueParts(database)).toEqual([]);
  });
});
