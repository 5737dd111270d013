import { randomUUID } from 'node:crypto';
import { rowSchemas, type Rows, type TableName } from '../../src/domain/rows';
import type { Change } from '../../src/domain/wire';

export type RowChange<Table extends TableName = TableName> = Change & {
  table: Table;
  row: Rows[Table];
};

const NO_PARENT = '00000000-0000-0000-0000-000000000000';

const REQUIRED_FIELDS: { [Table in TableName]: Partial<Rows[Table]> } = {
  users: { displayName: 'Car 42' },
  tracks: { name: 'Heron Park' },
  layouts: { trackId: NO_PARENT, name: 'Full' },
  cars: { make: 'Mazda', model: 'MX-5' },
  mods: { carId: NO_PARENT, name: 'Coilovers', installedOn: '2026-03-01' },
  consumables: { carId: NO_PARENT, type: 'pads', label: 'Race pads', installedOn: '2026-03-01' },
  events: { layoutId: NO_PARENT, date: '2026-06-14' },
  setups: { eventId: NO_PARENT },
  sessions: {
    eventId: NO_PARENT,
    source: 'manual',
    startedAt: '2026-06-14T09:00:00.000Z',
    state: 'finalised',
  },
  laps: { sessionId: NO_PARENT, number: 1, timeMs: 100_000, valid: true },
};

/** A new row, as a phone would push it. */
export function added<Table extends TableName>(
  table: Table,
  fields: Partial<Rows[Table]> = {},
): RowChange<Table> {
  const given = { id: randomUUID(), updatedAt: 1000, ...REQUIRED_FIELDS[table], ...fields };
  const row = rowSchemas[table].parse(given) as Rows[Table];
  return { table, rowId: row.id, op: 'upsert', updatedAt: row.updatedAt, row };
}

/** The row's next version. */
export function edited<Table extends TableName>(
  change: RowChange<Table>,
  fields: Partial<Rows[Table]>,
): RowChange<Table> {
  const updatedAt = change.updatedAt + 1;
  return { ...change, updatedAt, row: { ...change.row, ...fields, updatedAt } };
}

export function deleted(change: RowChange): RowChange {
  return { ...edited(change, { deletedAt: '2026-07-01T12:00:00.000Z' }), op: 'delete' };
}

export function lapsOf(session: RowChange<'sessions'>, lapSeconds: number[]) {
  return lapSeconds.map((seconds, index) =>
    added('laps', {
      sessionId: session.rowId,
      number: index + 1,
      timeMs: Math.round(seconds * 1000),
    }),
  );
}

/** One session at a new track. */
export function trackDay({ trackName = 'Heron Park', lapSeconds = [101.5, 100.25] } = {}) {
  const track = added('tracks', { name: trackName });
  const layout = added('layouts', { trackId: track.rowId });
  const event = added('events', { layoutId: layout.rowId });
  const session = added('sessions', { eventId: event.rowId });
  const laps = lapsOf(session, lapSeconds);
  return { track, layout, event, session, laps, all: [track, layout, event, session, ...laps] };
}

export function pushOf(changes: object[]) {
  return { items: changes.map((change, index) => ({ id: index + 1, ...change })) };
}
