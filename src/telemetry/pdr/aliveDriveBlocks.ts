import type { RawFix } from '../../domain/traces/TraceBuilder';
import { partOf, uint64At } from '../mp4/fields';
import type { AliveDriveChannel, AliveDriveHeader } from './aliveDriveHeader';
import { positionOf } from './aliveDriveSchedule';
import {
  DEGREES_PER_RADIAN,
  G_PER_MPS2,
  LATEST_TICKS,
  RPM_PER_RADIAN_A_SECOND,
  TICKS_PER_MS,
} from './pdrRecording';

const DATA_BLOCK = 1;
const EVENT_BLOCK = 2;
const DATA_HEADER_BYTES = 14;
const EVENT_BYTES = 11;

export interface SampleContents {
  fixes: RawFix[];
  lapMarksMs: number[];
  /** How far the last data block says that it runs past the end of the sample. */
  missingBytes: number;
  /** False when the sample opens with something other than a block. */
  isReadable: boolean;
}

function fixesIn(records: DataView, blockTicks: number, header: AliveDriveHeader): RawFix[] {
  const length = records.byteLength;
  const valueAt = (channel: AliveDriveChannel | null, ticks: number): number => {
    if (!channel) return NaN;
    const at = positionOf(header.schedule, channel, ticks);
    if (at + channel.type.bytes > length) return NaN;
    return channel.type.read(records, at) * channel.scale + channel.offset;
  };

  const fixes: RawFix[] = [];
  for (let ticks = 0; ticks <= LATEST_TICKS; ticks += header.lat.group.periodTicks) {
    const lat = valueAt(header.lat, ticks) * DEGREES_PER_RADIAN;
    const lon = valueAt(header.lon, ticks) * DEGREES_PER_RADIAN;
    if (Number.isNaN(lat) || Number.isNaN(lon)) break;
    if (valueAt(header.fixQuality, ticks) === 0) continue;
    fixes.push({
      timeMs: (blockTicks + ticks) / TICKS_PER_MS,
      lat,
      lon,
      speedMps: valueAt(header.speed, ticks),
      rpm: valueAt(header.engineSpeed, ticks) * RPM_PER_RADIAN_A_SECOND,
      gLat: valueAt(header.sideways, ticks) * G_PER_MPS2,
      gLon: -valueAt(header.braking, ticks) * G_PER_MPS2,
    });
  }
  return fixes;
}

/** A sample is a run of blocks, each of which opens with its time and its kind. */
export function parseBlocks(sample: DataView, header: AliveDriveHeader): SampleContents {
  const fixes: RawFix[] = [];
  const lapMarksMs: number[] = [];
  const end = sample.byteLength;
  let at = 0;
  while (at + EVENT_BYTES <= end) {
    const ticks = uint64At(sample, at);
    const kind = sample.getUint8(at + 8);
    if (ticks > LATEST_TICKS) break;
    if (kind === EVENT_BLOCK) {
      if (sample.getUint16(at + 9) === header.lapStartEvent) lapMarksMs.push(ticks / TICKS_PER_MS);
      at += EVENT_BYTES;
      continue;
    }
    // No other kind has a known length.
    if (kind !== DATA_BLOCK || at + DATA_HEADER_BYTES > end) break;
    const length = sample.getUint32(at + 10);
    at += DATA_HEADER_BYTES;
    const records = partOf(sample, at, Math.min(length, end - at));
    for (const fix of fixesIn(records, ticks, header)) fixes.push(fix);
    at += length;
  }
  return { fixes, lapMarksMs, missingBytes: Math.max(0, at - end), isReadable: at > 0 };
}
