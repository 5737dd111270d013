import type { Pool } from 'pg';
import { TABLE_NAMES, type TableName } from '../../../src/domain/rows';
import { SignedOut } from '../../refusals';
import type { Row, Store, TableRow } from '../store';
import { quotedColumns, rowAsJson } from './columns';
import { queryAvoiding } from './queryAvoiding';

type SyncQueries = Pick<Store, 'findRows' | 'saveNewer' | 'rowsAfter'>;

/** `pg` gives a bigint as text. */
type ChangedRow = TableRow & { seq: string };

function upsertNewerSql(table: TableName, jsonParameter: string): string {
  const columns = quotedColumns(table);
  const assignments = ['seq', ...columns].map((column) => `${column} = excluded.${column}`);
  return `
    insert into ${table} (user_id, seq, ${columns.join(', ')})
    select $1, counter.start + sent.seq, ${columns.join(', ')}
    from counter, json_populate_recordset(null::${table}, ${jsonParameter}) as sent
    on conflict (user_id, id) do update set ${assignments.join(', ')}
      where excluded."updatedAt" > ${table}."updatedAt"
    returning seq`;
}

/**
 * One statement, and so one transaction. Moving the counter locks the account until the commit,
 * so pushes become visible in the order of their numbers, whichever process serves them.
 */
function saveNewerSql(tables: TableName[]): string {
  const upserts = tables.map(
    (table, index) => `saved_${table} as (${upsertNewerSql(table, `$${index + 3}`)})`,
  );
  const saved = tables.map((table) => `select (seq - counter.start)::int from saved_${table}`);
  return `
    with counter as (
      update accounts set last_seq = last_seq + $2 where id = $1
      returning last_seq - $2 + 1 as start
    ), ${upserts.join(', ')}
    select to_json(array(${saved.join(' union all ')})) as "savedIndexes" from counter`;
}

/** One table's rows, each with its index in the whole push as `seq`. */
function indexedJson(rows: TableRow[], table: TableName): string {
  return JSON.stringify(
    rows.flatMap((sent, seq) => (sent.table === table ? [{ seq, ...sent.row }] : [])),
  );
}

const changedRowsOfEachTable = TABLE_NAMES.map(
  (table) => `(
    select '${table}' as "table", seq, ${rowAsJson(table)} as row from ${table}
    where user_id = $1 and seq > $2 order by seq limit $3
  )`,
);

/** One statement, and so one snapshot of all the tables. */
const ROWS_AFTER_SQL = `${changedRowsOfEachTable.join(' union all ')} order by seq limit $3`;

export function syncQueries(pool: Pool): SyncQueries {
  return {
    async findRows(userId, table, ids) {
      const { rows } = await pool.query<{ row: Row }>(
        `select ${rowAsJson(table)} as row from ${table} where user_id = $1 and id = any($2)`,
        [userId, ids],
      );
      return rows.map(({ row }) => row);
    },

    async saveNewer(userId, rows) {
      if (rows.length === 0) return [];
      const tables = [...new Set(rows.map(({ table }) => table))];
      const parameters = [userId, rows.length, ...tables.map((table) => indexedJson(rows, table))];
      const result = await pool.query<{ savedIndexes: number[] }>(saveNewerSql(tables), parameters);
      if (!result.rows[0]) throw new SignedOut();
      return result.rows[0].savedIndexes;
    },

    async rowsAfter(userId, seq, limit) {
      // Most pulls find nothing, and the counter says so without a look at ten tables.
      const counterMoved = 'select from accounts where id = $1 and last_seq > $2';
      if ((await pool.query(counterMoved, [userId, seq])).rowCount === 0) return [];

      const values = [userId, seq, limit];
      const rows = await queryAvoiding<ChangedRow>('sort', pool, ROWS_AFTER_SQL, values);
      return rows.map((found) => ({ ...found, seq: Number(found.seq) }));
    },
  };
}
