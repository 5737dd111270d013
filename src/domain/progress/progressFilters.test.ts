import { describe, expect, it } from 'vitest';
import type { Conditions } from '../rows';
import {
  filterChoicesOf,
  filteredProgressOf,
  NO_FILTERS,
  type DrivenEvent,
  type ProgressFilters,
} from './progressFilters';

function laps(conditions: Conditions | null, ...lapSeconds: number[]) {
  return { conditions, lapTimesMs: lapSeconds.map((seconds) => seconds * 1000) };
}

function day(date: string, car: string | null, ...sessions: DrivenEvent['sessions']): DrivenEvent {
  return { id: date, date, car: car === null ? null : { id: car, name: car }, sessions };
}

const logbook = [
  day('2025-05-01', 'MX-5', laps('dry', 104, 105), laps('wet', 118)),
  day('2026-05-01', 'MX-5', laps('wet', 115, 116)),
  day('2026-06-01', 'GR86', laps('dry', 100), laps(null, 99)),
];

function showing(filters: Partial<ProgressFilters>) {
  return filteredProgressOf(logbook, { ...NO_FILTERS, ...filters });
}

describe('filtering', () => {
  it('by nothing counts every lap', () => {
    expect(showing({})!.lapCount).toBe(7);
  });

  it("by car leaves out the other cars' events", () => {
    expect(showing({ carId: 'MX-5' })!.best.bestLapMs).toBe(104_000);
  });

  it('by conditions takes only the matching sessions of a mixed day', () => {
    const { events } = showing({ conditions: 'wet' })!;

    expect(events.map((event) => event.bestLapMs)).toEqual([118_000, 115_000]);
  });

  it("by dry doesn't assume that a session without conditions was dry", () => {
    expect(showing({ conditions: 'dry' })!.best.bestLapMs).toBe(100_000);
  });

  it("by season counts only that season's laps", () => {
    expect(showing({ season: 2025 })!.lapCount).toBe(3);
  });

  it('by season keeps its gain on the one before, like for like', () => {
    expect(showing({ season: 2026, conditions: 'wet' })!.gainOnLastSeason).toEqual({
      overYear: 2025,
      gapMs: -3000,
    });
  });

  it('gives nothing when no lap passes every filter', () => {
    expect(showing({ carId: 'GR86', season: 2025 })).toBeNull();
  });
});

describe('the choices', () => {
  it('are the cars, seasons and conditions that were driven', () => {
    expect(filterChoicesOf(logbook)).toMatchObject({
      cars: [{ name: 'GR86' }, { name: 'MX-5' }],
      seasons: [2026, 2025],
      conditions: ['dry', 'wet'],
    });
  });

  it('leave out a filter that would change nothing', () => {
    const alike = ['2026-05-01', '2026-06-01'].map((date) => day(date, 'MX-5', laps('dry', 100)));

    expect(filterChoicesOf(alike)).toEqual({ cars: [], seasons: [], conditions: [] });
  });

  it('offer the only car when some events have none', () => {
    const events = ['MX-5', null].map((car) => day('2026-05-01', car, laps('dry', 100)));

    expect(filterChoicesOf(events).cars).toMatchObject([{ name: 'MX-5' }]);
  });
});
