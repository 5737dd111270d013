import { useEffect, useRef, useState } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { CancelledError, type JobOptions } from '../domain/longJob';

export interface LongJob {
  /** From 0 to 1 while a job runs, else null. */
  progress: number | null;
  /** Gives the job's result, or null if it was cancelled. A failure is thrown. */
  run<Result>(job: (options: JobOptions) => Promise<Result>): Promise<{ result: Result } | null>;
  cancel(): void;
}

/** Runs one job at a time, with progress and cancel. Leaving the screen cancels it too. */
export function useLongJob(): LongJob {
  const { keepAwake } = useServices().device;
  const [progress, setProgress] = useState<number | null>(null);
  const running = useRef<AbortController | null>(null);

  useEffect(() => () => running.current?.abort(), []);

  return {
    progress,
    async run(job) {
      if (running.current) return null;
      running.current = new AbortController();
      setProgress(0);
      // A phone that locks itself pauses the job.
      const letScreenSleep = keepAwake.hold();
      try {
        return { result: await job({ signal: running.current.signal, onProgress: setProgress }) };
      } catch (error) {
        if (error instanceof CancelledError) return null;
        throw error;
      } finally {
        letScreenSleep();
        running.current = null;
        setProgress(null);
      }
    },
    cancel: () => running.current?.abort(),
  };
}
