import { useStrings } from '../../contexts/LanguageContext';
import { useDatabase, useServices } from '../../contexts/ServicesContext';
import { removeVideo } from '../../services/importing/keptVideos';
import { relinkVideo } from '../../services/importing/relinkVideo';
import { useFootage, type SessionFootage } from '../analysis/useFootage';
import { useConfirmedDelete } from '../useConfirmedDelete';
import { useDialogs } from '../useDialogs';
import { useLongJob, type LongJob } from '../useLongJob';

export interface SessionVideo extends SessionFootage {
  remove(): Promise<void>;
}

export function useSessionVideo(sessionId: string): SessionVideo {
  const { video } = useStrings().session;
  const confirmedDelete = useConfirmedDelete();

  return {
    ...useFootage(sessionId),
    async remove() {
      await confirmedDelete(
        { title: video.removeTitle, message: video.removeMessage, confirmLabel: video.remove },
        (tx) => removeVideo(tx, sessionId),
      );
    },
  };
}

export function useVideoRelink(
  sessionId: string,
): Omit<LongJob, 'run'> & { relink(): Promise<void> } {
  const { device } = useServices();
  const database = useDatabase();
  const dialogs = useDialogs();
  const { relinkFailed, otherRecording } = useStrings().session.video;
  const { run, ...job } = useLongJob();

  return {
    ...job,
    async relink() {
      try {
        const ran = await run((options) => relinkVideo(database, device, sessionId, options));
        if (ran?.result === 'otherRecording') dialogs.alert(relinkFailed, otherRecording);
      } catch (error) {
        console.warn(error);
        dialogs.alertFailure(relinkFailed, error);
      }
    },
  };
}
