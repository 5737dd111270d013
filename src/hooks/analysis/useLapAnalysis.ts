import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useDatabase } from '../../contexts/ServicesContext';
import type { LapAnalysis } from '../../domain/analysis/analyseLaps';
import {
  createLapAnalyst,
  type GuidedLaps,
  type LapAnalyst,
  type SectorsByLapId,
} from '../../services/analysis/lapAnalyst';

// A trace never changes, so these run again only when their laps do, and not after every write.
const ON_TRACES = { placeholderData: keepPreviousData, structuralSharing: false };

/** Its traces stay in memory for as long as the screen is open. */
export function useLapAnalyst(): LapAnalyst {
  const database = useDatabase();
  return useMemo(() => createLapAnalyst(database), [database]);
}

export function useLapAnalysis(
  analyst: LapAnalyst,
  { laps, guideLap }: GuidedLaps,
): UseQueryResult<LapAnalysis> {
  return useQuery({
    ...ON_TRACES,
    queryKey: ['lapAnalysis', laps, guideLap],
    queryFn: () => analyst.analyse({ laps, guideLap }),
    enabled: laps.length > 0,
  });
}

/** Undefined until they are timed, and for laps without a trace. */
export function useSectorTimes(
  analyst: LapAnalyst,
  { laps, guideLap }: GuidedLaps,
): SectorsByLapId | undefined {
  const spans = laps.map(({ id, startMs, timeMs }) => [id, startMs, timeMs]);
  return useQuery({
    ...ON_TRACES,
    queryKey: ['sectorTimes', spans, guideLap],
    queryFn: ({ signal }) => analyst.timeSectors({ laps, guideLap }, { signal }),
    enabled: laps.length > 0,
  }).data;
}
