import { beforeEach, describe, expect, it } from 'vitest';
import { driveLaps, withDrift } from '../../../test/laps/driving';
import {
  DRIVEN_AT_MS,
  importFiles,
  lineAt,
  logOf,
  undatedLogOf,
} from '../../../test/logbook/importing';
import { givenEvent, givenLayout, givenSession } from '../../../test/logbook/logbook';
import { offlinePhone, type TestPhone } from '../../../test/phone/testPhone';
import { fileOf } from '../../../test/telemetry/byteSources';
import { goProVideo } from '../../../test/video/goPro';
import { calendarDateOf } from '../../domain/calendar';
import { intervalOf } from '../../domain/importing/sameRun';
import { lineOf } from '../../domain/laps/timingLine';
import { editRow, getRow } from '../database/rows';
import { listNewestEvents } from '../logbook/events';
import { listLaps } from '../logbook/laps';
import { listPlaces } from '../logbook/places';

const stint = driveLaps([92, 90, 91]);
let phone: TestPhone;

beforeEach(async () => {
  phone = await offlinePhone();
});

const whenDriven = async (id: string) => intervalOf(await getRow(phone.database, 'sessions', id));

it('adds the track and the event with the laps', async () => {
  await importFiles(phone, [logOf(stint)], { trackName: 'Alpine Ring' });

  expect(await listNewestEvents(phone.database, 9)).toMatchObject([
    { trackName: 'Alpine Ring', date: '2027-05-15', lapCount: 3 },
  ]);
});

it.each([
  ['with', logOf(stint), false],
  ['without', undatedLogOf(stint), true],
])('records whether it made up the start of a file %s a clock', async (_, file, isStartMadeUp) => {
  const sessionId = await importFiles(phone, [file]);

  expect(await getRow(phone.database, 'sessions', sessionId)).toMatchObject({ isStartMadeUp });
});

it('gives a layout without a line the one that was confirmed', async () => {
  await importFiles(phone, [logOf(stint)], { line: { ownLine: lineAt(0.5), scope: 'session' } });

  expect((await listPlaces(phone.database)).map(lineOf)).toEqual([lineAt(0.5)]);
});

it('leaves nothing in the logbook when its last step fails', async () => {
  phone.device.videos.keep = () => Promise.reject(new Error('No space left'));

  await expect(importFiles(phone, [fileOf(goProVideo(stint))])).rejects.toThrow('No space left');

  for (const table of ['tracks', 'events', 'sessions', 'traceChunks', 'sessionVideos'] as const) {
    expect(await phone.database.query.selectFrom(table).selectAll().execute()).toEqual([]);
  }
});

describe('the session’s start', () => {
  it('is the file’s own', async () => {
    const id = await importFiles(phone, [logOf(stint)]);

    expect((await whenDriven(id)).fromMs).toBe(DRIVEN_AT_MS);
  });

  it('keeps its time of day when the driver corrects the date', async () => {
    const id = await importFiles(phone, [logOf(stint)], { date: '2027-04-03' });

    expect((await whenDriven(id)).fromMs).toBe(Date.parse('2027-04-03T10:00:00Z'));
  });

  it('is on the event’s date for a file without one', async () => {
    const id = await importFiles(phone, [undatedLogOf(stint)], { date: '2027-04-03' });

    expect(calendarDateOf((await whenDriven(id)).fromMs)).toBe('2027-04-03');
  });

  it('follows the event’s last session for a file without a date', async () => {
    const first = await importFiles(phone, [undatedLogOf(stint)]);
    const second = await importFiles(phone, [undatedLogOf(driveLaps([85, 86]))]);

    expect((await whenDriven(second)).fromMs).toBe((await whenDriven(first)).toMs);
  });
});

describe('at a layout that has a line', () => {
  let layoutId: string;
  let eventId: string;
  let earlierId: string;

  beforeEach(async () => {
    layoutId = await givenLayout(phone.database);
    eventId = await givenEvent(phone.database, { layoutId });
    const lastYear = await givenEvent(phone.database, { layoutId, date: '2026-05-15' });
    earlierId = await givenSession(phone.database, lastYear, driveLaps([100, 80, 100]));
  });

  const layout = () => getRow(phone.database, 'layouts', layoutId);

  it('changes nothing else when the line is moved for this session only', async () => {
    const before = [await layout(), await listLaps(phone.database, earlierId)];

    await importFiles(phone, [logOf(stint)], { line: { ownLine: lineAt(0.5), scope: 'session' } });

    expect([await layout(), await listLaps(phone.database, earlierId)]).toEqual(before);
  });

  it('times the other sessions again when the line is moved for the layout', async () => {
    await importFiles(phone, [logOf(stint)], { line: { ownLine: lineAt(0.5), scope: 'layout' } });

    const [, , lap] = await listLaps(phone.database, earlierId);
    expect(lap!.timeMs).toBeCloseTo(90_000, -2);
  });

  it('times a file from another track on a line of its own', async () => {
    const id = await importFiles(phone, [logOf(withDrift(stint, { northM: 80_000 }))], { eventId });

    expect((await listLaps(phone.database, id)).filter((lap) => lap.valid)).toHaveLength(3);
  });

  it('never lets a file from another track change the line or the length', async () => {
    await phone.database.write((tx) => editRow(tx, 'layouts', layoutId, { lengthM: 4000 }));
    const before = await layout();
    const line = { ownLine: null, scope: 'layout' } as const;

    await importFiles(phone, [logOf(withDrift(stint, { northM: 80_000 }))], { eventId, line });

    expect(await layout()).toEqual(before);
  });
});
