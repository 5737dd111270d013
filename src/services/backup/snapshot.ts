import type { Manifest } from '../../domain/backup/archive';
import { TABLE_NAMES, type Rows, type TableName } from '../../domain/rows';
import type { Reader } from '../database/schema';

/** Few enough that the screen can draw between two reads. */
const ROWS_PER_READ = 500;

export type AllRows = { [Table in TableName]: Rows[Table][] };

export interface Snapshot {
  /** Deleted rows too: a restore needs them as parents, and to know what must stay deleted. */
  rows: AllRows;
  traces: { sessionId: string; byteCount: number }[];
  videos: Manifest['videos'];
}

async function readTable(query: Reader['query'], table: TableName): Promise<unknown[]> {
  const rows: { id: string }[] = [];
  let page: { id: string }[];
  do {
    page = await query
      .selectFrom(table)
      .selectAll()
      .where('id', '>', rows.at(-1)?.id ?? '')
      .orderBy('id')
      .limit(ROWS_PER_READ)
      .execute();
    rows.push(...page);
  } while (page.length === ROWS_PER_READ);
  return rows;
}

function withoutRunningRecording(rows: AllRows): AllRows {
  const running = rows.sessions.filter((session) => session.state === 'recording');
  const runningIds = new Set(running.map((session) => session.id));
  return {
    ...rows,
    sessions: rows.sessions.filter((session) => !runningIds.has(session.id)),
    laps: rows.laps.filter((lap) => !runningIds.has(lap.sessionId)),
  };
}

/** The logbook at one moment. Traces never change, so they are only listed, and it ends soon. */
export function takeSnapshot(database: Reader): Promise<Snapshot> {
  return database.query.transaction().execute(async (query) => {
    const rows: Record<string, unknown[]> = {};
    for (const table of TABLE_NAMES) rows[table] = await readTable(query, table);
    const traces = await query
      .selectFrom('traceChunks')
      .select(({ fn }) => ['sessionId', fn.sum<number>(fn('length', ['data'])).as('byteCount')])
      .groupBy('sessionId')
      .execute();
    const videos = await query
      .selectFrom('sessionVideos')
      .select(['sessionId', 'position', 'name', 'startMs', 'durationMs'])
      .execute();
    return { rows: withoutRunningRecording(rows as AllRows), traces, videos };
  });
}
