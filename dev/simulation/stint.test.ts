import { expect, it } from 'vitest';
import { CIRCUITS } from './circuits';
import { simulateStint, type StintOptions } from './stint';

const drive = (options: Partial<StintOptions> = {}) =>
  simulateStint({ circuit: CIRCUITS[0], laps: 3, rateHz: 1, ...options });

it('repeats a stint from its seed', () => {
  expect(drive({ seed: 7, noiseM: 2 })).toEqual(drive({ seed: 7, noiseM: 2 }));
});

it('drives no two laps alike', () => {
  expect(new Set(drive().lapTimesMs.map(Math.round)).size).toBe(3);
});

it('laps about a tenth slower at a pace of 0.9', () => {
  expect(drive({ pace: 0.9 }).lapTimesMs[1]! / drive().lapTimesMs[1]!).toBeCloseTo(1.1, 1);
});

it('loses the time that a mistake asks for', () => {
  const untidy = drive({ mistakes: [{ lap: 2, corner: 3, lossMs: 500 }] });

  expect(untidy.lapTimesMs[1]! - drive().lapTimesMs[1]!).toBeCloseTo(500, 0);
});
