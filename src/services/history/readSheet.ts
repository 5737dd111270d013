import type { ByteSource } from '../../domain/byteSource';
import {
  SHEET_LIMITS,
  SheetRefusal,
  type Sheet,
  type SheetLap,
  type UnreadableRow,
} from '../../domain/history/sheet';
import { dateOrderOf } from '../../domain/history/sheetDate';
import { createRowReader } from '../../domain/history/sheetRows';
import { createCheckpoint, type Checkpoint, type JobOptions } from '../../domain/longJob';
import { readChunks } from '../../telemetry/logs/readText';
import { findHeadings } from './findHeadings';
import { rowAt } from './splitRows';

/** Excel, Numbers and LibreOffice all keep a workbook in a ZIP file. */
const ZIP_START = 'PK\x03\x04';
const UNDECODABLE = '\ufffd';

async function readLines(file: ByteSource, checkpoint: Checkpoint): Promise<string[]> {
  if (file.size > SHEET_LIMITS.megabytes * 1024 * 1024) throw new SheetRefusal('tooLarge');
  const pieces: string[] = [];
  await readChunks(
    file,
    () => checkpoint(0),
    (piece) => {
      if (piece.startsWith(ZIP_START)) throw new SheetRefusal('workbook');
      // Reading on would put garbled names in the logbook.
      if (piece.includes(UNDECODABLE)) throw new SheetRefusal('notUtf8');
      pieces.push(piece);
    },
  );
  return pieces.join('').replace(/\r\n?/g, '\n').split('\n');
}

/** Reads a CSV of past lap times. Nothing is saved, and the logbook isn't looked at. */
export async function readSheet(file: ByteSource, options?: JobOptions): Promise<Sheet> {
  const checkpoint = createCheckpoint(options);
  const lines = await readLines(file, checkpoint);
  const { cells: headings, columns, separator, next } = await findHeadings(lines, checkpoint);
  const readRow = createRowReader(headings, columns);
  const laps: SheetLap[] = [];
  const unreadable: UnreadableRow[] = [];
  let rowCount = 0;

  for (let at = next; at < lines.length;) {
    const row = rowAt(lines, at, separator);
    const reading = readRow(row);
    at = row.next;
    await checkpoint(at / lines.length);
    if (reading === 'filler') continue;
    rowCount += 1;
    if (rowCount > SHEET_LIMITS.rows) throw new SheetRefusal('tooLarge');
    if (reading === 'uncounted') continue;
    if ('reason' in reading) unreadable.push(reading);
    else laps.push(reading);
  }
  if (rowCount === 0) throw new SheetRefusal('noRows');

  const used = Object.values(columns);
  return {
    laps,
    unreadable,
    uncountedLaps: rowCount - laps.length - unreadable.length,
    ignoredHeadings: headings.filter((heading, at) => heading && !used.includes(at)),
    dateOrder: dateOrderOf([...new Set(laps.map((lap) => lap.date))], separator),
  };
}
