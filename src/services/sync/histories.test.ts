import { expect, it } from 'vitest';
import { playHistory, type History } from '../../../test/histories/playHistory';
import { badgeOf, rowsWrittenBy, sync } from '../../../test/phone/syncedPhones';
import { TABLE_NAMES } from '../../domain/rows';
import type { Reader } from '../database/schema';
import { listLaps } from '../logbook/laps';

const HISTORY_COUNT = Number(process.env.SYNC_HISTORIES ?? 200);
const SEEDS = Array.from({ length: HISTORY_COUNT }, (_, index) => index + 1);

function byId(rows: unknown[]) {
  return Object.fromEntries((rows as { id: string }[]).map((row) => [row.id, row]));
}

/** The sessions that a driver can reach from the list of tracks. */
function reachableSessions({ query }: Reader) {
  return query
    .selectFrom('shownTracks as track')
    .innerJoin('shownLayouts as layout', 'layout.trackId', 'track.id')
    .innerJoin('shownEvents as event', 'event.layoutId', 'layout.id')
    .innerJoin('shownSessions as session', 'session.eventId', 'event.id')
    .select('session.id')
    .execute();
}

async function expectSameRowsEverywhere({ phones, serverRows }: History) {
  for (const table of TABLE_NAMES) {
    const onServer = serverRows.filter((change) => change.table === table).map(({ row }) => row);
    for (const { database } of phones) {
      const rows = await database.query.selectFrom(table).selectAll().execute();
      // Default settings are stamped 0, and never sent.
      expect(byId(rows.filter(({ updatedAt }) => updatedAt > 0))).toEqual(byId(onServer));
    }
  }
}

async function expectAnotherRoundToWriteNothing({ phones }: History) {
  expect(phones.map(badgeOf)).toEqual(['synced', 'synced', 'synced', 'synced']);
  const writtenBefore = await Promise.all(phones.map(rowsWrittenBy));
  await sync(...phones);
  expect(await Promise.all(phones.map(rowsWrittenBy))).toEqual(writtenBefore);
}

async function expectOnlyDeletedSessionsGone({ phones, testimonies }: History) {
  const shownIds = (await reachableSessions(phones.at(-1)!.database)).map(({ id }) => id);
  const deletedIds = testimonies.flatMap(({ deletedSessionIds }) => deletedSessionIds ?? []);
  const savedIds = testimonies.flatMap(({ timed }) => timed?.sessionId ?? []);
  expect([...shownIds, ...deletedIds]).toEqual(expect.arrayContaining(savedIds));
}

async function expectShownSessionsToHaveTheirLaps({ phones, testimonies }: History) {
  const { database } = phones.at(-1)!;
  for (const { id } of await reachableSessions(database)) {
    const timings = testimonies.flatMap(({ timed }) => (timed?.sessionId === id ? timed : []));
    const lapCounts = timings.map(({ lapCount }) => lapCount);
    const laps = await listLaps(database, id);
    expect(laps.length).toBeGreaterThanOrEqual(Math.min(...lapCounts));
    expect(laps.length).toBeLessThanOrEqual(Math.max(...lapCounts));
  }
}

function expectNoDeletedNotesOnServer({ serverRows }: History) {
  const deletedRows = serverRows.filter(({ op }) => op === 'delete').map(({ row }) => row);
  expect((deletedRows as { notes?: string }[]).filter(({ notes }) => notes)).toEqual([]);
}

it.each(SEEDS)('settles history %i with nothing lost', async (seed) => {
  const history = await playHistory(seed);

  await expectSameRowsEverywhere(history);
  await expectAnotherRoundToWriteNothing(history);
  await expectOnlyDeletedSessionsGone(history);
  await expectShownSessionsToHaveTheirLaps(history);
  expectNoDeletedNotesOnServer(history);
});
