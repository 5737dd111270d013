import { beforeEach, expect, it } from 'vitest';
import { driveLaps, loopPlane, withDrift } from '../../../test/laps/driving';
import { logOf, previewOf, undatedLogOf } from '../../../test/logbook/importing';
import { givenCar, givenEvent, givenLayout } from '../../../test/logbook/logbook';
import { offlinePhone, type TestPhone } from '../../../test/phone/testPhone';
import { fileOf } from '../../../test/telemetry/byteSources';
import { CancelledError } from '../../domain/longJob';
import { editRow } from '../database/rows';
import { prepareImport } from './prepareImport';

const stint = driveLaps([92, 90.5, 91]);
let phone: TestPhone;

beforeEach(async () => {
  phone = await offlinePhone();
});

it('suggests that day’s event at the track where the file was recorded', async () => {
  const layoutId = await givenLayout(phone.database);
  await givenEvent(phone.database, { layoutId, date: '2027-05-14' });
  const eventId = await givenEvent(phone.database, { layoutId, date: '2027-05-15' });

  const { target } = await previewOf(phone, logOf(stint));

  expect(target.eventId).toBe(eventId);
});

it('suggests that day’s event at a layout that has no line yet', async () => {
  const layoutId = await givenLayout(phone.database, { line: null });
  const eventId = await givenEvent(phone.database, { layoutId });

  const { target } = await previewOf(phone, logOf(stint));

  expect(target.eventId).toBe(eventId);
});

it('suggests a new event at a known track, on the file’s date and in the default car', async () => {
  const layoutId = await givenLayout(phone.database);
  const carId = await givenCar(phone.database);

  const { target } = await previewOf(phone, logOf(stint, Date.parse('2026-09-01T10:00Z')));

  expect(target).toMatchObject({ eventId: null, layoutId, carId, date: '2026-09-01' });
});

it('suggests a new track for a file from somewhere else', async () => {
  await givenEvent(phone.database);

  const { target } = await previewOf(phone, logOf(withDrift(stint, { northM: 80_000 })));

  expect(target).toMatchObject({ eventId: null, layoutId: null });
});

it('doesn’t suggest the event that it was opened from for a file from somewhere else', async () => {
  const { database, device } = phone;
  const eventId = await givenEvent(database);
  device.files.willPick(logOf(withDrift(stint, { northM: 80_000 })));
  const picked = await device.files.pickRecordings();

  const { target } = await prepareImport(database, device, { picked, eventId });

  expect(target).toMatchObject({ eventId: null, layoutId: null });
});

it('suggests the known track for a file without a date, not today’s event at another', async () => {
  const layoutId = await givenLayout(phone.database);
  const todaysLayoutId = await givenLayout(phone.database, { trackName: 'New Ring', line: null });
  await givenEvent(phone.database, { layoutId: todaysLayoutId });

  const { target } = await previewOf(phone, undatedLogOf(stint));

  expect(target).toMatchObject({ eventId: null, layoutId });
});

it('tells layouts that share a line apart by their length', async () => {
  const clubId = await givenLayout(phone.database, { layoutName: 'Club' });
  const fullId = await givenLayout(phone.database, { layoutName: 'Full' });
  await phone.database.write((tx) => editRow(tx, 'layouts', clubId, { lengthM: 1500 }));

  const { target } = await previewOf(phone, logOf(stint));

  expect(target.layoutId).toBe(fullId);
});

it('finds laps all the same when the layout’s line lies off the car’s path', async () => {
  const line = { kind: 'centre', centre: loopPlane.toGeo(0, -400) } as const;
  const layoutId = await givenLayout(phone.database, { line });

  const { target, file } = await previewOf(phone, logOf(stint));

  expect([target.layoutId, file.laps.length]).toEqual([layoutId, 3]);
});

it('suggests today for a file without a date', async () => {
  const { file, target } = await previewOf(phone, undatedLogOf(stint));

  expect([file.date, target.date]).toEqual([null, '2027-05-15']);
});

it('deletes its copy of a file that it refuses', async () => {
  await expect(previewOf(phone, fileOf('Tyres, fuel, helmet'))).rejects.toThrow('Unsupported file');

  expect(phone.device.files.copies.size).toBe(0);
});

it('deletes its copy of a file when the driver cancels', async () => {
  const { database, device } = phone;
  device.files.willPick(logOf(stint));
  const picked = await device.files.pickRecordings();

  const reading = prepareImport(database, device, { picked }, { signal: AbortSignal.abort() });

  await expect(reading).rejects.toThrow(CancelledError);
  expect(device.files.copies.size).toBe(0);
});
