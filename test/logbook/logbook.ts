import { randomUUID } from 'node:crypto';
import { lineOf } from '../../src/domain/laps/timingLine';
import type { Trace } from '../../src/domain/traces/trace';
import {
  openDatabase,
  type Database,
  type DatabaseDevice,
} from '../../src/services/database/database';
import { getRow, saveRows, type Draft } from '../../src/services/database/rows';
import { addCar } from '../../src/services/logbook/cars';
import { seedDriver } from '../../src/services/logbook/driver';
import { addPlace, type NewPlace } from '../../src/services/logbook/places';
import { saveSession, type NewSession } from '../../src/services/logbook/sessions';
import { startFinish } from '../laps/driving';
import { createTestDevice } from '../phone/testDevice';
import { TEST_USER } from '../phone/testPhone';

export async function emptyLogbook(device: DatabaseDevice = createTestDevice()): Promise<Database> {
  const database = await openDatabase(device, TEST_USER.id);
  await database.write((tx) => seedDriver(tx, TEST_USER.displayName));
  return database;
}

/** Adds a track whose line is `startFinish`, and gives its layout's id. */
export function givenLayout(database: Database, place: Partial<NewPlace> = {}): Promise<string> {
  return database.write((tx) =>
    addPlace(tx, { trackName: 'Test Ring', layoutName: 'Full', line: startFinish, ...place }),
  );
}

export function givenCar(database: Database, car: Partial<Draft<'cars'>> = {}): Promise<string> {
  return database.write((tx) => addCar(tx, { make: 'Mazda', model: 'MX-5', year: 2019, ...car }));
}

/** Adds an event, at a new track unless a layout is given. */
export async function givenEvent(
  database: Database,
  event: Partial<Draft<'events'>> = {},
): Promise<string> {
  const layoutId = event.layoutId ?? (await givenLayout(database));
  return database.write(async (tx) => {
    const id = tx.newId();
    await saveRows(tx, 'events', [{ date: '2027-05-15', ...event, id, layoutId }]);
    return id;
  });
}

/** Adds a session of typed lap times, in seconds, or of a trace timed on its layout's line. */
export function givenSession(
  database: Database,
  eventId: string,
  driven: number[] | Trace,
  fields: Partial<NewSession> = {},
): Promise<string> {
  return database.write(async (tx) => {
    const event = await getRow(tx, 'events', eventId);
    const session = {
      id: tx.newId(),
      eventId,
      startedAt: new Date(`${event.date}T09:00`).toISOString(),
    };
    if (Array.isArray(driven)) {
      const lapTimesMs = driven.map((seconds) => Math.round(seconds * 1000));
      await saveSession(tx, { ...session, source: 'manual', ...fields }, { lapTimesMs });
    } else {
      const line = lineOf(await getRow(tx, 'layouts', event.layoutId));
      await saveSession(
        tx,
        { ...session, source: 'gpsLogger', ...fields },
        { trace: driven, line },
      );
    }
    return fields.id ?? session.id;
  });
}

/** Adds a session that is still recording, and gives what finishes it. */
export async function givenRunningSession(database: Database) {
  const session = {
    id: randomUUID(),
    eventId: await givenEvent(database),
    source: 'live',
    startedAt: '2027-05-15T09:00:00.000Z',
  } as const;
  await database.write((tx) => saveRows(tx, 'sessions', [{ ...session, state: 'recording' }]));
  return () => database.write((tx) => saveSession(tx, session, { lapTimesMs: [90_000] }));
}

/** The sessions whose laps are in the driver's bests, statistics and hours. */
export async function countedSessionIds({ query }: Database): Promise<string[]> {
  const laps = await query.selectFrom('countedLaps').select('sessionId').distinct().execute();
  return laps.map((lap) => lap.sessionId);
}
