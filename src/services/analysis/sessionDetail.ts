import { lineOf } from '../../domain/laps/timingLine';
import type { Lap, Session } from '../../domain/rows';
import { findUndeleted, getRow } from '../database/rows';
import type { Reader } from '../database/schema';
import { listLaps } from '../logbook/laps';
import { placeOfEvent } from '../logbook/places';
import { hasTrace } from '../logbook/traces';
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
  const session = await findUndeleted(reader, 'sessions', sessionId);
  if (!session) return null;

  const { date, layoutId } = await getRow(reader, 'events', session.eventId);
  const place = await placeOfEvent(reader, session.eventId);
  return {
    session: { ...session, date, layoutId, layoutName: place.name, trackName: place.trackName },
    laps: await listLaps(reader, sessionId),
    layoutHasLine: lineOf(place) !== null,
    hasTrace: await hasTrace(reader, sessionId),
    personalBestMs: await personalBestMsAt(reader, layoutId),
    traced: {
      laps: await listTracedLaps(reader, layoutId, sessionId),
      guideLap: await findGuideLap(reader, layoutId),
    },
    fastestLap: await findFastestLap(reader, layoutId),
  };
}
