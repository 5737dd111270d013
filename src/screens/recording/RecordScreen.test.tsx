import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { driveLaps, driveLoops } from '../../../test/laps/driving';
import { givenCar, givenEvent, givenLayout } from '../../../test/logbook/logbook';
import {
  deliver,
  isGpsRunning,
  liveOn,
  noticesOn,
  parkedAfter,
  phoneFixes,
  recordingPhone,
} from '../../../test/logbook/recording';
import { offlinePhone, type TestPhone } from '../../../test/phone/testPhone';
import { tap } from '../../../test/screens/gestures';
import { openApp } from '../../../test/screens/openApp';
import type { GpsFix } from '../../device/recording';

const fourLoops = phoneFixes(driveLoops({ loops: 4, lapSeconds: 90 }));

const button = (name: string | RegExp) => screen.findByRole('button', { name, disabled: false });
const tapStart = async () => userEvent.press(await button('Start'));
const holdStop = async () => fireEvent(await button('Stop recording'), 'pressIn');
const wait = (phone: TestPhone, ms: number) => act(() => phone.device.clock.advance(ms));
const drive = (phone: TestPhone, fixes: GpsFix[]) =>
  act(() => phone.services.recorder.receive(fixes));

async function inTheCar() {
  const phone = await recordingPhone();
  await openApp(phone, '/record');
  await screen.findByText('Out-lap');
  return phone;
}

describe('recording a session', () => {
  it('check 2: four 90 s loops give three timed laps and an invalid out-lap', async () => {
    const phone = await offlinePhone();
    await openApp(phone, `/record?eventId=${await givenEvent(phone.database)}`);

    await tapStart();
    await screen.findByText('Out-lap');
    await drive(phone, fourLoops);
    await holdStop();

    expect(await screen.findAllByRole('button', { name: /^Lap \d, 1:30\.000/ })).toHaveLength(3);
    expect(screen.getByRole('switch', { name: 'Out valid' })).not.toBeChecked();
  });

  it('check 3: it goes on for three minutes with the app swiped away', async () => {
    const phone = await inTheCar();
    await drive(phone, fourLoops.slice(0, 100));
    await screen.unmount();
    phone.device.foreground.isInFront.setState(false);

    await deliver(await phone.restart(), fourLoops.slice(100, 280));
    expect(noticesOn(phone)).toEqual(['Recording – lap 3']);
    await openApp(await phone.restart());

    expect(await screen.findByText('Lap 3')).toBeOnTheScreen();
    expect(screen.getByText(/^2 timed/)).toBeOnTheScreen();
    expect(screen.getAllByText('1:30.000')).toHaveLength(2);
  });

  it('starts in two taps from Home, at the nearest layout and in the default car', async () => {
    const phone = await offlinePhone();
    const layoutId = await givenLayout(phone.database);
    const carId = await givenCar(phone.database);
    phone.device.gps.state.setState({ permission: 'always' });
    await openApp(phone);

    await tap('Record');
    await screen.findByText('Finding GPS');
    await act(() => phone.device.gps.report(fourLoops[0]!));
    await tapStart();

    await screen.findByText('Out-lap');
    const events = await phone.database.query.selectFrom('events').selectAll().execute();
    expect(events).toMatchObject([{ layoutId, carId, date: '2027-05-15' }]);
    expect(phone.device.dialogs.questions).toEqual([]);
  });

  it('goes on while the driver looks at Home', async () => {
    const phone = await recordingPhone();
    await openApp(phone);

    await tap(/^Leave this screen/);

    expect(await button('Recording – out-lap')).toBeOnTheScreen();
  });
});

