import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { beforeAll, expect, it } from 'vitest';
import { driveLaps } from '../../../test/laps/driving';
import { archiveOf, everythingIn, repacked, restore } from '../../../test/logbook/archives';
import { emptyLogbook, givenEvent, givenSession } from '../../../test/logbook/logbook';
import { fileOf } from '../../../test/telemetry/byteSources';
import { ArchiveRefusal } from '../../domain/backup/archive';
import type { Database } from '../database/database';
import { openArchive } from './openArchive';
import { restoreArchive } from './restoreArchive';

let original: Database;
let archive: Uint8Array;
let tracePath: string;

beforeAll(async () => {
  original = await emptyLogbook();
  const sessionId = await givenSession(original, await givenEvent(original), driveLaps([90]));
  archive = await archiveOf(original);
  tracePath = `traces/${sessionId}.bin`;
});

/** Why a restore was refused, or 'restored'. It checks that it changed nothing, or gave all. */
async function outcomeOf(bytes: Uint8Array) {
  const logbook = await emptyLogbook();
  const before = await everythingIn(logbook);
  const refusal = await restore(logbook, bytes).catch((error: unknown) => error);
  const isRefused = refusal instanceof ArchiveRefusal;
  expect(await everythingIn(logbook)).toEqual(isRefused ? before : await everythingIn(original));
  return isRefused ? refusal.reason : 'restored';
}

function withEntry(path: string, text: string) {
  return repacked(archive, (entries) => (entries[path] = strToU8(text)));
}

it('refuses an archive that is cut off anywhere', () =>
  fc.assert(
    fc.asyncProperty(fc.integer({ min: 4, max: archive.length - 1 }), async (length) => {
      expect(await outcomeOf(archive.subarray(0, length))).toBe('cutOff');
    }),
    { seed: 8, numRuns: 30 },
  ));

it('gives all or nothing when any one byte is wrong', () =>
  fc.assert(
    fc.asyncProperty(fc.noBias(fc.nat(archive.length - 1)), async (at) => {
      const outcome = await outcomeOf(archive.with(at, archive[at]! ^ 0x41));

      expect(['restored', 'damaged', 'cutOff', 'foreign']).toContain(outcome);
    }),
    { seed: 8, numRuns: 60 },
  ));

it('refuses an archive from a newer version', async () => {
  expect(await outcomeOf(withEntry('stintbook.json', '{"version":2}'))).toBe('newerVersion');
});

it.each([
  ['an empty file', new Uint8Array()],
  ['a spreadsheet', strToU8('Date,Track,Lap time')],
  ['some other ZIP file', zipSync({ 'photo.jpg': new Uint8Array(10) })],
])('refuses %s as foreign', async (_, bytes) => {
  expect(await outcomeOf(bytes)).toBe('foreign');
});

it('refuses an archive that has lost a trace', async () => {
  expect(await outcomeOf(repacked(archive, (entries) => delete entries[tracePath]))).toBe(
    'damaged',
  );
});

it('refuses a row that breaks its table’s rules', async () => {
  expect(await outcomeOf(withEntry('rows/laps.jsonl', '{"timeMs":-1}\n'))).toBe('damaged');
});

it('refuses a trace that claims more fixes than it holds', async () => {
  const boastful = repacked(archive, (entries) => entries[tracePath]!.fill(0xff, 4, 8));

  expect(await outcomeOf(boastful)).toBe('damaged');
});

it('refuses a trace too large to hold before making room for it', async () => {
  const opened = await openArchive(fileOf(archive));
  opened.traces[0]!.entry.originalBytes = 2 ** 40;

  const restoring = restoreArchive(await emptyLogbook(), opened);

  await expect(restoring).rejects.toMatchObject({ reason: 'damaged' });
});

it('refuses a file past the limit', async () => {
  const opening = openArchive({ ...fileOf(archive), size: 5e9 });

  await expect(opening).rejects.toMatchObject({ reason: 'tooLarge' });
});
