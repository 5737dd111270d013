import { millisecondsInDay } from 'date-fns/constants';
import type { RawFix } from '../../domain/traces/TraceBuilder';
import { findStreams, numberIn, type Item, type Stream } from './items';

const LONGEST_RECORDING_MS = 30 * millisecondsInDay;
const YEAR_2000_MS = Date.UTC(2000, 0, 1);
const YEAR_2100_MS = Date.UTC(2100, 0, 1);

// Where each field lies in a reading. Only GPS9 has those after the speed.
const LAT_AT = 0;
const LON_AT = 4;
const SPEED_AT = 12;
const DAYS_AT = 20;
const SECONDS_AT = 24;
const LOCK_AT = 30;
const GPS5_BYTES = 20;
const GPS9_BYTES = 32;

/** Kept as the camera packed them until their times are known, which saves memory. */
interface PackedReadings {
  data: DataView;
  readingBytes: number;
  hasLockPerReading: boolean;
  latDivisor: number;
  lonDivisor: number;
  speedDivisor: number;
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
  /** Null when no reading had a lock. Such readings can look real, but aren't. */
  locked: PackedReadings | null;
}

/** One sample of the telemetry track: about a second of every sensor. */
export interface Payload {
  /** The camera's clock at the payload's first frame. */
  frameStampMs: number | null;
  gps: GpsBatch | null;
}

function isLock(value: number): boolean {
  return value === 2 || value === 3;
}

function stampMsOf({ STMP }: Stream): number | null {
  if (!STMP) return null;
  const stampMs = numberIn(STMP) / 1000;
  if (stampMs >= 0 && stampMs <= LONGEST_RECORDING_MS) return stampMs;
  throw new RangeError('A stamp lies outside any recording');
}

/** `SCAL` holds one divisor for all fields, or one for each. */
function divisorOf({ SCAL }: Stream, fieldAt: number): number {
  if (!SCAL) return 1;
  return numberIn(SCAL, SCAL.data.byteLength <= 8 ? 0 : fieldAt / 4);
}

/** `GPSU` reads `yymmddhhmmss.sss`. */
function gps5UtcMs({ GPSU }: Stream): number | null {
  if (!GPSU) return null;
  const digit = (at: number): number => GPSU.data.getUint8(at) & 0x0f;
  const pair = (at: number): number => digit(at) * 10 + digit(at + 1);
  const ms = pair(13) * 10 + digit(15);
  return Date.UTC(2000 + pair(0), pair(2) - 1, pair(4), pair(6), pair(8), pair(10), ms);
}

function gps9UtcMs(stream: Stream, { data }: Item): number | null {
  const valueAt = (at: number): number => data.getInt32(at) / divisorOf(stream, at);
  const utcMs = YEAR_2000_MS + valueAt(DAYS_AT) * millisecondsInDay + valueAt(SECONDS_AT) * 1000;
  return utcMs >= YEAR_2000_MS && utcMs < YEAR_2100_MS ? utcMs : null;
}

function hasAnyLock({ GPS9, GPSF }: Stream): boolean {
  if (!GPS9) return GPSF !== undefined && isLock(numberIn(GPSF));
  for (let at = 0; at < GPS9.data.byteLength; at += GPS9.elementBytes) {
    if (isLock(GPS9.data.getUint16(at + LOCK_AT))) return true;
  }
  return false;
}

function pack(stream: Stream, { data, elementBytes }: Item): PackedReadings {
  const { buffer, byteOffset, byteLength } = data;
  return {
    // A copy, so that the rest of the payload can be freed.
    data: new DataView(buffer.slice(byteOffset, byteOffset + byteLength)),
    readingBytes: elementBytes,
    hasLockPerReading: stream.GPS9 !== undefined,
    latDivisor: divisorOf(stream, LAT_AT),
    lonDivisor: divisorOf(stream, LON_AT),
    speedDivisor: divisorOf(stream, SPEED_AT),
  };
}

function parseBatch(stream: Stream): GpsBatch | null {
  const item = stream.GPS9 ?? stream.GPS5;
  if (!item || item.data.byteLength === 0) return null;
  if (item.elementBytes < (stream.GPS9 ? GPS9_BYTES : GPS5_BYTES)) {
    throw new RangeError('A reading is too short for its fields');
  }
  const readings = item.data.byteLength / item.elementBytes;
  return {
    readings,
    readingsBefore: stream.TSMP ? numberIn(stream.TSMP) - readings : 0,
    stampMs: stampMsOf(stream),
    utcMs: stream.GPS9 ? gps9UtcMs(stream, item) : gps5UtcMs(stream),
    lateMs: stream.TIMO ? numberIn(stream.TIMO) * 1000 : 0,
    locked: hasAnyLock(stream) ? pack(stream, item) : null,
  };
}

/** Null for bytes that are no payload. Throws a RangeError for a damaged one. */
export function parsePayload(content: DataView): Payload | null {
  const streams = findStreams(content);
  if (!streams) return null;
  // The HERO11 writes the same fixes to both streams.
  const gps = streams.GPS9 ?? streams.GPS5;
  return {
    frameStampMs: streams.SHUT ? stampMsOf(streams.SHUT) : null,
    gps: gps ? parseBatch(gps) : null,
  };
}

/** A reading without a lock still takes its turn in time, so that a gap stays a gap. */
export function lockedFixesOf(
  { locked, readings }: GpsBatch,
  atMs: number,
  stepMs: number,
): RawFix[] {
  if (!locked) return [];
  const { data, readingBytes, hasLockPerReading, latDivisor, lonDivisor, speedDivisor } = locked;
  const fixes: RawFix[] = [];
  for (let index = 0; index < readings; index += 1) {
    const at = index * readingBytes;
    if (hasLockPerReading && !isLock(data.getUint16(at + LOCK_AT))) continue;
    fixes.push({
      timeMs: atMs + index * stepMs,
      lat: data.getInt32(at + LAT_AT) / latDivisor,
      lon: data.getInt32(at + LON_AT) / lonDivisor,
      speedMps: data.getInt32(at + SPEED_AT) / speedDivisor,
    });
  }
  return fixes;
}
