import { sql } from 'kysely';
import type { ExportContents, LogbookContents } from '../../domain/backup/archive';
import type { Reader } from '../database/schema';
import { findRunningSession } from '../recording/sessionRows';

export async function countContents(reader: Reader): Promise<ExportContents> {
  const { rows } = await sql<LogbookContents>`select
    (select count(*) from shownEvents) as events,
    (select count(*) from shownSessions where state != 'recording') as sessions,
    (select count(distinct sessionId) from traceChunks) as traces`.execute(reader.query);
  return { ...rows[0]!, isRecording: (await findRunningSession(reader)) !== null };
}
