import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { everythingIn } from '../../../test/logbook/archives';
import {
  emptyLogbook,
  givenCar,
  givenEvent,
  givenLayout,
  givenRunningSession,
  givenSession,
} from '../../../test/logbook/logbook';
import { importSheet } from '../../../test/logbook/sheets';
import { CancelledError } from '../../domain/longJob';
import { RecordingRunsError } from '../backup/longWrite';
import type { Database } from '../database/database';
import { listCars } from '../logbook/cars';
import { deleteEvent } from '../logbook/deleting';
import { listLaps, setLapValid } from '../logbook/laps';
import { listPlaces } from '../logbook/places';

/** A sheet of one day at Test Ring, from rows of `session,seconds`. */
const oneDay = (...rows: string[]) => [
  'Date,Track,Session,Lap time',
  ...rows.map((row) => `2027-05-15,Test Ring,${row}`),
];

const sessionsIn = ({ query }: Database) =>
  query.selectFrom('shownSessions').selectAll().orderBy('startedAt').execute();
const eventsIn = ({ query }: Database) => query.selectFrom('shownEvents').selectAll().execute();

async function secondsBySession(logbook: Database) {
  const laps = await Promise.all(
    (await sessionsIn(logbook)).map(({ id }) => listLaps(logbook, id)),
  );
  return laps.map((ofSession) => ofSession.map((lap) => lap.timeMs / 1000));
}

async function logbookFrom(sheet: string[]) {
  const logbook = await emptyLogbook();
  await importSheet(logbook, sheet);
  return logbook;
}

describe('into an empty logbook', () => {
  it('makes an event of a day’s best lap, with its organiser and notes', async () => {
    const logbook = await logbookFrom([
      'Date,Track,Best,Club,Notes',
      '3 May 2024,Spa,2:58,RMA,Hot',
    ]);

    expect(await eventsIn(logbook)).toMatchObject([
      { date: '2024-05-03', organiser: 'RMA', notes: 'Hot' },
    ]);
  });

  it('keeps sessions and laps in the sheet’s order', async () => {
    const logbook = await logbookFrom(oneDay('Practice,92', 'Practice,91', 'Final,90'));

    expect(await secondsBySession(logbook)).toEqual([[92, 91], [90]]);
  });

  it('keeps a session’s name in its notes', async () => {
    const logbook = await logbookFrom(oneDay('1,92', 'Final,90'));

    expect(await sessionsIn(logbook)).toMatchObject([{ notes: '' }, { notes: 'Final' }]);
  });

  it('keeps two equal lap times of one session', async () => {
    expect(await secondsBySession(await logbookFrom(oneDay('1,90', '1,90')))).toEqual([[90, 90]]);
  });

  it('makes the car that was driven last the default', async () => {
    const logbook = await logbookFrom([
      'Date,Track,Time,Car',
      '2022-05-03,Spa,3:10,1990 Mazda MX-5',
      '2024-05-03,Spa,2:58,Alfa Romeo 4C',
    ]);

    expect(await listCars(logbook)).toMatchObject([
      { year: null, make: 'Alfa Romeo', model: '4C', isDefault: true },
      { year: 1990, make: 'Mazda', model: 'MX-5', isDefault: false },
    ]);
  });

  it('reads dates the way that the driver answered', async () => {
    const logbook = await emptyLogbook();

    await importSheet(logbook, ['Date,Track,Time', '03/05/2024,Spa,2:58'], {
      answer: 'monthFirst',
    });

    expect(await eventsIn(logbook)).toMatchObject([{ date: '2024-03-05' }]);
  });
});

describe('matching', () => {
  it.each(['TEST  RING,full', 'Test Ring,', 'Test Ring (Full),'])(
    'finds the layout from "%s"',
    async (cells) => {
      const logbook = await emptyLogbook();
      const layoutId = await givenLayout(logbook);

      await importSheet(logbook, ['Date,Time,Track,Layout', `2024-05-03,1:58,${cells}`]);

      expect(await eventsIn(logbook)).toMatchObject([{ layoutId }]);
    },
  );

  it('doesn’t guess among a track’s layouts', async () => {
    const headings = 'Date,Time,Track,Layout';
    const logbook = await logbookFrom([
      headings,
      '2024-05-03,1:58,Brands,GP',
      '2024-05-04,0:58,Brands,Indy',
    ]);

    await importSheet(logbook, [headings, '2024-06-01,0:57,Brands,']);

    expect((await listPlaces(logbook)).map(({ name }) => name)).toEqual(['', 'GP', 'Indy']);
  });

  it.each(['Red', 'mazda mx-5', '2019 Mazda MX-5', 'MX-5'])(
    'finds the car from "%s"',
    async (name) => {
      const logbook = await emptyLogbook();
      const carId = await givenCar(logbook, { nickname: 'Red' });

      await importSheet(logbook, ['Date,Track,Time,Car', `2024-05-03,Spa,2:58,${name}`]);

      expect(await eventsIn(logbook)).toMatchObject([{ carId }]);
    },
  );

  it('adds laps to the day’s event, whatever its car, when the sheet names none', async () => {
    const logbook = await emptyLogbook();
    const eventId = await givenEvent(logbook, { carId: await givenCar(logbook) });

    await importSheet(logbook, oneDay('1,90'));

    expect(await sessionsIn(logbook)).toMatchObject([{ eventId }]);
  });

  it('knows the best laps of sessions that are stored whole', async () => {
    const logbook = await emptyLogbook();
    const eventId = await givenEvent(logbook);
    await givenSession(logbook, eventId, [93, 91, 92]);
    await givenSession(logbook, eventId, [94, 90, 95]);

    expect(await importSheet(logbook, oneDay(',91', ',90'))).toMatchObject({ newLapCount: 0 });
  });
});

