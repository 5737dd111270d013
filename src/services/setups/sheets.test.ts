import { expect, it } from 'vitest';
import { oneCarGarage, TODAY } from '../../../test/logbook/garage';
import { givenCar, givenEvent } from '../../../test/logbook/logbook';
import { BLANK_SHEET } from '../../domain/setups/sheet';
import { editRow } from '../database/rows';
import { deleteEvent } from '../logbook/deleting';
import { deleteSheet, listSheetEvents, openSheet } from './sheets';

it('starts a new sheet from the car’s last before that day', async () => {
  const car = await oneCarGarage();
  await car.setUp('2027-03-01', { wing: 'March' });
  await car.setUp('2027-04-01', { wing: 'April' });
  await car.setUp('2027-06-01', { wing: 'June' });

  const opened = await openSheet(car.database, await car.eventOn(TODAY));

  expect(opened!.sheet.wing).toBe('April');
});

it('starts blank for an event without a car', async () => {
  const { database, setUp } = await oneCarGarage();
  await setUp('2027-04-01', { wing: 'April' });

  const opened = await openSheet(database, await givenEvent(database));

  expect(opened!.sheet).toEqual(BLANK_SHEET);
});

it('moves a sheet to the car that its event is changed to', async () => {
  const { database, carId, setUp, write } = await oneCarGarage();
  const eventId = await setUp(TODAY, {});
  const otherId = await givenCar(database);

  await write((tx) => editRow(tx, 'events', eventId, { carId: otherId }));

  expect(await listSheetEvents(database, carId)).toEqual([]);
  expect(await listSheetEvents(database, otherId)).toMatchObject([{ eventId }]);
});

it('hides a sheet with its deleted event', async () => {
  const { database, setUp, write } = await oneCarGarage();
  const eventId = await setUp(TODAY, {});

  await write((tx) => deleteEvent(tx, eventId));

  expect(await listSheetEvents(database)).toEqual([]);
});

it('takes a new sheet after the event’s was deleted', async () => {
  const { database, setUp, write } = await oneCarGarage();
  const eventId = await setUp(TODAY, { wing: 'Old' });
  await write((tx) => deleteSheet(tx, eventId));

  await setUp(TODAY, { wing: 'New' });

  expect(await openSheet(database, eventId)).toMatchObject({
    isSaved: true,
    sheet: { wing: 'New' },
  });
});
