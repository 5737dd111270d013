import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { driveLoops, withoutFixes } from '../../../test/laps/driving';
import { surveyOf } from './survey';
import { peakIndexes, thinTrace } from './thin';

describe('thinning for drawing', () => {
  const channels = fc.array(fc.integer(), { minLength: 1, maxLength: 400, size: 'max' });
  const forAnyChannel = (check: (values: number[], kept: number[]) => void) =>
    fc.assert(
      fc.property(channels, (values) => {
        check(values, peakIndexes(values, 25));
      }),
      { seed: 3 },
    );

  it('keeps the highest and lowest values', () => {
    forAnyChannel((values, kept) => {
      const peaks = [Math.min(...values), Math.max(...values)];
      expect(kept.map((i) => values[i])).toEqual(expect.arrayContaining(peaks));
    });
  });

  it('keeps no more points than asked for', () => {
    forAnyChannel((_, kept) => expect(kept.length).toBeLessThanOrEqual(25));
  });

  it('runs in order from the first point to the last', () => {
    forAnyChannel((values, kept) => {
      expect(kept).toEqual([...new Set([0, ...kept, values.length - 1])].sort((a, b) => a - b));
    });
  });
});

it('thins a trace without turning a short dropout into a gap', () => {
  const trace = withoutFixes(driveLoops({ loops: 1, rateHz: 10 }), 10_900, 15_800);

  expect(surveyOf(thinTrace(trace, 1000)).gaps).toEqual([]);
});
