import { lineColumns, lineOf } from '../../src/domain/laps/timingLine';
import { createCheckpoint } from '../../src/domain/longJob';
import type { TableName } from '../../src/domain/rows';
import type { Trace } from '../../src/domain/traces/trace';
import type { Database, Transaction } from '../../src/services/database/database';
import {
  findRow,
  getRow,
  saveRows,
  storedVersions,
  type Draft,
} from '../../src/services/database/rows';
import type { Reader } from '../../src/services/database/schema';
import { editDriver } from '../../src/services/logbook/driver';
import { listPlaces } from '../../src/services/logbook/places';
import { saveSession } from '../../src/services/logbook/sessions';
import { storeTrace } from '../../src/services/logbook/traces';
import { saveSheet } from '../../src/services/setups/sheets';
import { CIRCUITS } from '../simulation/circuits';
import { type DemoDay, type DemoRun, planSeasons } from './days';
import { firstYearOf } from './diary';
import { drive } from './drive';
import { CARS, planMods, planParts } from './garage';
import { demoId, GR86 } from './ids';

const LONG_AGO_MS = Date.UTC(2020, 0, 1);

type TracesBySession = Map<string, Trace>;

/** The last write wins, so these rows lose to any edit, even one that this phone hasn't pulled. */
function writeLongAgo(database: Database, work: (tx: Transaction) => Promise<void>): Promise<void> {
  return database.write((tx) => work({ ...tx, nowMs: LONG_AGO_MS }));
}

/** A deleted row is still stored, so it doesn't come back. */
async function addMissing<Table extends TableName>(
  tx: Transaction,
  table: Table,
  drafts: Draft<Table>[],
): Promise<void> {
  const stored = await storedVersions(tx, table, drafts);
  const missing = drafts.filter(({ id }) => !stored.has(id));
  await saveRows(tx, table, missing);
}

async function addTracksAndCars(tx: Transaction): Promise<void> {
  for (const [number, { name, layoutName, line, lengthM }] of CIRCUITS.entries()) {
    const trackId = demoId('track', number);
    const layout = { id: demoId('layout', number), trackId, name: layoutName, lengthM };
    await addMissing(tx, 'tracks', [{ id: trackId, name }]);
    await addMissing(tx, 'layouts', [{ ...layout, ...lineColumns(line) }]);
  }
  if (await findRow(tx, 'cars', GR86)) return;
  await saveRows(tx, 'cars', CARS);
  await editDriver(tx, { defaultCarId: GR86 });
}

/** The days that were never added, unless the driver has deleted their layout. */
async function listStillToAdd(reader: Reader, days: DemoDay[]): Promise<DemoDay[]> {
  const layoutIds = (await listPlaces(reader)).map(({ id }) => id);
  const events = days.map(({ event }) => event);
  const stored = await storedVersions(reader, 'events', events);
  return days.filter(({ event }) => !stored.has(event.id) && layoutIds.includes(event.layoutId));
}

/** The sessions that came from the server, which keeps no traces. */
async function listUntraced({ query }: Reader, runs: DemoRun[]): Promise<string[]> {
  const ids = runs.map(({ session }) => session.id);
  const sessions = await query
    .selectFrom('shownSessions')
    .select('id')
    .where('id', 'in', ids)
    .where('id', 'not in', query.selectFrom('traceChunks').select('sessionId'))
    .execute();
  return sessions.map(({ id }) => id);
}

async function addDay(tx: Transaction, day: DemoDay, traces: TracesBySession): Promise<void> {
  const line = lineOf(await getRow(tx, 'layouts', day.event.layoutId));
  await saveRows(tx, 'events', [day.event]);
  await saveSheet(tx, day.event.id, day.sheet);
  for (const { session } of day.runs) {
    await saveSession(tx, session, { trace: traces.get(session.id)!, line });
  }
}

/** One write for the whole season, since each write sets off a sync and has every screen re-read. */
async function fillSeason(database: Database, days: DemoDay[]): Promise<void> {
  const runs = days.flatMap((day) => day.runs);
  const lacksDays = (await listStillToAdd(database, days)).length > 0;
  const lacksTraces = (await listUntraced(database, runs)).length > 0;
  if (!lacksDays && !lacksTraces) return;

  const checkpoint = createCheckpoint();
  const traces: TracesBySession = new Map();
  for (const run of runs) traces.set(run.session.id, await drive(run, checkpoint));

  // Asked again, since a pull or the driver may have written while the car was out.
  await writeLongAgo(database, async (tx) => {
    for (const day of await listStillToAdd(tx, days)) await addDay(tx, day, traces);
    for (const id of await listUntraced(tx, runs)) await storeTrace(tx, id, traces.get(id)!);
  });
}

/** Adds whatever this phone lacks of the three seasons. It changes no row that is already there. */
export async function fillLogbook(database: Database, today: string): Promise<void> {
  const firstYear = firstYearOf(today);
  await writeLongAgo(database, addTracksAndCars);
  // Newest first, so that the top of Home settles at once.
  for (const days of planSeasons(firstYear).reverse()) await fillSeason(database, days);
  // Last, since wear is only right once every lap is in.
  await writeLongAgo(database, async (tx) => {
    await addMissing(tx, 'mods', planMods(firstYear));
    await addMissing(tx, 'consumables', planParts(firstYear));
  });
}
