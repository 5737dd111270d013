import { partOf, uint64At } from '../mp4/fields';

export const ITEM_HEADER_BYTES = 8;

const SENSOR_KEYS = ['SHUT', 'GPS5', 'GPS9'] as const;
const KEYS = [...SENSOR_KEYS, 'STMP', 'TSMP', 'TIMO', 'SCAL', 'GPSF', 'GPSU'] as const;

/** One entry of GoPro's metadata format, GPMF. */
export interface Item {
  typeLetter: string;
  elementBytes: number;
  data: DataView;
}

/** One sensor's readings, with the items that describe them. */
export type Stream = Partial<Record<(typeof KEYS)[number], Item>>;
type Streams = Partial<Record<(typeof SENSOR_KEYS)[number], Stream>>;

// Most of a payload is other sensors. Comparing keys as numbers skips those quickly.
function wordOf(key: string): number {
  return [...key].reduce((word, letter) => (word << 8) | letter.charCodeAt(0), 0);
}

const KEY_OF_WORD = new Map(KEYS.map((key) => [wordOf(key), key]));
const [DEVC, STRM, SHUT, GPS5, GPS9] = ['DEVC', 'STRM', ...SENSOR_KEYS].map(wordOf);

/** The length of an item's data, without its header or padding. */
export function dataBytesAt(payload: DataView, at: number): number {
  return payload.getUint8(at + 5) * payload.getUint16(at + 6);
}

function parseStream(payload: DataView, from: number, sensorAt: number): Stream {
  const stream: Stream = {};
  for (let at = from; at <= sensorAt;) {
    const key = KEY_OF_WORD.get(payload.getInt32(at));
    const dataBytes = dataBytesAt(payload, at);
    if (key) {
      stream[key] = {
        typeLetter: String.fromCharCode(payload.getUint8(at + 4)),
        elementBytes: payload.getUint8(at + 5),
        data: partOf(payload, at + ITEM_HEADER_BYTES, dataBytes),
      };
    }
    at += ITEM_HEADER_BYTES + ((dataBytes + 3) & ~3);
  }
  return stream;
}

/**
 * The first exposure and GPS streams, or null for bytes that are no payload. Devices hold streams
 * and streams hold items, so one walk steps into those two and over everything else.
 */
export function findStreams(payload: DataView): Streams | null {
  if (payload.getInt32(0) !== DEVC) return null;
  const streams: Streams = {};
  const lastHeaderAt = payload.byteLength - ITEM_HEADER_BYTES;
  let streamAt = 0;
  for (let at = 0; at <= lastHeaderAt; at += ITEM_HEADER_BYTES) {
    const word = payload.getInt32(at);
    if (word === STRM || word === DEVC) {
      streamAt = at + ITEM_HEADER_BYTES;
      continue;
    }
    if (word === SHUT) streams.SHUT ??= parseStream(payload, streamAt, at);
    if (word === GPS5) streams.GPS5 ??= parseStream(payload, streamAt, at);
    if (word === GPS9) streams.GPS9 ??= parseStream(payload, streamAt, at);
    // Data is padded to a multiple of four bytes.
    at += (dataBytesAt(payload, at) + 3) & ~3;
  }
  return streams;
}

/** The item's number at `index`, or NaN when the item holds something else. */
export function numberIn({ typeLetter, data }: Item, index = 0): number {
  switch (typeLetter) {
    case 's':
      return data.getInt16(index * 2);
    case 'S':
      return data.getUint16(index * 2);
    case 'l':
      return data.getInt32(index * 4);
    case 'L':
      return data.getUint32(index * 4);
    case 'J':
      return uint64At(data, index * 8);
    case 'f':
      return data.getFloat32(index * 4);
    case 'd':
      return data.getFloat64(index * 8);
    default:
      return NaN;
  }
}
