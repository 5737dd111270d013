import { unzipSync, zipSync } from 'fflate';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { driveLaps } from '../../../test/laps/driving';
import { archiveOf, everythingIn, restore } from '../../../test/logbook/archives';
import {
  emptyLogbook,
  givenEvent,
  givenRunningSession,
  givenSession,
} from '../../../test/logbook/logbook';
import { phoneOn, sync } from '../../../test/phone/syncedPhones';
import { createTestDevice } from '../../../test/phone/testDevice';
import { createTestApp } from '../../../test/server/testServer';
import { CancelledError } from '../../domain/longJob';
import { openDatabase } from '../database/database';
import { editRow, getRow } from '../database/rows';
import { deleteSession } from '../logbook/deleting';
import { editDriver, loadDriver, seedDriver } from '../logbook/driver';
import { listLaps, replaceLaps, typedLaps } from '../logbook/laps';
import { loadTrace } from '../logbook/traces';
import { summariseQueue } from '../sync/queue';
import { RecordingRunsError } from './longWrite';

async function exportedDay(trace = driveLaps([90, 91])) {
  const logbook = await emptyLogbook();
  const eventId = await givenEvent(logbook, { notes: 'Before' });
  const sessionId = await givenSession(logbook, eventId, trace);
  return { logbook, eventId, sessionId, trace, archive: await archiveOf(logbook) };
}

it('keeps an edit made after the export', async () => {
  const { logbook, eventId, archive } = await exportedDay();
  await logbook.write((tx) => editRow(tx, 'events', eventId, { notes: 'After' }));

  await restore(logbook, archive);

  expect((await getRow(logbook, 'events', eventId)).notes).toBe('After');
});

it('takes newer lap times from the archive without doubling laps', async () => {
  const { logbook, sessionId, archive } = await exportedDay();
  const otherPhone = await emptyLogbook();
  await restore(otherPhone, archive);
  await logbook.write((tx) => replaceLaps(tx, sessionId, typedLaps([89_000])));

  await restore(otherPhone, await archiveOf(logbook));

  expect(await listLaps(otherPhone, sessionId)).toMatchObject([{ timeMs: 89_000 }]);
});

it('gives a synced session its trace back', async () => {
  const { logbook, sessionId, trace, archive } = await exportedDay();
  await logbook.query.deleteFrom('traceChunks').execute();

  const restored = await restore(logbook, archive);

  expect(restored).toMatchObject({ rows: 0, traces: 1 });
  expect(await loadTrace(logbook, sessionId)).toEqual(trace);
});

it('gives no trace to a session deleted since', async () => {
  const { logbook, sessionId, archive } = await exportedDay();
  await logbook.write((tx) => deleteSession(tx, sessionId));

  await restore(logbook, archive);

  expect(await loadTrace(logbook, sessionId)).toBeNull();
});

it('queues what it adds, so that it syncs', async () => {
  const { archive } = await exportedDay();
  const newPhone = await emptyLogbook();

  await restore(newPhone, archive);

  expect((await summariseQueue(newPhone)).waiting).toEqual([
    { table: 'tracks', count: 1 },
    { table: 'layouts', count: 1 },
    { table: 'events', count: 1 },
    { table: 'sessions', count: 1 },
    { table: 'laps', count: 3 },
  ]);
});

it('loses to a newer edit that only the server had', async () => {
  const server = createTestApp();
  const oldPhone = await phoneOn(server);
  const newPhone = await phoneOn(server);
  newPhone.device.connectivity.hasSignal.setState(false);
  const eventId = await givenEvent(oldPhone.database, { notes: 'Before' });
  const archive = await archiveOf(oldPhone.database);
  await oldPhone.database.write((tx) => editRow(tx, 'events', eventId, { notes: 'After' }));
  newPhone.device.clock.advance(60_000);

  const restored = await restore(newPhone.database, archive);
  newPhone.device.connectivity.hasSignal.setState(true);
  await sync(oldPhone, newPhone);

  expect(restored.events).toBe(1);
  expect((await getRow(newPhone.database, 'events', eventId)).notes).toBe('After');
});

it('gives the settings to an account with another user id', async () => {
  const logbook = await emptyLogbook();
  await logbook.write((tx) => editDriver(tx, { units: 'imperial' }));
  const newAccount = await openDatabase(createTestDevice(), randomUUID());
  await newAccount.write((tx) => seedDriver(tx, 'New Driver'));

  await restore(newAccount, await archiveOf(logbook));

  const users = await newAccount.query.selectFrom('users').selectAll().execute();
  expect(users).toEqual([{ ...(await loadDriver(logbook)), id: newAccount.userId }]);
});

it('restores a long trace whose bytes hold a ZIP signature by chance', async () => {
  const trace = driveLaps([90, 91, 92, 93], { rateHz: 25 });
  new Uint8Array(trace.speedMps.buffer).set([0x50, 0x4b, 0x07, 0x08], 400);
  const { logbook, archive } = await exportedDay(trace);
  const newPhone = await emptyLogbook();

  await restore(newPhone, archive);

  expect(await everythingIn(newPhone)).toEqual(await everythingIn(logbook));
});

it('restores more laps than are read at a time', async () => {
  const logbook = await emptyLogbook();
  const lapSeconds = Array.from({ length: 1200 }, (_, lap) => 90 + lap / 1000);
  await givenSession(logbook, await givenEvent(logbook), lapSeconds, {
    notes: '雨'.repeat(20_000),
  });
  const newPhone = await emptyLogbook();

  await restore(newPhone, await archiveOf(logbook));

  expect(await everythingIn(newPhone)).toEqual(await everythingIn(logbook));
});

it('restores an archive that was unpacked and zipped again as a folder', async () => {
  const { archive } = await exportedDay();

  const restored = await restore(await emptyLogbook(), zipSync({ Backup: unzipSync(archive) }));

  expect(restored).toMatchObject({ events: 1, sessions: 1, traces: 1 });
});

it('still opens an archive of version 1', async () => {
  const logbook = await emptyLogbook();

  const restored = await restore(logbook, readFileSync('test/fixtures/archive-v1.zip'));

  const totals = await logbook.query.selectFrom('eventTotals').selectAll().execute();
  const chunk = await logbook.query.selectFrom('traceChunks').selectAll().executeTakeFirstOrThrow();
  expect(restored).toEqual({ rows: 14, events: 1, sessions: 2, traces: 1 });
  expect(totals).toMatchObject([{ date: '2026-10-31', lapCount: 3, bestLapMs: 88_000 }]);
  expect((await loadTrace(logbook, chunk.sessionId))!.tMs.at(100)).toBe(100_000);
});

it('changes nothing once cancelled', async () => {
  const { archive } = await exportedDay();
  const newPhone = await emptyLogbook();

  const restoring = restore(newPhone, archive, { signal: AbortSignal.abort() });

  await expect(restoring).rejects.toThrow(CancelledError);
  expect(await everythingIn(newPhone)).toEqual(await everythingIn(await emptyLogbook()));
});

it('is refused while a recording runs', async () => {
  const { logbook, archive } = await exportedDay();
  await givenRunningSession(logbook);

  await expect(restore(logbook, archive)).rejects.toThrow(RecordingRunsError);
});
