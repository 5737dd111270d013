import { ImportRefusal } from '../../domain/importing/importRefusal';
import { uint64At } from '../mp4/fields';

/** A car has six. */
const MOST_GROUPS = 32;

interface NumberType {
  bytes: number;
  read(view: DataView, at: number): number;
}

const NUMBER_TYPE_OF_CODE: Record<number, NumberType> = {
  1: { bytes: 1, read: (view, at) => view.getInt8(at) },
  2: { bytes: 1, read: (view, at) => view.getUint8(at) },
  3: { bytes: 2, read: (view, at) => view.getInt16(at) },
  4: { bytes: 2, read: (view, at) => view.getUint16(at) },
  5: { bytes: 4, read: (view, at) => view.getInt32(at) },
  6: { bytes: 4, read: (view, at) => view.getUint32(at) },
  7: { bytes: 8, read: (view, at) => Number(view.getBigInt64(at)) },
  8: { bytes: 8, read: (view, at) => Number(view.getBigUint64(at)) },
  9: { bytes: 4, read: (view, at) => view.getFloat32(at) },
  10: { bytes: 8, read: (view, at) => view.getFloat64(at) },
};

/** Channels that are logged together, as one record each period. */
interface Group {
  periodTicks: number;
  recordBytes: number;
}

/** A channel's place in its group's records. */
export interface Slot {
  group: Group;
  at: number;
  type: NumberType;
}

export interface Schedule {
  groups: Group[];
  /** By channel number. */
  slots: Map<number, Slot>;
}

export function parseSchedule(adcr: DataView): Schedule {
  const schedule: Schedule = { groups: [], slots: new Map() };
  const groupCount = adcr.getUint16(1);
  if (groupCount > MOST_GROUPS) throw new ImportRefusal('damagedVideo');
  let at = 3;
  while (schedule.groups.length < groupCount) {
    const group = { periodTicks: uint64At(adcr, at), recordBytes: 0 };
    if (group.periodTicks === 0) throw new ImportRefusal('damagedVideo');
    const end = at + 10 + adcr.getUint16(at + 8) * 3;
    for (at += 10; at < end; at += 3) {
      const type = NUMBER_TYPE_OF_CODE[adcr.getUint8(at + 2)];
      if (!type) throw new ImportRefusal('damagedVideo');
      schedule.slots.set(adcr.getUint16(at), { group, at: group.recordBytes, type });
      group.recordBytes += type.bytes;
    }
    schedule.groups.push(group);
  }
  return schedule;
}

/**
 * Where, in a block's records, the value lies that a channel has `ticks` into the block. Records
 * carry no labels: they come in order of time, and of the schedule where their times are equal.
 */
export function positionOf({ groups }: Schedule, slot: Slot, ticks: number): number {
  const recordTicks = ticks - (ticks % slot.group.periodTicks);
  let position = slot.at;
  let precedingTicks = recordTicks;
  for (let index = 0; index < groups.length; index += 1) {
    const group = groups[index]!;
    if (group === slot.group) precedingTicks = recordTicks - 1;
    position += (Math.floor(precedingTicks / group.periodTicks) + 1) * group.recordBytes;
  }
  return position;
}
