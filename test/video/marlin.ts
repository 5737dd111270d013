import type { Trace } from '../../src/domain/traces/trace';
import { bytesIn, float64, int16, int32, join, text, zeros } from './bytes';
import { CAR_CLOCK, carFixesOf, TICKS_PER_MS, type CarFix, type CarVideoOptions } from './car';
import { box, layOutMp4 } from './mp4';

const SAMPLE_MS = 1800;
const REPEAT_MS = 2000;
const C8_LATITUDE_NUMBER = 38;
const RAW_RANGE = [-1000, 9001];
const MIDDLE_RAW = 4000;
const RADIANS_PER_COUNT = (Math.PI / 180) * 1e-7;
const COUNTS_PER_G = 9.80665 / 0.002960205;

const SCALES = {
  Latitude: RADIANS_PER_COUNT,
  Longitude: RADIANS_PER_COUNT,
  Speed: 1 / 230.4,
  RPM: Math.PI / 120,
  'Lateral Acceleration': 0.002960205,
  'Longitudinal Acceleration': 0.002960205,
  'Steering Angle': Math.PI / 2880,
  Beacon: 1,
};
type ChannelName = keyof typeof SCALES;
const NAMES = Object.keys(SCALES) as ChannelName[];

export interface MarlinRecord {
  name: ChannelName;
  raw: number;
  tMs: number;
  hasNoTime?: boolean;
}

export interface MarlinOptions extends CarVideoOptions {
  /** As the first generation writes them. The second writes only full records. */
  hasDifferences?: boolean;
  /** Only the low 32 bits of each time are written. */
  hasWrappingTimes?: boolean;
  firstChannelNumber?: number;
  /** Records of other channels between two fixes. A real car writes about a hundred. */
  otherRecordsPerFix?: number;
  /** Changes one sample's records before they are written. */
  editSample?: (records: MarlinRecord[], index: number) => MarlinRecord[];
}

function rawValuesOf(fix: CarFix): [ChannelName, number][] {
  return [
    ['Latitude', fix.isLocked ? fix.lat * 1e7 : 0],
    ['Longitude', fix.isLocked ? fix.lon * 1e7 : 0],
    ['Speed', fix.speedMps * 230.4],
    ['RPM', fix.rpm * 4],
    ['Lateral Acceleration', fix.gLat * COUNTS_PER_G],
    ['Longitudinal Acceleration', fix.gLon * COUNTS_PER_G],
  ];
}

/** A value is written when it changes, and otherwise every two seconds. */
function recordsBySample(trace: Trace, options: MarlinOptions) {
  const { lapMarksMs = [], otherRecordsPerFix = 1 } = options;
  const samples: MarlinRecord[][] = [];
  const latest = new Map<ChannelName, MarlinRecord>();
  const write = (record: MarlinRecord) => {
    const last = latest.get(record.name);
    if (last?.raw === record.raw && record.tMs - last.tMs < REPEAT_MS) return;
    latest.set(record.name, record);
    (samples[Math.floor(record.tMs / SAMPLE_MS)] ??= []).push(record);
  };
  for (const fix of carFixesOf(trace, options)) {
    for (const [name, raw] of rawValuesOf(fix)) write({ name, raw: Math.round(raw), tMs: fix.tMs });
    for (let count = 0; count < otherRecordsPerFix; count += 1) {
      write({ name: 'Steering Angle', raw: count, tMs: fix.tMs });
    }
  }
  lapMarksMs.forEach((tMs, index) => write({ name: 'Beacon', raw: index + 1, tMs }));
  return Array.from(samples, (records) => records ?? []);
}

/** Makes a function that turns each record in turn into 32-bit words. */
function recordWriter({
  hasDifferences,
  hasWrappingTimes,
  firstChannelNumber = C8_LATITUDE_NUMBER,
}: MarlinOptions) {
  const rawOf = new Map<number, number>();
  let last = { channel: NaN, ticks: NaN };
  return ({ name, raw, tMs, hasNoTime }: MarlinRecord) => {
    const channel = firstChannelNumber + NAMES.indexOf(name);
    const ticks = hasNoTime ? NaN : Math.round(tMs * TICKS_PER_MS);
    const channelStep = channel - last.channel;
    const ticksStep = ticks - last.ticks;
    const rawStep = raw - (rawOf.get(channel) ?? MIDDLE_RAW);
    rawOf.set(channel, raw);
    last = { channel, ticks };
    if (hasDifferences && ticksStep >= 0 && Math.abs(rawStep) < 2 ** 23) {
      return [0x40000000 | ((channelStep & 0x3f) << 24) | (rawStep & 0xffffff), ticksStep];
    }
    const highTicks = hasWrappingTimes ? 0 : Math.floor(ticks / 2 ** 32);
    return [0xe0000000 | channel, raw, hasNoTime ? -1 : highTicks, ticks % 2 ** 32];
  };
}

function description({ firstChannelNumber = C8_LATITUDE_NUMBER }: MarlinOptions) {
  const [date, time] = CAR_CLOCK.replaceAll(':', '-').split('T') as [string, string];
  const channels = NAMES.map((name, index) =>
    join([
      int32(firstChannelNumber + index),
      zeros(84),
      int32(RAW_RANGE),
      zeros(16),
      float64([SCALES[name], 0]),
      text(name, 320),
    ]),
  );
  const notes = [text('trknstrl', 264), text(`ldatdate${date}`, 40), text(`ltimtime${time}`, 40)];
  return join([box('mrlh', int16([4, 0])), box('mrlv', ...notes), box('mrld', ...channels)]);
}

/** The file that a first- or second-generation Performance Data Recorder writes. */
export function marlinVideo(trace: Trace, options: MarlinOptions = {}) {
  const { editSample = (records) => records, firstChannelNumber = C8_LATITUDE_NUMBER } = options;
  const wordsOf = recordWriter(options);
  const unknownRecord = [0x01000000, 0];
  const unusedRest = [-1, -1, -1, -1, 0xe0000000 | firstChannelNumber, 1, 0, 0];
  const samples = recordsBySample(trace, options).map((records, index) => ({
    bytes: int32([...unknownRecord, ...editSample(records, index).flatMap(wordsOf), ...unusedRest]),
    durationMs: SAMPLE_MS,
  }));
  const track = { entryType: 'marl', handlerName: 'Marlin PDR 1.0', samples };
  return bytesIn(layOutMp4({ ...track, description: description(options) }, options));
}
