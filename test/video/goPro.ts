import { millisecondsInDay } from 'date-fns/constants';
import { durationMsOf, type Trace } from '../../src/domain/traces/trace';
import { fixesOf, type DrivenFix } from '../laps/driving';
import { bytesIn, float32, int16, int32, int64, int8, join, text, zeros } from './bytes';
import { layOutMp4, type Mp4Options } from './mp4';

export const PAYLOAD_MS = 1001;
export const FILMED_AT_MS = Date.parse('2026-05-16T10:30:00Z');
const FIRST_FRAME_STAMP_MS = 63.5;

const CAMERAS = {
  hero5: { hasStamps: false, gpsKeys: ['GPS5'] },
  hero9: { hasStamps: true, gpsKeys: ['GPS5'] },
  hero11: { hasStamps: true, gpsKeys: ['GPS5', 'GPS9'] },
  hero12: { hasStamps: true, gpsKeys: [] },
  hero13: { hasStamps: true, gpsKeys: ['GPS9'] },
};

export interface GoProOptions extends Mp4Options {
  camera?: keyof typeof CAMERAS;
  chapterSeconds?: number;
  /** UTC of the trace's first fix, which falls on the first frame. */
  startedAtMs?: number;
  isLockedAt?: (tMs: number) => boolean;
  /** How many times faster than life the video plays. */
  speedUp?: number;
  /** How late the camera says that its GPS data is. */
  lateMs?: number;
  /** Adds the other sensors, which bring a payload to a real one's 7.5 kB. */
  isFullSize?: boolean;
}

function item(key: string, typeLetter: string, elementBytes: number, data: Uint8Array) {
  const header = [text(key + typeLetter), int8(elementBytes), int16(data.length / elementBytes)];
  return join([...header, data, zeros(-data.length & 3)]);
}

const nest = (key: string, items: Uint8Array[]) => item(key, '\0', 1, join(items));
const label = (key: string, value: string) => item(key, 'c', 1, text(value));

/** Key, fields a reading and readings a payload, as on a HERO9. */
const OTHER_SENSORS = [
  ['ACCL', 3, 200],
  ['GYRO', 3, 400],
  ['WBAL', 1, 30],
  ['WRGB', 6, 30],
  ['ISOE', 1, 30],
  ['YAVG', 1, 8],
  ['UNIF', 2, 8],
  ['SCEN', 4, 48],
  ['HUES', 3, 8],
  ['CORI', 4, 30],
  ['IORI', 4, 30],
  ['GRAV', 3, 30],
  ['WNDM', 1, 10],
  ['MWET', 2, 10],
  ['AALP', 1, 10],
  ['MSKP', 1, 30],
  ['LSKP', 1, 30],
] as const;

function otherSensors() {
  return OTHER_SENSORS.map(([key, fields, readings]) =>
    nest('STRM', [
      item('STMP', 'J', 8, int64(0)),
      item('TSMP', 'L', 4, int32(readings)),
      label('STNM', `Readings of the ${key} sensor`),
      item('SCAL', 's', 2, int16(417)),
      item(key, 's', fields * 2, zeros(fields * 2 * readings)),
    ]),
  );
}

const GPS5_DIVISORS = [1e7, 1e7, 1000, 1000, 100];

function gps5Fields({ lat, lon, speedMps }: DrivenFix) {
  return [lat * 1e7, lon * 1e7, 650_000, speedMps * 1000, speedMps * 100];
}

function gpsItems(key: string, fixes: DrivenFix[], options: GoProOptions) {
  const { startedAtMs = FILMED_AT_MS, isLockedAt = () => true } = options;
  const lockOf = (fix: DrivenFix) => (isLockedAt(fix.tMs) ? 3 : 0);
  if (key === 'GPS5') {
    const utc = new Date(startedAtMs + fixes[0]!.tMs).toISOString().replace(/^20|[-T:Z]/g, '');
    return [
      item('GPSF', 'L', 4, int32(lockOf(fixes.at(-1)!))),
      item('GPSU', 'U', 16, text(utc)),
      item('GPSP', 'S', 2, int16(150)),
      item('SCAL', 'l', 4, int32(GPS5_DIVISORS)),
      item('GPS5', 'l', 20, int32(fixes.flatMap(gps5Fields))),
    ];
  }
  const readings = fixes.flatMap((fix) => {
    const since2000Ms = startedAtMs + fix.tMs - Date.UTC(2000, 0, 1);
    const when = [Math.floor(since2000Ms / millisecondsInDay), since2000Ms % millisecondsInDay];
    return [int32([...gps5Fields(fix), ...when]), int16([150, lockOf(fix)])];
  });
  return [
    label('TYPE', 'lllllllSS'),
    item('SCAL', 'l', 4, int32([...GPS5_DIVISORS, 1, 1000, 100, 1])),
    item('GPS9', '?', 32, join(readings)),
  ];
}

function payloadsOf(trace: Trace, options: GoProOptions) {
  const { hasStamps, gpsKeys } = CAMERAS[options.camera ?? 'hero9'];
  const stamp = (tMs: number) =>
    hasStamps ? item('STMP', 'J', 8, int64((FIRST_FRAME_STAMP_MS + tMs) * 1000)) : zeros(0);
  const opening = join([
    item('DVID', 'L', 4, int32(1)),
    label('DVNM', 'Camera'),
    ...(options.isFullSize ? otherSensors() : []),
  ]);
  const exposures = item('SHUT', 'f', 4, float32(new Array(30).fill(0.002)));
  const gpsName = label('STNM', 'GPS (Lat., Long., Alt., 2D speed, 3D speed)');
  const lateness = options.lateMs ? item('TIMO', 'f', 4, float32(options.lateMs / 1000)) : zeros(0);

  const length = Math.floor(durationMsOf(trace) / PAYLOAD_MS) + 1;
  const batches = Array.from({ length }, (): DrivenFix[] => []);
  for (const fix of fixesOf(trace)) batches[Math.floor(fix.tMs / PAYLOAD_MS)]!.push(fix);

  let readingsSoFar = 0;
  return batches.map((fixes, index) => {
    readingsSoFar += fixes.length;
    const gpsStreams = (fixes.length > 0 ? gpsKeys : []).map((key) =>
      nest('STRM', [
        stamp(fixes[0]!.tMs),
        item('TSMP', 'L', 4, int32(readingsSoFar)),
        gpsName,
        lateness,
        ...gpsItems(key, fixes, options),
      ]),
    );
    return nest('DEVC', [
      opening,
      nest('STRM', [stamp(index * PAYLOAD_MS), exposures]),
      ...gpsStreams,
    ]);
  });
}

export function sparseGoProChapters(trace: Trace, options: GoProOptions = {}) {
  const { chapterSeconds = Infinity, speedUp = 1 } = options;
  const durationMs = Math.round(PAYLOAD_MS / speedUp);
  const left = payloadsOf(trace, options).map((bytes) => ({ bytes, durationMs }));
  const chapters = [];
  while (left.length > 0) {
    const samples = left.splice(0, chapterSeconds);
    chapters.push(layOutMp4({ entryType: 'gpmd', handlerName: 'GoPro MET', samples }, options));
  }
  return chapters;
}

/** The files that a GoPro writes while it films a trace, in playing order. */
export function goProChapters(trace: Trace, options: GoProOptions = {}) {
  return sparseGoProChapters(trace, options).map((chapter) => bytesIn(chapter));
}

export function goProVideo(trace: Trace, options: GoProOptions = {}) {
  return goProChapters(trace, options)[0]!;
}
