import type { UseQueryResult } from '@tanstack/react-query';
import { loadTrackProgress, type TrackProgress } from '../../services/progress/trackProgress';
import { useLogbookQuery } from '../useLogbookQuery';

export function useTrackProgress(
  trackId: string,
  layoutId?: string,
): UseQueryResult<TrackProgress | null> {
  return useLogbookQuery(['trackProgress', trackId, layoutId], (reader) =>
    loadTrackProgress(reader, trackId, layoutId),
  );
}
