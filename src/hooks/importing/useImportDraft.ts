import { useEffect, useState } from 'react';
import { useDatabase, useServices } from '../../contexts/ServicesContext';
import { spareVideosDuringReview } from '../../services/importing/keptVideos';
import { releasePicked } from '../../services/importing/pickedFiles';
import { prepareImport, type ImportDraft } from '../../services/importing/prepareImport';
import { useLongJob } from '../useLongJob';

interface ImportDrafting {
  draft: ImportDraft | null;
  /** Why the last pick gave no draft. */
  failure: { error: unknown } | null;
  /** An iPhone copies a video before its picker answers, which can take a while. */
  isPicking: boolean;
  /** From 0 to 1 while files are read, else null. */
  progress: number | null;
  pick(): Promise<void>;
  cancel(): void;
}

/** Picks files and reads them. What wasn't saved is deleted when its draft leaves the screen. */
export function useImportDraft(eventId?: string): ImportDrafting {
  const database = useDatabase();
  const { device } = useServices();
  const { progress, run, cancel } = useLongJob();
  const [draft, setDraft] = useState<ImportDraft | null>(null);
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);
  const [isPicking, setIsPicking] = useState(false);

  useEffect(() => {
    if (!draft) return;
    const endReview = spareVideosDuringReview(database, device.videos);
    return () => {
      void releasePicked(device.files, draft.picked);
      void endReview();
    };
  }, [database, device, draft]);

  async function pick(): Promise<void> {
    setIsPicking(true);
    try {
      const picked = await device.files.pickRecordings();
      if (picked.length === 0) return;
      setDraft(null);
      setFailure(null);
      const read = await run((options) =>
        prepareImport(database, device, { picked, eventId }, options),
      );
      setDraft(read?.result ?? null);
    } catch (error) {
      setFailure({ error });
    } finally {
      setIsPicking(false);
    }
  }

  return { draft, failure, isPicking, progress, pick, cancel };
}
