import { millisecondsInHour } from 'date-fns/constants';
import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { driveLaps, withoutFixes } from '../../../test/laps/driving';
import { givenEvent } from '../../../test/logbook/logbook';
import {
  deliver,
  isGpsRunning,
  lapTimings,
  liveOn,
  noticesOn,
  parkedAfter,
  phoneFixes,
  recordingPhone,
  stopAndListLaps,
} from '../../../test/logbook/recording';
import { deviceWithSmallDisk, deviceWithSqlGate } from '../../../test/phone/testDevice';
import { offlinePhone, TEST_USER, type TestPhone } from '../../../test/phone/testPhone';
import { createServices } from '../createServices';
import { openDatabase, type Database } from '../database/database';
import { editRow } from '../database/rows';
import { deleteEvent, deleteSession } from '../logbook/deleting';
import { loadTrace } from '../logbook/traces';
import type { Recorder } from './recorder';

const drive = driveLaps([90, 90, 90]);
const fixes = phoneFixes(drive);
const ALL_LAPS = [
  { invalidReason: 'outLap' },
  { timeMs: 90_000 },
  { timeMs: 90_000 },
  { timeMs: 90_000 },
];

const sessionsIn = ({ query }: Database) => query.selectFrom('shownSessions').selectAll().execute();

async function phoneAfterThreeLaps(device?: TestPhone['device']) {
  const phone = await recordingPhone(device);
  await deliver(phone, fixes);
  return phone;
}

describe('Start', () => {
  it('makes one session when it is tapped twice', async () => {
    const phone = await offlinePhone();
    const destination = { kind: 'event', eventId: await givenEvent(phone.database) } as const;
    const { start } = phone.services.recorder;

    await Promise.all([start(destination), start(destination)]);

    expect(await sessionsIn(phone.database)).toMatchObject([
      { source: 'live', state: 'recording' },
    ]);
  });

  it('leaves no session when GPS won’t start', async () => {
    const phone = await offlinePhone();
    const eventId = await givenEvent(phone.database);
    phone.device.gps.startTask = () => Promise.reject(new Error('Not in front'));

    await expect(phone.services.recorder.start({ kind: 'event', eventId })).rejects.toThrow();

    expect(await sessionsIn(phone.database)).toEqual([]);
  });

  it('leaves GPS off when the session can’t be written', async () => {
    const { device, disk } = deviceWithSmallDisk();
    const phone = await offlinePhone(device);
    const eventId = await givenEvent(phone.database);
    disk.isFull = true;

    await expect(phone.services.recorder.start({ kind: 'event', eventId })).rejects.toThrow();

    expect(isGpsRunning(phone)).toBe(false);
  });
});

describe('Stop', () => {
  it('ends GPS and the notification', async () => {
    const phone = await phoneAfterThreeLaps();

    await phone.services.recorder.stop();

    expect(isGpsRunning(phone)).toBe(false);
    expect(noticesOn(phone)).toEqual([]);
  });

  it('replaces the journal with the trace', async () => {
    const phone = await phoneAfterThreeLaps();

    const saved = await phone.services.recorder.stop();

    expect(await loadTrace(phone.database, saved!.sessionId)).toEqual(drive);
    expect(await phone.database.query.selectFrom('liveFixes').selectAll().execute()).toEqual([]);
  });

  it('is what first queues the session and its laps for sync', async () => {
    const phone = await phoneAfterThreeLaps();
    const queued = phone.database.query
      .selectFrom('syncItems')
      .select('id')
      .where('tableName', 'in', ['sessions', 'laps']);
    expect(await queued.execute()).toHaveLength(0);

    await phone.services.recorder.stop();

    expect(await queued.execute()).toHaveLength(5);
  });

  it('saves no session when no fix came', async () => {
    const phone = await recordingPhone();

    expect(await phone.services.recorder.stop()).toBeNull();
    expect(await sessionsIn(phone.database)).toEqual([]);
  });
});

