import { useRouter } from 'expo-router';
import { useStrings } from '../../contexts/LanguageContext';
import type { Session } from '../../domain/rows';
import { deleteSession } from '../../services/logbook/deleting';
import { countThisTiming } from '../../services/runs/sameRun';
import { useConfirmedDelete } from '../useConfirmedDelete';
import { useLogbookWrite } from '../useLogbookWrite';

interface SessionActions {
  editNotes(): void;
  editLapTimes(): void;
  editLine(): void;
  backToRecording(): void;
  countThisTiming(): void;
  delete(): Promise<void>;
}

export function useSessionActions({ id: sessionId, eventId }: Session): SessionActions {
  const router = useRouter();
  const write = useLogbookWrite();
  const confirmedDelete = useConfirmedDelete();
  const { deleteTitle: title, deleteMessage: message } = useStrings().session;
  const params = { sessionId };

  return {
    editNotes: () => router.push({ pathname: '/edit/session', params }),
    editLapTimes: () => router.push({ pathname: '/edit/laps', params }),
    editLine: () => router.push({ pathname: '/edit/line', params }),
    backToRecording: () => router.replace('/record'),
    countThisTiming: () => void write((tx) => countThisTiming(tx, sessionId)),
    async delete() {
      const isDeleted = await confirmedDelete({ title, message }, (tx) =>
        deleteSession(tx, sessionId),
      );
      if (isDeleted) router.dismissTo({ pathname: '/event/[eventId]', params: { eventId } });
    },
  };
}
