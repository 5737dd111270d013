import type { Layout, Session, TrackEvent } from './rows';

// Rows joined with the names and totals that lists show. Only counted laps are in the totals.

export interface EventSummary extends TrackEvent {
  trackId: string;
  trackName: string;
  layoutName: string;
  carName: string | null;
  lapCount: number;
  drivenMs: number;
  bestLapMs: number | null;
  /** Whether the layout's best lap to date was set here. */
  isPersonalBest: boolean;
}

export type SessionSummary = Session & { lapCount: number; bestLapMs: number | null };
export type EventDetail = EventSummary & { sessions: SessionSummary[] };

export type LayoutSummary = Layout & { eventCount: number; bestLapMs: number | null };

export interface TrackSummary {
  id: string;
  name: string;
  layouts: LayoutSummary[];
}
