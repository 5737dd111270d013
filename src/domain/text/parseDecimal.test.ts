import { expect, it } from 'vitest';
import { parseDecimal } from './parseDecimal';

it.each([
  ['32.5', 32.5],
  [' 32,5 ', 32.5],
  ['−1.5', -1.5],
  ['+2', 2],
  [',5', 0.5],
  ['32.', 32],
  ['３２．５', 32.5],
])('reads %j as %d', (typed, value) => {
  expect(parseDecimal(typed)).toBe(value);
});

it.each(['', '-', '32 psi', '1,234.5', '1e3', '0x10', 'Infinity'])(
  'finds no number in %j',
  (typed) => {
    expect(parseDecimal(typed)).toBeNull();
  },
);
