import type { Pool } from 'pg';
import { TABLE_NAMES } from '../../../src/domain/rows';
import { EXPORTED_ROWS_SQL, PUBLIC_EVENTS_SQL, shownRowQueries } from '../shownSql';
import type { PublicLogbook, RowsByTable, Store } from '../store';
import { rowAsJson } from './columns';
import { queryAvoiding } from './queryAvoiding';

const exportedTables = TABLE_NAMES.map(
  (table) => `(
    select coalesce(json_agg(${rowAsJson(table)} order by seq), '[]')
    from (${EXPORTED_ROWS_SQL[table]}) as exported
  ) as ${table}`,
);

const EXPORT_SQL = `
  with ${shownRowQueries((table) => `select * from ${table} where user_id = $1`)}
  select ${exportedTables.join(', ')}`;

const PUBLIC_LOGBOOK_SQL = `
  with driver as (select id, google_name from accounts where slug = $1 and is_public),
  ${shownRowQueries((table) => `select * from ${table} where user_id = (select id from driver)`)},
  times as materialized (
    select "eventId", array_agg("timeMs") as "lapTimesMs" from "countedLaps" group by "eventId"
  ),
  "publicEvents" as (${PUBLIC_EVENTS_SQL})
  select coalesce((select "displayName" from users), driver.google_name) as "displayName",
    (select coalesce(json_agg("publicEvents"), '[]') from "publicEvents") as events
  from driver`;

export function shownQueries(pool: Pool): Pick<Store, 'exportedRows' | 'publicLogbook'> {
  return {
    async exportedRows(userId) {
      const rows = await queryAvoiding<RowsByTable>('nestloop', pool, EXPORT_SQL, [userId]);
      return rows[0]!;
    },

    async publicLogbook(slug) {
      const rows = await queryAvoiding<PublicLogbook>('nestloop', pool, PUBLIC_LOGBOOK_SQL, [slug]);
      return rows[0] ?? null;
    },
  };
}
