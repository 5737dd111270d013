import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useStrings } from '../../contexts/LanguageContext';
import { useDatabase, useServices } from '../../contexts/ServicesContext';
import type { ExportContents, Restored } from '../../domain/backup/archive';
import type { ByteSource } from '../../domain/byteSource';
import { countContents } from '../../services/backup/contents';
import { exportArchive } from '../../services/backup/exportArchive';
import { openArchive } from '../../services/backup/openArchive';
import { restoreArchive } from '../../services/backup/restoreArchive';
import { withPickedDocument } from '../../services/pickedDocument';
import { useDialogs } from '../useDialogs';
import { useFileJob, type FileJobStatus } from '../useFileJob';
import { useLogbookQuery } from '../useLogbookQuery';

interface Backup extends FileJobStatus {
  contents: UseQueryResult<ExportContents>;
  restored: Restored | null;
  exportAll(): Promise<void>;
  restore(): Promise<void>;
}

export function useBackup(): Backup {
  const database = useDatabase();
  const { device } = useServices();
  const dialogs = useDialogs();
  const { backup, common } = useStrings();
  const { attempt, run, ...status } = useFileJob();
  const [restored, setRestored] = useState<Restored | null>(null);
  const contents = useLogbookQuery(['exportContents'], countContents);

  async function restoreFrom(file: ByteSource): Promise<void> {
    const archive = await openArchive(file);
    const isConfirmed = await dialogs.confirm({
      title: backup.restore.question(common.date(archive.exportedAt)),
      message: backup.restore.warning,
      confirmLabel: backup.restore.confirm,
    });
    if (!isConfirmed) return;
    await run(backup.restore.working, (options) =>
      restoreArchive(database, archive, options).then(setRestored),
    );
  }

  return {
    ...status,
    contents,
    restored,
    exportAll: () =>
      attempt(backup.export.failed, () =>
        run(backup.export.working, (options) => exportArchive(database, device, options)),
      ),
    restore() {
      setRestored(null);
      return attempt(backup.restore.failed, () => withPickedDocument(device.files, restoreFrom));
    },
  };
}
