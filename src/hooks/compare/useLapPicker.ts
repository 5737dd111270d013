import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { LoggedLap } from '../../domain/analysis/loggedLap';
import { isTimed } from '../../domain/laps/lap';
import type { ChosenLaps } from '../../services/analysis/chosenLaps';
import {
  listTracedLaps,
  listTracedSessions,
  type TracedSession,
} from '../../services/analysis/tracedLaps';
import { useGrowingList } from '../useGrowingList';
import { useLogbookQuery } from '../useLogbookQuery';

export interface LapPicking {
  sessions: UseQueryResult<TracedSession[]>;
  loadMore(): void;
  openSessionId: string | null;
  /** The timed laps of the open session. No other session's are read. */
  openLaps: LoggedLap[];
  toggleSession(sessionId: string): void;
  picked: LoggedLap[];
  isPicked(lap: LoggedLap): boolean;
  toggleLap(lap: LoggedLap): void;
}

export function useLapPicker({ layoutId, laps }: ChosenLaps): LapPicking {
  const [picked, setPicked] = useState(laps);
  const [openedId, setOpenedId] = useState<string | null | undefined>(laps.at(-1)?.sessionId);
  const { query: sessions, loadMore } = useGrowingList(
    ['tracedSessions', layoutId],
    (reader, count) => listTracedSessions(reader, layoutId, count),
  );
  const newestId = sessions.data?.[0]?.id ?? null;
  const openSessionId = openedId === undefined ? newestId : openedId;
  const { data: lapsRead = [] } = useLogbookQuery(['tracedLaps', openSessionId], async (reader) =>
    openSessionId ? listTracedLaps(reader, layoutId, openSessionId) : [],
  );
  const isPicked = (lap: LoggedLap): boolean => picked.some(({ id }) => id === lap.id);

  return {
    sessions,
    loadMore,
    openSessionId,
    openLaps: lapsRead.filter((lap) => lap.sessionId === openSessionId && isTimed(lap)),
    toggleSession: (sessionId) => setOpenedId(sessionId === openSessionId ? null : sessionId),
    picked,
    isPicked,
    toggleLap: (lap) =>
      setPicked(isPicked(lap) ? picked.filter(({ id }) => id !== lap.id) : [...picked, lap]),
  };
}
