import { millisecondsInDay } from 'date-fns/constants';
import { min } from 'simple-statistics';
import { groupBy } from '../groupBy';
import {
  BEST_COUNT,
  bestAverageMs,
  consistencyPercent,
  type EventBest,
  paceTrendSecondsPerMonth,
} from './stats';

/** A trend over fewer days than this is stretched to make a month, so it says little. */
export const SHORT_TREND_DAYS = 30;

/** An event with the times of its counted laps. Any other fields are passed through. */
export interface EventLaps {
  date: string;
  lapTimesMs: readonly number[];
}

export type EventProgress<Event = EventLaps> = Event & EventBest & { isPersonalBest: boolean };

/** `gapMs` is negative when the later season's best lap is the faster. */
export interface SeasonGain {
  overYear: number;
  gapMs: number;
}

export interface Season<Event = EventLaps> {
  year: number;
  /** Oldest first. */
  events: EventProgress<Event>[];
  bestLapMs: number;
  /** On the last season driven before this one. */
  gain: SeasonGain | null;
}

export type PaceTrend =
  | { kind: 'slope'; secondsPerMonth: number; isShortSpan: boolean }
  | { kind: 'tooFewEvents' | 'oneDate' };

export interface Progress<Event = EventLaps> {
  /** Oldest first, as are the seasons. */
  events: EventProgress<Event>[];
  seasons: Season<Event>[];
  /** The event at which the best lap was first set. */
  best: EventProgress<Event>;
  gainOnLastSeason: SeasonGain | null;
  lapCount: number;
  /** The laps behind the best-N average, fastest first. */
  fastestLapsMs: number[];
  bestAverageMs: number | null;
  consistencyPercent: number | null;
  paceTrend: PaceTrend;
}

export function seasonOf(date: string): number {
  return Number(date.slice(0, 4));
}

/** All their lap times in one list. Without a JIT, `concat` is many times faster than `flatMap`. */
export function allLapTimesMs(driven: readonly Pick<EventLaps, 'lapTimesMs'>[]): number[] {
  return ([] as number[]).concat(...driven.map(({ lapTimesMs }) => lapTimesMs));
}

/** The events oldest first. A personal best is faster than every event before it. */
function markPersonalBests<Event extends EventBest>(
  events: readonly Event[],
): EventProgress<Event>[] {
  const oldestFirst = [...events].sort(
    (a, b) => Date.parse(a.date) - Date.parse(b.date) || a.bestLapMs - b.bestLapMs,
  );
  let bestSoFarMs = Infinity;
  return oldestFirst.map((event) => {
    const isPersonalBest = event.bestLapMs < bestSoFarMs;
    if (isPersonalBest) bestSoFarMs = event.bestLapMs;
    return { ...event, isPersonalBest };
  });
}

function groupBySeason<Event extends EventLaps>(
  oldestFirst: EventProgress<Event>[],
): Season<Event>[] {
  const seasons: Season<Event>[] = [];
  for (const [year, events] of groupBy(oldestFirst, ({ date }) => seasonOf(date))) {
    const bestLapMs = min(events.map((event) => event.bestLapMs));
    const before = seasons.at(-1);
    const gain = before ? { overYear: before.year, gapMs: bestLapMs - before.bestLapMs } : null;
    seasons.push({ year, events, bestLapMs, gain });
  }
  return seasons;
}

function paceTrendOf(oldestFirst: readonly EventBest[]): PaceTrend {
  const secondsPerMonth = paceTrendSecondsPerMonth(oldestFirst);
  if (secondsPerMonth === null)
    return { kind: oldestFirst.length < 3 ? 'tooFewEvents' : 'oneDate' };

  const spanMs = Date.parse(oldestFirst.at(-1)!.date) - Date.parse(oldestFirst[0]!.date);
  return {
    kind: 'slope',
    secondsPerMonth,
    isShortSpan: spanMs < SHORT_TREND_DAYS * millisecondsInDay,
  };
}

/** How a driver has got on over these events at one layout, or null if none has a lap. */
export function progressOf<Event extends EventLaps>(
  layoutEvents: readonly Event[],
  bestCount: number = BEST_COUNT.initial,
): Progress<Event> | null {
  const driven = layoutEvents.filter((event) => event.lapTimesMs.length > 0);
  if (driven.length === 0) return null;

  const events: EventProgress<Event>[] = markPersonalBests(
    driven.map((event) => ({ ...event, bestLapMs: min(event.lapTimesMs) })),
  );
  const seasons = groupBySeason<Event>(events);
  const lapTimesMs = allLapTimesMs(events);
  const fastestLapsMs = Array.from(new Float64Array(lapTimesMs).sort().subarray(0, bestCount));
  return {
    events,
    seasons,
    best: events.findLast((event) => event.isPersonalBest)!,
    gainOnLastSeason: seasons.at(-1)!.gain,
    lapCount: lapTimesMs.length,
    fastestLapsMs,
    bestAverageMs: bestAverageMs(fastestLapsMs, bestCount),
    consistencyPercent: consistencyPercent(lapTimesMs),
    paceTrend: paceTrendOf(events),
  };
}
