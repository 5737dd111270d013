import { screen } from '@testing-library/react-native';
import { phoneWithCar, TODAY } from '../../../test/logbook/garage';
import { givenEvent, givenSession } from '../../../test/logbook/logbook';
import { tap } from '../../../test/screens/gestures';
import { openApp } from '../../../test/screens/openApp';
import { saveSheet } from '../../services/setups/sheets';

async function compareAprilWithMay() {
  const { phone, car } = await phoneWithCar();
  const april = await car.setUp('2027-04-10', {
    wing: 'Low',
    pressures: { cold: { frontLeft: 30 } },
  });
  const may = await car.setUp(TODAY, { wing: 'Low', pressures: { cold: { frontLeft: 28.5 } } });
  await givenSession(phone.database, april, [101, 103]);
  await givenSession(phone.database, may, [99.5, 100.5]);
  await openApp(phone, `/compare-setups?eventId=${may}`);
}

it('check 12: marks the changed fields, beside each event’s best lap', async () => {
  await compareAprilWithMay();

  expect(await screen.findByText('1 change')).toBeOnTheScreen();
  expect(screen.getByLabelText('Front left cold (psi) changed from 30 to 28.5')).toBeOnTheScreen();
  expect(screen.getByLabelText('Wing stayed at Low')).toBeOnTheScreen();
  expect(screen.getByText('1:41.000')).toBeOnTheScreen();
  expect(screen.getByText('1:39.500')).toBeOnTheScreen();
});

it('swaps the two when one side picks the other’s setup', async () => {
  await compareAprilWithMay();

  await tap(/^Setup A/);
  await tap(/15 May 2027/, 'radio');

  expect(await screen.findByLabelText(/changed from 28.5 to 30/)).toBeOnTheScreen();
});

it('offers the oldest of many setups after Show more', async () => {
  const { phone, car } = await phoneWithCar();
  for (let year = 1980; year < 2027; year += 1) await car.setUp(`${year}-05-01`, {});
  await openApp(phone, `/compare-setups?eventId=${await car.setUp(TODAY, {})}`);
  await tap(/^Setup A/);
  expect(screen.queryByText('1 May 1980')).toBeNull();

  await tap('Show more');

  expect(screen.getByText('1 May 1980')).toBeOnTheScreen();
});

it('says so when the layouts differ', async () => {
  const { phone, car } = await phoneWithCar();
  const elsewhere = await givenEvent(phone.database, { carId: car.carId });
  await car.write((tx) => saveSheet(tx, elsewhere, {}));

  await openApp(phone, `/compare-setups?eventId=${await car.setUp(TODAY, {})}`);

  expect(await screen.findByText('Different layouts')).toBeOnTheScreen();
});

it('has nothing to compare with only one setup', async () => {
  const { phone, car } = await phoneWithCar();

  await openApp(phone, `/compare-setups?eventId=${await car.setUp(TODAY, {})}`);

  expect(await screen.findByText('Nothing to compare yet')).toBeOnTheScreen();
});
