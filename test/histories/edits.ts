import type { Transaction } from '../../src/services/database/database';
import { editRow, saveRows } from '../../src/services/database/rows';
import type { Reader } from '../../src/services/database/schema';
import {
  deleteEvent,
  deleteLayout,
  deleteSession,
  deleteTrack,
} from '../../src/services/logbook/deleting';
import { editDriver } from '../../src/services/logbook/driver';
import { listLaps, replaceLaps, setLapValid, typedLaps } from '../../src/services/logbook/laps';
import { addPlace } from '../../src/services/logbook/places';
import { saveSession } from '../../src/services/logbook/sessions';
import type { Dice } from './dice';

/** What an edit did to sessions, as the driver who made it would tell it. */
export interface Testimony {
  timed?: { sessionId: string; lapCount: number };
  deletedSessionIds?: string[];
}

export type Edit = (tx: Transaction, dice: Dice) => Promise<Testimony | void>;

const STARTED_AT = '2027-05-15T09:00:00.000Z';

const someText = (dice: Dice) => `Note ${dice.below(1000)}`;
const someLapTimesMs = (dice: Dice) =>
  Array.from({ length: 1 + dice.below(4) }, () => 90_000 + dice.below(9000));

/** The finished sessions that a phone shows, each with what it is filed under. */
function sessionsShownBy({ query }: Reader) {
  return query
    .selectFrom('shownSessions as session')
    .innerJoin('events', 'events.id', 'session.eventId')
    .innerJoin('layouts', 'layouts.id', 'events.layoutId')
    .select(['session.id as sessionId', 'eventId', 'layoutId', 'trackId'])
    .where('state', '=', 'finalised')
    .execute();
}

type ShownSession = Awaited<ReturnType<typeof sessionsShownBy>>[number];

function toSomeSession(
  edit: (tx: Transaction, session: ShownSession, dice: Dice) => ReturnType<Edit>,
): Edit {
  return async (tx, dice) => {
    const session = dice.pick(await sessionsShownBy(tx));
    return session && edit(tx, session, dice);
  };
}

async function someLayoutId(tx: Transaction, dice: Dice) {
  const layouts = await tx.query.selectFrom('shownLayouts').select('id').execute();
  const known = dice.pick([...layouts, null]);
  return known?.id ?? addPlace(tx, { trackName: someText(dice), layoutName: 'Full', line: null });
}

async function someEventId(tx: Transaction, dice: Dice) {
  const events = await tx.query.selectFrom('shownEvents').select('id').execute();
  const known = dice.pick([...events, null]);
  if (known) return known.id;
  const event = { id: tx.newId(), date: '2027-05-15', notes: someText(dice) };
  await saveRows(tx, 'events', [{ ...event, layoutId: await someLayoutId(tx, dice) }]);
  return event.id;
}

const addSession: Edit = async (tx, dice) => {
  const session = { id: tx.newId(), eventId: await someEventId(tx, dice), notes: someText(dice) };
  const lapTimesMs = someLapTimesMs(dice);
  await saveSession(tx, { ...session, source: 'manual', startedAt: STARTED_AT }, { lapTimesMs });
  return { timed: { sessionId: session.id, lapCount: lapTimesMs.length } };
};

function findRecording({ query }: Reader) {
  return query
    .selectFrom('sessions')
    .selectAll()
    .where('state', '=', 'recording')
    .executeTakeFirst();
}

const startRecording: Edit = async (tx, dice) => {
  if (await findRecording(tx)) return;
  const session = { id: tx.newId(), eventId: await someEventId(tx, dice), startedAt: STARTED_AT };
  await saveRows(tx, 'sessions', [{ ...session, source: 'live', state: 'recording' }]);
};

export const stopRecording: Edit = async (tx, dice) => {
  const session = await findRecording(tx);
  if (!session) return;
  const lapTimesMs = someLapTimesMs(dice);
  await saveSession(tx, session, { lapTimesMs });
  return { timed: { sessionId: session.id, lapCount: lapTimesMs.length } };
};

const timeAgain = toSomeSession(async (tx, { sessionId }, dice) => {
  const laps = typedLaps(someLapTimesMs(dice));
  await replaceLaps(tx, sessionId, laps);
  return { timed: { sessionId, lapCount: laps.length } };
});

const flipLap = toSomeSession(async (tx, { sessionId }, dice) => {
  const lap = dice.pick(await listLaps(tx, sessionId))!;
  await setLapValid(tx, lap.id, !lap.valid);
});

function deleting(level: keyof ShownSession, remove: typeof deleteSession): Edit {
  return toSomeSession(async (tx, chosen) => {
    const under = (await sessionsShownBy(tx)).filter((other) => other[level] === chosen[level]);
    await remove(tx, chosen[level]);
    return { deletedSessionIds: under.map(({ sessionId }) => sessionId) };
  });
}

/** Each is as likely as the next, so adding a session is listed more than once. */
export const EDITS: Edit[] = [
  addSession,
  addSession,
  addSession,
  startRecording,
  stopRecording,
  timeAgain,
  flipLap,
  (tx, dice) => editDriver(tx, { displayName: someText(dice) }),
  toSomeSession((tx, { sessionId }, dice) =>
    editRow(tx, 'sessions', sessionId, { notes: someText(dice) }),
  ),
  toSomeSession((tx, { eventId }, dice) =>
    editRow(tx, 'events', eventId, { notes: someText(dice) }),
  ),
  toSomeSession(async (tx, { eventId }, dice) =>
    editRow(tx, 'events', eventId, { layoutId: await someLayoutId(tx, dice) }),
  ),
  deleting('sessionId', deleteSession),
  deleting('eventId', deleteEvent),
  deleting('layoutId', deleteLayout),
  deleting('trackId', deleteTrack),
];
