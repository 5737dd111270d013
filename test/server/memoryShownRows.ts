import Database from 'libsql';
import { EXPORTED_ROWS_SQL, PUBLIC_EVENTS_SQL, shownRowQueries } from '../../server/store/shownSql';
import type { PublicLogbook, RowsByTable, TableRow } from '../../server/store/store';
import { columnsOf, TABLE_NAMES } from '../../src/domain/rows';

const SHOWN_ROW_QUERIES = shownRowQueries((table) => {
  const columns = columnsOf(table).map((column) => `value ->> '$.row.${column}' as "${column}"`);
  return `select key as position, ${columns.join(', ')}
    from json_each(:rows) where value ->> '$.table' = '${table}'`;
});

/** Which rows are shown is written once, in SQL, so the memory store lends its rows to SQLite. */
function select(rows: TableRow[], sqlAfterWith: string): any[] {
  const sqlite = new Database(':memory:');
  try {
    const statement = sqlite.prepare(`with ${SHOWN_ROW_QUERIES} ${sqlAfterWith}`);
    return statement.all({ rows: JSON.stringify(rows) });
  } finally {
    sqlite.close();
  }
}

export function exportedRowsOf(rows: TableRow[]): RowsByTable {
  const tables = TABLE_NAMES.map((table) => {
    const found = select(rows, `${EXPORTED_ROWS_SQL[table]} order by position`);
    return [table, found.map(({ position }) => rows[position]!.row)];
  });
  return Object.fromEntries(tables);
}

export function publicLogbookOf(rows: TableRow[], googleName: string): PublicLogbook {
  const [settings] = select(rows, 'select "displayName" from users');
  const events = select(
    rows,
    `, times as (
      select "eventId", json_group_array("timeMs") as "lapTimesMs"
      from "countedLaps" group by "eventId"
    ) ${PUBLIC_EVENTS_SQL}`,
  );
  return {
    displayName: settings?.displayName ?? googleName,
    events: events.map((event) => ({ ...event, lapTimesMs: JSON.parse(event.lapTimesMs) })),
  };
}
