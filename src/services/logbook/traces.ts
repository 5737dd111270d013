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
