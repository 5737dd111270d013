import { lightFormat } from 'date-fns/lightFormat';
import Papa from 'papaparse';
import { groupBy } from '../../domain/groupBy';
import { sheetCarName } from '../../domain/history/carNames';
import { escapeFormulas } from '../../domain/history/formulas';
import { formatLapTime } from '../../domain/laps/lapTime';
import type { Lap, Session } from '../../domain/rows';
import type { AllRows } from './snapshot';

/** Without it, Excel reads the file in the computer's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

// A spreadsheet saves 1:58.432 back as 01:58.4, so the time is also there as a whole number.
const HEADINGS = [
  ...['Date', 'Track', 'Layout', 'Car', 'Organiser', 'Session', 'Start', 'Conditions'],
  ...['Lap', 'Lap time', 'Lap time (ms)', 'Counted', 'Notes'],
];

function toCells(texts: string[]): string {
  return Papa.unparse([texts.map(escapeFormulas)]);
}

function byId<Row extends { id: string }>(rows: Row[]): Map<string | null | undefined, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}

/** The session's notes go on its first counted lap, since an import leaves out the others. */
function lapLines(sessionCells: string, session: Session, laps: Lap[]): string {
  const isCounted = (lap: Lap): boolean => lap.valid && session.supersededBy === null;
  const inOrder = [...laps].sort((a, b) => a.number - b.number);
  const lapWithNotes = inOrder.find(isCounted) ?? inOrder[0];
  const lines = inOrder.map((lap) => [
    sessionCells,
    lap.number,
    formatLapTime(lap.timeMs),
    lap.timeMs,
    isCounted(lap) ? 'yes' : 'no',
    lap === lapWithNotes ? toCells([session.notes]) : '',
  ]);
  return lines.map((cells) => `${cells.join()}\r\n`).join('');
}

/** Every lap that the driver can see, oldest first, as CSV text a session at a time. */
export function* writeLapsCsv(rows: AllRows): Generator<string> {
  yield `${BYTE_ORDER_MARK}${HEADINGS.join()}\r\n`;
  const [events, layouts] = [byId(rows.events), byId(rows.layouts)];
  const [tracks, cars] = [byId(rows.tracks), byId(rows.cars)];
  const shownLaps = rows.laps.filter((lap) => lap.deletedAt === null);
  const lapsBySession = groupBy(shownLaps, (lap) => lap.sessionId);
  const sessions = rows.sessions
    .filter((session) => session.deletedAt === null)
    .map((session) => ({ session, startMs: Date.parse(session.startedAt) }))
    .sort((a, b) => a.startMs - b.startMs);
  const days = groupBy(sessions, ({ session }) => events.get(session.eventId)?.date ?? '');

  for (const [date, sessionsOfDay] of days) {
    for (const [index, { session, startMs }] of sessionsOfDay.entries()) {
      const event = events.get(session.eventId);
      const layout = layouts.get(event?.layoutId);
      const car = cars.get(event?.carId);
      const sessionCells = toCells([
        date,
        tracks.get(layout?.trackId)?.name ?? '',
        layout?.name ?? '',
        car ? sheetCarName(car) : '',
        event?.organiser ?? '',
        String(index + 1),
        lightFormat(startMs, 'HH:mm'),
        session.conditions ?? '',
      ]);
      yield lapLines(sessionCells, session, lapsBySession.get(session.id) ?? []);
    }
  }
}
