import { screen, waitFor } from '@testing-library/react-native';
import { givenLayout, givenRunningSession } from '../../../test/logbook/logbook';
import { deadLink, linkTo, phoneOn } from '../../../test/phone/syncedPhones';
import { offlinePhone } from '../../../test/phone/testPhone';
import { tap } from '../../../test/screens/gestures';
import { openApp } from '../../../test/screens/openApp';
import { createTestApp } from '../../../test/server/testServer';
import { loadDriver } from '../../services/logbook/driver';

it('changes the speed unit apart from the pressure unit', async () => {
  const phone = await offlinePhone();
  await openApp(phone, '/settings');

  await tap('mph', 'radio');

  await screen.findByRole('radio', { name: 'mph', checked: true });
  expect(await loadDriver(phone.database)).toMatchObject({
    units: 'imperial',
    pressureUnit: 'psi',
  });
});

it('changes the language at once', async () => {
  await openApp(await offlinePhone(), '/settings');

  await tap('日本語', 'radio');

  expect(await screen.findByText('単位')).toBeOnTheScreen();
});

it('says how many changes are unsent before signing out', async () => {
  const phone = await offlinePhone();
  await givenLayout(phone.database);
  await openApp(phone, '/settings');

  await tap('Sign out');

  await screen.findByText('Sign in with Google');
  expect(phone.device.dialogs.questions[0]?.message).toContain('2 changes haven’t been sent');
});

it('does not sign out during a recording', async () => {
  const phone = await offlinePhone();
  await givenRunningSession(phone.database);
  await openApp(phone, '/settings');

  await tap('Sign out');

  expect(phone.device.dialogs.alerts).toMatchObject([{ title: 'A session is recording' }]);
  expect(phone.services.account.store.getState().isSignedIn).toBe(true);
});

it('returns to Sign-in once the account is deleted', async () => {
  const phone = await phoneOn(createTestApp());
  await openApp(phone, '/settings');

  await tap('Delete account and data');

  expect(await screen.findByText('Sign in with Google')).toBeOnTheScreen();
  await waitFor(() => expect(phone.device.sqlite.names()).toEqual([]));
});

it('deletes nothing when the driver backs out', async () => {
  const phone = await phoneOn(createTestApp());
  phone.device.dialogs.answer = false;
  await openApp(phone, '/settings');

  await tap('Delete account and data');

  expect(phone.requests).not.toContain('/account');
});

it('says that nothing was deleted when there is no signal', async () => {
  const phone = await offlinePhone();
  await openApp(phone, '/settings');

  await tap('Delete account and data');

  expect(phone.device.dialogs.alerts).toMatchObject([{ title: 'Nothing was deleted' }]);
});

it('doesn’t say that nothing was deleted when only the answer is lost', async () => {
  const server = createTestApp();
  const phone = await phoneOn(server);
  await openApp(phone, '/settings');
  phone.network.link = (request) => linkTo(server)(request).then(() => deadLink(request));

  await tap('Delete account and data');

  const { alerts } = phone.device.dialogs;
  await waitFor(() => expect(alerts).toMatchObject([{ title: 'Deletion not confirmed' }]));
});
