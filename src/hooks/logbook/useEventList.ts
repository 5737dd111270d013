import type { EventSummary } from '../../domain/summaries';
import { listNewestEvents } from '../../services/logbook/events';
import { useGrowingList, type GrowingList } from '../useGrowingList';

export function useEventList(): GrowingList<EventSummary> {
  return useGrowingList(['events'], listNewestEvents);
}
