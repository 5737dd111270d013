import type { z } from 'zod';
import { carRow, consumableRow, modRow, setupRow } from './garage';
import { eventRow, lapRow, layoutRow, sessionRow, trackRow, userRow } from './logbook';

export * from './garage';
export * from './logbook';

/** Every table that syncs, parents first. No field here can hold a trace or a video address. */
export const rowSchemas = {
  users: userRow,
  tracks: trackRow,
  layouts: layoutRow,
  cars: carRow,
  mods: modRow,
  consumables: consumableRow,
  events: eventRow,
  setups: setupRow,
  sessions: sessionRow,
  laps: lapRow,
} as const;

export type TableName = keyof typeof rowSchemas;
export type Rows = { [Table in TableName]: z.infer<(typeof rowSchemas)[Table]> };

export const TABLE_NAMES = Object.keys(rowSchemas) as TableName[];

export function columnsOf(table: TableName): string[] {
  return Object.keys(rowSchemas[table].shape);
}
