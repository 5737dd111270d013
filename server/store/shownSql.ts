import { TABLE_NAMES, type TableName } from '../../src/domain/rows';
import { SHOWN_ROWS_SQL } from '../../src/domain/rows/shown';

/**
 * The queries of a `with` clause after which each table's name means one driver's rows, and the
 * names in `SHOWN_ROWS_SQL` mean those that the driver sees.
 */
export function shownRowQueries(ownRowsSql: (table: TableName) => string): string {
  const ownRows = TABLE_NAMES.map((table) => [table, ownRowsSql(table)]);
  return [...ownRows, ...Object.entries(SHOWN_ROWS_SQL)]
    .map(([name, sql]) => `"${name}" as not materialized (${sql})`)
    .join(',\n');
}

const undeleted = '"deletedAt" is null';
const inGarage = `"carId" in (select id from cars where ${undeleted})`;

/** What an export holds of each table. Runs after `shownRowQueries`. */
export const EXPORTED_ROWS_SQL: Record<TableName, string> = {
  users: `select * from users where ${undeleted}`,
  tracks: 'select * from "shownTracks"',
  layouts: 'select * from "shownLayouts"',
  // A deleted car's events keep its name.
  cars: `select * from cars where ${undeleted} or id in (select "carId" from "shownEvents")`,
  mods: `select * from mods where ${undeleted} and ${inGarage}`,
  consumables: `select * from consumables where ${undeleted} and ${inGarage}`,
  events: 'select * from "shownEvents"',
  setups: `select * from setups where ${undeleted} and "eventId" in (select id from "shownEvents")`,
  sessions: 'select * from "shownSessions"',
  laps: `select * from laps where ${undeleted} and "sessionId" in (select id from "shownSessions")`,
};

/**
 * The allow-list: no other column of an event or its laps can reach the public page. Runs after
 * `shownRowQueries` and `times`, which has a list of counted lap times for each event with any.
 */
export const PUBLIC_EVENTS_SQL = `
  select track.name as "trackName", layout.id as "layoutId", layout.name as "layoutName",
    event.date, times."lapTimesMs"
  from times
  join "shownEvents" as event on event.id = times."eventId"
  join "shownLayouts" as layout on layout.id = event."layoutId"
  join "shownTracks" as track on track.id = layout."trackId"`;
