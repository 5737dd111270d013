import { screen, waitFor } from '@testing-library/react-native';
import { driveLaps, withDrift } from '../../../test/laps/driving';
import { importFiles, logOf, undatedLogOf } from '../../../test/logbook/importing';
import { givenEvent } from '../../../test/logbook/logbook';
import { offlinePhone, type TestPhone } from '../../../test/phone/testPhone';
import { fillIn, tap } from '../../../test/screens/gestures';
import { openApp } from '../../../test/screens/openApp';
import { fileOf } from '../../../test/telemetry/byteSources';
import { vboFile } from '../../../test/telemetry/loggerFiles';
import { goProVideo } from '../../../test/video/goPro';
import { videoWithoutTelemetry } from '../../../test/video/mp4';
import type { ByteSource } from '../../domain/byteSource';
import { listNewestEvents } from '../../services/logbook/events';

const fiveLaps = driveLaps([92, 91, 90.5, 93, 94], { rateHz: 5 });
let phone: TestPhone;

beforeEach(async () => {
  phone = await offlinePhone();
});

async function choose(file: ByteSource, path = '/import') {
  phone.device.files.willPick(file);
  await openApp(phone, path);
  await tap('Choose files');
}

async function confirm() {
  await tap('Confirm');
  await screen.findByLabelText('Speed graph');
}

const events = () => listNewestEvents(phone.database, 9);

it('check 5: a logger file imported in airplane mode shows five laps, the line and the speed graph', async () => {
  await choose(logOf(fiveLaps));
  await fillIn('Track name', 'Alpine Ring');

  await tap('Confirm');

  expect(await screen.findByText('5 laps')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Map of the racing line')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Speed graph')).toBeOnTheScreen();
  expect(phone.requests).toEqual([]);
});

it('keeps the preview off Google’s map even with a key and signal', async () => {
  const Map = jest.fn(() => null);
  phone.device.connectivity.hasSignal.setState(true);
  phone.device.files.willPick(logOf(fiveLaps));
  await openApp(phone, '/import', { Map });

  await tap('Choose files');

  expect(await screen.findByLabelText('Start/finish line on the racing line')).toBeOnTheScreen();
  expect(Map).not.toHaveBeenCalled();
});

it('shows new lap times as soon as the line moves', async () => {
  await choose(logOf(driveLaps([100.05, 73, 73], { rateHz: 5 })));
  await screen.findByText(/^1:40\.0/);

  await tap('Line later');

  expect(await screen.findByText(/^1:39\.9/)).toBeOnTheScreen();
});

it('asks for a new track’s name before it saves', async () => {
  await choose(logOf(fiveLaps));

  await tap('Confirm');

  expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
  expect(await events()).toEqual([]);
});

it('saves a file without a date on the date that the driver picks', async () => {
  await choose(undatedLogOf(fiveLaps));
  await fillIn('Pick Date', '2027-04-03');
  await fillIn('Track name', 'Alpine Ring');

  await confirm();

  expect(await events()).toMatchObject([{ date: '2027-04-03' }]);
});

it('warns of a file from far away, and still finds its laps', async () => {
  await givenEvent(phone.database);
  await choose(logOf(withDrift(fiveLaps, { northM: 80_000 })));

  await tap(/^Event/);
  await tap(/Test Ring/, 'radio');

  expect(await screen.findByText('Recorded 80 km from Test Ring · Full')).toBeOnTheScreen();
  expect(screen.getByText(/^Lap 5/)).toBeOnTheScreen();
});

it('waits for the driver to say which timing counts when a file comes twice', async () => {
  await importFiles(phone, [logOf(fiveLaps)]);
  await choose(logOf(fiveLaps));
  expect(await screen.findByRole('button', { name: 'Confirm' })).toBeDisabled();

  await tap('This file', 'radio');
  await confirm();

  expect(await events()).toMatchObject([{ lapCount: 5 }]);
});

it('keeps no copy of a video when the driver wants laps only', async () => {
  const eventId = await givenEvent(phone.database);
  await choose(fileOf(goProVideo(driveLaps([60], { rateHz: 10 }))), `/import?eventId=${eventId}`);

  await tap('Keep the video', 'switch');
  await confirm();

  expect([phone.device.videos.kept.size, phone.device.files.copies.size]).toEqual([0, 0]);
});

it('says that a file is cut off', async () => {
  await choose(fileOf(vboFile().slice(0, -30)));

  expect(await screen.findByText('The file is cut off')).toBeOnTheScreen();
});

it('counts the rows that it skipped', async () => {
  await choose(fileOf(vboFile().replace(/^143 095900\.000.*$/m, '143 09#5')));

  expect(await screen.findByText('1 damaged row skipped')).toBeOnTheScreen();
});

it('says “Unsupported file”, with what to do', async () => {
  await choose(fileOf('Tyres, fuel, helmet'));

  expect(await screen.findByText('Unsupported file')).toBeOnTheScreen();
  expect(screen.getByText(/export the session as VBO/)).toBeOnTheScreen();
});

it('says “No GPS data found” for a trimmed clip, with the cause', async () => {
  await choose(fileOf(videoWithoutTelemetry('GoPro AVC')));

  expect(await screen.findByText('No GPS data found')).toBeOnTheScreen();
  expect(screen.getByText(/was trimmed or exported/)).toBeOnTheScreen();
});

it('leaves nothing behind when reading is cancelled', async () => {
  const file = logOf(fiveLaps);
  let wakeCard = () => {};
  const slowCard = new Promise<void>((resolve) => (wakeCard = resolve));
  await choose({
    ...file,
    read: (offset, length) => slowCard.then(() => file.read(offset, length)),
  });

  await tap('Cancel');
  wakeCard();

  expect(await screen.findByText('Turn a file into laps')).toBeOnTheScreen();
  expect(phone.device.files.copies.size).toBe(0);
});

it('leaves nothing behind when the driver leaves the preview', async () => {
  await choose(logOf(fiveLaps));
  await screen.findByRole('button', { name: 'Confirm' });

  await screen.unmount();

  await waitFor(() => expect(phone.device.files.copies.size).toBe(0));
  expect(await events()).toEqual([]);
});
