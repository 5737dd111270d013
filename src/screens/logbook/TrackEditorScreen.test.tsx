import { act, screen } from '@testing-library/react-native';
import { givenLayout } from '../../../test/logbook/logbook';
import { offlinePhone } from '../../../test/phone/testPhone';
import { fillIn, tap } from '../../../test/screens/gestures';
import { openApp } from '../../../test/screens/openApp';
import { listPlaces } from '../../services/logbook/places';

it('sets the start/finish line from the phone’s position', async () => {
  const phone = await offlinePhone();
  const fix = { lat: 50.5, lon: 6.5, accuracyM: 4 };
  await openApp(phone, '/edit/track');
  await fillIn('Track name', 'Hill Park');

  await tap('Use my position');
  await act(() => [fix, fix].forEach(phone.device.gps.report));
  await tap('Save');

  await screen.findByText('Log your first track day');
  expect(await listPlaces(phone.database)).toMatchObject([
    { sfLat1: 50.5, sfLon1: 6.5, sfLat2: null },
  ]);
});

it('offers the phone’s settings when location is denied', async () => {
  const phone = await offlinePhone();
  phone.device.gps.state.setState({ permission: 'denied' });
  await openApp(phone, '/edit/track');

  await tap('Use my position');
  await tap('Open settings');

  expect(phone.device.system.settings.timesOpened).toBe(1);
});

it('refuses a layout that the track already has, in any letter case', async () => {
  const phone = await offlinePhone();
  await givenLayout(phone.database, { trackName: 'Hill Park', layoutName: 'Club' });
  await openApp(phone, '/edit/track');

  await fillIn('Track name', 'hill park');
  await fillIn('Layout name', 'CLUB');
  await tap('Save');

  expect(await screen.findByText(/already has that layout/)).toBeOnTheScreen();
});
