import type { UseQueryResult } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import type { LapAnalysis } from '../../domain/analysis/analyseLaps';
import { bestFirst, bestLapOf, type LoggedLap } from '../../domain/analysis/loggedLap';
import { optimalLapOf, type OptimalLap } from '../../domain/analysis/sectors';
import { isTimed } from '../../domain/laps/lap';
import type { Lap } from '../../domain/rows';
import type { SectorsByLapId } from '../../services/analysis/lapAnalyst';
import type { SessionDetail } from '../../services/analysis/sessionDetail';
import { setLapValid } from '../../services/logbook/laps';
import { useLapAnalysis, useLapAnalyst, useSectorTimes } from '../analysis/useLapAnalysis';
import { useLogbookWrite } from '../useLogbookWrite';

export interface SessionLaps {
  bestLap: Lap | null;
  sectors: SectorsByLapId | undefined;
  /** Null under two valid laps, where it would only repeat the best. */
  optimalLap: OptimalLap | null;
  /** The lap on the graphs: the best, until the driver picks another. */
  chosenLap: LoggedLap | undefined;
  analysis: UseQueryResult<LapAnalysis>;
  choose(lapId: string): void;
  setValid(lapId: string, valid: boolean): void;
  /** Opens the chosen lap against the best of the others here, with the faster as reference. */
  compareInSession(): void;
  compareWithFastest(): void;
}

export function useSessionLaps({ session, laps, traced, fastestLap }: SessionDetail): SessionLaps {
  const router = useRouter();
  const write = useLogbookWrite();
  const analyst = useLapAnalyst();
  const [chosenId, choose] = useState<string | null>(null);
  const chosenLap =
    traced.laps.find((lap) => lap.id === chosenId) ?? bestLapOf(traced.laps) ?? traced.laps.at(-1);
  const analysis = useLapAnalysis(analyst, { ...traced, laps: chosenLap ? [chosenLap] : [] });
  const sectors = useSectorTimes(analyst, traced);
  const validSectors = laps.filter((lap) => lap.valid).map((lap) => sectors?.get(lap.id) ?? null);

  function compareWith(rival: LoggedLap | null): void {
    const pair = [rival, chosenLap].filter((lap) => !!lap).filter(isTimed);
    const lapIds = bestFirst(pair).map((lap) => lap.id);
    const params = { layoutId: session.layoutId, laps: lapIds.join() };
    router.push({ pathname: '/compare', params });
  }

  return {
    bestLap: bestLapOf(laps),
    sectors,
    optimalLap: validSectors.length < 2 ? null : optimalLapOf(validSectors),
    chosenLap,
    analysis,
    choose,
    setValid: (lapId, valid) => void write((tx) => setLapValid(tx, lapId, valid)),
    compareInSession: () => compareWith(bestLapOf(traced.laps.filter((lap) => lap !== chosenLap))),
    compareWithFastest: () => compareWith(fastestLap),
  };
}
