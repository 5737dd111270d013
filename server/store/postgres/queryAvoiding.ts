import type { Pool, QueryResultRow } from 'pg';

/**
 * Runs a query with one kind of plan step ruled out. PostgreSQL plans for the average driver, and
 * a step that suits ten laps takes seconds when a driver has just brought in ten seasons.
 */
export async function queryAvoiding<Result extends QueryResultRow>(
  step: 'nestloop' | 'sort',
  pool: Pool,
  sql: string,
  values: unknown[],
): Promise<Result[]> {
  const client = await pool.connect();
  try {
    await client.query(`begin; set local enable_${step} = off; set local jit = off`);
    const { rows } = await client.query<Result>(sql, values);
    await client.query('commit');
    client.release();
    return rows;
  } catch (error) {
    // Closes the connection, which ends its transaction.
    client.release(true);
    throw error;
  }
}
