import { expect, it } from 'vitest';
import { oneCarGarage } from '../../../test/logbook/garage';
import { getRow } from '../database/rows';
import { addNextDay } from './addNextDay';

it('adds the next date with the same track and car', async () => {
  const { database, carId, layoutId, eventOn, write } = await oneCarGarage();
  const eventId = await eventOn('2027-10-31');

  const nextId = await write((tx) => addNextDay(tx, eventId));

  expect(await getRow(database, 'events', nextId)).toMatchObject({
    date: '2027-11-01',
    carId,
    layoutId,
  });
});

it('copies the setup', async () => {
  const { database, setUp, write } = await oneCarGarage();
  const eventId = await setUp('2027-05-15', { wing: 'Hole 3' });

  const nextId = await write((tx) => addNextDay(tx, eventId));

  expect(await getRow(database, 'setups', nextId)).toMatchObject({
    eventId: nextId,
    wing: 'Hole 3',
  });
});

it('gives a next day that is already there, with its own setup', async () => {
  const { database, setUp, write } = await oneCarGarage();
  const saturdayId = await setUp('2027-05-15', { wing: 'Hole 3' });
  const sundayId = await setUp('2027-05-16', { wing: 'Hole 5' });

  const nextId = await write((tx) => addNextDay(tx, saturdayId));

  expect(await getRow(database, 'setups', nextId)).toMatchObject({ id: sundayId, wing: 'Hole 5' });
});
