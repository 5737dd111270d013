import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import type { Database } from '../services/database/database';
import { DatabaseContext } from './ServicesContext';

/** Queries whose key starts with this are read again after every write. */
export const LOGBOOK_KEY = 'logbook';

function createQueryClient(): QueryClient {
  // The database is local: it works offline, a retry won't help, and reading again is cheap.
  const local = { networkMode: 'always', retry: false, gcTime: 0 } as const;
  return new QueryClient({
    defaultOptions: { queries: { ...local, staleTime: Infinity }, mutations: local },
  });
}

/** Ends once every screen has the logbook's latest data. It joins reads that are under way. */
export function refreshScreens(queries: QueryClient): Promise<void> {
  return queries.invalidateQueries({ queryKey: [LOGBOOK_KEY] }, { cancelRefetch: false });
}

interface LogbookProviderProps {
  database: Database;
  children: ReactNode;
}

export function LogbookProvider({ database, children }: LogbookProviderProps): ReactElement {
  const [queries] = useState(createQueryClient);

  useEffect(
    () =>
      database.onWrite(async () => {
        // Without the cancel, a first read that began before the write would be kept.
        await queries.cancelQueries({ queryKey: [LOGBOOK_KEY] });
        await refreshScreens(queries);
      }),
    [database, queries],
  );

  return (
    <DatabaseContext value={database}>
      <QueryClientProvider client={queries}>{children}</QueryClientProvider>
    </DatabaseContext>
  );
}
