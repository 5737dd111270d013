import { beforeEach, expect, it } from 'vitest';
import {
  emptyLogbook,
  givenCar,
  givenEvent,
  givenLayout,
  givenSession,
} from '../../../test/logbook/logbook';
import type { Database } from '../database/database';
import { deletionTime, editRow, getRow } from '../database/rows';
import { deleteSession, deleteTrack } from '../logbook/deleting';
import { listLaps, setLapValid } from '../logbook/laps';
import { ensurePlace } from '../logbook/places';
import { loadTrackProgress } from './trackProgress';

let database: Database;
let trackId: string;
let eventId: string;

beforeEach(async () => {
  database = await emptyLogbook();
  const layoutId = await givenLayout(database, { trackName: 'Test Ring', layoutName: 'Full' });
  trackId = (await getRow(database, 'layouts', layoutId)).trackId;
  eventId = await givenEvent(database, { layoutId });
});

function givenClubLayout() {
  const place = { trackName: 'Test Ring', layoutName: 'Club', line: null };
  return database.write((tx) => ensurePlace(tx, place));
}

async function lapSecondsShown(layoutId?: string) {
  const { events } = (await loadTrackProgress(database, trackId, layoutId))!;
  const sessions = events.flatMap((event) => event.sessions);
  return sessions.flatMap((session) => session.lapTimesMs).map((timeMs) => timeMs / 1000);
}

it("gathers a day's sessions under one event", async () => {
  await givenSession(database, eventId, [100]);
  await givenSession(database, eventId, [101]);

  const { events } = (await loadTrackProgress(database, trackId))!;

  expect(events.map((event) => event.sessions.length)).toEqual([2]);
});

it('leaves out an invalid lap', async () => {
  const [shortCut] = await listLaps(database, await givenSession(database, eventId, [80, 100]));

  await database.write((tx) => setLapValid(tx, shortCut!.id, false));

  expect(await lapSecondsShown()).toEqual([100]);
});

it('leaves out a deleted session', async () => {
  const sessionId = await givenSession(database, eventId, [100]);

  await database.write((tx) => deleteSession(tx, sessionId));

  expect(await lapSecondsShown()).toEqual([]);
});

it('counts once a run that was timed twice', async () => {
  const logger = await givenSession(database, eventId, [100.02]);
  await givenSession(database, eventId, [100], { supersededBy: logger });

  expect(await lapSecondsShown()).toEqual([100.02]);
});

it("keeps a track's layouts apart", async () => {
  const club = await givenClubLayout();
  await givenSession(database, eventId, [100]);
  await givenSession(database, await givenEvent(database, { layoutId: club }), [60]);

  expect(await lapSecondsShown(club)).toEqual([60]);
});

it('opens on the layout with the most events', async () => {
  await givenClubLayout();

  expect((await loadTrackProgress(database, trackId))!.layout.name).toBe('Full');
});

it('still names a car that was removed', async () => {
  const carId = await givenCar(database);
  await database.write((tx) => editRow(tx, 'events', eventId, { carId }));
  await givenSession(database, eventId, [100]);

  await database.write((tx) => editRow(tx, 'cars', carId, { deletedAt: deletionTime(tx) }));

  expect((await loadTrackProgress(database, trackId))!.events[0]!.car?.name).toBe('Mazda MX-5');
});

it('is null for a deleted track', async () => {
  await database.write((tx) => deleteTrack(tx, trackId));

  expect(await loadTrackProgress(database, trackId)).toBeNull();
});
