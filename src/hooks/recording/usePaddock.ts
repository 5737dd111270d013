import type { UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../../contexts/ServicesContext';
import { calendarDateOf } from '../../domain/calendar';
import { loadPaddock, type Paddock } from '../../services/recording/destination';
import { useLogbookQuery } from '../useLogbookQuery';

export function usePaddock(eventId: string | undefined): UseQueryResult<Paddock> {
  const today = calendarDateOf(useServices().device.clock.now());
  return useLogbookQuery(['paddock', today, eventId], (reader) =>
    loadPaddock(reader, today, eventId),
  );
}
