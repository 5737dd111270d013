import type { Generated, Kysely } from 'kysely';
import type {
  Conditions,
  Lap,
  Layout,
  Rows,
  Session,
  TableName,
  Track,
  TrackEvent,
} from '../../domain/rows';

interface SyncItemTable {
  id: Generated<number>;
  tableName: TableName;
  rowId: string;
  op: 'upsert' | 'delete';
  updatedAt: number;
  attempts: Generated<number>;
  /** Why the server last refused the item. */
  error: string | null;
}

/** Tables that never leave the phone. */
interface DeviceTables {
  syncItems: SyncItemTable;
  traceChunks: { sessionId: string; position: number; data: Uint8Array };
  /** The journal of a running recording. Stop packs it into trace chunks. */
  liveFixes: {
    sessionId: string;
    timestampMs: number;
    lat: number;
    lon: number;
    speedMps: number | null;
    accuracyM: number | null;
  };
  sessionVideos: {
    sessionId: string;
    position: number;
    name: string;
    /** Null once the driver removes the video. The rest stays, so that it can be relinked. */
    address: string | null;
    /** The trace time of the file's first frame. */
    startMs: number;
    durationMs: number;
  };
  localValues: { key: string; value: string };
  /** One row for each event with counted laps, so that no list has to read laps. */
  eventTotals: {
    eventId: string;
    layoutId: string;
    carId: string | null;
    date: string;
    lapCount: number;
    drivenMs: number;
    bestLapMs: number;
    /** These two are over the laps whose trace is on this phone, and null if there is none. */
    bestTracedLapMs: number | null;
    finestTraceHz: number | null;
  };
}

/** The views of `SHOWN_ROWS_SQL`. Screens read these, not the tables under them. */
interface Views {
  shownTracks: Track;
  shownLayouts: Layout;
  shownEvents: TrackEvent;
  shownSessions: Session;
  countedLaps: Lap & { eventId: string; conditions: Conditions | null };
}

export type Schema = Rows & DeviceTables & Views;

/** A database or an open transaction: what a function that only reads takes. */
export interface Reader {
  userId: string;
  query: Kysely<Schema>;
}
