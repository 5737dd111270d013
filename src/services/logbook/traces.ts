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

/** Null for typed times, and for a session that another phone recorded. */
export async function loadTrace({ query }: Reader, sessionId: string): Promise<Trace | null> {
  const chunks = await query
    .selectFrom('traceChunks')
    .select('data')
    .where('sessionId', '=', sessionId)
    .orderBy('position')
    .execute();
  return decodeTrace(chunks.map((chunk) => chunk.data));
}
