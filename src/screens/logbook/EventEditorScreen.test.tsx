import { screen, waitFor } from '@testing-library/react-native';
import { givenCar, givenEvent, givenLayout, givenSession } from '../../../test/logbook/logbook';
import { offlinePhone } from '../../../test/phone/testPhone';
import { fillIn, tap } from '../../../test/screens/gestures';
import { openApp } from '../../../test/screens/openApp';

it('leads to the event once it is saved, with the default car', async () => {
  const phone = await offlinePhone();
  await givenLayout(phone.database);
  await givenCar(phone.database, { nickname: 'The red one' });
  await openApp(phone, '/edit/event');

  await fillIn('Pick Date', '2027-03-01');
  await tap('Save');

  expect(await screen.findByText('Full · The red one')).toBeOnTheScreen();
});

it('asks for a track beside its field', async () => {
  await openApp(await offlinePhone(), '/edit/event');

  await tap('Save');

  expect(await screen.findByText('Choose a track, or add one.')).toBeOnTheScreen();
});

it('adds a track without leaving the editor', async () => {
  await openApp(await offlinePhone(), '/edit/event');

  await tap('Add track');
  await fillIn('Track name', 'Hill Park');
  await tap('Add');

  expect(
    await screen.findByRole('button', { name: 'Track and layout: Hill Park' }),
  ).toBeOnTheScreen();
});

it('keeps what was typed when the driver declines to discard it', async () => {
  const phone = await offlinePhone();
  phone.device.dialogs.answer = false;
  await openApp(phone, '/edit/event');
  await fillIn('Organiser', 'Track Club');

  await tap('Close');

  await waitFor(() =>
    expect(phone.device.dialogs.questions).toMatchObject([{ title: 'Discard changes?' }]),
  );
  expect(screen.getByLabelText('Organiser')).toHaveDisplayValue('Track Club');
});

it('deletes an event with its sessions, after asking', async () => {
  const phone = await offlinePhone();
  const eventId = await givenEvent(phone.database);
  await givenSession(phone.database, eventId, [100]);
  await openApp(phone, `/edit/event?eventId=${eventId}`);

  await tap('Delete event');

  expect(await screen.findByText('Log your first track day')).toBeOnTheScreen();
  expect(phone.device.dialogs.questions).toMatchObject([{ title: 'Delete this event?' }]);
});
