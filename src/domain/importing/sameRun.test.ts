import { expect, it } from 'vitest';
import { agreementOf } from './sameRun';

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
