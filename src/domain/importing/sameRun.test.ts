import fc from 'fast-check';
import { expect, it } from 'vitest';
import { agreementOf, createShareCeiling } from './sameRun';

const laps = (...seconds: number[]) => seconds.map((each) => each * 1000);

it('finds laps that agree only at the end of one timing and the start of the other', () => {
  const [early, late] = [laps(90, 91, 92, 93, 94), laps(93, 94, 95, 96, 97)];

  expect(agreementOf(early, late, 0.4)).toMatchObject({ share: 0.4, firstIndex: 3 });
  expect(agreementOf(late, early, 0.4)).toMatchObject({ share: 0.4, secondIndex: 3 });
});

it('keeps looking after a first lap that differs', () => {
  const agreement = agreementOf(laps(99, 91, 92, 93, 94), laps(90, 91, 92, 93, 94), 0.8);

  expect(agreement).toEqual({ count: 4, share: 0.8, firstIndex: 1, secondIndex: 1 });
});

it('never puts the ceiling below the share of laps that agree', () => {
  const anyLaps = fc.array(fc.integer({ min: 90_000, max: 93_000 }));

  fc.assert(
    fc.property(anyLaps, anyLaps, (first, second) => {
      const { share } = agreementOf(first, second, 0);
      expect(createShareCeiling(first)(second)).toBeGreaterThanOrEqual(share);
    }),
    { seed: 1 },
  );
});

it('leaves laps at another pace out of the ceiling', () => {
  expect(createShareCeiling(laps(90, 91, 92, 120))(laps(91, 100, 101, 102))).toBe(0.25);
});
