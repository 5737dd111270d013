import { ImportRefusal } from '../../domain/importing/importRefusal';
import { findBox, requireBox } from './boxes';
import { partOf, uint64At } from './fields';

/** Where one sample of a track lies in the file, and when it plays. */
export interface SamplePlace {
  offset: number;
  size: number;
  startMs: number;
}

export interface SampleTable {
  count: number;
  /** Worked out one at a time, so no count from the file sizes an allocation. */
  places(): Iterator<SamplePlace, undefined>;
}

export interface TrackClock {
  msPerTick: number;
  /** When the track's first sample plays. */
  startMs: number;
}

/** The rows of a box that holds a version, a row count and then its rows. */
function rowsOf(box: DataView, rowBytes: number): DataView {
  return partOf(box, 8, box.getUint32(4) * rowBytes);
}

interface Column {
  length: number;
  at(index: number): number;
}

function sampleSizes(stbl: DataView): Column {
  const stsz = requireBox(stbl, 'stsz');
  const commonSize = stsz.getUint32(4);
  const length = stsz.getUint32(8);
  if (commonSize > 0) return { length, at: () => commonSize };
  const rows = partOf(stsz, 12, length * 4);
  return { length, at: (index) => rows.getUint32(index * 4) };
}

function chunkOffsets(stbl: DataView): Column {
  const co64 = findBox(stbl, 'co64');
  if (co64) {
    const rows = rowsOf(co64, 8);
    return { length: rows.byteLength / 8, at: (index) => uint64At(rows, index * 8) };
  }
  const rows = rowsOf(requireBox(stbl, 'stco'), 4);
  return { length: rows.byteLength / 4, at: (index) => rows.getUint32(index * 4) };
}

/** Each `stsc` row gives a first chunk, counted from 1, and the samples in each from there on. */
function* sampleOffsets(stscRows: DataView, chunks: Column, sizes: Column): Generator<number> {
  let nextRowAt = 0;
  let samplesPerChunk = 0;
  let sample = 0;
  for (let chunk = 0; chunk < chunks.length && sample < sizes.length; chunk += 1) {
    if (nextRowAt < stscRows.byteLength && stscRows.getUint32(nextRowAt) <= chunk + 1) {
      samplesPerChunk = stscRows.getUint32(nextRowAt + 4);
      nextRowAt += 12;
    }
    if (samplesPerChunk === 0) throw new ImportRefusal('damagedVideo');
    const chunkEnd = Math.min(sample + samplesPerChunk, sizes.length);
    for (let offset = chunks.at(chunk); sample < chunkEnd; sample += 1) {
      yield offset;
      offset += sizes.at(sample);
    }
  }
}

/** Each `stts` row gives a number of samples, and the ticks that each lasts. */
function* sampleTicks(sttsRows: DataView): Generator<number, undefined> {
  for (let at = 0; at < sttsRows.byteLength; at += 8) {
    for (let left = sttsRows.getUint32(at); left > 0; left -= 1) yield sttsRows.getUint32(at + 4);
  }
}

export function parseSampleTable(stbl: DataView, clock: TrackClock): SampleTable {
  const sizes = sampleSizes(stbl);
  const chunks = chunkOffsets(stbl);
  const stscRows = rowsOf(requireBox(stbl, 'stsc'), 12);
  const sttsRows = rowsOf(requireBox(stbl, 'stts'), 8);

  function* places(): Generator<SamplePlace, undefined> {
    const durations = sampleTicks(sttsRows);
    let index = 0;
    let startMs = clock.startMs;
    for (const offset of sampleOffsets(stscRows, chunks, sizes)) {
      const ticks = durations.next().value;
      if (ticks === undefined) return;
      yield { offset, size: sizes.at(index), startMs };
      index += 1;
      startMs += ticks * clock.msPerTick;
    }
  }

  return { count: sizes.length, places };
}
