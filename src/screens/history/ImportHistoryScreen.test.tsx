import { screen } from '@testing-library/react-native';
import { givenLayout } from '../../../test/logbook/logbook';
import { sheetFile } from '../../../test/logbook/sheets';
import { offlinePhone } from '../../../test/phone/testPhone';
import { tap } from '../../../test/screens/gestures';
import { openApp } from '../../../test/screens/openApp';

const HEADINGS = 'Date,Track,Lap time';

async function pickSheet(...lines: string[]) {
  const phone = await offlinePhone();
  await givenLayout(phone.database, { trackName: 'Spa', layoutName: 'GP' });
  await openApp(phone, '/import-history');
  phone.device.files.willPick(sheetFile(...lines));
  await tap('Choose a CSV file');
  return phone;
}

it('previews which tracks it matches, and which tracks and events it adds', async () => {
  await pickSheet(HEADINGS, '2024-05-03,Spa,2:58.4', '2024-06-01,Zolder,1:58.4');

  expect(await screen.findAllByText('Matched')).toHaveLength(1);
  expect(screen.getAllByText('New')).toHaveLength(3);
});

it('names the line of a row that it can’t read', async () => {
  await pickSheet('My laps', HEADINGS, '', '2024-05-03,Spa,DNF');

  expect(await screen.findByText('Line 4: not a lap time')).toBeOnTheScreen();
});

it('asks which day an ambiguous date is, and saves that one', async () => {
  const { database } = await pickSheet(HEADINGS, '03/05/2024,Spa,2:58.4');

  await tap('5 Mar 2024', 'radio');
  await tap('Import 1 lap');

  expect(await screen.findByText('1 lap imported')).toBeOnTheScreen();
  const totals = await database.query.selectFrom('eventTotals').selectAll().execute();
  expect(totals).toMatchObject([{ date: '2024-03-05', bestLapMs: 178_400 }]);
});

it('has nothing to import from the same sheet again', async () => {
  const sheet = [HEADINGS, '2024-05-03,Spa,2:58.4'];
  const { device } = await pickSheet(...sheet);
  await tap('Import 1 lap');
  await screen.findByText('1 lap imported');
  device.files.willPick(sheetFile(...sheet));

  await tap('Choose another file');

  expect(await screen.findByText('Nothing new to import')).toBeOnTheScreen();
});

it('names a column that the sheet lacks', async () => {
  await pickSheet('Date,Track', '2024-05-03,Spa');

  expect(await screen.findByText(/No column is headed “Lap time”/)).toBeOnTheScreen();
});
