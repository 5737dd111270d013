import type { Conditions } from '../../src/domain/rows';
import type { Draft } from '../../src/services/database/rows';
import type { NewSession } from '../../src/services/logbook/sessions';
import { CIRCUITS } from '../simulation/circuits';
import type { StintOptions } from '../simulation/stint';
import { type DiaryEntry, SEASONS } from './diary';
import { demoId } from './ids';
import { type DemoSheet, sheetFor } from './sheets';

const ORGANISERS = ['Vale Motor Club', 'High Desert Track Days', 'Kasumi Sports Driving'] as const;
/** The track is cold in the morning, and the driver is at their best after lunch. */
const TIMETABLE = [
  { time: '09:20', laps: 5, paceShare: 0.988 },
  { time: '11:05', laps: 8, paceShare: 0.996 },
  { time: '14:10', laps: 7, paceShare: 1 },
];
const PACE_SHARE: Record<Conditions, number> = { dry: 1, damp: 0.965, wet: 0.92 };
/** The driver grows steadier from one season to the next. */
const VARIATION_BY_SEASON = [0.26, 0.19, 0.12];

export interface DemoRun {
  session: NewSession;
  stint: StintOptions;
}

export interface DemoDay {
  event: Draft<'events'>;
  sheet: DemoSheet;
  runs: DemoRun[];
}

type DatedEntry = DiaryEntry & { season: number; date: string };

function runsOf(entry: DatedEntry, dayNumber: number): DemoRun[] {
  return TIMETABLE.map(({ time, laps, paceShare }, index) => {
    const runNumber = dayNumber * TIMETABLE.length + index;
    const conditions = entry.weather?.[index] ?? 'dry';
    const isAfternoon = index === TIMETABLE.length - 1;
    const { loggerHz, mistake } = isAfternoon ? entry : {};
    return {
      session: {
        id: demoId('session', runNumber),
        eventId: demoId('event', dayNumber),
        source: loggerHz ? 'gpsLogger' : 'live',
        startedAt: new Date(`${entry.date}T${time}:00`).toISOString(),
        conditions,
        notes: mistake && `Missed the apex of corner ${mistake.corner} on lap ${mistake.lap}.`,
      },
      stint: {
        circuit: CIRCUITS[entry.at],
        seed: runNumber,
        pace: entry.pace * paceShare * PACE_SHARE[conditions],
        variation: VARIATION_BY_SEASON[entry.season],
        mistakes: mistake && [mistake],
        laps: laps + (runNumber % 4),
        rateHz: loggerHz ?? 1,
        noiseM: loggerHz ? 0.4 : 2,
      },
    };
  });
}

function dayOf(entry: DatedEntry, dayNumber: number): DemoDay {
  return {
    event: {
      id: demoId('event', dayNumber),
      layoutId: demoId('layout', entry.at),
      carId: entry.carId,
      date: entry.date,
      organiser: ORGANISERS[entry.at],
      notes: entry.notes,
    },
    sheet: sheetFor(entry),
    runs: runsOf(entry, dayNumber),
  };
}

/** Each season's days, oldest first. Only the dates depend on `firstYear`. */
export function planSeasons(firstYear: number): DemoDay[][] {
  const everyEntry = SEASONS.flat();
  return SEASONS.map((diary, season) =>
    diary.map((entry) => {
      const date = `${firstYear + season}-${entry.on}`;
      return dayOf({ ...entry, season, date }, everyEntry.indexOf(entry));
    }),
  );
}
