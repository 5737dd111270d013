import { middayOf } from '../../domain/calendar';
import type { PlannedDay, StoredSession } from '../../domain/history/plan';
import type { SheetLap } from '../../domain/history/sheet';
import { LIMITS } from '../../domain/limits';
import type { Draft } from '../database/rows';
import { lapRowOf } from '../logbook/laps';

const MIDDAY_MINUTE = 12 * 60;

export interface HistoryRows {
  events: Draft<'events'>[];
  sessions: Draft<'sessions'>[];
  laps: Draft<'laps'>[];
}

/** Sheets often repeat a note on each row of a session. */
function joinNotes(notes: string[]): string {
  return [...new Set(notes)].filter(Boolean).join('\n').slice(0, LIMITS.notesLength);
}

/** A note is about the day, unless its row names a session or the event is already stored. */
function isAboutEvent(lap: SheetLap, { event }: PlannedDay): boolean {
  return event.isNew && lap.session === '';
}

function newEvent(day: PlannedDay): Draft<'events'> {
  const { id, date, layout, car } = day.event;
  const laps = day.additions.flatMap((addition) => addition.laps);
  return {
    id,
    date,
    layoutId: layout.id,
    carId: car?.id,
    organiser: laps.find((lap) => lap.organiser)?.organiser,
    notes: joinNotes(laps.filter((lap) => isAboutEvent(lap, day)).map((lap) => lap.notes)),
  };
}

function newSession(id: string, day: PlannedDay, laps: SheetLap[]): Draft<'sessions'> {
  const { line, minuteOfDay, session: label } = laps[0]!;
  const afterMiddayMs = ((minuteOfDay ?? MIDDAY_MINUTE) - MIDDAY_MINUTE) * 60_000;
  const notes = laps.filter((lap) => !isAboutEvent(lap, day)).map((lap) => lap.notes);
  return {
    id,
    eventId: day.event.id,
    source: 'manual',
    state: 'finalised',
    // A millisecond a line keeps sessions without a time of day in the sheet's order.
    startedAt: new Date(middayOf(day.event.date) + afterMiddayMs + line).toISOString(),
    conditions: laps.find((lap) => lap.conditions)?.conditions,
    // Sessions have no name, so one such as "Qualifying" heads the notes.
    notes: joinNotes(/^\d*$/.test(label) ? notes : [label, ...notes]),
  };
}

function withMoreNotes(session: StoredSession, laps: SheetLap[]): StoredSession {
  const more = laps.map((lap) => lap.notes).filter((note) => !session.notes.includes(note));
  return more.length > 0 ? { ...session, notes: joinNotes([session.notes, ...more]) } : session;
}

/** Adds to `rows` what has to be saved for one event. */
export function addRowsOfDay(rows: HistoryRows, day: PlannedDay, newId: () => string): void {
  if (day.event.isNew) rows.events.push(newEvent(day));
  for (const { after, laps } of day.additions) {
    const session = after ? withMoreNotes(after, laps) : newSession(newId(), day, laps);
    if (session !== after) rows.sessions.push(session);
    const lastNumber = after?.laps.at(-1)?.number ?? 0;
    laps.forEach(({ timeMs }, index) => {
      rows.laps.push(lapRowOf(session.id, { number: lastNumber + index + 1, timeMs, valid: true }));
    });
  }
}
