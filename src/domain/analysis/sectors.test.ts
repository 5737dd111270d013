import fc from 'fast-check';
import { expect, it } from 'vitest';
import { anyTwoLaps, flyingLap, timedLaps } from '../../../test/laps/circuitLaps';
import { driveLaps, startFinish } from '../../../test/laps/driving';
import { courseOf } from './course';
import { optimalLapOf, sectorTimesMs } from './sectors';

it('cuts a lap into thirds by distance', () => {
  const laps = timedLaps(driveLaps([90, 93], { rateHz: 10 }), startFinish);

  const sectorsMs = sectorTimesMs(courseOf(laps[0]!), laps[1]!);

  expect(sectorsMs).toEqual(new Array(3).fill(expect.closeTo(31_000, -1)));
});

it('charges a mistake to the sector that it was made in', () => {
  const clean = flyingLap();
  const untidy = flyingLap({ rateHz: 1, mistakes: [{ lap: 1, corner: 4, lossMs: 800 }] });

  const [cleanMs, untidyMs] = [clean, untidy].map((lap) => sectorTimesMs(courseOf(clean), lap));

  const lostMs = untidyMs!.map((ms, sector) => ms - cleanMs![sector]!);
  expect(lostMs).toEqual([0, 800, 0].map((ms) => expect.closeTo(ms, -2)));
});

it('gives an out-lap no sectors', () => {
  const lap = flyingLap();
  const outLap = { trace: lap.trace, startMs: 0, timeMs: lap.startMs };

  expect(sectorTimesMs(courseOf(lap), outLap)).toBeNull();
});

it('adds up to exactly the time of any lap', () => {
  const addsUp = fc.property(anyTwoLaps, ([reference, lap]) => {
    const [first, second, third] = sectorTimesMs(courseOf(reference), lap)!;
    expect(first + second + third).toBe(lap.timeMs);
  });

  fc.assert(addsUp, { seed: 6, numRuns: 25 });
});

it('builds the optimal lap from the best of each sector', () => {
  const optimal = optimalLapOf([[30_000, 31_000, 29_500], null, [30_400, 30_200, 29_900]]);

  expect(optimal).toEqual({ timeMs: 89_700, sectorsMs: [30_000, 30_200, 29_500] });
});

it('has no optimal lap without sectors', () => {
  expect(optimalLapOf([null])).toBeNull();
});
