import type { Trace } from '../../src/domain/traces/trace';
import { bytesIn, float32, float64, int16, int32, int64, int8, join, text, zeros } from './bytes';
import { CAR_CLOCK, carFixesOf, TICKS_PER_MS, type CarFix, type CarVideoOptions } from './car';
import { box, layOutMp4 } from './mp4';

const FIXES_PER_BLOCK = 10;
const TYPES = {
  u8: { code: 2, write: int8 },
  u16: { code: 4, write: int16 },
  i32: { code: 5, write: int32 },
  f32: { code: 9, write: float32 },
};
const LAP_START = 0;
const LAP_END = 1;

interface Channel {
  name: string;
  type: (typeof TYPES)[keyof typeof TYPES];
  scale: number;
  rawOf: (fix: CarFix) => number;
}

interface Group {
  periodMs: number;
  /** Channels of no interest, a byte each, that come first in the record. */
  otherBytes: number;
  channels: Channel[];
}

interface AliveDriveOptions extends CarVideoOptions {
  /** A second takes 3,247 bytes with older firmware, and 4,050 with newer. */
  firmware?: 'older' | 'newer';
  isRightPositive?: boolean;
  /** The size that the index gives for each sample, if that is less than the truth. */
  understatedSize?: number;
}

function channel(name: string, type: Channel['type'], scale: number, rawOf: Channel['rawOf']) {
  return { name: `com.cosworth.channel.${name}`, type, scale, rawOf };
}

function groupsOf({ firmware = 'older', isRightPositive }: AliveDriveOptions): Group[] {
  const { u8, u16, i32, f32 } = TYPES;
  const isNewer = firmware === 'newer';
  const engine = [channel('enginespeed', u16, 0.0261799388, (fix) => fix.rpm * 4)];
  const forces = [
    channel('accelerometer.device.x', f32, 9.80665, () => 0.5),
    channel('accelerometer.vehicle.x', f32, 9.80665, ({ gLat }) =>
      isRightPositive ? -gLat : gLat,
    ),
    channel('accelerometer.vehicle.y', f32, 9.80665, (fix) => -fix.gLon),
  ];
  const place = [
    channel('speed.wheel', u16, 1, () => 7),
    channel('speed', u16, 0.00434028, (fix) => fix.speedMps / 0.00434028),
    channel('location.latitude', i32, (Math.PI / 180) * 1e-7, (fix) => fix.lat * 1e7),
    channel('location.longitude', i32, (Math.PI / 180) * 1e-7, (fix) => fix.lon * 1e7),
    channel('location.fixquality', u8, 1, (fix) => (fix.isLocked ? 3 : 0)),
  ];
  return [
    { periodMs: 10, otherBytes: isNewer ? 23 : 15, channels: engine },
    { periodMs: 20, otherBytes: 12, channels: forces },
    { periodMs: 100, otherBytes: 15, channels: place },
    { periodMs: 200, otherBytes: 4, channels: [] },
    { periodMs: 500, otherBytes: 1, channels: [] },
    { periodMs: 1000, otherBytes: isNewer ? 34 : 31, channels: [] },
  ];
}

function description(groups: Group[]) {
  const channels = groups.flatMap((group) => group.channels);
  const entries = channels.flatMap(({ name, type, scale }, number) => [
    int16(number),
    text(`${name}\0`),
    int8([0, 1, 1, type.code]),
    float64([scale, 0]),
    type.write([0, 100]),
  ]);
  const otherSlot = join([int16(channels.length), int8(TYPES.u8.code)]);
  const schedule = groups.flatMap((group) => [
    int64(group.periodMs * TICKS_PER_MS),
    int16(group.otherBytes + group.channels.length),
    ...new Array<Uint8Array>(group.otherBytes).fill(otherSlot),
    ...group.channels.flatMap((each) => [int16(channels.indexOf(each)), int8(each.type.code)]),
  ]);
  const event = (number: number, name: string) =>
    join([int16(number), text(`com.cosworth.event.${name}\0`)]);
  return join([
    box('adop', text(`com.cosworth.outingproperty.timestamp\0dtim${CAR_CLOCK}+00:00`)),
    box('adcp', ...entries),
    box('adcr', int8(1), int16(groups.length), ...schedule),
    box('adeg', event(LAP_START, 'lap.start'), event(LAP_END, 'lap.end')),
  ]);
}

function dataBlock(startMs: number, fixes: CarFix[], groups: Group[]) {
  const records: Uint8Array[] = [];
  fixes.forEach((fix, index) => {
    const recordOfGroup = groups.map(({ otherBytes, channels }) =>
      join([zeros(otherBytes), ...channels.map(({ type, rawOf }) => type.write(rawOf(fix)))]),
    );
    for (let offsetMs = index * 100; offsetMs < (index + 1) * 100; offsetMs += 10) {
      records.push(...recordOfGroup.filter((_, at) => offsetMs % groups[at]!.periodMs === 0));
    }
  });
  const content = join(records);
  return join([int64(startMs * TICKS_PER_MS), int8([1, 0]), int32(content.length), content]);
}

function lapEvents(markMs: number) {
  return [LAP_END, LAP_START].flatMap((event) => [
    int64(markMs * TICKS_PER_MS),
    int8(2),
    int16(event),
  ]);
}

/** The file that version 2.5 of the Performance Data Recorder writes. The trace must be 10 Hz. */
export function aliveDriveVideo(trace: Trace, options: AliveDriveOptions = {}) {
  const { lapMarksMs = [], understatedSize = Infinity } = options;
  const groups = groupsOf(options);
  const fixes = carFixesOf(trace, options);
  // The empty first sample puts the track's own times out of step with the picture.
  const samples = [{ bytes: dataBlock(0, [], groups), durationMs: 1856, statedSize: 14 }];
  for (let at = 0; at < fixes.length; at += FIXES_PER_BLOCK) {
    const startMs = fixes[at]!.tMs;
    const bytes = join([
      dataBlock(startMs, fixes.slice(at, at + FIXES_PER_BLOCK), groups),
      ...lapMarksMs.filter((ms) => ms >= startMs && ms < startMs + 1000).flatMap(lapEvents),
    ]);
    samples.push({ bytes, durationMs: 1000, statedSize: Math.min(bytes.length, understatedSize) });
  }
  const track = { entryType: 'adco', handlerName: 'AliveDrive PDR 2.5', samples };
  return bytesIn(layOutMp4({ ...track, description: description(groups) }, options));
}
