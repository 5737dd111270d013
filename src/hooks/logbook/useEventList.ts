import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { EventSummary } from '../../domain/summaries';
import { listNewestEvents } from '../../services/logbook/events';
import { useLogbookQuery } from '../useLogbookQuery';

const PAGE_SIZE = 30;

/** The newest events, and more as the driver scrolls, so that ten seasons open as fast as one. */
export function useEventList(): { events: UseQueryResult<EventSummary[]>; loadMore(): void } {
  const [count, setCount] = useState(PAGE_SIZE);
  const events = useLogbookQuery(['events', count], (reader) => listNewestEvents(reader, count));
  return {
    events,
    loadMore() {
      if (events.data?.length === count) setCount(count + PAGE_SIZE);
    },
  };
}
