import fc from 'fast-check';
import { CONDITIONS } from '../../src/domain/rows';
import type { Database } from '../../src/services/database/database';
import { deletionTime, editRow, saveRows } from '../../src/services/database/rows';
import { deleteSession } from '../../src/services/logbook/deleting';
import { listLaps, setLapValid } from '../../src/services/logbook/laps';
import { driveLaps } from '../laps/driving';
import { emptyLogbook, givenCar, givenEvent, givenLayout, givenSession } from './logbook';

const notes = fc.oneof(
  fc.string({ unit: 'grapheme' }),
  fc.string({ unit: fc.constantFrom('=', '-', "'", '"', ',', ';', '\n', ' ', 'a') }),
);

const session = fc.record({
  // Few different times, so that equal ones are common.
  lapSeconds: fc.array(fc.constantFrom(88, 90, 90.5, 92.125), { minLength: 1, maxLength: 4 }),
  isTraced: fc.boolean(),
  conditions: fc.constantFrom(null, ...CONDITIONS),
  notes,
  fate: fc.constantFrom('kept', 'kept', 'deleted', 'superseded', 'lastLapStruck'),
});

const event = fc.record({
  date: fc.constantFrom('2025-04-05', '2026-10-31'),
  trackName: fc.constantFrom('Spa', '=Ring, "the"', '筑波'),
  layoutName: fc.constantFrom('', 'GP', '-1'),
  nickname: fc.constantFrom(undefined, null, '+Red'),
  notes,
  sessions: fc.array(session, { maxLength: 3 }),
  fate: fc.constantFrom('kept', 'kept', 'carSold', 'deletedOnAnotherPhone'),
});

type Story<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** What a driver did, for `logbookOf` to act out. */
export const anySeasons = fc.array(event, { maxLength: 4 });

async function driveSessions(
  database: Database,
  eventId: string,
  sessions: Story<typeof session>[],
) {
  let lastKeptId: string | null = null;
  for (const { lapSeconds, isTraced, fate, ...fields } of sessions) {
    const driven = isTraced ? driveLaps(lapSeconds) : lapSeconds;
    const supersededBy = fate === 'superseded' ? lastKeptId : null;
    const id: string = await givenSession(database, eventId, driven, { ...fields, supersededBy });
    const lastLap = (await listLaps(database, id)).at(-1)!;
    if (fate === 'kept') lastKeptId = id;
    if (fate === 'deleted') await database.write((tx) => deleteSession(tx, id));
    if (fate === 'lastLapStruck') await database.write((tx) => setLapValid(tx, lastLap.id, false));
  }
}

function equipCar(database: Database, carId: string, eventId: string, installedOn: string) {
  return database.write(async (tx) => {
    const part = { id: tx.newId(), carId, installedOn };
    const pressures = { cold: { frontLeft: 32.5 } };
    await saveRows(tx, 'mods', [{ ...part, name: 'Coilovers' }]);
    await saveRows(tx, 'consumables', [{ ...part, type: 'pads', label: 'DS2500' }]);
    await saveRows(tx, 'setups', [{ id: eventId, eventId, carId, pressures }]);
  });
}

export async function logbookOf(seasons: Story<typeof anySeasons>) {
  const database = await emptyLogbook();
  for (const { date, trackName, layoutName, nickname, notes, sessions, fate } of seasons) {
    const layoutId = await givenLayout(database, { trackName, layoutName });
    const carId = nickname === undefined ? null : await givenCar(database, { nickname });
    const eventId = await givenEvent(database, { date, layoutId, carId, notes });
    if (carId) await equipCar(database, carId, eventId, date);
    await driveSessions(database, eventId, sessions);
    await database.write(async (tx) => {
      const deleted = { deletedAt: deletionTime(tx) };
      if (fate === 'carSold' && carId) await editRow(tx, 'cars', carId, deleted);
      if (fate === 'deletedOnAnotherPhone') await editRow(tx, 'events', eventId, deleted);
    });
  }
  return database;
}
