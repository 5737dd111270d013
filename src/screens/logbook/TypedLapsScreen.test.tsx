import { screen } from '@testing-library/react-native';
import { givenEvent, givenSession } from '../../../test/logbook/logbook';
import { offlinePhone } from '../../../test/phone/testPhone';
import { fillIn, tap } from '../../../test/screens/gestures';
import { openApp } from '../../../test/screens/openApp';

async function openNewSession() {
  const phone = await offlinePhone();
  await openApp(phone, `/event/${await givenEvent(phone.database)}`);
  await tap('Add session');
}

it('adds a pasted timing sheet to the event as a session', async () => {
  await openNewSession();

  await fillIn('Lap times', 'Lap\tTime\n1\t1:59,100\n2\t1:58,432');
  await tap('Save');

  expect(
    await screen.findByRole('button', { name: /Session 1.*2 laps.*1:58\.432/s }),
  ).toBeOnTheScreen();
});

it('marks a line that it cannot read', async () => {
  await openNewSession();

  await fillIn('Lap times', '1:58.432\n1:5x.100');

  expect(await screen.findByText(/^Line 2: not a lap time/)).toBeOnTheScreen();
});

it('corrects a typed lap later', async () => {
  const phone = await offlinePhone();
  const sessionId = await givenSession(phone.database, await givenEvent(phone.database), [108.432]);
  await openApp(phone, `/edit/laps?sessionId=${sessionId}`);

  await fillIn('Lap times', '1:58.432');
  await tap('Save');

  expect(await screen.findByRole('button', { name: /Test Ring.*1:58\.432/ })).toBeOnTheScreen();
});
