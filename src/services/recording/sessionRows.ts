import { calendarDateOf } from '../../domain/calendar';
import { lineColumns, lineOf, type TimingLine } from '../../domain/laps/timingLine';
import { placeName } from '../../domain/names';
import type { Trace } from '../../domain/traces/trace';
import type { Transaction } from '../database/database';
import { amendRow, deletionTime, editRow, findRow, getRow, saveRows } from '../database/rows';
import type { Reader } from '../database/schema';
import { deleteTrack } from '../logbook/deleting';
import { ensureEventOfDay } from '../logbook/eventOfDay';
import { addPlace, ensurePlace, placeOfEvent } from '../logbook/places';
import { saveSession } from '../logbook/sessions';
import { recountStrandedRuns } from '../runs/stranded';
import type { Destination } from './destination';
import { BLANK_MEMO, writeMemo, type Memo } from './journal';

/** The session that is being recorded, with what its layout says about timing it. */
export interface RunningSession {
  id: string;
  startedAt: string;
  placeName: string;
  line: TimingLine | null;
  lengthM: number | null;
}

export interface SavedRecording {
  sessionId: string;
  /** The laps were timed on a line that the driver has yet to confirm. */
  isLineProvisional: boolean;
}

export async function findRunningSession({ query }: Reader): Promise<RunningSession | null> {
  const row = await query
    .selectFrom('shownSessions as sessions')
    .innerJoin('events', 'events.id', 'sessions.eventId')
    .innerJoin('layouts', 'layouts.id', 'events.layoutId')
    .innerJoin('tracks', 'tracks.id', 'layouts.trackId')
    .selectAll('layouts')
    .select(['sessions.id as sessionId', 'sessions.startedAt', 'tracks.name as trackName'])
    .where('sessions.state', '=', 'recording')
    .executeTakeFirst();
  if (!row) return null;
  return {
    id: row.sessionId,
    startedAt: row.startedAt,
    placeName: placeName(row.trackName, row.name),
    line: lineOf(row),
    lengthM: row.lengthM,
  };
}

async function ensureLayout(
  tx: Transaction,
  destination: Exclude<Destination, { kind: 'event' }>,
): Promise<string> {
  if (destination.kind === 'layout') return destination.layoutId;
  const place = { trackName: destination.trackName, layoutName: '', line: null };
  // A typed name may be a known track's. Two tracks that were left unnamed only share a date.
  return destination.kind === 'typedTrack' ? ensurePlace(tx, place) : addPlace(tx, place);
}

async function ensureEvent(tx: Transaction, destination: Destination): Promise<string> {
  if (destination.kind === 'event') return destination.eventId;
  const layoutId = await ensureLayout(tx, destination);
  const date = calendarDateOf(tx.nowMs);
  return ensureEventOfDay(tx, { layoutId, date, carId: destination.carId });
}

export async function beginSession(tx: Transaction, destination: Destination): Promise<void> {
  const eventId = await ensureEvent(tx, destination);
  const { trackId } = await placeOfEvent(tx, eventId);
  const startedAt = new Date(tx.nowMs).toISOString();
  await saveRows(tx, 'sessions', [
    { id: tx.newId(), eventId, source: 'live', startedAt, state: 'recording' },
  ]);
  const isNewTrack = destination.kind === 'newTrack';
  await writeMemo(tx, {
    ...BLANK_MEMO,
    addedTrackId: isNewTrack ? trackId : null,
    isTrackGuessed: isNewTrack && destination.isGuess,
  });
}

/** Deletes the track that Start added, unless the driver has since put something there. */
async function deleteAddedTrack(tx: Transaction, { addedTrackId }: Memo): Promise<void> {
  if (!addedTrackId) return;
  const [event, ...others] = await tx.query
    .selectFrom('shownEvents as events')
    .innerJoin('layouts', 'layouts.id', 'events.layoutId')
    .leftJoin('shownSessions as sessions', 'sessions.eventId', 'events.id')
    .select(['events.id', 'events.notes', 'events.organiser', 'sessions.id as sessionId'])
    .where('layouts.trackId', '=', addedTrackId)
    .execute();
  if (others.length > 0 || event?.sessionId || event?.notes || event?.organiser) return;
  if (event && (await findRow(tx, 'setups', event.id))) return;
  await deleteTrack(tx, addedTrackId);
}

/** Moves a session from the track that Start guessed to the known layout where the car is. */
export async function moveSession(
  tx: Transaction,
  sessionId: string,
  layoutId: string,
  memo: Memo,
): Promise<void> {
  const session = await getRow(tx, 'sessions', sessionId);
  const { date, carId } = await getRow(tx, 'events', session.eventId);
  const eventId = await ensureEventOfDay(tx, { layoutId, date, carId });
  await editRow(tx, 'sessions', sessionId, { eventId });
  await deleteAddedTrack(tx, memo);
}

/** Takes back a recording that got no position at all. */
export async function discardSession(
  tx: Transaction,
  sessionId: string,
  memo: Memo,
): Promise<void> {
  await editRow(tx, 'sessions', sessionId, { state: 'failed', deletedAt: deletionTime(tx) });
  await recountStrandedRuns(tx);
  await deleteAddedTrack(tx, memo);
}

/** Replaces the journal with a trace and laps. A layout without a line takes the provisional one. */
export async function finaliseSession(
  tx: Transaction,
  sessionId: string,
  trace: Trace,
  { provisionalLine }: Memo,
): Promise<SavedRecording> {
  // Going first, this frees more room than the trace needs, which matters on a full disk.
  await tx.query.deleteFrom('liveFixes').where('sessionId', '=', sessionId).execute();
  const session = await getRow(tx, 'sessions', sessionId);
  const layout = await placeOfEvent(tx, session.eventId);
  const line = lineOf(layout) ?? provisionalLine;
  const isLineProvisional = line !== null && line === provisionalLine;
  if (isLineProvisional) await amendRow(tx, 'layouts', layout.id, lineColumns(line));
  await saveSession(tx, session, { trace, line });
  return { sessionId, isLineProvisional };
}
