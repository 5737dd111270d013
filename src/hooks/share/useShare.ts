import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useDatabase, useServices } from '../../contexts/ServicesContext';
import type { PublicStats } from '../../domain/progress/publicStats';
import {
  loadPublicStats,
  loadShareSettings,
  refreshShare,
  type ShareSettings,
} from '../../services/account/share';
import { useIsOnline } from '../useIsOnline';
import { useLogbookQuery } from '../useLogbookQuery';

export const SHARE_CHECK_KEY = ['shareCheck'];

interface Share {
  settings: UseQueryResult<ShareSettings>;
  /** Asks the server, in case another phone has changed the link or the switch. */
  check: UseQueryResult<unknown>;
}

export function useShare(): Share {
  const { account } = useServices();
  const database = useDatabase();
  return {
    settings: useLogbookQuery(['shareSettings'], loadShareSettings),
    check: useQuery({
      queryKey: SHARE_CHECK_KEY,
      queryFn: () => refreshShare(account, database),
      enabled: useIsOnline(),
      staleTime: 0,
    }),
  };
}

export function usePublicStats(): UseQueryResult<PublicStats> {
  return useLogbookQuery(['publicStats'], loadPublicStats);
}

export function useLinkActions(url: string): { isCopied: boolean; copy(): void; send(): void } {
  const { sharing } = useServices().device;
  const [copiedUrl, setCopiedUrl] = useState<string | null>(null);
  return {
    isCopied: copiedUrl === url,
    copy: () => void sharing.copyText(url).then(() => setCopiedUrl(url)),
    send: () => void sharing.shareText(url),
  };
}
