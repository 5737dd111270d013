import { ImportRefusal } from '../../domain/importing/importRefusal';
import { findBox, requireBox } from '../mp4/boxes';
import { bytesOf, nullIfDamaged, partOf, textOf } from '../mp4/fields';
import { parseSchedule, type Schedule, type Slot } from './aliveDriveSchedule';
import { parseCarClock } from './pdrRecording';

/** A car's is about 10 kB. */
const LARGEST_HEADER_BYTES = 256 * 1024;

export interface AliveDriveChannel extends Slot {
  scale: number;
  offset: number;
}

export interface AliveDriveHeader {
  schedule: Schedule;
  lat: AliveDriveChannel;
  lon: AliveDriveChannel;
  fixQuality: AliveDriveChannel | null;
  speed: AliveDriveChannel | null;
  engineSpeed: AliveDriveChannel | null;
  sideways: AliveDriveChannel | null;
  braking: AliveDriveChannel | null;
  lapStartEvent: number | null;
  filmedAtMs: number | null;
}

/** Where a NUL-ended name lies, or -1. The lists have parts of unknown width, so are searched. */
function indexOfName(list: DataView, name: string): number {
  const bytes = bytesOf(list);
  const wanted = new TextEncoder().encode(`${name}\0`);
  const matchesAt = (at: number): boolean => wanted.every((byte, i) => bytes[at + i] === byte);
  let at = bytes.indexOf(wanted[0]!);
  while (at >= 0 && !matchesAt(at)) at = bytes.indexOf(wanted[0]!, at + 1);
  return at;
}

/** An entry is a number, a name, four bytes of unit and kind, a scale and an offset. */
function findChannel(adcp: DataView, schedule: Schedule, name: string): AliveDriveChannel | null {
  const nameAt = indexOfName(adcp, name);
  const slot = nameAt < 0 ? undefined : schedule.slots.get(adcp.getUint16(nameAt - 2));
  if (!slot) return null;
  const details = partOf(adcp, nameAt + name.length + 1);
  const isListOfStates = details.getUint8(2) === 2;
  if (isListOfStates) return { ...slot, scale: 1, offset: 0 };
  return { ...slot, scale: details.getFloat64(4), offset: details.getFloat64(12) };
}

function findLapStartEvent(adeg: DataView): number | null {
  const nameAt = indexOfName(adeg, 'com.cosworth.event.lap.start');
  return nameAt < 0 ? null : adeg.getUint16(nameAt - 2);
}

/** The time follows its name and the kind `dtim`. It ends in `+00:00`, yet is local. */
function findFilmedAt(adop: DataView): number | null {
  const name = 'com.cosworth.outingproperty.timestamp';
  const nameAt = indexOfName(adop, name);
  return nameAt < 0 ? null : parseCarClock(textOf(partOf(adop, nameAt + name.length + 5, 25)));
}

export function parseAliveDriveHeader(description: DataView): AliveDriveHeader {
  if (description.byteLength > LARGEST_HEADER_BYTES) throw new ImportRefusal('damagedVideo');
  const schedule = parseSchedule(requireBox(description, 'adcr'));
  const adcp = requireBox(description, 'adcp');
  const adeg = findBox(description, 'adeg');
  const adop = findBox(description, 'adop');
  const channel = (name: string): AliveDriveChannel | null =>
    findChannel(adcp, schedule, `com.cosworth.channel.${name}`);

  const lat = channel('location.latitude');
  const lon = channel('location.longitude');
  if (!lat || !lon) throw new ImportRefusal('noPositions');
  return {
    schedule,
    lat,
    lon,
    fixQuality: channel('location.fixquality'),
    speed: channel('speed'),
    engineSpeed: channel('enginespeed'),
    sideways: channel('accelerometer.vehicle.x'),
    braking: channel('accelerometer.vehicle.y'),
    lapStartEvent: adeg ? nullIfDamaged(() => findLapStartEvent(adeg)) : null,
    filmedAtMs: adop ? nullIfDamaged(() => findFilmedAt(adop)) : null,
  };
}
