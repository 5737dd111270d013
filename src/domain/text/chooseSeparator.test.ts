import { expect, it } from 'vitest';
import { chooseSeparator } from './chooseSeparator';

it.each([',', ';', '\t'])('finds %j between the cells', (separator) => {
  expect(chooseSeparator(['Date', 'Track', 'Best lap'].join(separator))).toBe(separator);
});

it('ignores commas inside quotes', () => {
  expect(chooseSeparator('Date;"Track, layout, direction"')).toBe(';');
});

it('prefers a semicolon to as many commas', () => {
  expect(chooseSeparator('Date;Speed, km/h')).toBe(';');
});
