import { screen, waitFor } from '@testing-library/react-native';
import { driveLaps } from '../../../test/laps/driving';
import { archiveOf } from '../../../test/logbook/archives';
import { emptyLogbook, givenEvent, givenSession } from '../../../test/logbook/logbook';
import { offlinePhone } from '../../../test/phone/testPhone';
import { tap } from '../../../test/screens/gestures';
import { openApp } from '../../../test/screens/openApp';
import { fileOf } from '../../../test/telemetry/byteSources';
import { countContents } from '../../services/backup/contents';

async function archiveOfOldPhone() {
  const logbook = await emptyLogbook();
  await givenSession(logbook, await givenEvent(logbook), driveLaps([90]));
  return archiveOf(logbook);
}

async function openBackup() {
  const phone = await offlinePhone();
  await openApp(phone, '/backup');
  return phone;
}

it('says that video stays out', async () => {
  await openBackup();

  expect(await screen.findByText(/Video isn’t included/)).toBeOnTheScreen();
});

it('shares an archive without signal', async () => {
  const { device } = await openBackup();

  await tap('Export all data');

  await waitFor(() =>
    expect(device.files.shared).toMatchObject([{ name: 'stintbook-2027-05-15.zip' }]),
  );
  expect(await screen.findByRole('button', { name: 'Export all data' })).toBeEnabled();
});

it('says when the phone has no room for the archive', async () => {
  const { device } = await openBackup();
  device.files.create = () => Promise.reject(new Error('No space left on device'));

  await tap('Export all data');

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
});

it('restores the archive that the driver picks', async () => {
  const archive = await archiveOfOldPhone();
  const { device, database } = await openBackup();
  device.files.willPick(fileOf(archive));

  await tap('Choose an archive');

  expect(await screen.findByText('Archive restored')).toBeOnTheScreen();
  await waitFor(async () => expect(await countContents(database)).toMatchObject({ traces: 1 }));
});

it('restores nothing when the driver declines', async () => {
  const archive = await archiveOfOldPhone();
  const { device, database } = await openBackup();
  device.files.willPick(fileOf(archive));
  device.dialogs.answer = false;

  await tap('Choose an archive');

  await waitFor(() => expect(device.files.copies.size).toBe(0));
  expect(await countContents(database)).toMatchObject({ events: 0 });
});

it('says why an archive is refused', async () => {
  const archive = await archiveOfOldPhone();
  const { device } = await openBackup();
  device.files.willPick(fileOf(archive.subarray(0, 1000)));

  await tap('Choose an archive');

  expect(await screen.findByText(/The archive is cut off/)).toBeOnTheScreen();
});
