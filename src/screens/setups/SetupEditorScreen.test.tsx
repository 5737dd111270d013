import { screen, waitFor } from '@testing-library/react-native';
import { phoneWithCar, TODAY } from '../../../test/logbook/garage';
import { fillIn, tap } from '../../../test/screens/gestures';
import { openApp } from '../../../test/screens/openApp';
import type { PressureUnit } from '../../domain/units';
import { getRow } from '../../services/database/rows';
import { editDriver } from '../../services/logbook/driver';

const APRIL_SHEET = { pressures: { cold: { frontLeft: 32.5, frontRight: 31 } } };

async function openNewSheet(pressureUnit: PressureUnit = 'psi') {
  const { phone, car } = await phoneWithCar();
  await car.setUp('2027-04-10', APRIL_SHEET);
  await car.write((tx) => editDriver(tx, { pressureUnit }));
  const eventId = await car.eventOn(TODAY);
  await openApp(phone, `/edit/setup?eventId=${eventId}`);

  return async function saveAndRead() {
    await tap('Save');
    await waitFor(() => expect(screen.queryByLabelText('Wing')).toBeNull());
    return getRow(phone.database, 'setups', eventId);
  };
}

it('starts from the car’s last sheet', async () => {
  await openNewSheet();

  expect(await screen.findByLabelText('Front left cold')).toHaveDisplayValue('32.5');
});

it('shows a tire’s rise as its hot pressure is typed', async () => {
  await openNewSheet();

  await fillIn('Front left hot', '38,1');

  expect(screen.getByText('Rise +5.6')).toBeOnTheScreen();
});

it('stores negative camber typed with a decimal comma', async () => {
  const saveAndRead = await openNewSheet();

  await fillIn('Front left camber', '-2,5');

  expect((await saveAndRead()).alignment.camber.frontLeft).toBe(-2.5);
});

it('changes no untouched pressure when saved in bar', async () => {
  const saveAndRead = await openNewSheet('bar');

  await fillIn('Rear left cold', '2');

  expect(await saveAndRead()).toMatchObject(APRIL_SHEET);
});

it('refuses psi typed into a sheet in bar', async () => {
  await openNewSheet('bar');

  await fillIn('Rear left cold', '32');
  await tap('Save');

  expect(await screen.findByText('Type a number from 0.3 to 6.')).toBeOnTheScreen();
});

it('keeps a free row, and drops one left empty', async () => {
  const saveAndRead = await openNewSheet();
  await tap('Add row');
  await fillIn('Setting', 'Rear bar');
  await fillIn('Value', 'Soft');

  await tap('Add row');

  expect((await saveAndRead()).extras).toEqual([{ key: 'Rear bar', value: 'Soft' }]);
});
