import { sum } from 'simple-statistics';
import { groupBy } from '../groupBy';
import { type EventLaps, type Progress, progressOf } from './progress';

/** All that the public page may know of an event. */
export interface PublicEvent extends EventLaps {
  trackName: string;
  layoutId: string;
  layoutName: string;
}

export interface PublicLayout extends Progress<PublicEvent> {
  trackName: string;
  layoutName: string;
}

export interface PublicStats {
  /** The most recently driven first. */
  layouts: PublicLayout[];
  totals: { tracks: number; events: number; laps: number; seasons: number };
}

function lastDrivenMs({ events }: PublicLayout): number {
  return Date.parse(events.at(-1)!.date);
}

function layoutsOf(events: readonly PublicEvent[]): PublicLayout[] {
  const eventsByLayout = groupBy(events, (event) => event.layoutId);

  return [...eventsByLayout.values()].flatMap((layoutEvents) => {
    const { trackName, layoutName } = layoutEvents[0];
    const progress = progressOf(layoutEvents);
    return progress ? [{ trackName, layoutName, ...progress }] : [];
  });
}

/** The figures on a driver's public page, and in the app's preview of it. */
export function publicStatsOf(events: readonly PublicEvent[]): PublicStats {
  const layouts = layoutsOf(events).sort(
    (a, b) =>
      lastDrivenMs(b) - lastDrivenMs(a) ||
      a.trackName.localeCompare(b.trackName) ||
      a.layoutName.localeCompare(b.layoutName),
  );
  return {
    layouts,
    totals: {
      tracks: new Set(layouts.map((layout) => layout.trackName)).size,
      events: sum(layouts.map((layout) => layout.events.length)),
      laps: sum(layouts.map((layout) => layout.lapCount)),
      seasons: new Set(layouts.flatMap(({ seasons }) => seasons.map(({ year }) => year))).size,
    },
  };
}
