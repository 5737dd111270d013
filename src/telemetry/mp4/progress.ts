import type { Checkpoint } from '../../domain/longJob';

/** How much of the progress bar goes to reading samples. Building the trace takes the rest. */
export const READING_SHARE = 0.9;

/** A checkpoint for one stage of a job, which runs from one fraction of the whole to another. */
export function stageOf(checkpoint: Checkpoint, from: number, to: number): Checkpoint {
  return (fraction) => checkpoint(from + fraction * (to - from));
}
