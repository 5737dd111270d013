import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { LOGBOOK_KEY } from '../contexts/LogbookProvider';
import { useDatabase } from '../contexts/ServicesContext';
import type { Reader } from '../services/database/schema';

/**
 * Reads the driver's database, and again after every write. The key names the read and its
 * arguments; while a new key loads, the last result stays on screen.
 */
export function useLogbookQuery<Data>(
  key: readonly unknown[],
  read: (reader: Reader) => Promise<Data>,
): UseQueryResult<Data> {
  const database = useDatabase();
  return useQuery({
    queryKey: [LOGBOOK_KEY, ...key],
    queryFn: () => read(database),
    placeholderData: keepPreviousData,
  });
}
