import type { Lap, Session } from '../../domain/rows';
import type { Reader } from '../database/schema';
import { listLaps } from '../logbook/laps';
import type { GuidedLaps } from './lapAnalyst';
import {
  type FastestLap,
  findFastestLap,
  findGuideLap,
  listTracedLaps,
  personalBestMsAt,
} from './tracedLaps';

interface PlacedSession extends Session {
  date: string;
  layoutId: string;
  layoutName: string;
  trackName: string;
}

export interface SessionDetail {
  session: PlacedSession;
  laps: Lap[];
  layoutHasLine: boolean;
  hasTrace: boolean;
  personalBestMs: number | null;
  /** No laps unless the trace is on this phone. */
  traced: GuidedLaps;
  fastestLap: FastestLap | null;
}

export async function loadSessionDetail(
  reader: Reader,
  sessionId: string,
): Promise<SessionDetail | null> {
  const found = await reader.query
    .selectFrom('shownSessions as sessions')
    .innerJoin('events', 'events.id', 'sessions.eventId')
    .innerJoin('layouts', 'layouts.id', 'events.layoutId')
    .innerJoin('tracks', 'tracks.id', 'layouts.trackId')
    .leftJoin('traceChunks', 'traceChunks.sessionId', 'sessions.id')
    .selectAll('sessions')
    .select(['date', 'layoutId', 'layouts.name as layoutName', 'tracks.name as trackName'])
    .select(['sfLat1', 'traceChunks.position as traceChunk'])
    .where('sessions.id', '=', sessionId)
    .limit(1)
    .executeTakeFirst();
  if (!found) return null;

  const { sfLat1, traceChunk, ...session } = found;
  const { layoutId } = session;
  return {
    session,
    laps: await listLaps(reader, sessionId),
    layoutHasLine: sfLat1 !== null,
    hasTrace: traceChunk !== null,
    personalBestMs: await personalBestMsAt(reader, layoutId),
    traced: {
      laps: await listTracedLaps(reader, layoutId, sessionId),
      guideLap: await findGuideLap(reader, layoutId),
    },
    fastestLap: await findFastestLap(reader, layoutId),
  };
}
