import type { UseQueryResult } from '@tanstack/react-query';
import { loadPaddock, type Paddock } from '../../services/recording/destination';
import { useLogbookQuery } from '../useLogbookQuery';
import { useToday } from '../useToday';

export function usePaddock(eventId: string | undefined): UseQueryResult<Paddock> {
  const today = useToday();
  return useLogbookQuery(['paddock', today, eventId], (reader) =>
    loadPaddock(reader, today, eventId),
  );
}
