import fc from 'fast-check';
import { expect, it } from 'vitest';
import { anyTwoLaps, flyingLap, timedLaps } from '../../../test/circuitLaps';
import { driveLaps, startFinish } from '../../../test/driving';
import { optimalLapMs, sectorTimesMs } from './sectors';

it('cuts a lap into thirds by distance', () => {
  const laps = timedLaps(driveLaps([90, 93], { rateHz: 10 }), startFinish);

  const [, sectorsMs] = sectorTimesMs(laps[0]!, laps);

  expect(sectorsMs).toEqual(new Array(3).fill(expect.closeTo(31_000, -1)));
});

it('charges a mistake to the sector that it was made in', () => {
  const clean = flyingLap();
  const untidy = flyingLap({ rateHz: 1, mistakes: [{ lap: 1, corner: 4, lossMs: 800 }] });

  const [cleanMs, untidyMs] = sectorTimesMs(clean, [clean, untidy]);

  const lostMs = untidyMs!.map((ms, sector) => ms - cleanMs![sector]!);
  expect(lostMs).toEqual([0, 800, 0].map((ms) => expect.closeTo(ms, -2)));
});

it('gives an out-lap no sectors', () => {
  const lap = flyingLap();
  const outLap = { trace: lap.trace, startMs: 0, timeMs: lap.startMs };

  expect(sectorTimesMs(lap, [outLap])).toEqual([null]);
});

it('adds up to exactly the time of any lap', () => {
  const addsUp = fc.property(anyTwoLaps, ([reference, lap]) => {
    const [first, second, third] = sectorTimesMs(reference, [lap])[0]!;
    expect(first + second + third).toBe(lap.timeMs);
  });

  fc.assert(addsUp, { seed: 6, numRuns: 25 });
});

it('builds the optimal lap from the best of each sector', () => {
  expect(optimalLapMs([[30_000, 31_000, 29_500], null, [30_400, 30_200, 29_900]])).toBe(89_700);
});

it('has no optimal lap without sectors', () => {
  expect(optimalLapMs([null])).toBeNull();
});
