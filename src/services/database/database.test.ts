import { describe, expect, it } from 'vitest';
import { driveLaps } from '../../../test/laps/driving';
import { emptyLogbook, givenCar, givenEvent, givenSession } from '../../../test/logbook/logbook';
import { createTestDevice } from '../../../test/phone/testDevice';
import { storeTrace } from '../logbook/traces';
import { createDatabases } from './databases';
import { editRow, findRow, getRow, saveRows, storeRows } from './rows';

const TRACK = { id: '00000000-0000-4000-8000-0000000000aa', name: 'Test Ring' };

const addTrack = (database) => database.write((tx) => saveRows(tx, 'tracks', [TRACK]));
const queueOf = (database) => database.query.selectFrom('syncItems').selectAll().execute();

describe('a change', () => {
  it('is queued for sync', async () => {
    const database = await emptyLogbook();

    await addTrack(database);

    expect(await queueOf(database)).toMatchObject([
      { tableName: 'tracks', rowId: TRACK.id, op: 'upsert' },
    ]);
  });

  it('leaves neither row nor SyncItem when its transaction fails', async () => {
    const database = await emptyLogbook();

    const write = database.write(async (tx) => {
      await saveRows(tx, 'tracks', [TRACK]);
      throw new Error('Interrupted');
    });

    await expect(write).rejects.toThrow('Interrupted');
    expect(await findRow(database, 'tracks', TRACK.id)).toBeNull();
    expect(await queueOf(database)).toEqual([]);
  });

  it('is kept when a transaction that overlaps it fails', async () => {
    const database = await emptyLogbook();

    await Promise.allSettled([
      database.write(() => Promise.reject(new Error('Interrupted'))),
      addTrack(database),
    ]);

    expect(await findRow(database, 'tracks', TRACK.id)).toMatchObject(TRACK);
  });

  it('is newer than the version it replaces, though the clock went back', async () => {
    const device = createTestDevice();
    const database = await emptyLogbook(device);
    await addTrack(database);
    const before = await getRow(database, 'tracks', TRACK.id);

    device.clock.set(0);
    await database.write((tx) => editRow(tx, 'tracks', TRACK.id, { name: 'Renamed' }));

    expect(await getRow(database, 'tracks', TRACK.id)).toMatchObject({
      name: 'Renamed',
      updatedAt: before.updatedAt + 1,
    });
  });

  it('is refused if the server would refuse it', async () => {
    const database = await emptyLogbook();

    const write = database.write((tx) =>
      saveRows(tx, 'tracks', [{ ...TRACK, name: 'x'.repeat(201) }]),
    );

    await expect(write).rejects.toThrow('200');
  });

  it('to a session that is still recording is not queued', async () => {
    const database = await emptyLogbook();
    const session = {
      id: TRACK.id,
      eventId: TRACK.id,
      source: 'live',
      startedAt: '2027-05-15T09:00:00Z',
      state: 'recording',
    };

    await database.write((tx) => saveRows(tx, 'sessions', [session]));

    expect(await queueOf(database)).toEqual([]);
  });
});

describe('a row from elsewhere', () => {
  it.each([
    ['loses if it is older', -1, 'Test Ring'],
    ['wins a tie', 0, 'Theirs'],
  ])('%s', async (_, offsetMs, name) => {
    const database = await emptyLogbook();
    await addTrack(database);
    const ours = await getRow(database, 'tracks', TRACK.id);

    await database.write((tx) =>
      storeRows(tx, 'tracks', [{ ...ours, name: 'Theirs', updatedAt: ours.updatedAt + offsetMs }]),
    );

    expect(await getRow(database, 'tracks', TRACK.id)).toMatchObject({ name });
  });
});

describe('an event’s totals', () => {
  const totalsOf = (database) => database.query.selectFrom('eventTotals').selectAll().execute();

  async function copyTables(from, to, tables) {
    for (const table of tables) {
      const rows = await from.query.selectFrom(table).selectAll().execute();
      await to.write((tx) => storeRows(tx, table, rows));
    }
  }

  it('cover all its sessions', async () => {
    const database = await emptyLogbook();
    const eventId = await givenEvent(database);

    await givenSession(database, eventId, [100, 101]);
    await givenSession(database, eventId, [99]);

    expect(await totalsOf(database)).toMatchObject([
      { eventId, lapCount: 3, drivenMs: 300_000, bestLapMs: 99_000 },
    ]);
  });

  it('leave out a superseded timing', async () => {
    const database = await emptyLogbook();
    const eventId = await givenEvent(database);

    const supersededBy = await givenSession(database, eventId, [100]);
    await givenSession(database, eventId, [99.9], { supersededBy });

    expect(await totalsOf(database)).toMatchObject([{ lapCount: 1, bestLapMs: 100_000 }]);
  });

  it('follow a session to another event', async () => {
    const database = await emptyLogbook();
    const sessionId = await givenSession(database, await givenEvent(database), [100]);
    const eventId = await givenEvent(database);

    await database.write((tx) => editRow(tx, 'sessions', sessionId, { eventId }));

    expect(await totalsOf(database)).toMatchObject([{ eventId, lapCount: 1 }]);
  });

  it('follow an event to another car', async () => {
    const database = await emptyLogbook();
    const eventId = await givenEvent(database, { carId: await givenCar(database) });
    await givenSession(database, eventId, [100]);
    const carId = await givenCar(database);

    await database.write((tx) => editRow(tx, 'events', eventId, { carId }));

    expect(await totalsOf(database)).toMatchObject([{ carId }]);
  });

  it('keep a faster typed lap out of the best traced one', async () => {
    const database = await emptyLogbook();
    const eventId = await givenEvent(database);

    await givenSession(database, eventId, driveLaps([100], { rateHz: 10 }));
    await givenSession(database, eventId, [90]);

    expect(await totalsOf(database)).toMatchObject([
      { bestLapMs: 90_000, bestTracedLapMs: expect.closeTo(100_000, -2), finestTraceHz: 10 },
    ]);
  });

  it('take in a trace that arrives after its laps, as a restored one does', async () => {
    const [first, second] = [await emptyLogbook(), await emptyLogbook()];
    const trace = driveLaps([100], { rateHz: 10 });
    const sessionId = await givenSession(first, await givenEvent(first), trace);
    await copyTables(first, second, ['events', 'sessions', 'laps']);

    await second.write((tx) => storeTrace(tx, sessionId, trace));

    expect(await totalsOf(second)).toEqual(await totalsOf(first));
  });

  it('count laps that arrived before their session and event', async () => {
    const [first, second] = [await emptyLogbook(), await emptyLogbook()];
    await givenSession(first, await givenEvent(first), [100]);

    await copyTables(first, second, ['laps', 'sessions', 'events']);

    expect(await totalsOf(second)).toMatchObject([{ lapCount: 1, bestLapMs: 100_000 }]);
  });
});

it('gives each account its own file', async () => {
  const databases = createDatabases(createTestDevice());

  await addTrack(await databases.open('first'));

  expect(await findRow(await databases.open('second'), 'tracks', TRACK.id)).toBeNull();
});
