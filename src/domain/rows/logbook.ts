import { z } from 'zod';
import { calendarDate, id, instant, name, notes, orNull, syncedRow } from './fields';

const latitude = orNull(z.number().min(-90).max(90));
const longitude = orNull(z.number().min(-180).max(180));

export const CONDITIONS = ['dry', 'damp', 'wet'] as const;

/** The driver's own settings. Its id is the user id. */
export const userRow = syncedRow.extend({
  displayName: name,
  /** For speed and distance. */
  units: z.enum(['metric', 'imperial']).default('metric'),
  pressureUnit: z.enum(['psi', 'bar']).default('psi'),
  defaultCarId: orNull(id),
});

export const trackRow = syncedRow.extend({ name, createdAt: orNull(instant) });

/** No point means no line yet. Point 1 alone is the line's centre. */
export const layoutRow = syncedRow.extend({
  trackId: id,
  name,
  sfLat1: latitude,
  sfLon1: longitude,
  sfLat2: latitude,
  sfLon2: longitude,
  lengthM: orNull(z.number().positive()),
});

export const eventRow = syncedRow.extend({
  layoutId: id,
  carId: orNull(id),
  date: calendarDate,
  organiser: orNull(name),
  notes,
});

export const sessionRow = syncedRow.extend({
  eventId: id,
  source: z.enum(['live', 'videoRecorder', 'actionCam', 'gpsLogger', 'manual']),
  startedAt: instant,
  /** True for a file without a clock. */
  isStartMadeUp: z.boolean().default(false),
  state: z.enum(['recording', 'finalised', 'importing', 'failed']),
  notes,
  conditions: orNull(z.enum(CONDITIONS)),
  /** The trace's length. Null for typed times. */
  durationMs: orNull(z.int().nonnegative()),
  /** Fixes a second. Null for typed times. */
  rateHz: orNull(z.number().positive()),
  /** Another session that timed the same run and counts in place of this one. */
  supersededBy: orNull(id),
});

export const lapRow = syncedRow.extend({
  sessionId: id,
  /** 0 is the out-lap. */
  number: z.int32().nonnegative(),
  timeMs: z.int().nonnegative(),
  /** The driver's choice if there is one, else whether `invalidReason` is null. */
  valid: z.boolean(),
  videoOffsetMs: orNull(z.int()),
  /** Where the lap starts in its session's trace. Null for typed times. */
  startMs: orNull(z.number()),
  invalidReason: orNull(z.enum(['outLap', 'gpsGap', 'stop', 'distance', 'tooSlow'])),
  driverChoice: orNull(z.enum(['valid', 'invalid'])),
});

export type User = z.infer<typeof userRow>;
export type Track = z.infer<typeof trackRow>;
export type Layout = z.infer<typeof layoutRow>;
export type TrackEvent = z.infer<typeof eventRow>;
export type Session = z.infer<typeof sessionRow>;
export type Lap = z.infer<typeof lapRow>;
export type Conditions = (typeof CONDITIONS)[number];
export type InvalidReason = NonNullable<Lap['invalidReason']>;
