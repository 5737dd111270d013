const LONGEST_STRETCH_MS = 20;

export interface JobOptions {
  /** Called with the share of the work that is done, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** Awaited between the small steps of a long job. */
export type Checkpoint = (fraction: number) => Promise<void>;

export class CancelledError extends Error {
  constructor() {
    super('Cancelled');
  }
}

/** A checkpoint that stops a cancelled job, and now and then reports and lets the UI draw. */
export function createCheckpoint({ onProgress, signal }: JobOptions = {}): Checkpoint {
  let resumedAt = performance.now();
  return async (fraction) => {
    if (performance.now() - resumedAt >= LONGEST_STRETCH_MS) {
      onProgress?.(fraction);
      await new Promise((resolve) => setTimeout(resolve, 0));
      resumedAt = performance.now();
    }
    if (signal?.aborted) throw new CancelledError();
  };
}
