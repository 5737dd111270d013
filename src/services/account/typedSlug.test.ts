import { expect, it } from 'vitest';
import { slugOfTyped } from './typedSlug';

it.each([
  'fast-lane',
  ' Fast  Lane ',
  'Fast - Lane',
  '@fast_lane',
  'fast.lane',
  'fást–lane',
  'ｆａｓｔーｌａｎｅ',
  'https://stintbook.example.com/public/fast-lane/',
])('reads "%s" as fast-lane', (typed) => {
  expect(slugOfTyped(typed)).toBe('fast-lane');
});

it('keeps a character that has no plain spelling, so that the field can refuse it', () => {
  expect(slugOfTyped('fast&loose')).toBe('fast&loose');
});