describe('a kill', () => {
  /** Takes each step until it ends, on a phone that dies after each count of SQL statements. */
  async function recordThroughKills(lifespans: number[], batchSize: number) {
    let statementsLeft = Infinity;
    let reportDeath = () => {};
    const device = deviceWithSqlGate(() => {
      statementsLeft -= 1;
      return statementsLeft < 0 && new Promise(() => reportDeath());
    });
    let phone = await offlinePhone(device);
    const eventId = await givenEvent(phone.database);
    const lives = [...lifespans];

    async function take(step: (recorder: Recorder) => Promise<unknown>): Promise<void> {
      const death = new Promise((resolve) => (reportDeath = () => resolve('killed')));
      if ((await Promise.race([step(phone.services.recorder), death])) !== 'killed') return;
      statementsLeft = Infinity;
      phone = await phone.restart();
      statementsLeft = lives.shift() ?? Infinity;
      await take(step);
    }

    statementsLeft = lives.shift()!;
    await take((recorder) => recorder.start({ kind: 'event', eventId }));
    for (let i = 0; i < fixes.length; i += batchSize) {
      await take((recorder) => recorder.receive(fixes.slice(i, i + batchSize)));
    }
    await take((recorder) => recorder.stop());
    statementsLeft = Infinity;
    return phone.restart();
  }

  it('at any point of Start, a delivery or Stop loses no fix and no lap', async () => {
    const lifespans = fc.array(fc.nat(40), { minLength: 12, maxLength: 12 });

    const losesNothing = fc.asyncProperty(
      lifespans,
      fc.integer({ min: 1, max: 12 }),
      async (lives, batchSize) => {
        const phone = await recordThroughKills(lives, batchSize);

        const sessions = await sessionsIn(phone.database);
        expect(sessions).toMatchObject([{ state: 'finalised' }]);
        expect(await loadTrace(phone.database, sessions[0]!.id)).toEqual(drive);
        expect(await lapTimings(phone, sessions[0]!.id)).toMatchObject(ALL_LAPS);
      },
    );
    await fc.assert(losesNothing, { seed: 3, numRuns: 30 });
  });

  it('that also stopped GPS starts it again on reopening', async () => {
    const phone = await phoneAfterThreeLaps();
    await phone.device.gps.stopTask();

    expect(isGpsRunning(await phone.restart())).toBe(true);
  });

  it('that also stopped GPS marks only the lap with the gap', async () => {
    const phone = await recordingPhone();
    const withGap = phoneFixes(withoutFixes(drive, 200_000, 230_000));
    await deliver(phone, withGap.slice(0, 201));

    const reopened = await phone.restart();
    await deliver(reopened, withGap.slice(201));

    const reasons = (await stopAndListLaps(reopened)).map((lap) => lap.invalidReason);
    expect(reasons).toEqual(['outLap', null, 'gpsGap', null]);
  });

  it('that left the task without a session lets the task stop itself', async () => {
    const phone = await offlinePhone();
    phone.device.gps.state.setState({ isTaskRunning: true });

    await deliver(phone, fixes.slice(0, 1));

    expect(isGpsRunning(phone)).toBe(false);
  });
});

