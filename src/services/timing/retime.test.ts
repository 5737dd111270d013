import { beforeEach, expect, it } from 'vitest';
import { driveLaps, loopPlane, startFinish } from '../../../test/laps/driving';
import { lineAt } from '../../../test/logbook/importing';
import { emptyLogbook, givenEvent, givenLayout, givenSession } from '../../../test/logbook/logbook';
import { timedLapsOf } from '../../domain/laps/lap';
import { lineOf, type TimingLine } from '../../domain/laps/timingLine';
import { CancelledError, type JobOptions } from '../../domain/longJob';
import type { Database } from '../database/database';
import { getRow } from '../database/rows';
import { listLaps, setLapValid } from '../logbook/laps';
import { editSession, saveEvent } from './moving';
import { moveLayoutLine } from './retime';

let database: Database;
let layoutId: string;
let eventId: string;
let sessionId: string;

beforeEach(async () => {
  database = await emptyLogbook();
  layoutId = await givenLayout(database);
  eventId = await givenEvent(database, { layoutId });
  sessionId = await givenSession(database, eventId, driveLaps([100, 80, 100]));
});

function moveTo(line: TimingLine, options?: JobOptions) {
  return database.write((tx) => moveLayoutLine(tx, layoutId, line, options));
}

async function secondsOf(id: string) {
  return timedLapsOf(await listLaps(database, id)).map((lap) => Math.round(lap.timeMs / 1000));
}

it('times the layout’s sessions on its new line', async () => {
  await moveTo(lineAt(0.5));

  expect(await secondsOf(sessionId)).toEqual([100, 90, 90]);
});

it('keeps the driver’s choice with the lap that it was about', async () => {
  const [, , quickLap] = await listLaps(database, sessionId);
  await database.write((tx) => setLapValid(tx, quickLap!.id, false));

  await moveTo(lineAt(0.2));

  const laps = timedLapsOf(await listLaps(database, sessionId));
  expect(laps.map((lap) => lap.valid)).toEqual([true, true, false]);
});

it('leaves typed times as they are', async () => {
  const typedId = await givenSession(database, eventId, [101, 102]);

  await moveTo(lineAt(0.5));

  expect(await secondsOf(typedId)).toEqual([101, 102]);
});

it('leaves another layout’s sessions as they are', async () => {
  const otherId = await givenSession(database, await givenEvent(database), driveLaps([100, 80]));

  await moveTo(lineAt(0.5));

  expect(await secondsOf(otherId)).toEqual([100, 80]);
});

it('keeps the laps of a session that never crosses the new line', async () => {
  await moveTo({ kind: 'centre', centre: loopPlane.toGeo(0, -400) });

  expect(await secondsOf(sessionId)).toEqual([100, 80, 100]);
});

it('keeps the old line when the driver cancels', async () => {
  await expect(moveTo(lineAt(0.5), { signal: AbortSignal.abort() })).rejects.toThrow(
    CancelledError,
  );

  expect(lineOf(await getRow(database, 'layouts', layoutId))).toEqual(startFinish);
});

it('times an event’s sessions on the line of the layout that it is moved to', async () => {
  const otherLayoutId = await givenLayout(database, { line: lineAt(0.5) });

  await database.write((tx) =>
    saveEvent(tx, { id: eventId, date: '2027-05-15', layoutId: otherLayoutId }),
  );

  expect(await secondsOf(sessionId)).toEqual([100, 90, 90]);
});

it('times a session on the line of the event that it is moved to', async () => {
  const otherLayoutId = await givenLayout(database, { line: lineAt(0.5) });
  const otherEventId = await givenEvent(database, { layoutId: otherLayoutId });

  await database.write((tx) =>
    editSession(tx, sessionId, { eventId: otherEventId, conditions: null, notes: '' }),
  );

  expect(await secondsOf(sessionId)).toEqual([100, 90, 90]);
});
