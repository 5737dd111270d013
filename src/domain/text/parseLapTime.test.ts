import fc from 'fast-check';
import { expect, it } from 'vitest';
import { formatLapTime } from '../laps/lapTime';
import { parseLapTime } from './parseLapTime';

it.each([
  '1:58.432',
  '118.432',
  '118,432',
  '1:58,432',
  "1'58.432",
  '1’58”432',
  "1'58''432",
  '00:01:58.432',
  '0:01:58,432',
  '1.58.432',
  '1:58:432',
  '1m 58.432s',
  '118.432 s',
  '1分58秒432',
  '１：５８．４３２',
])('reads %s', (typed) => {
  expect(parseLapTime(typed)).toBe(118_432);
});

it('reads two decimals as hundredths', () => {
  expect(parseLapTime('01:58.43')).toBe(118_430);
});

it('reads 1:58 after a spreadsheet has taken it for a time of day', () => {
  expect(parseLapTime('01:58:00')).toBe(118_000);
});

it.each(['', 'DNF', '1.58', '1:61.000', '1:5.432', '-118.432', '118432', '11 8.432'])(
  'refuses "%s"',
  (typed) => {
    expect(parseLapTime(typed)).toBeNull();
  },
);

it('refuses a time that could be 25 minutes or 25 seconds', () => {
  expect(parseLapTime('00:25:10')).toBeNull();
});

it('reads back every time that the app shows', () => {
  fc.assert(
    fc.property(fc.integer({ min: 10_000, max: 1_800_000 }), (timeMs) => {
      expect(parseLapTime(formatLapTime(timeMs))).toBe(timeMs);
    }),
    { seed: 1 },
  );
});
