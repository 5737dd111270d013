import type { Database, Transaction } from '../database/database';
import { findRunningSession } from '../recording/sessionRows';

export class RecordingRunsError extends Error {
  constructor() {
    super('A recording is running.');
  }
}

/** A transaction that may take minutes. A recording couldn't save its fixes meanwhile. */
export function longWrite<Result>(
  database: Database,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  return database.write(async (tx) => {
    if (await findRunningSession(tx)) throw new RecordingRunsError();
    return work(tx);
  });
}
