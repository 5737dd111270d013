import type { UseQueryResult } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import type { EventDetail } from '../../domain/summaries';
import { addNextDay } from '../../services/logbook/addNextDay';
import { loadEvent } from '../../services/logbook/events';
import { useLogbookQuery } from '../useLogbookQuery';
import { useLogbookWrite } from '../useLogbookWrite';

interface EventDetailState {
  detail: UseQueryResult<EventDetail | null>;
  openNextDay(): Promise<void>;
}

export function useEventDetail(eventId: string): EventDetailState {
  const router = useRouter();
  const write = useLogbookWrite();
  return {
    detail: useLogbookQuery(['event', eventId], (reader) => loadEvent(reader, eventId)),
    async openNextDay() {
      const added = await write((tx) => addNextDay(tx, eventId));
      if (added) router.replace(`/event/${added.result}`);
    },
  };
}
