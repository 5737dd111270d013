import { expect, it } from 'vitest';
import { publicStatsOf } from './publicStats';

function dayAt(trackName: string, layoutName: string, date: string, lapTimesMs = [90_000, 91_000]) {
  return { trackName, layoutName, layoutId: trackName + layoutName, date, lapTimesMs };
}

const logbook = [
  dayAt('Heron Park', 'Full', '2025-05-01'),
  dayAt('Heron Park', 'Club', '2026-08-01'),
  dayAt('Heron Park', 'Full', '2026-05-01'),
  dayAt('Saltmarsh', 'Short', '2027-04-01', []),
];

it('lists the layouts with laps, the most recently driven first', () => {
  expect(publicStatsOf(logbook).layouts.map(({ layoutName }) => layoutName)).toEqual([
    'Club',
    'Full',
  ]);
});

it('totals only what has laps, and counts a track with two layouts once', () => {
  expect(publicStatsOf(logbook).totals).toEqual({ tracks: 1, events: 3, laps: 6, seasons: 2 });
});
