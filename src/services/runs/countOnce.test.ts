import { beforeEach, expect, it } from 'vitest';
import { driveLaps } from '../../../test/laps/driving';
import { archiveOf, restore } from '../../../test/logbook/archives';
import {
  countedSessionIds,
  emptyLogbook,
  givenCar,
  givenEvent,
  givenSession,
} from '../../../test/logbook/logbook';
import { importSheet } from '../../../test/logbook/sheets';
import type { Database } from '../database/database';
import { loadEvent } from '../logbook/events';
import { addTypedSession } from '../logbook/typedSessions';

const GPS_SECONDS = [95, 92, 90.5, 93, 97];
const TRANSPONDER_SECONDS = [95.04, 91.93, 90.58, 92.97, 97.11];
let database: Database;
let eventId: string;
let recordedId: string;

beforeEach(async () => {
  database = await emptyLogbook();
  eventId = await givenEvent(database);
  recordedId = await givenSession(database, eventId, driveLaps(GPS_SECONDS));
});

function paste(seconds: number[], intoEventId = eventId) {
  const lapTimesMs = seconds.map((each) => Math.round(each * 1000));
  return database.write((tx) =>
    addTypedSession(tx, intoEventId, { lapTimesMs, conditions: null, notes: '' }),
  );
}

it('counts a recorded run once when its transponder times are pasted', async () => {
  await paste(TRANSPONDER_SECONDS);

  expect(await countedSessionIds(database)).toEqual([recordedId]);
});

it('counts a recorded run once when a history sheet holds it too', async () => {
  const rows = TRANSPONDER_SECONDS.map((seconds) => `2027-05-15,Test Ring,${seconds}`);

  await importSheet(database, ['Date,Track,Lap time', ...rows]);

  expect(await countedSessionIds(database)).toEqual([recordedId]);
});

it('counts a run once when an archive from another account holds it too', async () => {
  const oldLogbook = await emptyLogbook();
  await givenSession(oldLogbook, await givenEvent(oldLogbook), driveLaps(GPS_SECONDS));

  await restore(database, await archiveOf(oldLogbook));

  expect(await countedSessionIds(database)).toHaveLength(1);
});

it('counts every lap of a whole day’s sheet, and the recorded run only within it', async () => {
  await paste([99, 98, 96, ...TRANSPONDER_SECONDS]);

  expect(await loadEvent(database, eventId)).toMatchObject({ lapCount: 8 });
});

it('counts both runs of a driver whose laps are all alike', async () => {
  await givenSession(database, eventId, driveLaps([80, 80.1, 80.2, 80.1, 80]));

  await paste([80.1, 80, 80.1, 80.2, 80.2]);

  expect(await countedSessionIds(database)).toHaveLength(3);
});

it('counts the same lap times again in another car', async () => {
  await paste(TRANSPONDER_SECONDS, await givenEvent(database, { carId: await givenCar(database) }));

  expect(await countedSessionIds(database)).toHaveLength(2);
});
