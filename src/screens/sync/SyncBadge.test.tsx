import { screen } from '@testing-library/react-native';
import { givenEvent } from '../../../test/logbook/logbook';
import { answering, phoneOn, sync } from '../../../test/phone/syncedPhones';
import { offlinePhone } from '../../../test/phone/testPhone';
import { tap } from '../../../test/screens/gestures';
import { openApp } from '../../../test/screens/openApp';
import { createTestApp } from '../../../test/server/testServer';

async function phoneWithFailingServer() {
  const phone = await phoneOn(createTestApp());
  phone.network.link = answering(500);
  await sync(phone);
  return phone;
}

it('says what is waiting', async () => {
  const phone = await offlinePhone();
  await givenEvent(phone.database);
  await openApp(phone);

  await tap('Pending 3');

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  expect(screen.getByText('Layouts')).toBeOnTheScreen();
});

it('says why syncing failed', async () => {
  await openApp(await phoneWithFailingServer());

  await tap('Sync error');

  expect(await screen.findByText('The server has a problem')).toBeOnTheScreen();
});

it('tries again when tapped', async () => {
  const phone = await phoneWithFailingServer();
  await openApp(phone);
  phone.network.repair();

  await tap('Sync error');

  expect(await screen.findByText('Your logbook is synced')).toBeOnTheScreen();
});
