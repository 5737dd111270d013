import { millisecondsInHour } from 'date-fns/constants';
import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { CIRCUITS } from '../../../dev/simulation/circuits';
import { simulateStint } from '../../../dev/simulation/stint';
import { driveLaps, fixesOf, traceOf } from '../../../test/laps/driving';
import {
  DRIVEN_AT_MS,
  importFiles,
  logOf,
  previewOf,
  undatedLogOf,
} from '../../../test/logbook/importing';
import { countedSessionIds, givenEvent, givenSession } from '../../../test/logbook/logbook';
import { offlinePhone, type TestPhone } from '../../../test/phone/testPhone';
import type { ByteSource } from '../../domain/byteSource';
import { middayOf } from '../../domain/calendar';
import { deletionTime, editRow } from '../database/rows';
import { findSameRunOn } from '../importing/findSameRun';
import { deleteSession } from '../logbook/deleting';
import { countThisTiming } from './sameRun';
import { recountStrandedRuns } from './stranded';

const LAP_SECONDS = [95, 92, 90.5, 93, 97, 91.5, 89, 94];
const run = driveLaps(LAP_SECONDS, { rateHz: 5 });
let phone: TestPhone;
let eventId: string;

beforeEach(async () => {
  phone = await offlinePhone();
  eventId = await givenEvent(phone.database);
});

/** The phone's own recording of the run, or of a part of it. */
function recordedLive(fromMs = 30_000, toMs = Infinity) {
  const fixes = fixesOf(driveLaps(LAP_SECONDS)).filter(({ tMs }) => tMs >= fromMs && tMs < toMs);
  const startedAt = new Date(DRIVEN_AT_MS + fromMs).toISOString();
  return givenSession(phone.database, eventId, traceOf(fixes), { source: 'live', startedAt });
}

async function rivalsOf(file: ByteSource) {
  return (await previewOf(phone, file)).sameRun.rivals.map((rival) => rival.id);
}

async function countedIds() {
  return new Set(await countedSessionIds(phone.database));
}

describe('a run that the logbook already holds', () => {
  it('is noticed when the same file comes twice', async () => {
    const id = await importFiles(phone, [logOf(run)]);

    expect(await rivalsOf(logOf(run))).toEqual([id]);
  });

  it('is noticed when the same file was saved under another date', async () => {
    const id = await importFiles(phone, [logOf(run)], { eventId: null, date: '2026-01-01' });

    expect(await rivalsOf(logOf(run))).toEqual([id]);
  });

  it('is noticed when a file without a date comes twice', async () => {
    const id = await importFiles(phone, [undatedLogOf(run)]);

    expect(await rivalsOf(undatedLogOf(run))).toEqual([id]);
  });

  it.each([
    ['the right time', logOf(run)],
    ['local time', logOf(run, DRIVEN_AT_MS + 2 * millisecondsInHour)],
    ['the date of its export', logOf(run, Date.parse('2027-06-20T10:00Z'))],
    ['no date', undatedLogOf(run)],
  ])('is noticed when a file with %s overlaps a live session', async (_, file) => {
    const liveId = await recordedLive();

    expect(await rivalsOf(file)).toEqual([liveId]);
  });

  it('is noticed among typed times once the driver corrects a wrong date', async () => {
    const typedId = await givenSession(phone.database, eventId, LAP_SECONDS);
    const { file } = await previewOf(phone, logOf(run, Date.parse('2027-06-20T15:00Z')));

    const { rivals } = await findSameRunOn(phone.database, file, '2027-05-15');

    expect(rivals).toMatchObject([{ id: typedId }]);
  });

  it('is noticed when its trace is on another phone', async () => {
    const liveId = await recordedLive();
    await phone.database.query.deleteFrom('traceChunks').execute();

    expect(await rivalsOf(logOf(run))).toEqual([liveId]);
  });

  it('is noticed when its times were typed', async () => {
    const typedId = await givenSession(phone.database, eventId, LAP_SECONDS.slice(1, 5));

    expect(await rivalsOf(logOf(run))).toEqual([typedId]);
  });

  it('is not seen in a later run that shares some lap times', async () => {
    await recordedLive();
    const later = driveLaps([95, 92, 90.5, 93, 90, 90, 92, 91]);

    expect(await rivalsOf(logOf(later, DRIVEN_AT_MS + millisecondsInHour))).toEqual([]);
  });

  it('is not seen in another run by a consistent driver', async () => {
    const stint = (seed: number) =>
      simulateStint({ circuit: CIRCUITS[0], laps: 17, rateHz: 1, seed }).trace;
    for (const seed of [0, 1, 2, 3])
      await importFiles(phone, [undatedLogOf(stint(seed))], { counted: 'both' });

    expect(await rivalsOf(undatedLogOf(stint(9)))).toEqual([]);
  });

  it('is not seen in the midday start that a file without a date was given', async () => {
    await importFiles(phone, [undatedLogOf(driveLaps([85, 86, 87]))]);

    expect(await rivalsOf(logOf(run, middayOf('2027-05-15') + 60_000))).toEqual([]);
  });
});

