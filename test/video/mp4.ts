import { bytesIn, int32, int64, join, text, zeros, type SparseFile } from './bytes';

const FRAMES_PER_CHUNK = 30;

interface TelemetryTrack {
  entryType: string;
  handlerName: string;
  description?: Uint8Array;
  samples: { bytes: Uint8Array; durationMs: number; statedSize?: number }[];
}

export interface Mp4Options {
  createdAt?: number;
  /** Blank picture before each chunk of telemetry. */
  pictureBytes?: number;
  samplesPerChunk?: number;
  isIndexFirst?: boolean;
  /** Version 1 headers, whose times are 64 bits wide. */
  hasWideTimes?: boolean;
  /** An edit list holds the telemetry back by this long. */
  delayMs?: number;
}

export function box(type: string, ...parts: Uint8Array[]) {
  const content = join(parts);
  return join([int32(8 + content.length), text(type), content]);
}

function table(type: string, rows: number[][], write = int32) {
  return box(type, int32([0, rows.length]), write(rows.flat()));
}

function timeHeader(type: 'mvhd' | 'mdhd', durationMs: number, options: Mp4Options) {
  const { createdAt = 3_849_084_024, hasWideTimes = false } = options;
  const time = hasWideTimes ? int64 : int32;
  const rest = zeros(type === 'mvhd' ? 80 : 4);
  const version = int32(hasWideTimes ? 1 << 24 : 0);
  return box(type, version, time([createdAt, createdAt]), int32(1000), time(durationMs), rest);
}

function editList(delayMs: number, durationMs: number, { hasWideTimes }: Mp4Options) {
  const time = hasWideTimes ? int64 : int32;
  const rows = [time([delayMs, -1]), int32(1 << 16), time([durationMs, 0]), int32(1 << 16)];
  return box('edts', box('elst', int32([hasWideTimes ? 1 << 24 : 0, 2]), ...rows));
}

interface Trak {
  id: number;
  handler: string;
  handlerName: string;
  entry: Uint8Array;
  sizes: number[];
  durationsMs: number[];
  samplesPerChunk: number;
  chunkOffsets: number[];
  delayMs?: number;
}

const total = (values: number[]) => values.reduce((sum, value) => sum + value, 0);

function runsOf(values: number[]) {
  const runs: [count: number, value: number][] = [];
  for (const value of values) {
    const run = runs.at(-1);
    if (run?.[1] === value) run[0] += 1;
    else runs.push([1, value]);
  }
  return runs;
}

function trakBox(trak: Trak, options: Mp4Options) {
  const durationMs = total(trak.durationsMs);
  const offsets = trak.chunkOffsets.map((offset) => [offset]);
  const stbl = box(
    'stbl',
    box('stsd', int32([0, 1]), trak.entry),
    table('stts', runsOf(trak.durationsMs)),
    table('stsc', [[1, trak.samplesPerChunk, 1]]),
    box('stsz', int32([0, 0, trak.sizes.length]), int32(trak.sizes)),
    trak.chunkOffsets.at(-1)! < 2 ** 32 ? table('stco', offsets) : table('co64', offsets, int64),
  );
  const hdlr = box('hdlr', zeros(8), text(trak.handler), zeros(12), text(`${trak.handlerName}\0`));
  return box(
    'trak',
    box('tkhd', int32([3, 0, 0, trak.id, 0, durationMs]), zeros(60)),
    trak.delayMs ? editList(trak.delayMs, durationMs, options) : zeros(0),
    box('mdia', timeHeader('mdhd', durationMs, options), hdlr, box('minf', stbl)),
  );
}

/** An MP4 with a blank picture track, and chunks of telemetry scattered through it. */
export function layOutMp4(track: TelemetryTrack, options: Mp4Options = {}): SparseFile {
  const { pictureBytes = 60, samplesPerChunk = 1, isIndexFirst = false, delayMs } = options;
  const durationsMs = track.samples.map((sample) => sample.durationMs);
  const chunks: SparseFile['pieces'] = [];
  let mediaBytes = 0;
  for (let at = 0; at < track.samples.length; at += samplesPerChunk) {
    const bytes = join(track.samples.slice(at, at + samplesPerChunk).map((each) => each.bytes));
    chunks.push({ offset: mediaBytes + pictureBytes, bytes });
    mediaBytes += pictureBytes + bytes.length;
  }

  const frames = chunks.length * FRAMES_PER_CHUNK;
  const moovFor = (mediaAt: number) => {
    const picture: Trak = {
      id: 1,
      handler: 'vide',
      handlerName: 'Video',
      entry: box('avc1', zeros(78)),
      sizes: new Array(frames).fill(Math.floor(pictureBytes / FRAMES_PER_CHUNK)),
      durationsMs: new Array(frames).fill(total(durationsMs) / frames),
      samplesPerChunk: FRAMES_PER_CHUNK,
      chunkOffsets: chunks.map(({ offset }) => mediaAt + offset - pictureBytes),
    };
    const telemetry: Trak = {
      id: 2,
      handler: 'meta',
      handlerName: track.handlerName,
      entry: box(track.entryType, int32([0, 1]), track.description ?? zeros(0)),
      sizes: track.samples.map((sample) => sample.statedSize ?? sample.bytes.length),
      durationsMs,
      samplesPerChunk,
      chunkOffsets: chunks.map(({ offset }) => mediaAt + offset),
      delayMs,
    };
    const mvhd = timeHeader('mvhd', total(durationsMs), options);
    return box('moov', mvhd, trakBox(picture, options), trakBox(telemetry, options));
  };

  const ftyp = box('ftyp', text('mp41'), zeros(4), text('mp41'));
  const mdatHeader =
    mediaBytes + 8 < 2 ** 32
      ? join([int32(mediaBytes + 8), text('mdat')])
      : join([int32(1), text('mdat'), int64(mediaBytes + 16)]);
  const mediaAt = ftyp.length + (isIndexFirst ? moovFor(0).length : 0) + mdatHeader.length;
  const moov = moovFor(mediaAt);
  const head = join(isIndexFirst ? [ftyp, moov, mdatHeader] : [ftyp, mdatHeader]);
  const tail = isIndexFirst ? zeros(0) : moov;
  return {
    size: mediaAt + mediaBytes + tail.length,
    pieces: [
      { offset: 0, bytes: head },
      ...chunks.map(({ offset, bytes }) => ({ offset: mediaAt + offset, bytes })),
      { offset: mediaAt + mediaBytes, bytes: tail },
    ],
  };
}

/** With a handler name such as "GoPro AVC", this is a clip that an editor trimmed. */
export function videoWithoutTelemetry(handlerName = 'Core Media') {
  const samples = [{ bytes: zeros(4), durationMs: 1000 }];
  return bytesIn(layOutMp4({ entryType: 'tmcd', handlerName, samples }));
}