describe('permissions', () => {
  it('check 4: denied location blocks recording, with a link to Settings', async () => {
    const phone = await offlinePhone();
    phone.device.gps.state.setState({ permission: 'denied' });
    await openApp(phone);

    await tap('Record');
    await tap('Open settings');

    expect(screen.getByText('Location access is off')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
    expect(phone.device.system.settings.timesOpened).toBe(1);
  });

  it.each([
    ['Precise location is off', { isPrecise: false }],
    ['Location services are off', { areServicesOn: false }],
  ])('“%s” blocks recording too', async (message, access) => {
    const phone = await offlinePhone();
    phone.device.gps.state.setState(access);
    await openApp(phone, '/record');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  });

  it('unblocks once location is allowed in Settings', async () => {
    const phone = await offlinePhone();
    phone.device.gps.state.setState({ permission: 'denied' });
    await openApp(phone, '/record');
    await screen.findByText('Location access is off');

    phone.device.gps.state.setState({ permission: 'always' });
    await wait(phone, 1000);

    expect(await button('Start')).toBeEnabled();
  });

  it('warns when location is allowed only while in use', async () => {
    await openApp(await offlinePhone(), '/record');

    expect(await screen.findByText('Laps may stop when the screen is off')).toBeOnTheScreen();
  });

  it('explains “always” before asking, and records if the driver declines', async () => {
    const phone = await offlinePhone();
    phone.device.dialogs.answer = false;
    await openApp(phone, '/record');

    await tapStart();

    await screen.findByText('Out-lap');
    expect(phone.device.dialogs.questions).toMatchObject([
      { title: 'Keep timing with the screen off?' },
    ]);
    expect(phone.device.gps.state.getState().permission).toBe('whileInUse');
  });
});

describe('in the car', () => {
  it('shows the current, last and best lap, the delta and the accuracy', async () => {
    const phone = await inTheCar();

    await drive(phone, phoneFixes(driveLaps([90, 90, 94])).slice(0, 315));

    expect(screen.getByText('0:47.1')).toBeOnTheScreen();
    expect(screen.getAllByText(/^1:30\.00\d$/)).toHaveLength(2);
    expect(screen.getByText('+2.00')).toBeOnTheScreen();
    expect(screen.getByText('GPS ±3 m')).toBeOnTheScreen();
  });

  it('runs the clock between fixes', async () => {
    const phone = await inTheCar();
    await drive(phone, fourLoops.slice(0, 11));

    await wait(phone, 400);

    expect(screen.getByText('0:10.4')).toBeOnTheScreen();
  });

  it('says Weak GPS when accuracy is worse than 10 m', async () => {
    const phone = await inTheCar();
    await drive(phone, [{ ...fourLoops[0]!, accuracyM: 10 }]);
    expect(screen.queryByText('Weak GPS')).toBeNull();

    await drive(phone, [{ ...fourLoops[1]!, accuracyM: 11 }]);

    expect(screen.getByText('Weak GPS')).toBeOnTheScreen();
  });

  it('says Weak GPS when fixes stop', async () => {
    const phone = await inTheCar();
    await drive(phone, fourLoops.slice(0, 10));

    await wait(phone, 5000);

    expect(await screen.findByText('Weak GPS')).toBeOnTheScreen();
  });

  it('shows no time at all when times are hidden', async () => {
    const phone = await offlinePhone();
    await openApp(phone, `/record?eventId=${await givenEvent(phone.database)}`);

    await tap('Hide times while driving', 'switch');
    await tapStart();
    await screen.findByText('Out-lap');
    await drive(phone, fourLoops);

    expect(screen.getByText('Lap 4')).toBeOnTheScreen();
    expect(screen.queryByText(/\d\.\d/)).toBeNull();
  });

  it('lets a parked driver keep recording', async () => {
    const phone = await inTheCar();
    await drive(phone, parkedAfter(fourLoops[0]!, { minutes: 11 }));

    await tap('Keep recording');

    expect(screen.queryByText(/Time to stop/)).toBeNull();
    expect(isGpsRunning(phone)).toBe(true);
  });

  it('keeps the screen awake', async () => {
    const phone = await inTheCar();

    expect(phone.device.keepAwake.holds.size).toBe(1);
  });

  it('isn’t stopped by a tap', async () => {
    const phone = await inTheCar();

    await tap('Stop recording');

    expect(liveOn(phone)).not.toBeNull();
  });

  it('stays on Home when the driver goes back while it is being saved', async () => {
    const phone = await inTheCar();
    await drive(phone, fourLoops);
    let endSync = () => {};
    const longSync = new Promise<void>((resolve) => (endSync = resolve));
    void phone.database.write(() => longSync);
    await holdStop();
    await screen.findByText('Saving');

    await tap(/^Leave this screen/);
    endSync();

    expect(await button('Record')).toBeOnTheScreen();
    expect(await screen.findByText('1:30.000')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'New event' })).toBeOnTheScreen();
  });

  it.each([
    ['TalkBack', 'accessibilityAction'],
    ['VoiceOver', 'accessibilityTap'],
  ])('is stopped by a double tap with %s', async (_reader, doubleTap) => {
    const phone = await inTheCar();

    await fireEvent(await button('Stop recording'), doubleTap);

    await button('Record');
    expect(isGpsRunning(phone)).toBe(false);
  });
});