describe('the timing that counts', () => {
  it('is the file’s if the driver says so', async () => {
    await recordedLive();

    const fileId = await importFiles(phone, [logOf(run)], { counted: 'file' });

    expect(await countedIds()).toEqual(new Set([fileId]));
  });

  it('stays the logbook’s if the driver says so', async () => {
    const liveId = await recordedLive();

    await importFiles(phone, [logOf(run)], { counted: 'logbook' });

    expect(await countedIds()).toEqual(new Set([liveId]));
  });

  it('is both if the driver says that they are different runs', async () => {
    const liveId = await recordedLive();

    const fileId = await importFiles(phone, [logOf(run)], { counted: 'both' });

    expect(await countedIds()).toEqual(new Set([liveId, fileId]));
  });

  it('can be switched among three timings of one run', async () => {
    const liveId = await recordedLive();
    await importFiles(phone, [logOf(run)], { counted: 'file' });
    await importFiles(phone, [undatedLogOf(run)], { counted: 'file' });

    await phone.database.write((tx) => countThisTiming(tx, liveId));

    expect(await countedIds()).toEqual(new Set([liveId]));
  });
});

describe('a file that spans two live sessions', () => {
  let liveIds: [string, string];

  beforeEach(async () => {
    liveIds = [await recordedLive(0, 400_000), await recordedLive(420_000)];
  });

  it('counts in place of both', async () => {
    const fileId = await importFiles(phone, [logOf(run)], { counted: 'file' });

    expect(await countedIds()).toEqual(new Set([fileId]));
  });

  it('counts in place of both when it is switched to later', async () => {
    const fileId = await importFiles(phone, [undatedLogOf(run)], { counted: 'logbook' });

    await phone.database.write((tx) => countThisTiming(tx, fileId));

    expect(await countedIds()).toEqual(new Set([fileId]));
  });

  it('gives way to both when one is switched back to', async () => {
    await importFiles(phone, [logOf(run)], { counted: 'file' });

    await phone.database.write((tx) => countThisTiming(tx, liveIds[1]));

    expect(await countedIds()).toEqual(new Set(liveIds));
  });

  it('gives way to both when it is deleted', async () => {
    const fileId = await importFiles(phone, [logOf(run)], { counted: 'file' });

    await phone.database.write((tx) => deleteSession(tx, fileId));

    expect(await countedIds()).toEqual(new Set(liveIds));
  });
});

it('counts two typed runs again when the file that held both is deleted', async () => {
  const typedIds = [
    await givenSession(phone.database, eventId, LAP_SECONDS.slice(0, 4)),
    await givenSession(phone.database, eventId, LAP_SECONDS.slice(4)),
  ];
  const fileId = await importFiles(phone, [logOf(run)], { counted: 'file' });

  await phone.database.write((tx) => deleteSession(tx, fileId));

  expect(await countedIds()).toEqual(new Set(typedIds));
});

it('counts a file that gave way to a recording, once that ends without a position', async () => {
  await phone.services.recorder.start({ kind: 'event', eventId });
  const fileId = await importFiles(phone, [logOf(run, phone.device.clock.now())], {
    counted: 'logbook',
  });

  await phone.services.recorder.stop();

  expect(await countedIds()).toEqual(new Set([fileId]));
});

it('leaves every timing counted or behind one that is, however phones have tangled them', () => {
  const anyTiming = fc.record({ givesWayTo: fc.nat(5), isDeleted: fc.boolean() });
  const anyTangle = fc.array(anyTiming, { minLength: 5, maxLength: 5 });

  return fc.assert(
    fc.asyncProperty(anyTangle, async (timings) => {
      const { database } = phone;
      const ids = await Promise.all(timings.map(() => givenSession(database, eventId, [90])));
      await database.write(async (tx) => {
        for (const [index, { givesWayTo, isDeleted }] of timings.entries()) {
          const deletedAt = isDeleted ? deletionTime(tx) : null;
          await editRow(tx, 'sessions', ids[index]!, { supersededBy: ids[givesWayTo], deletedAt });
        }
      });

      await database.write(recountStrandedRuns);

      const shown = await database.query.selectFrom('shownSessions').selectAll().execute();
      expect(new Set(shown.map(({ id, supersededBy }) => supersededBy ?? id))).toEqual(
        await countedIds(),
      );
    }),
    { seed: 4, numRuns: 100 },
  );
});
