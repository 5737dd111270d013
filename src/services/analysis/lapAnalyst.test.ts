import { expect, it } from 'vitest';
import { CIRCUITS } from '../../../dev/simulation/circuits';
import { simulateStint } from '../../../dev/simulation/stint';
import { driveLaps, startFinish } from '../../../test/laps/driving';
import { emptyLogbook, givenEvent, givenLayout, givenSession } from '../../../test/logbook/logbook';
import type { Trace } from '../../domain/traces/trace';
import type { Database } from '../database/database';
import { createLapAnalyst } from './lapAnalyst';
import { loadSessionDetail } from './sessionDetail';

async function lapsOf(database: Database, trace: Trace, line = startFinish) {
  const eventId = await givenEvent(database, { layoutId: await givenLayout(database, { line }) });
  return (await loadSessionDetail(database, await givenSession(database, eventId, trace)))!.traced;
}

const thirdsOf = (seconds: number) => new Array(3).fill(expect.closeTo((seconds * 1000) / 3, -2));

it('times the sectors of every lap but the out-lap', async () => {
  const database = await emptyLogbook();
  const session = await lapsOf(database, driveLaps([90, 93]));

  const sectors = await createLapAnalyst(database).timeSectors(session);

  expect([...sectors.values()]).toEqual([thirdsOf(90), thirdsOf(93)]);
});

it('still times sectors when the layout’s guide lap was driven somewhere else', async () => {
  const database = await emptyLogbook();
  const [circuit] = CIRCUITS;
  const { trace } = simulateStint({ circuit, laps: 1, rateHz: 1 });
  const { guideLap } = await lapsOf(database, trace, circuit.line);
  const { laps } = await lapsOf(database, driveLaps([90]));

  const sectors = await createLapAnalyst(database).timeSectors({ laps, guideLap });

  expect([...sectors.values()]).toEqual([thirdsOf(90)]);
});
