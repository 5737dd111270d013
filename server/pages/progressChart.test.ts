import { expect, it } from 'vitest';
import { progressOf } from '../../src/domain/progress/progress';
import { progressChart } from './progressChart';

it('draws a later, faster event to the right and higher up', () => {
  const progress = progressOf([
    { date: '2025-10-01', lapTimesMs: [104_000] },
    { date: '2026-04-01', lapTimesMs: [101_000] },
  ])!;

  const dots = progressChart(progress).matchAll(/cx="(.+?)%" cy="(.+?)%"/g);

  const [slow, fast] = Array.from(dots, ([, x, y]) => ({ x: Number(x), fromTop: Number(y) }));
  expect(fast!.x).toBeGreaterThan(slow!.x);
  expect(fast!.fromTop).toBeLessThan(slow!.fromTop);
});
