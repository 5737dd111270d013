import { screen } from '@testing-library/react-native';
import { phoneWithCar, WORN_PADS } from '../../../test/logbook/garage';
import { givenCar } from '../../../test/logbook/logbook';
import { offlinePhone } from '../../../test/phone/testPhone';
import { fillIn, tap } from '../../../test/screens/gestures';
import { openApp } from '../../../test/screens/openApp';

it('adds a car with a mod', async () => {
  await openApp(await offlinePhone(), '/edit/car');
  await fillIn('Make', 'Honda');
  await fillIn('Model', 'S2000');
  await tap('Add mod');
  await fillIn('Mod', 'Roll bar');

  await tap('Save');
  await tap('Mods', 'radio');

  expect(screen.getByText('Honda S2000')).toBeOnTheScreen();
  expect(screen.getByText('Roll bar')).toBeOnTheScreen();
});

it('moves the default star', async () => {
  const { phone } = await phoneWithCar();
  await givenCar(phone.database, { nickname: 'Spare' });
  await openApp(phone, '/garage');

  await tap(/^Spare: default/, 'radio');

  expect(await screen.findByRole('radio', { name: /^Spare/, checked: true })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /^Mazda/ })).not.toBeChecked();
});

it('is empty again once its only car is removed', async () => {
  const { phone } = await phoneWithCar();
  await openApp(phone, '/garage');
  await tap(/Mazda MX-5/);
  await tap('Edit car');

  await tap('Remove car');

  expect(await screen.findByText('No cars yet')).toBeOnTheScreen();
});

it.each(['/garage', '/', '/edit/event'])('warns of worn-out pads at %s', async (path) => {
  const { phone, car } = await phoneWithCar();
  await car.fit({ ...WORN_PADS, currentValue: 3 });

  await openApp(phone, path);

  expect(await screen.findByText(/Replace now/)).toBeOnTheScreen();
});
