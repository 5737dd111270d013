import { beforeEach, describe, expect, it } from 'vitest';
import { driveLaps } from '../../../test/laps/driving';
import { DRIVEN_AT_MS, importFiles, lineAt, logOf } from '../../../test/logbook/importing';
import {
  countedSessionIds,
  givenCar,
  givenEvent,
  givenLayout,
  givenSession,
} from '../../../test/logbook/logbook';
import { deliver, phoneFixes } from '../../../test/logbook/recording';
import { phoneOn, reconnect, setSignal, sync } from '../../../test/phone/syncedPhones';
import type { TestPhone } from '../../../test/phone/testPhone';
import { createTestApp } from '../../../test/server/testServer';
import { lineOf } from '../../domain/laps/timingLine';
import { editRow, getRow } from '../database/rows';
import { deleteSession } from '../logbook/deleting';
import { editDriver, loadDriver } from '../logbook/driver';
import { countThisTiming, supersede } from '../runs/sameRun';
import { moveLayoutLine } from '../timing/retime';

const LAP_SECONDS = [95, 92, 90.5, 93, 97];
const file = logOf(driveLaps(LAP_SECONDS, { rateHz: 5 }));
let phone: TestPhone;
let tablet: TestPhone;

beforeEach(async () => {
  const server = createTestApp();
  [phone, tablet] = [await phoneOn(server), await phoneOn(server)];
});

/** Neither hears of the other's work until both have finished. The tablet's is the later. */
async function whileApart(onPhone: () => Promise<unknown>, onTablet: () => Promise<unknown>) {
  await sync(phone, tablet);
  setSignal(phone, false);
  setSignal(tablet, false);
  phone.device.clock.advance(1000);
  await onPhone();
  tablet.device.clock.advance(2000);
  await onTablet();
  await reconnect(phone);
  await reconnect(tablet);
  await sync(tablet, phone);
}

function recordedLive(eventId: string, lapSeconds = LAP_SECONDS) {
  const startedAt = new Date(DRIVEN_AT_MS).toISOString();
  return givenSession(phone.database, eventId, driveLaps(lapSeconds), {
    source: 'live',
    startedAt,
  });
}

describe('the driver’s edit outlasts', () => {
  it('a length that the other phone learns', async () => {
    const layoutId = await givenLayout(phone.database);
    const eventId = await givenEvent(phone.database, { layoutId });

    await whileApart(
      () => phone.database.write((tx) => moveLayoutLine(tx, layoutId, lineAt(0.5))),
      () => givenSession(tablet.database, eventId, driveLaps(LAP_SECONDS)),
    );

    expect(lineOf(await getRow(phone.database, 'layouts', layoutId))).toEqual(lineAt(0.5));
  });

  it('a provisional line that the other phone finds', async () => {
    const layoutId = await givenLayout(phone.database, { line: null });

    await whileApart(
      () => phone.database.write((tx) => moveLayoutLine(tx, layoutId, lineAt(0.5))),
      async () => {
        await tablet.services.recorder.start({ kind: 'layout', layoutId, carId: null });
        await deliver(tablet, phoneFixes(driveLaps([90, 91])));
        await tablet.services.recorder.stop();
      },
    );

    expect(lineOf(await getRow(phone.database, 'layouts', layoutId))).toEqual(lineAt(0.5));
  });

  it('a first car becoming the default on the other phone', async () => {
    await whileApart(
      () => phone.database.write((tx) => editDriver(tx, { displayName: 'Car 42' })),
      () => givenCar(tablet.database),
    );

    expect(await loadDriver(phone.database)).toMatchObject({ displayName: 'Car 42' });
  });

  it('a file that replaces the session’s timing on the other phone', async () => {
    const id = await recordedLive(await givenEvent(phone.database));

    await whileApart(
      () => phone.database.write((tx) => editRow(tx, 'sessions', id, { notes: 'Soft pedal' })),
      () => importFiles(tablet, [file], { counted: 'file' }),
    );

    expect(await getRow(phone.database, 'sessions', id)).toMatchObject({
      notes: 'Soft pedal',
      supersededBy: expect.any(String),
    });
  });
});

describe('a run counts once', () => {
  let eventId: string;

  beforeEach(async () => {
    eventId = await givenEvent(phone.database);
  });

  it('when one phone records it and the other imports it', async () => {
    await whileApart(
      () => recordedLive(eventId),
      () => importFiles(tablet, [file]),
    );

    expect(await countedSessionIds(phone.database)).toHaveLength(1);
  });

  it('when one phone deletes the timing that the other chooses', async () => {
    const liveId = await recordedLive(eventId);

    await whileApart(
      () => phone.database.write((tx) => deleteSession(tx, liveId)),
      () => importFiles(tablet, [file], { counted: 'logbook' }),
    );

    expect(await countedSessionIds(phone.database)).toHaveLength(1);
  });

  it('when each phone switches to another of its timings', async () => {
    await recordedLive(eventId);
    const secondId = await importFiles(phone, [file], { counted: 'logbook' });
    const thirdId = await importFiles(phone, [file], { counted: 'logbook' });

    await whileApart(
      () => phone.database.write((tx) => countThisTiming(tx, secondId)),
      () => tablet.database.write((tx) => countThisTiming(tx, thirdId)),
    );

    expect(await countedSessionIds(phone.database)).toHaveLength(1);
  });

  it('when two timings come to give way to each other', async () => {
    const [firstId, secondId] = [await recordedLive(eventId), await recordedLive(eventId)];

    await whileApart(
      () => phone.database.write((tx) => supersede(tx, firstId, secondId)),
      () => tablet.database.write((tx) => supersede(tx, secondId, firstId)),
    );

    expect(await countedSessionIds(phone.database)).toHaveLength(1);
  });
});

it('counts both of two runs whose clocks alone overlap', async () => {
  const eventId = await givenEvent(phone.database);

  await whileApart(
    () => recordedLive(eventId, [94, 91, 89, 96, 92]),
    () => importFiles(tablet, [file]),
  );

  expect(await countedSessionIds(phone.database)).toHaveLength(2);
});
