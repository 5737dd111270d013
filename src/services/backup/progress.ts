import { createCheckpoint, type JobOptions } from '../../domain/longJob';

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
