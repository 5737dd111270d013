import { CancelledError, type JobOptions } from '../../domain/longJob';
import { useLongJob, type LongJob } from '../useLongJob';

export interface LongSave extends Omit<LongJob, 'run'> {
  run<Result>(job: (options: JobOptions) => Promise<Result>): Promise<Result>;
}

/** A long job inside a transaction. Cancelling it throws, so that everything rolls back. */
export function useLongSave(): LongSave {
  const job = useLongJob();
  return {
    ...job,
    async run(work) {
      const finished = await job.run(work);
      if (!finished) throw new CancelledError();
      return finished.result;
    },
  };
}
