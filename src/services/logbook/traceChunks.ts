import type { Trace } from '../../domain/traces/trace';

// A chunk is a header and then each present channel in this order, all little-endian.
// Header: format version (1 byte), one bit for each present channel (1), unused (2), fixes (4).
const CHANNELS = [
  ['tMs', Float64Array],
  ['lat', Float64Array],
  ['lon', Float64Array],
  ['speedMps', Float32Array],
  ['rpm', Float32Array],
  ['gLat', Float32Array],
  ['gLon', Float32Array],
] as const;

const FORMAT_VERSION = 1;
const HEADER_BYTES = 8;
const FIXES_PER_CHUNK = 8192;

function headerOf(chunk: Uint8Array): DataView {
  return new DataView(chunk.buffer, chunk.byteOffset, HEADER_BYTES);
}

function fixCountOf(chunk: Uint8Array): number {
  return headerOf(chunk).getUint32(4, true);
}

function encodeChunk(trace: Trace, start: number, end: number): Uint8Array {
  const columns = CHANNELS.map(([name]) => trace[name]?.subarray(start, end));
  const columnBytes = columns.reduce((sum, column) => sum + (column?.byteLength ?? 0), 0);
  const chunk = new Uint8Array(HEADER_BYTES + columnBytes);
  let presentBits = 0;
  let offset = HEADER_BYTES;
  columns.forEach((column, channel) => {
    if (!column) return;
    presentBits |= 1 << channel;
    chunk.set(new Uint8Array(column.buffer, column.byteOffset, column.byteLength), offset);
    offset += column.byteLength;
  });
  chunk.set([FORMAT_VERSION, presentBits]);
  headerOf(chunk).setUint32(4, end - start, true);
  return chunk;
}

export function* encodeTrace(trace: Trace): Generator<Uint8Array> {
  const fixCount = trace.tMs.length;
  for (let start = 0; start < fixCount; start += FIXES_PER_CHUNK) {
    yield encodeChunk(trace, start, Math.min(start + FIXES_PER_CHUNK, fixCount));
  }
}

/** The trace that these chunks hold, or null when there are none. */
export function decodeTrace(chunks: readonly Uint8Array[]): Trace | null {
  if (!chunks[0]) return null;
  const presentBits = headerOf(chunks[0]).getUint8(1);
  const fixCount = chunks.reduce((sum, chunk) => sum + fixCountOf(chunk), 0);
  const columns = CHANNELS.map(([name, Column], channel) => {
    const isPresent = presentBits & (1 << channel);
    return [name, isPresent ? new Column(fixCount) : null] as const;
  });

  let fixesRead = 0;
  for (const chunk of chunks) {
    let offset = HEADER_BYTES;
    for (const [, column] of columns) {
      if (!column) continue;
      const bytes = chunk.subarray(offset, offset + fixCountOf(chunk) * column.BYTES_PER_ELEMENT);
      new Uint8Array(column.buffer).set(bytes, fixesRead * column.BYTES_PER_ELEMENT);
      offset += bytes.length;
    }
    fixesRead += fixCountOf(chunk);
  }
  return Object.fromEntries(columns) as unknown as Trace;
}

/** The length of the chunk that these bytes start with, or null if they start with none. */
export function chunkLengthOf(bytes: Uint8Array): number | null {
  if (bytes.length < HEADER_BYTES || bytes[0] !== FORMAT_VERSION) return null;
  const presentBits = headerOf(bytes).getUint8(1);
  const hasRequiredChannels = (presentBits & 0b1111) === 0b1111;
  const present = CHANNELS.filter((_, channel) => presentBits & (1 << channel));
  const fixBytes = present.reduce((sum, [, Column]) => sum + Column.BYTES_PER_ELEMENT, 0);
  const length = HEADER_BYTES + fixCountOf(bytes) * fixBytes;
  return hasRequiredChannels && length <= bytes.length ? length : null;
}
