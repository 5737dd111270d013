import { expect, it } from 'vitest';
import { driveLoops } from '../../../test/laps/driving';
import { emptyLogbook, givenEvent, givenSession } from '../../../test/logbook/logbook';
import { editRow, getRow } from '../database/rows';
import { deleteEvent, deleteSession, deleteTrack } from './deleting';
import { listNewestEvents, loadEvent } from './events';
import { loadTrace } from './traces';
import { listTracks } from './tracks';

async function trackDay() {
  const database = await emptyLogbook();
  const eventId = await givenEvent(database, { notes: 'Private' });
  const sessionId = await givenSession(database, eventId, driveLoops({ loops: 2 }), {
    notes: 'Private',
  });
  const { trackId } = await loadEvent(database, eventId);
  return { database, trackId, eventId, sessionId };
}

it('removes a track with everything under it', async () => {
  const { database, trackId } = await trackDay();

  await database.write((tx) => deleteTrack(tx, trackId));

  expect(await listTracks(database)).toEqual([]);
  expect(await listNewestEvents(database, 10)).toEqual([]);
});

it('blanks the notes of a deleted event and of its sessions', async () => {
  const { database, eventId, sessionId } = await trackDay();

  await database.write((tx) => deleteEvent(tx, eventId));

  expect((await getRow(database, 'events', eventId)).notes).toBe('');
  expect((await getRow(database, 'sessions', sessionId)).notes).toBe('');
});

it('erases a deleted session’s trace', async () => {
  const { database, sessionId } = await trackDay();

  await database.write((tx) => deleteSession(tx, sessionId));

  expect(await loadTrace(database, sessionId)).toBeNull();
});

it('shows a deleted track again for a session that the deleter never saw', async () => {
  const { database, trackId, eventId } = await trackDay();
  await database.write((tx) => deleteTrack(tx, trackId));

  await givenSession(database, eventId, [100]);

  expect(await listTracks(database)).toMatchObject([
    { layouts: [{ eventCount: 1, bestLapMs: 100_000 }] },
  ]);
});

it('spares a session that is still recording', async () => {
  const { database, eventId, sessionId } = await trackDay();
  await database.write((tx) => editRow(tx, 'sessions', sessionId, { state: 'recording' }));

  await database.write((tx) => deleteEvent(tx, eventId));

  expect((await loadEvent(database, eventId)).sessions).toMatchObject([{ id: sessionId }]);
});

it('counts a run once after the timing that counted is deleted', async () => {
  const { database, eventId, sessionId } = await trackDay();
  await givenSession(database, eventId, [90], { supersededBy: sessionId });
  await givenSession(database, eventId, [90], { supersededBy: sessionId });

  await database.write((tx) => deleteSession(tx, sessionId));

  expect((await loadEvent(database, eventId)).lapCount).toBe(1);
});
