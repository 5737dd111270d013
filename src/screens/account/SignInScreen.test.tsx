import { act, screen, waitFor } from '@testing-library/react-native';
import { answering, phoneOn, setSignal, sync } from '../../../test/phone/syncedPhones';
import { startPhone } from '../../../test/phone/testPhone';
import { tap } from '../../../test/screens/gestures';
import { openApp } from '../../../test/screens/openApp';
import { createTestApp } from '../../../test/server/testServer';

it('leads to the tabs after signing in', async () => {
  await openApp(await startPhone());

  await tap('Sign in with Google');

  expect(await screen.findByText('Garage')).toBeOnTheScreen();
});

it('stays put when the driver cancels', async () => {
  const phone = await startPhone();
  phone.device.googleSignIn.getIdToken = async () => null;
  await openApp(phone);

  await tap('Sign in with Google');

  expect(await screen.findByText('Sign-in cancelled')).toBeOnTheScreen();
});

it('asks for a connection on an offline first launch', async () => {
  const phone = await startPhone();
  setSignal(phone, false);

  await openApp(phone);

  expect(await screen.findByText('Connect to sign in')).toBeOnTheScreen();
});

it('comes back after a 401, and says that nothing is lost', async () => {
  const phone = await phoneOn(createTestApp());
  await openApp(phone, '/settings');
  await screen.findByText('Units');

  phone.network.link = answering(401);
  await act(() => sync(phone));

  expect(await screen.findByText(/Your logbook is still on this phone/)).toBeOnTheScreen();
});

it('offers to erase the logbook of an account that another phone deleted', async () => {
  const app = createTestApp();
  const phone = await phoneOn(app);
  await (await phoneOn(app)).services.account.deleteAccount();
  await sync(phone);
  await openApp(phone);

  await tap('Sign in with Google');
  await screen.findByText('Garage');

  expect(phone.device.dialogs.questions).toMatchObject([{ title: 'Erase your old logbook?' }]);
  await waitFor(() => expect(phone.device.sqlite.names()).toHaveLength(1));
});
