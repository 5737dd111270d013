import { screen } from '@testing-library/react-native';
import { givenEvent, givenSession } from '../../../test/logbook/logbook';
import { offlinePhone } from '../../../test/phone/testPhone';
import { tap } from '../../../test/screens/gestures';
import { openApp } from '../../../test/screens/openApp';

it('check 1: a new driver sees the empty state', async () => {
  await openApp(await offlinePhone());

  expect(await screen.findByText('Log your first track day')).toBeOnTheScreen();
});

it('leads from the empty state to a new event', async () => {
  await openApp(await offlinePhone());

  await tap('Add event');

  expect(await screen.findByLabelText('Organiser')).toBeOnTheScreen();
});

it('shows an event with its best lap after a restart without signal', async () => {
  const phone = await offlinePhone();
  await givenSession(phone.database, await givenEvent(phone.database), [116, 114.619]);
  await phone.database.close();

  await openApp(await phone.restart());

  expect(
    await screen.findByRole('button', { name: /Test Ring.*1:54\.619.*Personal best/ }),
  ).toBeOnTheScreen();
});
