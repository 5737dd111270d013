import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { loadSessionDetail, type SessionDetail } from '../../services/analysis/sessionDetail';
import { useLogbookQuery } from '../useLogbookQuery';

/** The session that the route names. */
export function useSessionDetail(): UseQueryResult<SessionDetail | null> {
  const { sessionId = '' } = useLocalSearchParams<{ sessionId?: string }>();
  return useLogbookQuery(['sessionDetail', sessionId], (reader) =>
    loadSessionDetail(reader, sessionId),
  );
}
