import { expect, it } from 'vitest';
import type { InvalidReason } from '../rows';
import { carryChoices } from './carryChoices';

function lap(fromSeconds: number, toSeconds: number, invalidReason: InvalidReason | null = null) {
  const span = { startMs: fromSeconds * 1000, timeMs: (toSeconds - fromSeconds) * 1000 };
  return { number: 1, ...span, distanceM: 2700, invalidReason };
}

it('moves a choice to the lap that overlaps it most', () => {
  const struckOut = { ...lap(90, 180), driverChoice: 'invalid' } as const;

  const laps = carryChoices([struckOut], [lap(20, 110), lap(110, 200)]);

  expect(laps.map((each) => each.valid)).toEqual([true, false]);
});

it("lets the driver's choice overrule the automatic one, and keeps both", () => {
  const allowed = { ...lap(0, 90), driverChoice: 'valid' } as const;

  expect(carryChoices([allowed], [lap(0, 90, 'stop')])).toMatchObject([
    { valid: true, driverChoice: 'valid', invalidReason: 'stop' },
  ]);
});

it('follows the automatic judgement where the driver made no choice', () => {
  const laps = carryChoices([], [lap(0, 90, 'outLap'), lap(90, 180)]);

  expect(laps.map((each) => each.valid)).toEqual([false, true]);
});

it('keeps the choice with more overlap when two laps merge', () => {
  const short = { ...lap(0, 30), driverChoice: 'valid' } as const;
  const long = { ...lap(30, 90), driverChoice: 'invalid' } as const;

  expect(carryChoices([short, long], [lap(0, 90)])).toMatchObject([{ driverChoice: 'invalid' }]);
});

it('drops a choice that no lap overlaps', () => {
  const struckOut = { ...lap(90, 180), driverChoice: 'invalid' } as const;

  expect(carryChoices([struckOut], [lap(0, 90)])).toMatchObject([{ driverChoice: null }]);
});

it('never makes a timed lap that was allowed into a valid out-lap', () => {
  const allowed = { ...lap(10, 100), driverChoice: 'valid' } as const;

  const laps = carryChoices([allowed], [lap(0, 70, 'outLap'), lap(70, 160)]);

  expect(laps[0]!.valid).toBe(false);
});
