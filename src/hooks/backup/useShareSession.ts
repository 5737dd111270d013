import { useStrings } from '../../contexts/LanguageContext';
import { useDatabase, useServices } from '../../contexts/ServicesContext';
import { shareSession } from '../../services/backup/shareSession';
import { isDiskFull } from '../../services/database/diskFull';
import { useLongJob } from '../useLongJob';

interface SessionSharing {
  isPreparing: boolean;
  share(): Promise<void>;
}

export function useShareSession(sessionId: string): SessionSharing {
  const database = useDatabase();
  const { files, dialogs } = useServices().device;
  const { backup, common } = useStrings();
  const job = useLongJob();

  async function share(): Promise<void> {
    try {
      await job.run((options) => shareSession(database, files, sessionId, options));
    } catch (error) {
      console.warn(error);
      const { diskFull, nothingChanged } = common.errors;
      dialogs.alert(backup.vbo.failed, isDiskFull(error) ? diskFull : nothingChanged);
    }
  }

  return { isPreparing: job.progress !== null, share };
}
