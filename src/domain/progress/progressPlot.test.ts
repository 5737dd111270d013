import { describe, expect, it } from 'vitest';
import { progressOf } from './progress';
import { nearestPoint, plotOf } from './progressPlot';

function plot(bestSecondsByDate: Record<string, number>) {
  const events = Object.entries(bestSecondsByDate).map(([date, seconds]) => ({
    date,
    lapTimesMs: [seconds * 1000],
  }));
  return plotOf(progressOf(events)!);
}

it('puts a faster lap higher up', () => {
  const [slow, fast] = plot({ '2026-05-01': 104, '2026-06-01': 101 }).points;

  expect(fast!.y).toBeLessThan(slow!.y);
});

it('puts a lap level with the tick that names its time', () => {
  const { points, ticks } = plot({ '2026-05-01': 104, '2026-06-01': 101 });

  expect(ticks).toContainEqual({ label: '1:44.0', y: points[0]!.y });
});

it('puts a lone event in the middle', () => {
  expect(plot({ '2026-05-01': 100 }).points).toMatchObject([{ x: 0.5, y: 0.5 }]);
});

it('draws a few hundredths as a small step', () => {
  const [slow, fast] = plot({ '2026-05-01': 100.08, '2026-06-01': 100.02 }).points;

  expect(slow!.y - fast!.y).toBeLessThan(0.1);
});

it('spaces events by their dates', () => {
  const [first, second, third] = plot({
    '2026-05-01': 99,
    '2026-05-11': 99,
    '2026-05-31': 99,
  }).points;

  expect(third!.x - second!.x).toBeCloseTo(2 * (second!.x - first!.x));
});

it('spreads a first weekend across the chart', () => {
  const [saturday, sunday] = plot({ '2026-05-02': 104, '2026-05-03': 101 }).points;

  expect(sunday!.x - saturday!.x).toBeGreaterThan(0.7);
});

it('keeps the days on either side of New Year in their own seasons', () => {
  const { points, bands } = plot({ '2025-12-31': 100, '2026-01-01': 100 });

  expect(points.map(({ x }) => x > bands[1]!.left)).toEqual([false, true]);
});

it('gives no band to a year off', () => {
  const { bands } = plot({ '2023-05-01': 100, '2026-05-01': 100 });

  expect(bands.map(({ year }) => year)).toEqual([2023, 2026]);
});

it('labels every other one of ten seasons, ending with the latest', () => {
  const decade = Array.from({ length: 10 }, (_, n) => [`${2017 + n}-05-01`, 100]);

  const labelled = plot(Object.fromEntries(decade)).bands.filter((band) => band.isLabelled);

  expect(labelled.map(({ year }) => year)).toEqual([2018, 2020, 2022, 2024, 2026]);
});

describe('a touch', () => {
  const { points } = plot({ '2026-03-07': 104, '2026-03-08': 100, '2026-10-01': 102 });
  const size = { width: 300, height: 170 };

  it('tells the two days of a weekend apart by height', () => {
    expect(nearestPoint(points, size, { x: 20, y: 10 }).event.date).toBe('2026-03-08');
  });

  it('picks the latest event when dragged off the right edge', () => {
    expect(nearestPoint(points, size, { x: 400 }).event.date).toBe('2026-10-01');
  });
});