describe('a failed write', () => {
  it('is shown, also as a notification', async () => {
    const { device, disk } = deviceWithSmallDisk();
    const phone = await recordingPhone(device);
    disk.isFull = true;

    await deliver(phone, fixes.slice(0, 3));

    expect(liveOn(phone)?.saveProblem).toBe('diskFull');
    expect(noticesOn(phone)).toContain('Storage is full');
  });

  it('is made up for by the next delivery that has room', async () => {
    const { device, disk } = deviceWithSmallDisk();
    const phone = await recordingPhone(device);
    disk.isFull = true;
    await deliver(phone, fixes.slice(0, -1));

    disk.isFull = false;
    await deliver(phone, fixes.slice(-1));

    expect(await stopAndListLaps(await phone.restart())).toMatchObject(ALL_LAPS);
  });

  it('at Stop leaves the recording to be stopped again', async () => {
    const { device, disk } = deviceWithSmallDisk();
    const phone = await phoneAfterThreeLaps(device);
    disk.isFull = true;
    await expect(phone.services.recorder.stop()).rejects.toThrow('disk is full');

    disk.isFull = false;

    expect(await stopAndListLaps(phone)).toMatchObject(ALL_LAPS);
  });

  it('to a database that wouldn’t open is made up for once it does', async () => {
    const warn = vi.spyOn(console, 'warn').mockReturnValueOnce();
    const phone = await recordingPhone();
    const { sqlite } = phone.device;
    const { open } = sqlite;
    sqlite.open = () => Promise.reject(new Error('database is locked'));
    const { recorder, ready } = createServices(phone.device, { serverUrl: '' });
    await expect(ready).rejects.toThrow();
    await recorder.receive(fixes.slice(0, -1));

    sqlite.open = open;
    await recorder.receive(fixes.slice(-1));

    expect(warn).toHaveBeenCalledOnce();
    expect(await stopAndListLaps(await phone.restart())).toMatchObject(ALL_LAPS);
  });
});

describe('a change made while recording', () => {
  it('keeps the session when its event is deleted', async () => {
    const phone = await phoneAfterThreeLaps();
    const [session] = await sessionsIn(phone.database);

    await phone.database.write((tx) => deleteEvent(tx, session!.eventId));

    expect(await stopAndListLaps(phone)).toMatchObject(ALL_LAPS);
    expect(await phone.database.query.selectFrom('shownEvents').select('id').execute()).toEqual([
      { id: session!.eventId },
    ]);
  });

  it('keeps notes typed into the session', async () => {
    const phone = await phoneAfterThreeLaps();
    const { sessionId } = liveOn(phone)!;
    await phone.database.write((tx) => editRow(tx, 'sessions', sessionId, { notes: 'Oil at 3' }));

    await phone.services.recorder.stop();

    expect(await sessionsIn(phone.database)).toMatchObject([{ notes: 'Oil at 3' }]);
  });

  it('ends the recording when its session is deleted', async () => {
    const phone = await phoneAfterThreeLaps();

    await phone.database.write((tx) => deleteSession(tx, liveOn(phone)!.sessionId));

    await expect.poll(() => liveOn(phone)).toBeNull();
  });

  it('saves the session to its own driver when another signs in', async () => {
    const phone = await phoneAfterThreeLaps();
    const firstLogbook = phone.database;
    const user = { ...TEST_USER, id: phone.device.system.newId() };
    const database = await openDatabase(phone.device, user.id);

    phone.services.account.store.setState({ driver: { user, database } });

    await expect.poll(() => liveOn(phone)).toBeNull();
    expect(await sessionsIn(firstLogbook)).toMatchObject([{ state: 'finalised' }]);
    expect(await sessionsIn(database)).toEqual([]);
  });
});

describe('a recording forgotten for 12 hours', () => {
  it('finalises itself while fixes still come', async () => {
    const phone = await phoneAfterThreeLaps();

    phone.device.clock.advance(12 * millisecondsInHour);
    await deliver(phone, parkedAfter(fixes.at(-1)!, { minutes: 12 * 60 }).slice(-1));

    expect(await sessionsIn(phone.database)).toMatchObject([{ state: 'finalised' }]);
    expect(isGpsRunning(phone)).toBe(false);
  });

  it('is finalised when the app next opens', async () => {
    const phone = await phoneAfterThreeLaps();
    phone.device.clock.advance(12 * millisecondsInHour);

    const reopened = await phone.restart();

    expect(await sessionsIn(reopened.database)).toMatchObject([{ state: 'finalised' }]);
  });
});
