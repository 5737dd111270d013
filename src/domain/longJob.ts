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

/** A checkpoint for one stage of a job, which runs from one fraction of the whole to another. */
export function stageOf(checkpoint: Checkpoint, from: number, to: number): Checkpoint {
  return (fraction) => checkpoint(from + fraction * (to - from));
}

/** A checkpoint that is told how much more of the total is done: bytes, or rows. */
export type Advance = (amount: number) => Promise<void>;

export function createProgress(total: number, options?: JobOptions): Advance {
  const checkpoint = createCheckpoint(options);
  let done = 0;
  return (amount) => {
    done += amount;
    return checkpoint(Math.min(done / total, 1));
  };
}
