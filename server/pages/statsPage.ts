import { html, type SafeHtml } from '@remix-run/html-template';
import { formatLapTime } from '../../src/domain/laps/lapTime';
import { type PublicStats, publicStatsOf } from '../../src/domain/progress/publicStats';
import type { PublicLogbook } from '../store/store';
import { layoutCard } from './layoutCard';
import { LOGO_PATH, page } from './page';
import { countOf, formatCount } from './wording';

const NO_LAPS = 'No laps yet. They will show here after the first track day.';

function summaryOf({ layouts: [latest], totals }: PublicStats): string {
  if (!latest) return NO_LAPS;
  const driven = `${countOf(totals.laps, 'lap')} at ${countOf(totals.tracks, 'track')}`;
  return `${driven}. Best at ${latest.trackName}: ${formatLapTime(latest.best.bestLapMs)}.`;
}

function linkPreviewTags(title: string, description: string, url: string): SafeHtml {
  return html`<link rel="canonical" href="${url}" />
    <meta property="og:type" content="profile" />
    <meta property="og:site_name" content="Stintbook" />
    <meta property="og:title" content="${title}" />
    <meta property="og:description" content="${description}" />
    <meta property="og:url" content="${url}" />
    <meta property="og:image" content="${new URL(LOGO_PATH, url).href}" />
    <meta name="twitter:card" content="summary" />`;
}

function total(label: string, count: number): SafeHtml {
  return html`<div>
    <dt>${label}</dt>
    <dd class="figure">${formatCount(count)}</dd>
  </div>`;
}

function figures({ layouts, totals }: PublicStats): SafeHtml {
  return html`<dl class="totals">
      ${total('Tracks', totals.tracks)} ${total('Events', totals.events)}
      ${total('Laps', totals.laps)} ${total('Seasons', totals.seasons)}
    </dl>
    ${layouts.map(layoutCard)}`;
}

export function statsPage({ displayName, events }: PublicLogbook, url: string): SafeHtml {
  const stats = publicStatsOf(events);
  const hasLaps = stats.layouts.length > 0;
  const title = displayName.trim() || 'A Stintbook driver';
  const description = summaryOf(stats);
  return page({
    title,
    description,
    // The driver shares the link with whom they choose, which is not a search engine.
    head: html`<meta name="robots" content="noindex" />${linkPreviewTags(title, description, url)}`,
    main: html`<hgroup>
        <h1>${title}</h1>
        <p class="lead">${hasLaps ? 'Best laps and progress' : NO_LAPS}</p>
      </hgroup>
      ${hasLaps ? figures(stats) : null}`,
  });
}
