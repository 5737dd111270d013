import { beforeAll, expect, it } from 'vitest';
import { filteredProgressOf, NO_FILTERS } from '../../src/domain/progress/progressFilters';
import type { Database } from '../../src/services/database/database';
import { listDueParts, listPastParts } from '../../src/services/garage/parts';
import { listCars } from '../../src/services/logbook/cars';
import { listNewestEvents } from '../../src/services/logbook/events';
import { loadTrace } from '../../src/services/logbook/traces';
import { loadTrackProgress } from '../../src/services/progress/trackProgress';
import { listSheetEvents } from '../../src/services/setups/sheets';
import { newestItemId } from '../../src/services/sync/queue';
import { emptyLogbook } from '../../test/logbook/logbook';
import { firstYearOf } from './diary';
import { fillLogbook } from './fillLogbook';
import { demoId, GR86, MX5 } from './ids';

const TODAY = '2027-05-15';
const TRACKS = [0, 1, 2];
let database: Database;

beforeAll(async () => {
  database = await emptyLogbook();
  await fillLogbook(database, TODAY);
});

async function progressAt(track: number) {
  const { events } = (await loadTrackProgress(database, demoId('track', track)))!;
  return filteredProgressOf(events, NO_FILTERS)!;
}

it.each(TRACKS)('drives three seasons at track %i, each faster than the last', async (track) => {
  const { seasons } = await progressAt(track);

  const slowestFirst = [...seasons].sort((a, b) => b.bestLapMs - a.bestLapMs);

  expect(slowestFirst.map(({ year }) => year)).toEqual([2024, 2025, 2026]);
});

it('has setbacks on the way', async () => {
  const { events } = await progressAt(0);

  expect(events.map((event) => event.isPersonalBest)).toContain(false);
});

it("takes in this year only once the season's last day is over", () => {
  expect(['2027-10-24', '2027-10-25'].map(firstYearOf)).toEqual([2024, 2025]);
});

it('has phone sessions without RPM and logger sessions with it', async () => {
  const sessions = await database.query.selectFrom('sessions').selectAll().execute();

  const kinds = new Set<string>();
  for (const { id, source, rateHz } of sessions) {
    const { rpm } = (await loadTrace(database, id))!;
    kinds.add(`${source} at ${rateHz} Hz${rpm ? ' with RPM' : ''}`);
  }

  expect(kinds).toEqual(
    new Set(['live at 1 Hz', 'gpsLogger at 10 Hz with RPM', 'gpsLogger at 25 Hz with RPM']),
  );
});

it('makes the newer of two cars the default', async () => {
  expect(await listCars(database)).toMatchObject([
    { model: 'MX-5', isDefault: false },
    { model: 'GR86', isDefault: true },
  ]);
});

it('leaves one part nearly due', async () => {
  expect(await listDueParts(database)).toMatchObject([
    { part: { type: 'pads', axle: 'front' }, wear: { status: 'low' } },
  ]);
});

it.each([MX5, GR86])('has replaced parts on car %#', async (carId) => {
  const { parts } = await listPastParts(database, { carId }, 10);

  expect(parts).not.toEqual([]);
});

it('gives every event a setup', async () => {
  const events = await listNewestEvents(database, 100);

  expect(await listSheetEvents(database)).toHaveLength(events.length);
});

it('saves nothing the second time', async () => {
  const lastQueued = await newestItemId(database);

  await fillLogbook(database, TODAY);

  expect(await newestItemId(database)).toBe(lastQueued);
});
