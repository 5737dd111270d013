import { html, type SafeHtml } from '@remix-run/html-template';
import { formatLapTime } from '../../src/domain/laps/lapTime';
import type { Progress } from '../../src/domain/progress/progress';
import {
  plotOf,
  type PlotPoint,
  type SeasonBand,
  type TimeTick,
} from '../../src/domain/progress/progressPlot';
import { formatDate } from './wording';

/** Positions are percentages, so the chart fits any width while its text keeps its size. */
function percent(share: number): string {
  return `${(share * 100).toFixed(2)}%`;
}

function seasonBand({ year, left, width, isShaded, isLabelled }: SeasonBand): SafeHtml {
  const [x, across, middle] = [left, width, left + width / 2].map(percent);
  const shade = html`<rect class="band" x="${x}" width="${across}" height="100%" />`;
  const label = html`<text x="${middle}" y="100%" dy="20" text-anchor="middle">${year}</text>`;
  return html`${isShaded ? shade : null}${isLabelled ? label : null}`;
}

function gridLine(tick: TimeTick): SafeHtml {
  const y = percent(tick.y);
  return html`<line class="grid" x2="100%" y1="${y}" y2="${y}" />
    <text x="-10" y="${y}" dy="4" text-anchor="end">${tick.label}</text>`;
}

function segment(from: PlotPoint, to: PlotPoint): SafeHtml {
  const kind = from.year === to.year ? '' : 'winter';
  const [x1, y1, x2, y2] = [from.x, from.y, to.x, to.y].map(percent);
  return html`<line class="${kind}" x1="${x1}" y1="${y1}" x2="${x2}" y2="${y2}" />`;
}

function dot({ event, ...point }: PlotPoint): SafeHtml {
  const [x, y] = [point.x, point.y].map(percent);
  const tip = html`<title>${formatDate(event.date)}: ${formatLapTime(event.bestLapMs)}</title>`;
  return event.isPersonalBest
    ? html`<circle class="personal-best" cx="${x}" cy="${y}" r="4">${tip}</circle>`
    : html`<circle cx="${x}" cy="${y}" r="3">${tip}</circle>`;
}

export function progressChart(progress: Progress): SafeHtml {
  const { points, bands, ticks } = plotOf(progress);
  const segments = points.slice(1).map((point, index) => segment(points[index]!, point));

  return html`<figure>
    <figcaption>
      <span>Best lap per event. Higher is faster.</span>
      <span><span class="best" aria-hidden="true">●</span> Personal best</span>
    </figcaption>
    <svg class="chart" role="img" aria-label="A chart of the times listed under Seasons">
      ${bands.map(seasonBand)} ${ticks.map(gridLine)}
      <g class="pace">${segments} ${points.map(dot)}</g>
    </svg>
  </figure>`;
}
