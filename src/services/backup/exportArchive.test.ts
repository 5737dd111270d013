import { unzipSync } from 'fflate';
import { expect, it } from 'vitest';
import { driveLaps } from '../../../test/laps/driving';
import { archiveOf, lapsCsvOf, restore } from '../../../test/logbook/archives';
import {
  emptyLogbook,
  givenCar,
  givenEvent,
  givenRunningSession,
  givenSession,
} from '../../../test/logbook/logbook';
import { importSheet } from '../../../test/logbook/sheets';
import { createTestDevice } from '../../../test/phone/testDevice';
import { CancelledError } from '../../domain/longJob';
import { TABLE_NAMES } from '../../domain/rows';
import { exportArchive } from './exportArchive';

it('holds a manifest, the laps as CSV, every table and every trace', async () => {
  const logbook = await emptyLogbook();
  const sessionId = await givenSession(logbook, await givenEvent(logbook), driveLaps([90]));

  const entries = unzipSync(await archiveOf(logbook));

  expect(Object.keys(entries)).toEqual([
    'stintbook.json',
    'laps.csv',
    ...TABLE_NAMES.map((table) => `rows/${table}.jsonl`),
    `traces/${sessionId}.bin`,
  ]);
});

it('writes a row of laps.csv for each lap', async () => {
  const logbook = await emptyLogbook();
  const eventId = await givenEvent(logbook, { carId: await givenCar(logbook), organiser: 'Club' });
  await givenSession(logbook, eventId, [118.432, 119], { conditions: 'wet', notes: 'Slow, wet' });

  expect((await lapsCsvOf(logbook)).trim().split('\r\n')).toEqual([
    'Date,Track,Layout,Car,Organiser,Session,Start,Conditions,Lap,Lap time,Lap time (ms),Counted,Notes',
    '2027-05-15,Test Ring,Full,2019 Mazda MX-5,Club,1,09:00,wet,1,1:58.432,118432,yes,"Slow, wet"',
    '2027-05-15,Test Ring,Full,2019 Mazda MX-5,Club,1,09:00,wet,2,1:59.000,119000,yes,',
  ]);
});

it('keeps a note that looks like a formula from running in a spreadsheet', async () => {
  const logbook = await emptyLogbook();
  await givenSession(logbook, await givenEvent(logbook), [90], { notes: '=1+1' });

  expect(await lapsCsvOf(logbook)).toContain(",'=1+1");
});

it('knows its laps again after a spreadsheet has rounded their times', async () => {
  const logbook = await emptyLogbook();
  await givenSession(logbook, await givenEvent(logbook), [118.432]);
  const resaved = (await lapsCsvOf(logbook)).replace('1:58.432', '01:58.4');

  expect(await importSheet(logbook, [resaved])).toMatchObject({ newLapCount: 0 });
});

it('leaves out a session that is still recording', async () => {
  const logbook = await emptyLogbook();
  await givenRunningSession(logbook);

  const restored = await restore(await emptyLogbook(), await archiveOf(logbook));

  expect(restored).toMatchObject({ events: 1, sessions: 0 });
});

it('shares nothing once cancelled', async () => {
  const device = createTestDevice();

  const exporting = exportArchive(await emptyLogbook(), device, { signal: AbortSignal.abort() });

  await expect(exporting).rejects.toThrow(CancelledError);
  expect(device.files.shared).toEqual([]);
});
