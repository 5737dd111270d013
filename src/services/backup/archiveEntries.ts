import { ArchiveRefusal } from '../../domain/backup/archive';
import type { ByteSource } from '../../domain/byteSource';
import { LIMITS } from '../../domain/limits';
import type { Advance } from '../../domain/longJob';
import { rowSchemas, type Rows, type TableName } from '../../domain/rows';
import { inBatches } from '../database/batches';
import { chunkLengthOf } from '../logbook/traceChunks';
import type { ZipEntry } from './zipDirectory';
import { readEntry, unlessDamaged } from './zipReader';

const LONGEST_ROW_CHARACTERS = 512 * 1024;
/** A fix with every channel takes 40 bytes, and the rest is room for the chunks' headers. */
const LARGEST_TRACE_BYTES = LIMITS.fixes * 41;

function parseRow(table: TableName, line: string): Rows[TableName] {
  return unlessDamaged(() => rowSchemas[table].parse(JSON.parse(line)));
}

/** Hands over a table's rows, checked, a batch at a time. */
export async function readArchivedRows(
  file: ByteSource,
  { table, entry }: { table: TableName; entry: ZipEntry },
  advance: Advance,
  onBatch: (rows: Rows[TableName][]) => Promise<void>,
): Promise<void> {
  const decoder = new TextDecoder();
  let unfinished = '';
  await readEntry(file, entry, async (bytes) => {
    const lines = (unfinished + decoder.decode(bytes, { stream: true })).split('\n');
    unfinished = lines.pop()!;
    if (unfinished.length > LONGEST_ROW_CHARACTERS) throw new ArchiveRefusal('damaged');
    for (const batch of inBatches(lines)) await onBatch(batch.map((line) => parseRow(table, line)));
    await advance(bytes.length);
  });
  if (unfinished) await onBatch([parseRow(table, unfinished)]);
}

/** A trace's chunks, as the database stores them. */
export async function readArchivedTrace(
  file: ByteSource,
  entry: ZipEntry,
  advance: Advance,
): Promise<Uint8Array[]> {
  if (entry.originalBytes > LARGEST_TRACE_BYTES) throw new ArchiveRefusal('damaged');
  const bytes = new Uint8Array(entry.originalBytes);
  let filled = 0;
  await readEntry(file, entry, (piece) => {
    bytes.set(piece, filled);
    filled += piece.length;
    return advance(piece.length);
  });
  return splitChunks(bytes);
}

function splitChunks(bytes: Uint8Array): Uint8Array[] {
  const chunks: Uint8Array[] = [];
  let rest = bytes;
  while (rest.length > 0) {
    const length = chunkLengthOf(rest);
    if (length === null) throw new ArchiveRefusal('damaged');
    chunks.push(rest.slice(0, length));
    rest = rest.subarray(length);
  }
  return chunks;
}
