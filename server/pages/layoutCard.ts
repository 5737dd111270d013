import { html, type SafeHtml } from '@remix-run/html-template';
import { formatGap, formatLapTime, formatSeconds } from '../../src/domain/laps/lapTime';
import {
  type EventProgress,
  type Progress,
  type Season,
  type SeasonGain,
  SHORT_TREND_DAYS,
} from '../../src/domain/progress/progress';
import type { PublicLayout } from '../../src/domain/progress/publicStats';
import { BEST_COUNT, formatConsistency } from '../../src/domain/progress/stats';
import { progressChart } from './progressChart';
import { countOf, formatDate } from './wording';

const NO_TREND_REASONS = { tooFewEvents: 'Needs 3 events', oneDate: 'All on one date' };

function statistic(label: string, figure: string, note: string): SafeHtml {
  return html`<div>
    <dt>${label}</dt>
    <dd class="figure">${figure}</dd>
    <dd><small>${note}</small></dd>
  </div>`;
}

function bestAverage({ bestAverageMs }: Progress): SafeHtml {
  const label = `Best-${BEST_COUNT.initial} average`;
  if (bestAverageMs === null) return statistic(label, '—', `Needs ${BEST_COUNT.initial} laps`);
  return statistic(label, formatLapTime(bestAverageMs), formatSeconds(bestAverageMs));
}

function consistency({ consistencyPercent, lapCount }: Progress): SafeHtml {
  const label = 'Consistency';
  if (consistencyPercent === null) return statistic(label, '—', 'Needs 2 laps');
  return statistic(
    label,
    formatConsistency(consistencyPercent),
    `Over ${countOf(lapCount, 'lap')}`,
  );
}

function trend({ paceTrend }: Progress): SafeHtml {
  const label = 'Pace trend';
  if (paceTrend.kind !== 'slope') return statistic(label, '—', NO_TREND_REASONS[paceTrend.kind]);
  const caveat = paceTrend.isShortSpan ? `, from under ${SHORT_TREND_DAYS} days` : '';
  return statistic(
    label,
    formatGap(paceTrend.secondsPerMonth * 1000, 2),
    `Seconds a month${caveat}`,
  );
}

function toneOf({ gapMs }: SeasonGain): string {
  if (gapMs === 0) return 'soft';
  return gapMs < 0 ? 'faster' : 'slower';
}

function gainChip(gain: SeasonGain): SafeHtml {
  const text = `${formatGap(gain.gapMs)} on ${gain.overYear}`;
  return html`<span class="chip ${toneOf(gain)}">${text}</span>`;
}

function lapTime(timeMs: number): SafeHtml {
  return html`<span class="figure">${formatLapTime(timeMs)}</span>`;
}

function eventRow({ date, bestLapMs, isPersonalBest }: EventProgress): SafeHtml {
  const day = html`<time datetime="${date}">${formatDate(date)}</time>`;
  const mark = isPersonalBest ? html`<span class="best">Personal best</span>` : null;
  return html`<li>${day} ${mark} ${lapTime(bestLapMs)}</li>`;
}

function seasonRows({ year, events, bestLapMs, gain }: Season): SafeHtml {
  return html`<details>
    <summary>
      <b>${year}</b>
      <small class="count">${countOf(events.length, 'event')}</small>
      ${gain && html`<small class="figure ${toneOf(gain)}">${formatGap(gain.gapMs)}</small>`}
      ${lapTime(bestLapMs)}
    </summary>
    <ol>
      ${events.map(eventRow).reverse()}
    </ol>
  </details>`;
}

function fastestLaps({ fastestLapsMs }: Progress): SafeHtml {
  return html`<div>
    <h3>Fastest laps</h3>
    <ol class="chips">
      ${fastestLapsMs.map((timeMs) => html`<li class="chip">${lapTime(timeMs)}</li>`)}
    </ol>
  </div>`;
}

export function layoutCard(layout: PublicLayout): SafeHtml {
  const { best, gainOnLastSeason } = layout;
  return html`<section class="card">
    <header>
      <hgroup>
        <h2>${layout.trackName}</h2>
        <p class="soft">${layout.layoutName}</p>
      </hgroup>
      <div class="record">
        <p class="best">
          ${lapTime(best.bestLapMs)} <small>Best lap, ${formatDate(best.date)}</small>
        </p>
        ${gainOnLastSeason && gainChip(gainOnLastSeason)}
      </div>
    </header>
    <div class="column">
      ${progressChart(layout)}
      <dl class="statistics">${bestAverage(layout)} ${consistency(layout)} ${trend(layout)}</dl>
      ${fastestLaps(layout)}
    </div>
    <div>
      <h3>Seasons</h3>
      ${layout.seasons.map(seasonRows).reverse()}
    </div>
  </section>`;
}
