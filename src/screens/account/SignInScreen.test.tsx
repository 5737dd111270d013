import { screen, userEvent } from '@testing-library/react-native';
import { openApp } from '../../../test/openApp';
import { startPhone } from '../../../test/testPhone';

it('leads to the tabs after signing in', async () => {
  await openApp(await startPhone());

  await userEvent.press(await screen.findByRole('button', { name: 'Sign in with Google' }));

  expect(await screen.findByText('Garage')).toBeOnTheScreen();
});

it('stays put when the driver cancels', async () => {
  const phone = await startPhone();
  phone.device.googleSignIn.getIdToken = async () => null;
  await openApp(phone);

  await userEvent.press(await screen.findByRole('button', { name: 'Sign in with Google' }));

  expect(await screen.findByText('Sign-in cancelled')).toBeOnTheScreen();
});
