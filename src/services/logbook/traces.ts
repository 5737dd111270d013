import type { Trace } from '../../domain/traces/trace';
import type { Transaction } from '../database/database';
import type { Reader } from '../database/schema';
import { decodeTrace, encodeTrace } from './traceChunks';

/** A session's trace is stored once and never changes. */
export async function storeTrace(tx: Transaction, sessionId: string, trace: Trace): Promise<void> {
  let position = 0;
  for (const data of encodeTrace(trace)) {
    await tx.query.insertInto('traceChunks').values({ sessionId, position, data }).execute();
    position += 1;
  }
}

export async function hasTrace({ query }: Reader, sessionId: string): Promise<boolean> {
  const chunk = await query
    .selectFrom('traceChunks')
    .select('position')
    .where('sessionId', '=', sessionId)
    .limit(1)
    .executeTakeFirst();
  return chunk !== undefined;
}

/** One statement a chunk, so that no single result is large. */
export async function loadTraceChunks({ query }: Reader, sessionId: string): Promise<Uint8Array[]> {
  const ofSession = query
    .selectFrom('traceChunks')
    .select('data')
    .where('sessionId', '=', sessionId);
  const chunks: Uint8Array[] = [];
  for (;;) {
    const chunk = await ofSession.where('position', '=', chunks.length).executeTakeFirst();
    if (!chunk) return chunks;
    chunks.push(chunk.data);
  }
}

/** Null for typed times, and for a session that another phone recorded. */
export async function loadTrace(reader: Reader, sessionId: string): Promise<Trace | null> {
  return decodeTrace(await loadTraceChunks(reader, sessionId));
}

/** The ids of a layout's sessions whose trace is on this phone, oldest first. */
export async function listTracedSessionIds({ query }: Reader, layoutId: string): Promise<string[]> {
  const sessions = await query
    .selectFrom('events')
    .innerJoin('shownSessions as sessions', 'sessions.eventId', 'events.id')
    .innerJoin('traceChunks', 'traceChunks.sessionId', 'sessions.id')
    .select('sessions.id')
    .where('events.layoutId', '=', layoutId)
    .where('traceChunks.position', '=', 0)
    .orderBy('sessions.startedAt')
    .execute();
  return sessions.map((session) => session.id);
}

/** The newest session at a layout whose trace is on this phone. */
export async function findTracedSessionId(
  { query }: Reader,
  layoutId: string,
): Promise<string | null> {
  const session = await query
    .selectFrom('shownSessions as sessions')
    .innerJoin('events', 'events.id', 'sessions.eventId')
    .innerJoin('traceChunks', 'traceChunks.sessionId', 'sessions.id')
    .select('sessions.id')
    .where('layoutId', '=', layoutId)
    .where('position', '=', 0)
    .orderBy('events.date', 'desc')
    .limit(1)
    .executeTakeFirst();
  return session?.id ?? null;
}
