import { beforeEach, describe, expect, it } from 'vitest';
import { driveLaps } from '../../../test/laps/driving';
import { emptyLogbook, givenEvent, givenLayout, givenSession } from '../../../test/logbook/logbook';
import type { Database } from '../database/database';
import { listLaps, setLapValid } from '../logbook/laps';
import { findFastestLap, findGuideLap, findTracedLaps, listTracedSessions } from './tracedLaps';

let database: Database;
let layoutId: string;

beforeEach(async () => {
  database = await emptyLogbook();
  layoutId = await givenLayout(database);
});

/** Gives the ids of the timed laps. */
async function drive(date: string, lapSeconds: number[], { rateHz = 1, at = layoutId } = {}) {
  const eventId = await givenEvent(database, { layoutId: at, date });
  const sessionId = await givenSession(database, eventId, driveLaps(lapSeconds, { rateHz }));
  return (await listLaps(database, sessionId)).slice(1).map((lap) => lap.id);
}

async function typeIn(lapSeconds: number[]) {
  await givenSession(database, await givenEvent(database, { layoutId }), lapSeconds);
}

describe('the guide lap', () => {
  it('stays the best lap of the first day after a new personal best', async () => {
    const [, firstDaysBest] = await drive('2026-05-01', [95, 93]);
    await drive('2027-05-01', [90]);

    expect((await findGuideLap(database, layoutId))!.id).toBe(firstDaysBest);
  });

  it('comes from the next day once the first has no valid lap', async () => {
    const [onlyLap] = await drive('2026-05-01', [95]);
    const [nextDaysBest] = await drive('2027-05-01', [90]);
    await database.write((tx) => setLapValid(tx, onlyLap!, false));

    expect((await findGuideLap(database, layoutId))!.id).toBe(nextDaysBest);
  });

  it('is a logger’s lap rather than an earlier one by phone', async () => {
    await drive('2026-05-01', [90]);
    const [byLogger] = await drive('2027-05-01', [95], { rateHz: 10 });

    expect((await findGuideLap(database, layoutId))!.id).toBe(byLogger);
  });
});

describe('the fastest lap', () => {
  it('is the personal best among valid laps', async () => {
    const [shortCut, best] = await drive('2027-05-01', [85, 90, 91]);
    await database.write((tx) => setLapValid(tx, shortCut!, false));

    expect(await findFastestLap(database, layoutId)).toMatchObject({
      id: best,
      isPersonalBest: true,
    });
  });

  it('is not called the personal best when a typed time beats it', async () => {
    const [traced] = await drive('2027-05-01', [90]);
    await typeIn([89]);

    expect(await findFastestLap(database, layoutId)).toMatchObject({
      id: traced,
      isPersonalBest: false,
    });
  });
});

it('offers only the newest sessions that have a trace', async () => {
  for (const date of ['2025-05-01', '2027-05-01', '2026-05-01']) await drive(date, [90]);
  await typeIn([89]);

  const sessions = await listTracedSessions(database, layoutId, 2);

  expect(sessions.map((session) => session.date)).toEqual(['2027-05-01', '2026-05-01']);
});

it('finds laps in the order asked for', async () => {
  const lapIds = (await drive('2027-05-01', [90, 91, 92])).reverse();

  const laps = await findTracedLaps(database, layoutId, lapIds);

  expect(laps.map((lap) => lap.number)).toEqual([3, 2, 1]);
});

it('leaves out a lap of another layout', async () => {
  const elsewhere = await drive('2027-05-01', [90], { at: await givenLayout(database) });

  expect(await findTracedLaps(database, layoutId, elsewhere)).toEqual([]);
});
