import type { GeoPoint } from '../../domain/geo';
import { textOf } from '../mp4/fields';
import { itemFinder, numberIn, type Item } from './items';

const DAY_MS = 24 * 60 * 60 * 1000;
const YEAR_2000_MS = Date.UTC(2000, 0, 1);
/** A reading starts with 32-bit fields in this order. Only GPS9 has the last two. */
const FIELD = { lat: 0, lon: 1, speed: 3, days: 5, seconds: 6 };
const GPS9_LOCK_AT = 30;

export interface LockedFix extends GeoPoint {
  /** Its place among the batch's readings, locked or not. */
  index: number;
  speedMps: number;
}

/** The GPS readings of one payload. */
export interface GpsBatch {
  readings: number;
  /** Counted from the start of the recording, through all of its chapters. */
  readingsBefore: number;
  /** The camera's clock at the first reading. Cameras before the HERO8 don't give it. */
  stampMs: number | null;
  /** Near the first reading. Not to be trusted without a lock. */
  utcMs: number | null;
  lateMs: number;
  fixes: LockedFix[];
}

/** One sample of the telemetry track: about a second of every sensor. */
export interface Payload {
  /** The camera's clock at the payload's first frame. */
  frameStampMs: number | null;
  gps: GpsBatch | null;
}

type Stream = Partial<Record<string, Item>>;

const findDevices = itemFinder('DEVC');
const findStreams = itemFinder('STRM');
const findSensors = itemFinder('SHUT', 'GPS5', 'GPS9');
const findNotes = itemFinder('STMP', 'TSMP', 'TIMO', 'SCAL', 'GPSF', 'GPSU');

function isLocked(lock: number): boolean {
  return lock === 2 || lock === 3;
}

function stampMsOf({ STMP }: Stream): number | null {
  return STMP ? numberIn(STMP) / 1000 : null;
}

/** `SCAL` holds one divisor for all fields, or one for each. */
function divisorOf({ SCAL }: Stream, field: number): number {
  if (!SCAL) return 1;
  return numberIn(SCAL, SCAL.data.byteLength <= 8 ? 0 : field);
}

/** `GPSU` reads `yymmddhhmmss.sss`. */
function gps5UtcMs({ GPSU }: Stream): number | null {
  const parts = GPSU && /^(\d\d)(\d\d)(\d\d)(\d\d)(\d\d)(\d\d)\.(\d{3})/.exec(textOf(GPSU.data));
  if (!parts) return null;
  const [, year, month, day, hours, minutes, seconds, ms] = parts.map(Number);
  return Date.UTC(2000 + year!, month! - 1, day, hours, minutes, seconds, ms);
}

function gps9UtcMs(stream: Stream, { data, elementBytes }: Item, index: number): number | null {
  const valueOf = (field: number): number =>
    data.getInt32(index * elementBytes + field * 4) / divisorOf(stream, field);
  const utcMs = YEAR_2000_MS + valueOf(FIELD.days) * DAY_MS + valueOf(FIELD.seconds) * 1000;
  return Number.isNaN(new Date(utcMs).getTime()) ? null : utcMs;
}

/** Readings without a lock can look real, so they are dropped whatever they hold. */
function lockedFixes(stream: Stream, { key, data, elementBytes }: Item): LockedFix[] {
  const hasLockPerFix = key === 'GPS9';
  if (!hasLockPerFix && !(stream.GPSF && isLocked(numberIn(stream.GPSF)))) return [];

  const latDivisor = divisorOf(stream, FIELD.lat);
  const lonDivisor = divisorOf(stream, FIELD.lon);
  const speedDivisor = divisorOf(stream, FIELD.speed);
  const fixes: LockedFix[] = [];
  for (let at = 0; at < data.byteLength; at += elementBytes) {
    if (hasLockPerFix && !isLocked(data.getUint16(at + GPS9_LOCK_AT))) continue;
    fixes.push({
      index: at / elementBytes,
      lat: data.getInt32(at + FIELD.lat * 4) / latDivisor,
      lon: data.getInt32(at + FIELD.lon * 4) / lonDivisor,
      speedMps: data.getInt32(at + FIELD.speed * 4) / speedDivisor,
    });
  }
  return fixes;
}

function parseBatch(stream: Stream): GpsBatch | null {
  const item = stream.GPS9 ?? stream.GPS5;
  if (!item || item.data.byteLength === 0) return null;
  const readings = item.data.byteLength / item.elementBytes;
  const fixes = lockedFixes(stream, item);
  return {
    readings,
    readingsBefore: stream.TSMP ? numberIn(stream.TSMP) - readings : 0,
    stampMs: stampMsOf(stream),
    utcMs: stream.GPS9 ? gps9UtcMs(stream, item, fixes[0]?.index ?? 0) : gps5UtcMs(stream),
    lateMs: stream.TIMO ? numberIn(stream.TIMO) * 1000 : 0,
    fixes,
  };
}

/** Null for bytes that are no payload. Throws a RangeError for a damaged one. */
export function parsePayload(content: DataView): Payload | null {
  const devices = findDevices(content);
  if (devices.length === 0) return null;

  const streams: Partial<Record<string, Stream>> = {};
  for (const { data } of devices.flatMap((device) => findStreams(device.data))) {
    const sensor = findSensors(data)[0];
    if (!sensor) continue;
    const stream: Stream = { [sensor.key]: sensor };
    for (const note of findNotes(data)) stream[note.key] = note;
    streams[sensor.key] ??= stream;
  }
  // The HERO11 writes the same fixes to both streams.
  const gps = streams.GPS9 ?? streams.GPS5;
  return {
    frameStampMs: streams.SHUT ? stampMsOf(streams.SHUT) : null,
    gps: gps ? parseBatch(gps) : null,
  };
}
