import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import type { LocationAccess } from '../../device/recording';
import { askForLocation } from '../../services/recording/access';
import { useRepeating } from './useRepeating';

// Android's quick settings switch location on without the app being told, or leaving the front.
const RECHECK_MS = 1000;

/** Asks for location once, and then follows whatever the driver changes in Settings. */
export function useLocationAccess(): UseQueryResult<LocationAccess> {
  const { gps } = useServices().device;
  const hasAsked = useRef(false);

  const query = useQuery({
    queryKey: ['locationAccess'],
    async queryFn() {
      if (!hasAsked.current) await askForLocation(gps);
      hasAsked.current = true;
      return gps.access();
    },
  });
  const { refetch } = query;
  const recheck = useCallback(() => refetch({ cancelRefetch: false }), [refetch]);
  useRepeating(RECHECK_MS, recheck);
  return query;
}
