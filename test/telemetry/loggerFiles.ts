import type { GeoPoint } from '../../src/domain/geo';
import { cutLaps } from '../../src/domain/laps/cutLaps';
import { isTimed } from '../../src/domain/laps/lap';
import type { TimingLine } from '../../src/domain/laps/timingLine';
import { readRecording } from '../../src/telemetry/readRecording';
import type { Recording } from '../../src/telemetry/recording';
import { driveLaps, fixesOf, startFinish, type DrivenFix } from '../laps/driving';
import { fileOf } from './byteSources';

// One short drive, written down as each kind of logger would. CSV writers are in csvFiles.ts.

export const LAP_TIMES_MS = [61_370, 61_110];
export const STARTED_AT_MS = Date.parse('2026-05-16T09:58:30.000Z');
export const RPM = 4120;
export const DRIVE = fixesOf(
  driveLaps(
    LAP_TIMES_MS.map((ms) => ms / 1000),
    { rateHz: 5 },
  ),
);

export function importText(text: string, name?: string) {
  return readRecording([fileOf(text, name)]);
}

export function lapTimesMs(
  { trace }: Pick<Recording, 'trace'>,
  line: TimingLine | null = startFinish,
) {
  const laps = line ? cutLaps(trace, line, { lengthM: null, isImported: true }) : [];
  return laps.filter(isTimed).map((lap) => lap.timeMs);
}

export function isoTime({ tMs }: DrivenFix, startedAtMs = STARTED_AT_MS) {
  return new Date(startedAtMs + tMs).toISOString();
}

/** `095830.000` */
export function packedTime(fix: DrivenFix, startedAtMs = STARTED_AT_MS) {
  return isoTime(fix, startedAtMs).slice(11, -1).replaceAll(':', '');
}

/** A position in a VBO's minutes, with west positive. */
export function inMinutes({ lat, lon }: GeoPoint) {
  return { lat: (lat * 60).toFixed(8), lon: (lon * -60).toFixed(8) };
}

type VboChannels = Record<string, (fix: DrivenFix) => string | number>;

export const VBOX_CHANNELS: VboChannels = {
  satellites: () => '143',
  time: packedTime,
  latitude: (fix) => inMinutes(fix).lat,
  longitude: (fix) => inMinutes(fix).lon,
  'velocity kmh': (fix) => (fix.speedMps * 3.6).toFixed(3),
};

export function vboFile({
  channels = VBOX_CHANNELS,
  createdOn = '16/05/2026 @ 11:58:30',
  comments = '(c) Racelogic',
  gate = '',
  fixes = DRIVE,
} = {}) {
  const rows = fixes.map((fix) =>
    Object.values(channels)
      .map((cell) => cell(fix))
      .join(' '),
  );
  return [
    `File created on ${createdOn}`,
    ...['', '[header]', ...Object.keys(channels)],
    ...['', '[comments]', comments],
    ...['', '[laptiming]', gate],
    ...['', '[data]', ...rows, ''],
  ].join('\r\n');
}

export function gpxFile({
  waypoints = '',
  inPoint = (fix: DrivenFix) => `<time>${isoTime(fix)}</time>`,
} = {}) {
  return `<?xml version="1.0" encoding="windows-1252"?>
<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">
<metadata><time>2030-01-01T00:00:00Z</time></metadata>${waypoints}
<trk><trkseg>
${DRIVE.map((fix) => `<trkpt lat="${fix.lat}" lon="${fix.lon}">${inPoint(fix)}</trkpt>`).join('\n')}
</trkseg></trk></gpx>
`;
}

function sentence(...fields: (string | number)[]) {
  const body = fields.join(',');
  const checksum = [...body].reduce((sum, letter) => sum ^ letter.charCodeAt(0), 0);
  return `$${body}*${checksum.toString(16).toUpperCase().padStart(2, '0')}\r\n`;
}

function nmeaPosition({ lat, lon }: GeoPoint) {
  const packed = (degrees: number) => (Math.trunc(degrees) * 100 + (degrees % 1) * 60).toFixed(7);
  return `${packed(lat)},N,0${packed(lon)},E`;
}

export function rmc(fix: DrivenFix, { status = 'A', startedAtMs = STARTED_AT_MS } = {}) {
  const date = isoTime(fix, startedAtMs).slice(2, 10).split('-').reverse().join('');
  const knots = ((fix.speedMps * 3600) / 1852).toFixed(3);
  return sentence(
    'GNRMC',
    packedTime(fix, startedAtMs),
    status,
    nmeaPosition(fix),
    knots,
    '',
    date,
    '',
    '',
  );
}

export function gga(fix: DrivenFix) {
  return sentence(
    'GPGGA',
    packedTime(fix),
    nmeaPosition(fix),
    1,
    11,
    0.7,
    740,
    'M',
    '',
    '',
    '',
    '',
  );
}

export function nmeaFile(
  sentencesOf: (fix: DrivenFix, at: number) => string = (fix) => gga(fix) + rmc(fix),
) {
  return DRIVE.map(sentencesOf).join('');
}
