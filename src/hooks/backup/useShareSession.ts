import { useStrings } from '../../contexts/LanguageContext';
import { useDatabase, useServices } from '../../contexts/ServicesContext';
import { shareSession } from '../../services/backup/shareSession';
import { useDialogs } from '../useDialogs';
import { useLongJob } from '../useLongJob';

interface SessionSharing {
  isPreparing: boolean;
  share(): Promise<void>;
}

export function useShareSession(sessionId: string): SessionSharing {
  const database = useDatabase();
  const { files } = useServices().device;
  const dialogs = useDialogs();
  const { backup } = useStrings();
  const job = useLongJob();

  async function share(): Promise<void> {
    try {
      await job.run((options) => shareSession(database, files, sessionId, options));
    } catch (error) {
      console.warn(error);
      dialogs.alertFailure(backup.vbo.failed, error);
    }
  }

  return { isPreparing: job.progress !== null, share };
}
