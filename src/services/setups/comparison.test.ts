import { expect, it } from 'vitest';
import { oneCarGarage, TODAY } from '../../../test/logbook/garage';
import { givenEvent, givenSession } from '../../../test/logbook/logbook';
import type { Conditions } from '../../domain/rows';
import { mismatchesOf } from '../../domain/setups/rivals';
import { loadSheetComparison } from './comparison';
import { saveSheet } from './sheets';

it('holds a sheet against the car’s last at the same layout', async () => {
  const { database, carId, setUp, write } = await oneCarGarage();
  const hereInMarch = await setUp('2027-03-01', {});
  const elsewhereInApril = await givenEvent(database, { carId, date: '2027-04-01' });
  await write((tx) => saveSheet(tx, elsewhereInApril, {}));

  const comparison = await loadSheetComparison(database, { toId: await setUp(TODAY, {}) });

  expect(comparison!.from!.eventId).toBe(hereInMarch);
});

it.each<[Conditions | null, Conditions | null, string[]]>([
  ['dry', 'wet', ['conditions']],
  [null, 'wet', ['conditions']],
  [null, 'dry', []],
  ['wet', 'wet', []],
])('between a %s day and a %s one finds the mismatches %j', async (first, second, mismatches) => {
  const { database, setUp } = await oneCarGarage();
  const [fromId, toId] = [await setUp('2027-03-01', {}), await setUp(TODAY, {})];
  await givenSession(database, fromId, [100], { conditions: first });
  await givenSession(database, toId, [100], { conditions: second });

  const { from, to } = (await loadSheetComparison(database, { fromId, toId }))!;

  expect(mismatchesOf(from!, to)).toEqual(mismatches);
});
