import { html, type SafeHtml } from '@remix-run/html-template';
import { max } from 'simple-statistics';
import { formatLapTime } from '../../src/domain/lapTime';
import type { EventProgress, Progress, Season } from '../../src/domain/progress';
import { timeTicksMs } from './timeAxis';
import { formatDate } from './wording';

const LEAP_YEAR_MS = 366 * 24 * 60 * 60 * 1000;
/** As many as fit across a small phone. */
const MAX_YEAR_LABELS = 6;

interface Point {
  x: string;
  y: string;
  year: number;
  event: EventProgress;
}

/** Positions are percentages, so the chart fits any width while its text keeps its size. */
function percent(share: number): string {
  return `${(share * 100).toFixed(2)}%`;
}

/** Faster is higher. */
function heightOf(timeMs: number, ticksMs: number[]): string {
  return percent((timeMs - ticksMs[0]!) / (ticksMs.at(-1)! - ticksMs[0]!));
}

/** Each season driven gets an equal band, in which its events lie by date. */
function pointsOf(seasons: Season[], ticksMs: number[]): Point[] {
  return seasons.flatMap(({ year, events }, index) => {
    const newYearMs = new Date(0).setUTCFullYear(year);
    return events.map((event) => {
      const shareOfYear = (Date.parse(event.date) - newYearMs) / LEAP_YEAR_MS;
      const x = percent((index + shareOfYear) / seasons.length);
      return { x, y: heightOf(event.bestLapMs, ticksMs), year, event };
    });
  });
}

function seasonBand({ year }: Season, index: number, seasons: Season[]): SafeHtml {
  const across = (bands: number): string => percent(bands / seasons.length);
  const seasonsAgo = seasons.length - 1 - index;
  const isShaded = seasonsAgo % 2 === 0;
  const isLabelled = seasonsAgo % Math.ceil(seasons.length / MAX_YEAR_LABELS) === 0;

  const shade = html`<rect class="band" x="${across(index)}" width="${across(1)}" height="100%" />`;
  const middle = across(index + 0.5);
  const label = html`<text x="${middle}" y="100%" dy="20" text-anchor="middle">${year}</text>`;
  return html`${isShaded ? shade : null}${isLabelled ? label : null}`;
}

function gridLine(timeMs: number, y: string): SafeHtml {
  const toTenths = formatLapTime(timeMs).slice(0, -2);
  return html`<line class="grid" x2="100%" y1="${y}" y2="${y}" />
    <text x="-10" y="${y}" dy="4" text-anchor="end">${toTenths}</text>`;
}

function segment(from: Point, to: Point): SafeHtml {
  const kind = from.year === to.year ? '' : 'winter';
  return html`<line class="${kind}" x1="${from.x}" y1="${from.y}" x2="${to.x}" y2="${to.y}" />`;
}

function dot({ x, y, event }: Point): SafeHtml {
  const tip = html`<title>${formatDate(event.date)}: ${formatLapTime(event.bestLapMs)}</title>`;
  return event.isPersonalBest
    ? html`<circle class="personal-best" cx="${x}" cy="${y}" r="4">${tip}</circle>`
    : html`<circle cx="${x}" cy="${y}" r="3">${tip}</circle>`;
}

export function progressChart({ events, seasons, best }: Progress): SafeHtml {
  const ticksMs = timeTicksMs(best.bestLapMs, max(events.map((event) => event.bestLapMs)));
  const points = pointsOf(seasons, ticksMs);
  const grid = ticksMs.map((timeMs) => gridLine(timeMs, heightOf(timeMs, ticksMs)));
  const segments = points.slice(1).map((point, index) => segment(points[index]!, point));

  return html`<figure>
    <figcaption>
      <span>Best lap per event. Higher is faster.</span>
      <span><span class="best" aria-hidden="true">●</span> Personal best</span>
    </figcaption>
    <svg class="chart" role="img" aria-label="A chart of the times listed under Seasons">
      ${seasons.map(seasonBand)} ${grid}
      <g class="pace">${segments} ${points.map(dot)}</g>
    </svg>
  </figure>`;
}
