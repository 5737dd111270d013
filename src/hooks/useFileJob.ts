import { useState } from 'react';
import { useStrings } from '../contexts/LanguageContext';
import { ArchiveRefusal } from '../domain/backup/archive';
import { SheetRefusal } from '../domain/history/sheet';
import type { JobOptions } from '../domain/longJob';
import type { Strings } from '../i18n';
import { RecordingRunsError } from '../services/backup/longWrite';
import { isDiskFull } from '../services/database/diskFull';
import { useLongJob } from './useLongJob';

export interface FileJobStatus {
  running: { label: string; fraction: number; onCancel(): void } | null;
  failure: { title: string; message: string } | null;
}

interface FileJob extends FileJobStatus {
  /** Runs the steps of an action. If one throws, `failure` says why under this title. */
  attempt(title: string, steps: () => Promise<void>): Promise<void>;
  /** Runs a long step with progress and cancel. */
  run(label: string, step: (options: JobOptions) => Promise<void>): Promise<void>;
}

function explain(error: unknown, { backup, history, common }: Strings): string {
  if (error instanceof RecordingRunsError) return backup.recordingRuns;
  if (error instanceof ArchiveRefusal) return backup.refusals[error.reason];
  if (error instanceof SheetRefusal) {
    if (error.reason !== 'missingColumns') return history.refusals[error.reason];
    return history.missingColumns(error.missing.map((field) => history.fields[field]));
  }
  if (isDiskFull(error)) return common.errors.diskFull;
  console.warn(error);
  return common.errors.nothingChanged;
}

export function useFileJob(): FileJob {
  const strings = useStrings();
  const { progress, run, cancel } = useLongJob();
  const [label, setLabel] = useState('');
  const [failure, setFailure] = useState<FileJob['failure']>(null);

  return {
    running: progress === null ? null : { label, fraction: progress, onCancel: cancel },
    failure,
    async attempt(title, steps) {
      setFailure(null);
      await steps().catch((error) => setFailure({ title, message: explain(error, strings) }));
    },
    async run(stepLabel, step) {
      setLabel(stepLabel);
      await run(step);
    },
  };
}
