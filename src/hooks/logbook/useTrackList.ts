import type { UseQueryResult } from '@tanstack/react-query';
import type { TrackSummary } from '../../domain/summaries';
import { listTracks } from '../../services/logbook/tracks';
import { useLogbookQuery } from '../useLogbookQuery';

export function useTrackList(): UseQueryResult<TrackSummary[]> {
  return useLogbookQuery(['tracks'], listTracks);
}
