import fc from 'fast-check';
import { expect, it } from 'vitest';
import { anySeasons, logbookOf } from '../../../test/logbook/anyLogbook';
import { archiveOf, everythingIn, lapsCsvOf, restore } from '../../../test/logbook/archives';
import { emptyLogbook, givenEvent, givenSession } from '../../../test/logbook/logbook';
import { importSheet } from '../../../test/logbook/sheets';
import type { Database } from '../database/database';

function forAnyLogbook(check: (logbook: Database) => Promise<void>) {
  const property = fc.asyncProperty(anySeasons, async (seasons) => {
    const logbook = await logbookOf(seasons);
    await givenSession(logbook, await givenEvent(logbook), [100]);
    await check(logbook);
  });
  return fc.assert(property, { seed: 8, numRuns: 30 });
}

async function countedLapsIn({ query }: Database) {
  const laps = await query
    .selectFrom('countedLaps')
    .innerJoin('events', 'events.id', 'eventId')
    .innerJoin('layouts', 'layouts.id', 'layoutId')
    .innerJoin('tracks', 'tracks.id', 'trackId')
    .select(['date', 'tracks.name as track', 'layouts.name as layout', 'conditions', 'timeMs'])
    .execute();
  return laps.map((lap) => JSON.stringify(lap)).sort();
}

it('gives the same logbook and traces after export, erase and restore', () =>
  forAnyLogbook(async (logbook) => {
    const erased = await emptyLogbook();

    await restore(erased, await archiveOf(logbook));

    expect(await everythingIn(erased)).toEqual(await everythingIn(logbook));
  }));

it('restores nothing into the logbook that the archive came from', () =>
  forAnyLogbook(async (logbook) => {
    expect(await restore(logbook, await archiveOf(logbook))).toMatchObject({ rows: 0, traces: 0 });
  }));

it('adds nothing when laps.csv is imported into the logbook that it came from', () =>
  forAnyLogbook(async (logbook) => {
    const before = await everythingIn(logbook);

    await importSheet(logbook, [await lapsCsvOf(logbook)]);

    expect(await everythingIn(logbook)).toEqual(before);
  }));

it('gives the same counted laps when laps.csv is imported into an empty logbook', () =>
  forAnyLogbook(async (logbook) => {
    const empty = await emptyLogbook();

    await importSheet(empty, [await lapsCsvOf(logbook)]);

    expect(await countedLapsIn(empty)).toEqual(await countedLapsIn(logbook));
  }));
