import { useStrings } from '../../contexts/LanguageContext';
import { useDatabase, useServices } from '../../contexts/ServicesContext';
import { removeVideo } from '../../services/importing/keptVideos';
import { relinkVideo } from '../../services/importing/relinkVideo';
import { useFootage, type SessionFootage } from '../analysis/useFootage';
import { useConfirmedDelete } from '../useConfirmedDelete';
import { useLongJob, type LongJob } from '../useLongJob';

export interface SessionVideo extends SessionFootage {
  relinking: Pick<LongJob, 'progress' | 'cancel'>;
  relink(): Promise<void>;
  remove(): Promise<void>;
}

export function useSessionVideo(sessionId: string): SessionVideo {
  const { device } = useServices();
  const database = useDatabase();
  const { common, session } = useStrings();
  const { video } = session;
  const relinking = useLongJob();
  const confirmedDelete = useConfirmedDelete();

  return {
    ...useFootage(sessionId),
    relinking,
    async relink() {
      try {
        const ran = await relinking.run((job) => relinkVideo(database, device, sessionId, job));
        if (ran?.result !== 'otherRecording') return;
        device.dialogs.alert(video.relinkFailed, video.otherRecording);
      } catch (error) {
        console.warn(error);
        device.dialogs.alert(video.relinkFailed, common.errors.nothingChanged);
      }
    },
    async remove() {
      await confirmedDelete(
        { title: video.removeTitle, message: video.removeMessage, confirmLabel: video.remove },
        (tx) => removeVideo(tx, sessionId),
      );
    },
  };
}
