import type { ByteSource } from '../../domain/byteSource';
import { ImportRefusal } from '../../domain/importing/importRefusal';
import { LIMITS } from '../../domain/limits';
import { childrenOf, findBox, readMoov, requireBox, type Box } from './boxes';
import { partOf, refuseIfDamaged, textOf, uint64At } from './fields';
import { parseSampleTable, type SampleTable, type TrackClock } from './sampleTable';

export type VideoFormat = 'gopro' | 'marlin' | 'alivedrive';

/** Handler types and track numbers vary, so a track is known by its sample entry. */
const FORMAT_OF_ENTRY: Record<string, VideoFormat> = {
  gpmd: 'gopro',
  marl: 'marlin',
  adco: 'alivedrive',
};

/** What a video's index says of it and of its telemetry track. */
export interface Movie {
  format: VideoFormat;
  /** Seconds on the recorder's own calendar, which can be years wrong. */
  createdAt: number;
  durationMs: number;
  /** The telemetry track's sample entry, in which a recorder lists its channels. */
  description: DataView;
  samples: SampleTable;
}

export interface Video {
  file: ByteSource;
  /** Null when the file was cut off before its index. */
  movie: Movie | null;
}

interface TimeHeader {
  createdAt: number;
  msPerTick: number;
  durationMs: number;
}

/** `mvhd` and `mdhd` begin alike. Version 1 widens their dates and duration to 64 bits. */
function parseTimeHeader(box: DataView): TimeHeader {
  const isWide = box.getUint8(0) === 1;
  const ticksPerSecond = box.getUint32(isWide ? 20 : 12);
  if (ticksPerSecond === 0) throw new ImportRefusal('damagedVideo');
  const ticks = isWide ? uint64At(box, 24) : box.getUint32(16);
  return {
    createdAt: isWide ? uint64At(box, 4) : box.getUint32(4),
    msPerTick: 1000 / ticksPerSecond,
    durationMs: (ticks * 1000) / ticksPerSecond,
  };
}

/** An edit list can delay a track with empty rows, and can skip the track's beginning. */
function clockOf(trak: DataView, movie: TimeHeader): TrackClock {
  const { msPerTick } = parseTimeHeader(requireBox(trak, 'mdia/mdhd'));
  const elst = findBox(trak, 'edts/elst');
  if (!elst) return { msPerTick, startMs: 0 };

  const isWide = elst.getUint8(0) === 1;
  let delayMs = 0;
  for (let at = 8; at < elst.byteLength; at += isWide ? 20 : 12) {
    const skippedTicks = isWide ? Number(elst.getBigInt64(at + 8)) : elst.getInt32(at + 4);
    if (skippedTicks >= 0) return { msPerTick, startMs: delayMs - skippedTicks * msPerTick };
    delayMs += (isWide ? uint64At(elst, at) : elst.getUint32(at)) * movie.msPerTick;
  }
  return { msPerTick, startMs: delayMs };
}

function sampleEntryOf(trak: DataView): Box | undefined {
  return childrenOf(partOf(requireBox(trak, 'mdia/minf/stbl/stsd'), 8))[0];
}

/** An editor that drops the telemetry track often keeps the other tracks' names. */
function isNamedByGoPro(trak: DataView): boolean {
  const hdlr = findBox(trak, 'mdia/hdlr');
  return hdlr !== undefined && textOf(hdlr).includes('GoPro');
}

function parseMovie(moov: DataView): Movie {
  const header = parseTimeHeader(requireBox(moov, 'mvhd'));
  const traks = childrenOf(moov).flatMap((box) => (box.type === 'trak' ? [box.content] : []));
  for (const trak of traks) {
    const entry = sampleEntryOf(trak);
    const format = entry && FORMAT_OF_ENTRY[entry.type];
    if (!format) continue;
    return {
      format,
      createdAt: header.createdAt,
      durationMs: header.durationMs,
      description: partOf(entry.content, 8),
      samples: parseSampleTable(requireBox(trak, 'mdia/minf/stbl'), clockOf(trak, header)),
    };
  }
  throw new ImportRefusal(traks.some(isNamedByGoPro) ? 'trimmedClip' : 'videoWithoutTelemetry');
}

export async function openVideo(file: ByteSource): Promise<Video> {
  if (file.size > LIMITS.videoBytes) throw new ImportRefusal('videoTooLarge');
  const moov = await readMoov(file);
  return { file, movie: moov && refuseIfDamaged(() => parseMovie(moov)) };
}
