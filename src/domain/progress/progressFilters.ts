import { CONDITIONS, type Conditions } from '../rows';
import { allLapTimesMs, type EventLaps, type Progress, progressOf, seasonOf } from './progress';

/** An event at one layout, with the counted laps of each of its sessions. */
export interface DrivenEvent {
  id: string;
  date: string;
  car: { id: string; name: string } | null;
  sessions: { conditions: Conditions | null; lapTimesMs: number[] }[];
}

/** An event with only the sessions that the filters let through, and all their laps. */
export type ShownEvent = DrivenEvent & EventLaps;

/** Null lets everything through. */
export interface ProgressFilters {
  carId: string | null;
  season: number | null;
  conditions: Conditions | null;
}

export interface FilterChoices {
  cars: { id: string; name: string }[];
  /** Newest first. */
  seasons: number[];
  conditions: Conditions[];
}

export const NO_FILTERS: ProgressFilters = { carId: null, season: null, conditions: null };

export function isFiltered(filters: ProgressFilters): boolean {
  return Object.values(filters).some((value) => value !== null);
}

/** The values to choose from, or none when choosing would leave nothing out. */
function choicesAmong<Value>(values: (Value | null)[]): Value[] {
  const distinct = [...new Set(values)];
  return distinct.length > 1 ? distinct.filter((value) => value !== null) : [];
}

export function filterChoicesOf(events: readonly DrivenEvent[]): FilterChoices {
  const carsById = new Map(events.map(({ car }) => [car?.id, car]));
  const conditions = choicesAmong(
    events.flatMap(({ sessions }) => sessions.map((session) => session.conditions)),
  );
  return {
    cars: choicesAmong([...carsById.values()]).sort((a, b) => a.name.localeCompare(b.name)),
    seasons: choicesAmong(events.map(({ date }) => seasonOf(date))).sort((a, b) => b - a),
    conditions: CONDITIONS.filter((each) => conditions.includes(each)),
  };
}

function inConditions(event: DrivenEvent, wanted: Conditions | null): ShownEvent {
  const sessions = event.sessions.filter(({ conditions }) => !wanted || conditions === wanted);
  return { ...event, sessions, lapTimesMs: allLapTimesMs(sessions) };
}

/** Progress over the laps that the filters show, or null if they show none. */
export function filteredProgressOf(
  events: readonly DrivenEvent[],
  { carId, season: year, conditions }: ProgressFilters,
  bestCount?: number,
): Progress<ShownEvent> | null {
  const shown = events
    .filter(({ car }) => carId === null || car?.id === carId)
    .map((event) => inConditions(event, conditions));
  const everySeason = progressOf(shown, bestCount);
  if (year === null) return everySeason;

  const season = everySeason?.seasons.find((each) => each.year === year);
  if (!season) return null;
  // A season shown alone still has its gain on the one before.
  return { ...progressOf<ShownEvent>(season.events, bestCount)!, gainOnLastSeason: season.gain };
}
