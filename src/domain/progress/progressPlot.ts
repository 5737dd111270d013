import { extent } from 'simple-statistics';
import { formatToTenths } from '../laps/lapTime';
import { type EventLaps, type EventProgress, type Progress, seasonOf } from './progress';
import { timeTicksMs } from './timeAxis';

/** As many as fit across a small phone. */
const MAX_YEAR_LABELS = 6;
/** The share of a season's band that stays clear on each side. */
const BAND_MARGIN = 0.12;
/** On a shorter axis, a few hundredths would look like a leap. */
const SHORTEST_AXIS_MS = 1000;

// Places are shares of the plot, from 0 at its top left to 1. Faster is higher.

export interface PlotPoint<Event = EventLaps> {
  x: number;
  y: number;
  year: number;
  event: EventProgress<Event>;
}

export interface SeasonBand {
  year: number;
  left: number;
  width: number;
  isShaded: boolean;
  isLabelled: boolean;
}

export interface TimeTick {
  y: number;
  label: string;
}

export interface ProgressPlot<Event = EventLaps> {
  /** Oldest first. */
  points: PlotPoint<Event>[];
  bands: SeasonBand[];
  ticks: TimeTick[];
}

function shareBetween(value: number, [least, most]: [number, number]): number {
  return least === most ? 0.5 : (value - least) / (most - least);
}

function ticksAround(lapTimesMs: number[]): number[] {
  const [fastestMs, slowestMs] = extent(lapTimesMs);
  const paddingMs = Math.max(0, SHORTEST_AXIS_MS - (slowestMs - fastestMs)) / 2;
  return timeTicksMs(fastestMs - paddingMs, slowestMs + paddingMs);
}

function sinceNewYearMs(date: string): number {
  return Date.parse(date) - new Date(0).setUTCFullYear(seasonOf(date));
}

function bandOf(year: number, index: number, years: number[]): SeasonBand {
  const seasonsAgo = years.length - 1 - index;
  return {
    year,
    left: index / years.length,
    width: 1 / years.length,
    isShaded: seasonsAgo % 2 === 0,
    isLabelled: seasonsAgo % Math.ceil(years.length / MAX_YEAR_LABELS) === 0,
  };
}

/**
 * The chart of best lap per event, in the app and on the public page. Each season driven gets an
 * equal band, in which its events lie by date. A band leaves out the months that no season uses.
 */
export function plotOf<Event extends EventLaps>({
  events,
  seasons,
}: Progress<Event>): ProgressPlot<Event> {
  const ticksMs = ticksAround(events.map((event) => event.bestLapMs));
  const timeRange = extent(ticksMs);
  const dateRange = extent(events.map((event) => sinceNewYearMs(event.date)));

  const points = seasons.flatMap((season, index) =>
    season.events.map((event) => {
      const shareOfSeason = shareBetween(sinceNewYearMs(event.date), dateRange);
      const x = (index + BAND_MARGIN + shareOfSeason * (1 - 2 * BAND_MARGIN)) / seasons.length;
      return { x, y: shareBetween(event.bestLapMs, timeRange), year: season.year, event };
    }),
  );
  const ticks = ticksMs.map((timeMs) => ({
    y: shareBetween(timeMs, timeRange),
    label: formatToTenths(timeMs),
  }));
  return { points, ticks, bands: seasons.map(({ year }) => year).map(bandOf) };
}

/** The point nearest to a touch, given in pixels on a plot of this size. Without `y`, by date. */
export function nearestPoint<Event>(
  points: readonly PlotPoint<Event>[],
  size: { width: number; height: number },
  touch: { x: number; y?: number },
): PlotPoint<Event> {
  const distanceOf = ({ x, y }: PlotPoint<Event>): number =>
    Math.hypot(x * size.width - touch.x, touch.y === undefined ? 0 : y * size.height - touch.y);
  return points.reduce((nearest, point) =>
    distanceOf(point) < distanceOf(nearest) ? point : nearest,
  );
}
