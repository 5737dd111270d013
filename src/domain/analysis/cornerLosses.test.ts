import { describe, expect, it } from 'vitest';
import { CIRCUITS } from '../../../dev/simulation/circuits';
import { flyingLap } from '../../../test/laps/circuitLaps';
import { compareLaps } from './compareLaps';
import { costliestCorners } from './cornerLosses';
import { findCorners } from './corners';
import type { TracedLap } from './tracedLap';

const losing = (lossMs: number, corner: number) => ({ lap: 1, corner, lossMs });

function lossesOf(lap: TracedLap, reference = flyingLap()) {
  const comparison = compareLaps([reference, lap]);
  return costliestCorners(comparison, findCorners(comparison), 1);
}

describe.each(CIRCUITS)('at $name', (circuit) => {
  it.each([1, 25])('finds every corner at %i Hz', (rateHz) => {
    const comparison = compareLaps([flyingLap({ circuit, rateHz, noiseM: 2 })]);

    expect(findCorners(comparison)).toHaveLength(circuit.cornerCount);
  });

  it.each([1, 25])('names first whichever corner lost 0.5 s, at %i Hz', (rateHz) => {
    const reference = flyingLap({ circuit, rateHz });

    for (let corner = 1; corner <= circuit.cornerCount; corner += 1) {
      const lap = flyingLap({ circuit, rateHz, mistakes: [losing(500, corner)] });
      const [worst] = lossesOf(lap, reference);
      expect(worst!.corner.number).toBe(corner);
      expect(Math.abs(worst!.lostMs - 500)).toBeLessThan(100);
    }
  });
});

it('lists only the three costliest, worst first', () => {
  const mistakes = [losing(300, 1), losing(900, 3), losing(200, 5), losing(600, 8)];

  const losses = lossesOf(flyingLap({ mistakes }));

  expect(losses.map((loss) => loss.corner.number)).toEqual([3, 8, 1]);
});

it('measures a timid corner as earlier braking, a slower apex and a slower exit', () => {
  const [loss] = lossesOf(flyingLap({ mistakes: [losing(500, 1)] }));

  expect(loss!.brakedEarlierM).toBeGreaterThan(10);
  expect(loss!.apexSlowerMps).toBeGreaterThan(1);
  expect(loss!.exitSlowerMps).toBeGreaterThan(0.5);
});

it('puts time lost at unchanged speed down to a longer line', () => {
  const comparison = compareLaps([flyingLap()]);
  const [reference] = comparison.laps;
  const wide = {
    ...reference!,
    elapsedMs: reference!.elapsedMs.map((ms) => ms * 1.05),
    deltaMs: reference!.elapsedMs.map((ms) => ms * 0.05),
  };

  const [loss] = costliestCorners(
    { ...comparison, laps: [reference!, wide] },
    findCorners(comparison),
    1,
  );

  expect(loss!.lineShorterM).toBeCloseTo(-0.05 * (loss!.corner.endM - loss!.corner.startM), 0);
});

it('does not blame the line for a corner that was only slow', () => {
  const [loss] = lossesOf(flyingLap({ mistakes: [losing(500, 1)] }));

  expect(loss!.lineShorterM).toBeNull();
});

it('says nothing of braking or the exit at 1 Hz', () => {
  const [loss] = lossesOf(flyingLap({ rateHz: 1, mistakes: [losing(500, 1)] }));

  expect(loss).toMatchObject({ brakedEarlierM: null, exitSlowerMps: null });
});

it("goes by the session's rate when the file filled in rows between fixes", () => {
  const [loss] = lossesOf({ ...flyingLap({ rateHz: 10, mistakes: [losing(500, 1)] }), rateHz: 1 });

  expect(loss!.brakedEarlierM).toBeNull();
});

it('lists nothing for a lap that only gained', () => {
  expect(lossesOf(flyingLap(), flyingLap({ pace: 0.95 }))).toEqual([]);
});

it('does not blame the driver for wandering GPS', () => {
  expect(lossesOf(flyingLap({ rateHz: 1, noiseM: 4 }))).toEqual([]);
});
