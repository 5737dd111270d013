import fc from 'fast-check';
import { expect, it } from 'vitest';
import { shownPressure, storedPressure } from './pressures';

const units = fc.constantFrom('psi' as const, 'bar' as const);
const pressures = fc.integer({ min: 300, max: 87_000 }).map((thousandths) => thousandths / 1000);

it('shows psi in bar as a gauge would', () => {
  expect(shownPressure(32.5, 'bar')).toBe(2.24);
});

it('reads a pressure back as it was typed', () => {
  fc.assert(
    fc.property(pressures, units, (typed, unit) => {
      expect(shownPressure(storedPressure(typed, unit, null), unit)).toBe(typed);
    }),
    { seed: 7 },
  );
});

it('stores an untouched pressure as it was, in either unit', () => {
  fc.assert(
    fc.property(pressures, units, (psi, unit) => {
      expect(storedPressure(shownPressure(psi, unit), unit, psi)).toBe(psi);
    }),
    { seed: 7 },
  );
});
