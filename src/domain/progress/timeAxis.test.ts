import { expect, it } from 'vitest';
import { timeTicksMs } from './timeAxis';

it('picks round times around the laps', () => {
  expect(timeTicksMs(115_847, 121_300)).toEqual([114_000, 116_000, 118_000, 120_000, 122_000]);
});

it('leaves room on both sides of a single time', () => {
  expect(timeTicksMs(90_000, 90_000)).toEqual([89_900, 90_000, 90_100]);
});

it('stays short when one time was mistyped as hours', () => {
  expect(timeTicksMs(90_000, 90 * 3_600_000).length).toBeLessThanOrEqual(7);
});
