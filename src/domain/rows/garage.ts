import { z } from 'zod';
import { LIMITS } from '../limits';
import { calendarDate, id, instant, name, notes, orNull, syncedRow } from './fields';

const value = orNull(z.number());
const corners = z
  .object({ frontLeft: value, frontRight: value, rearLeft: value, rearRight: value })
  .prefault({});
const axles = z.object({ front: value, rear: value }).prefault({});

export const carRow = syncedRow.extend({
  make: name,
  model: name,
  year: orNull(z.int32()),
  nickname: orNull(name),
});

export const modRow = syncedRow.extend({ carId: id, name, installedOn: calendarDate, notes });

/** Each `…At` instant, where known, says when in the day of its `…On` date the thing happened. */
export const consumableRow = syncedRow.extend({
  carId: id,
  type: z.enum(['pads', 'tires', 'fluid', 'other']),
  label: name,
  axle: orNull(z.enum(['front', 'rear'])),
  startValue: value,
  currentValue: value,
  minValue: value,
  unit: name.default(''),
  /** For a part with nothing to measure, such as a fluid. */
  serviceLifeHours: value,
  /** Null unless the driver typed one: it then follows the install date. */
  hoursAtInstall: value,
  installedOn: calendarDate,
  installedAt: orNull(instant),
  measuredOn: orNull(calendarDate),
  measuredAt: orNull(instant),
  replacedOn: orNull(calendarDate),
  replacedAt: orNull(instant),
});

/** A setup's id is its event's id, so two phones can't make two sheets for one day. */
export const setupRow = syncedRow.extend({
  carId: orNull(id),
  eventId: id,
  /** In psi. */
  pressures: z.object({ cold: corners, hot: corners }).prefault({}),
  /** In degrees. */
  alignment: z.object({ camber: corners, toe: axles, caster: value }).prefault({}),
  /** In clicks. */
  dampers: z.object({ bump: axles, rebound: axles }).prefault({}),
  wing: orNull(name),
  extras: z
    .array(z.object({ key: name, value: name }))
    .max(LIMITS.setupExtras)
    .default([]),
});

export type Car = z.infer<typeof carRow>;
export type Mod = z.infer<typeof modRow>;
export type Consumable = z.infer<typeof consumableRow>;
export type Setup = z.infer<typeof setupRow>;
