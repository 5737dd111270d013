import { expect, it } from 'vitest';
import { emptyLogbook, givenEvent, givenSession } from '../../../test/logbook/logbook';
import { loadEvent } from './events';
import { listLaps, setLapValid } from './laps';
import { addTypedSession, editTypedSession } from './typedSessions';

const typed = (...lapTimesMs) => ({ lapTimesMs, conditions: null, notes: '' });

it('keeps a past day’s sessions in the order typed', async () => {
  const database = await emptyLogbook();
  const eventId = await givenEvent(database, { date: '2024-06-01' });

  for (const timeMs of [103_000, 101_000, 102_000]) {
    await database.write((tx) => addTypedSession(tx, eventId, typed(timeMs)));
  }

  const { sessions } = await loadEvent(database, eventId);
  expect(sessions.map((session) => session.bestLapMs)).toEqual([103_000, 101_000, 102_000]);
});

it('keeps a struck-out time invalid when a lap is added above it', async () => {
  const database = await emptyLogbook();
  const sessionId = await givenSession(database, await givenEvent(database), [80, 101]);
  const [shortCut] = await listLaps(database, sessionId);
  await database.write((tx) => setLapValid(tx, shortCut.id, false));

  await database.write((tx) => editTypedSession(tx, sessionId, typed(105_000, 80_000, 101_000)));

  expect((await listLaps(database, sessionId)).map((lap) => lap.valid)).toEqual([
    true,
    false,
    true,
  ]);
});
