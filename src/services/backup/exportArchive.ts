import type { Device } from '../../device/Device';
import {
  ARCHIVE_LIMITS,
  ARCHIVE_PATHS,
  ARCHIVE_VERSION,
  ArchiveRefusal,
  LARGEST_ARCHIVE_BYTES,
  type Manifest,
} from '../../domain/backup/archive';
import { calendarDateOf } from '../../domain/calendar';
import { createProgress, type JobOptions } from '../../domain/longJob';
import { TABLE_NAMES } from '../../domain/rows';
import { inBatches } from '../database/batches';
import type { Reader } from '../database/schema';
import { loadTraceChunks } from '../logbook/traces';
import { writeLapsCsv } from './lapsCsv';
import { shareFile } from './shareFile';
import { takeSnapshot, type Snapshot } from './snapshot';
import { createZipWriter } from './zipWriter';

/** About what a lap takes as JSON and in laps.csv together. */
const BYTES_PER_ROW = 350;

function* jsonLines(rows: readonly unknown[]): Generator<string> {
  for (const batch of inBatches(rows)) {
    yield batch.map((row) => `${JSON.stringify(row)}\n`).join('');
  }
}

function expectedBytes({ rows, traces }: Snapshot): number {
  const rowCount = TABLE_NAMES.reduce((sum, table) => sum + rows[table].length, 0);
  return traces.reduce((sum, trace) => sum + trace.byteCount, rowCount * BYTES_PER_ROW);
}

/** Writes the whole logbook as one archive, and offers it in the share sheet. */
export async function exportArchive(
  database: Reader,
  { files, clock }: Pick<Device, 'files' | 'clock'>,
  options?: JobOptions,
): Promise<void> {
  const snapshot = await takeSnapshot(database);
  const totalBytes = expectedBytes(snapshot);
  if (totalBytes > LARGEST_ARCHIVE_BYTES || snapshot.traces.length > ARCHIVE_LIMITS.traces) {
    throw new ArchiveRefusal('tooLarge');
  }
  const manifest: Manifest = {
    version: ARCHIVE_VERSION,
    exportedAt: new Date(clock.now()).toISOString(),
    traces: snapshot.traces.map((trace) => trace.sessionId),
    videos: snapshot.videos,
  };

  const name = `stintbook-${calendarDateOf(clock.now())}.zip`;
  await shareFile(files, { name, mimeType: 'application/zip' }, async (write) => {
    const zip = createZipWriter(write, createProgress(totalBytes, options));
    await zip.addText(ARCHIVE_PATHS.manifest, [JSON.stringify(manifest, null, 2)]);
    await zip.addText(ARCHIVE_PATHS.lapsCsv, writeLapsCsv(snapshot.rows));
    for (const table of TABLE_NAMES) {
      await zip.addText(ARCHIVE_PATHS.rows(table), jsonLines(snapshot.rows[table]));
    }
    for (const sessionId of manifest.traces) {
      await zip.addBytes(
        ARCHIVE_PATHS.trace(sessionId),
        await loadTraceChunks(database, sessionId),
      );
    }
    await zip.end();
  });
}
