import { expect, it } from 'vitest';
import { driveLoops, LOOP_LENGTH_M, startFinish } from '../../../test/laps/driving';
import { emptyLogbook, givenEvent, givenLayout, givenSession } from '../../../test/logbook/logbook';
import { getRow } from '../database/rows';
import { listLaps, setLapValid } from './laps';
import { timeSession } from './sessions';
import { loadTrace } from './traces';

async function logbookWith(trace, line = startFinish) {
  const database = await emptyLogbook();
  const layoutId = await givenLayout(database, { line });
  const sessionId = await givenSession(database, await givenEvent(database, { layoutId }), trace);
  return { database, layoutId, sessionId };
}

it('gives back a trace of several chunks exactly', async () => {
  const driven = driveLoops({ loops: 9, rateHz: 25 });
  const trace = { ...driven, rpm: Float32Array.from(driven.tMs) };

  const { database, sessionId } = await logbookWith(trace);

  expect(await loadTrace(database, sessionId)).toEqual(trace);
});

it('times a session later, once its layout has a line', async () => {
  const { database, sessionId } = await logbookWith(driveLoops({ loops: 3 }), null);
  const trace = await loadTrace(database, sessionId);

  await database.write((tx) => timeSession(tx, sessionId, { trace, line: startFinish }));

  expect((await listLaps(database, sessionId)).map((lap) => lap.number)).toEqual([0, 1, 2]);
});

it('keeps the driver’s choice when a session is timed again', async () => {
  const trace = driveLoops({ loops: 3 });
  const { database, sessionId } = await logbookWith(trace);
  const [, firstLap] = await listLaps(database, sessionId);
  await database.write((tx) => setLapValid(tx, firstLap.id, false));

  await database.write((tx) => timeSession(tx, sessionId, { trace, line: startFinish }));

  expect((await listLaps(database, sessionId)).map((lap) => lap.valid)).toEqual([
    false,
    false,
    true,
  ]);
});

it('marks surplus laps deleted, so that other phones drop them too', async () => {
  const { database, sessionId } = await logbookWith(driveLoops({ loops: 3 }));
  const [, , lastLap] = await listLaps(database, sessionId);

  await database.write((tx) =>
    timeSession(tx, sessionId, { trace: driveLoops({ loops: 2 }), line: startFinish }),
  );

  expect((await getRow(database, 'laps', lastLap.id)).deletedAt).not.toBeNull();
});

it('learns the layout’s length', async () => {
  const { database, layoutId } = await logbookWith(driveLoops({ loops: 5 }));

  expect((await getRow(database, 'layouts', layoutId)).lengthM).toBeCloseTo(LOOP_LENGTH_M, -2);
});
