import fc from 'fast-check';
import { expect, it } from 'vitest';
import { escapeFormulas, unescapeFormulas } from './formulas';

it.each([
  ['=1+1', "'=1+1"],
  ['-2 clicks', "'-2 clicks"],
  [' @SUM(A1)', "' @SUM(A1)"],
  ['wet;=1+1', "wet;'=1+1"],
  ['MX-5', 'MX-5'],
])('writes %s as %s', (text, escaped) => {
  expect(escapeFormulas(text)).toBe(escaped);
});

it('undoes its own escaping of any text', () => {
  const unit = fc.constantFrom('=', '-', "'", '"', ';', '\n', ' ', 'a');
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      expect(unescapeFormulas(escapeFormulas(text))).toBe(text);
    }),
    { seed: 8, numRuns: 1000 },
  );
});
