import { ZodError } from 'zod';
import { ServerError, type ServerProblem } from '../account/serverError';
import { isDiskFull } from '../database/diskFull';
import { EMPTY_QUEUE, type QueueSummary } from './queue';

export type SyncProblem = ServerProblem | 'unreadable' | 'diskFull' | 'phone';
export type SyncStatus = 'synced' | 'syncing' | 'pending' | 'error';

export interface SyncState {
  queue: QueueSummary;
  /** Why the last round didn't finish. */
  problem: SyncProblem | null;
  /** Null until a round has finished since the app started. */
  syncedAtMs: number | null;
}

export const BEFORE_FIRST_ROUND: SyncState = {
  queue: EMPTY_QUEUE,
  problem: null,
  syncedAtMs: null,
};

export function problemOf(error: unknown): SyncProblem {
  if (error instanceof ServerError) return error.problem;
  if (error instanceof ZodError) return 'unreadable';
  return isDiskFull(error) ? 'diskFull' : 'phone';
}

/** What the badge shows. Changes that only wait for a signal, or for the server, are no error. */
export function statusOf({ queue, problem, syncedAtMs }: SyncState): SyncStatus {
  if (queue.refusal !== null) return 'error';
  const hasUnsent = queue.total > 0;
  if (problem === 'offline') return hasUnsent ? 'pending' : 'synced';
  if (problem === 'unreachable' || problem === 'unavailable')
    return hasUnsent ? 'pending' : 'error';
  if (problem !== null) return 'error';
  if (hasUnsent) return 'pending';
  return syncedAtMs === null ? 'syncing' : 'synced';
}