describe('importing again', () => {
  const anyRows = fc.array(
    fc
      .tuple(
        fc.constantFrom('2024-05-03', '2024-05-04'),
        fc.constantFrom('Spa,', 'spa,GP', 'Spa GP,', 'Zolder,'),
        fc.constantFrom('', 'MX-5', 'Mazda MX-5', '2019 Mazda MX-5'),
        fc.constantFrom('', '1', '2'),
        fc.constantFrom(90, 91, 92),
      )
      .map((cells) => cells.join()),
    { minLength: 1, maxLength: 12, size: 'max' },
  );
  const sheetOf = (rows: string[]) => ['Date,Track,Layout,Car,Session,Time', ...rows];

  it('adds nothing, whatever the logbook held before', () =>
    fc.assert(
      fc.asyncProperty(anyRows, anyRows, async (earlier, rows) => {
        const logbook = await logbookFrom(sheetOf(earlier));
        await importSheet(logbook, sheetOf(rows));
        const afterOnce = await everythingIn(logbook);

        await importSheet(logbook, sheetOf(rows));

        expect(await everythingIn(logbook)).toEqual(afterOnce);
      }),
      { seed: 8, numRuns: 40 },
    ));

  it('adds as many laps as the sheet has gained rows', () =>
    fc.assert(
      fc.asyncProperty(anyRows, anyRows, async (rows, gained) => {
        const logbook = await logbookFrom(sheetOf(rows));

        const { newLapCount } = await importSheet(logbook, sheetOf([...rows, ...gained]));

        expect(newLapCount).toBe(gained.length);
      }),
      { seed: 8, numRuns: 40 },
    ));

  it('puts an added row in its session, though a later session has the same time', async () => {
    const logbook = await logbookFrom(oneDay('1,90', '2,91', '2,89'));

    await importSheet(logbook, oneDay('1,90', '1,91', '2,91', '2,89'));

    expect(await secondsBySession(logbook)).toEqual([
      [90, 91],
      [91, 89],
    ]);
  });

  it('keeps a lap of another sheet that equals a stored one by chance', async () => {
    const logbook = await logbookFrom(oneDay('1,93', '1,92', '1,91'));

    const plan = await importSheet(logbook, oneDay('2,92', '2,90', '2,89'));

    expect(plan.newLapCount).toBe(3);
  });

  it('doesn’t bring back a lap that the driver has made invalid', async () => {
    const logbook = await logbookFrom(oneDay('1,90'));
    const [lap] = await listLaps(logbook, (await sessionsIn(logbook))[0]!.id);
    await logbook.write((tx) => setLapValid(tx, lap!.id, false));

    expect(await importSheet(logbook, oneDay('1,90'))).toMatchObject({ newLapCount: 0 });
  });

  it('adds an event anew once the driver has deleted it', async () => {
    const logbook = await logbookFrom(oneDay('1,90'));
    const [event] = await eventsIn(logbook);
    await logbook.write((tx) => deleteEvent(tx, event!.id));

    expect(await importSheet(logbook, oneDay('1,90'))).toMatchObject({ newLapCount: 1 });
  });
});

it('saves nothing when cancelled part of the way', async () => {
  const logbook = await emptyLogbook();
  const job = new AbortController();
  const sheet = oneDay(...Array.from({ length: 5000 }, (_, session) => `${session},90`));

  const importing = importSheet(logbook, sheet, {
    signal: job.signal,
    onProgress: (fraction) => fraction > 0 && job.abort(),
  });

  await expect(importing).rejects.toThrow(CancelledError);
  expect(await everythingIn(logbook)).toEqual(await everythingIn(await emptyLogbook()));
});

it('is refused while a recording runs', async () => {
  const logbook = await emptyLogbook();
  await givenRunningSession(logbook);

  await expect(importSheet(logbook, oneDay('1,90'))).rejects.toThrow(RecordingRunsError);
});
