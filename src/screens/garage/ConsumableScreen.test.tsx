import { act, screen } from '@testing-library/react-native';
import { NEW_PADS, phoneWithCar, WORN_PADS } from '../../../test/logbook/garage';
import { fillIn, tap } from '../../../test/screens/gestures';
import { openApp } from '../../../test/screens/openApp';

async function addPartAfterFourHours() {
  const { phone, car } = await phoneWithCar();
  await car.typeHours(4);
  phone.device.clock.advance(1000);
  await openApp(phone, `/car/${car.carId}`);
  await tap('Add consumable');
  return car;
}

async function openPadsAfterFourHours(pads = WORN_PADS) {
  const { phone, car } = await phoneWithCar();
  await car.typeHours(4);
  await openApp(phone, `/consumable/${await car.fit(pads)}`);
  await screen.findByText('On this part');
  return { phone, car };
}

async function measure(typed: string) {
  await tap('Measure');
  await fillIn('Measurement (mm)', typed);
  await tap('Save');
}

it('check 6: pads worn from 12 mm to 8 in 4 h, with a minimum of 3, show 1 mm/h and 5 h', async () => {
  await addPartAfterFourHours();
  await fillIn('Start', '12');
  await fillIn('Current', '8');
  await fillIn('Minimum', '3');
  await tap('Save');

  await tap(/Pads/);

  expect(await screen.findByText('1 mm/h')).toBeOnTheScreen();
  expect(screen.getByText('5 h')).toBeOnTheScreen();
});

it('shows 1 h left after four more hours without measuring', async () => {
  const { car } = await openPadsAfterFourHours();

  await act(() => car.typeHours(4));

  expect(await screen.findByText('1 h')).toBeOnTheScreen();
});

it('has not enough data for pads that were never measured', async () => {
  await openPadsAfterFourHours(NEW_PADS);

  expect(screen.getByText('Not enough data')).toBeOnTheScreen();
});

it('warns when a measurement leaves under an hour', async () => {
  await openPadsAfterFourHours();

  await measure('4,5');

  expect(await screen.findByText('Under 1 h left')).toBeOnTheScreen();
});

it('asks before taking a measurement that went up', async () => {
  const { phone, car } = await openPadsAfterFourHours();
  phone.device.dialogs.answer = false;

  await measure('9');

  expect(phone.device.dialogs.questions).toMatchObject([{ title: 'More than last time?' }]);
  expect((await car.wear()).hoursLeft).toBe(5);
});

it('fits a filled-in successor, and shows how long the old part lasted', async () => {
  await openPadsAfterFourHours();

  await tap('Replace');
  await tap('Save');

  expect(await screen.findByText('Lasted 4 h')).toBeOnTheScreen();
  expect(screen.getByText('Race compound · 0 h on track')).toBeOnTheScreen();
});

it('gives a fluid a service life', async () => {
  await addPartAfterFourHours();

  await tap('Fluid', 'radio');
  await fillIn('Service life in track hours', '10');
  await tap('Save');

  expect(await screen.findByText('6 h left')).toBeOnTheScreen();
});

it.each([
  ['Minimum', '12', 'Type less than the start.'],
  ['Minimum', 'three', 'Type a number, such as 32.5.'],
  ['Hours at install', '120', /This car has only 4 h in your logbook/],
  ['Pick Installed on', '2027-05-16', 'Choose today or an earlier date.'],
  ['Pick Measured on', '2027-05-14', 'Choose the install date or a later one.'],
])('refuses %s of %s', async (field, typed, message) => {
  await addPartAfterFourHours();
  await fillIn('Start', '12');
  await fillIn('Current', '8');

  await fillIn(field, typed);
  await tap('Save');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});
