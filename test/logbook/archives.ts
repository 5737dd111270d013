import { strFromU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import type { JobOptions } from '../../src/domain/longJob';
import { TABLE_NAMES } from '../../src/domain/rows';
import { exportArchive } from '../../src/services/backup/exportArchive';
import { openArchive } from '../../src/services/backup/openArchive';
import { restoreArchive } from '../../src/services/backup/restoreArchive';
import type { Database } from '../../src/services/database/database';
import { createTestDevice } from '../phone/testDevice';
import { fileOf } from '../telemetry/byteSources';

export async function archiveOf(database: Database) {
  const device = createTestDevice();
  await exportArchive(database, device);
  return device.files.shared[0]!.bytes;
}

export async function restore(database: Database, archive: Uint8Array, options?: JobOptions) {
  return restoreArchive(database, await openArchive(fileOf(archive)), options);
}

export async function lapsCsvOf(database: Database) {
  return strFromU8(unzipSync(await archiveOf(database))['laps.csv']!);
}

/** The archive unpacked, changed, and zipped again. */
export function repacked(archive: Uint8Array, change: (entries: Unzipped) => unknown) {
  const entries = unzipSync(archive);
  change(entries);
  return zipSync(entries);
}

/** Every row, total and trace in a logbook, for comparing two. */
export async function everythingIn({ query }: Database) {
  const tables = TABLE_NAMES.map((table) =>
    query.selectFrom(table).selectAll().orderBy('id').execute(),
  );
  const totals = query.selectFrom('eventTotals').selectAll().orderBy('eventId').execute();
  const traces = query
    .selectFrom('traceChunks')
    .select(({ fn }) => ['sessionId', 'position', fn('hex', ['data']).as('hex')])
    .orderBy('sessionId')
    .orderBy('position')
    .execute();
  return Promise.all([...tables, totals, traces]);
}
