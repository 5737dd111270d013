import { expect, it } from 'vitest';
import { emptyLogbook, givenEvent, givenLayout, givenSession } from '../../../test/logbook/logbook';
import { listNewestEvents } from './events';

async function seasonOf(bestSecondsByDate) {
  const database = await emptyLogbook();
  const layoutId = await givenLayout(database);
  for (const [date, seconds] of Object.entries(bestSecondsByDate)) {
    await givenSession(database, await givenEvent(database, { layoutId, date }), [seconds]);
  }
  return database;
}

it('lists the newest events first', async () => {
  const database = await seasonOf({ '2027-04-01': 100, '2027-06-01': 100, '2027-05-01': 100 });

  const events = await listNewestEvents(database, 2);

  expect(events.map((event) => event.date)).toEqual(['2027-06-01', '2027-05-01']);
});

it('gives the personal best to the event that first set it', async () => {
  const database = await seasonOf({ '2027-04-01': 101, '2027-06-01': 99, '2027-05-01': 99 });

  const events = await listNewestEvents(database, 10);

  expect(events.filter((event) => event.isPersonalBest)).toMatchObject([{ date: '2027-05-01' }]);
});
