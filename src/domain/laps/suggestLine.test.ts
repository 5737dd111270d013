import fc from 'fast-check';
import { expect, it } from 'vitest';
import { CIRCUITS } from '../../../dev/simulation/circuits';
import { simulateStint } from '../../../dev/simulation/stint';
import { timedLaps } from '../../../test/laps/circuitLaps';
import {
  driveLoops,
  driveRoute,
  pointOnLoop,
  startFinish,
  traceOf,
} from '../../../test/laps/driving';
import { distanceM } from '../geo';
import { suggestLine } from './suggestLine';
import { centreOf } from './timingLine';

it("takes the file's own gate", () => {
  const line = suggestLine(driveLoops({ loops: 3 }), { gate: startFinish })!;

  expect(distanceM(centreOf(line), centreOf(startFinish))).toBeLessThan(0.01);
});

it('ignores a gate left over from another venue', () => {
  const trace = driveLoops({ loops: 3 });

  expect(suggestLine(trace, { gate: CIRCUITS[0].line })).toEqual(suggestLine(trace));
});

it("puts the line at the file's lap marks", () => {
  const line = suggestLine(driveLoops({ loops: 3 }), { lapMarksMs: [86_850, 176_850] })!;

  expect(distanceM(centreOf(line), pointOnLoop(0))).toBeLessThan(1);
});

it('otherwise chooses the fastest straight', () => {
  const [circuit] = CIRCUITS;
  const { trace } = simulateStint({ circuit, laps: 5, rateHz: 10 });

  const line = suggestLine(trace)!;

  expect(circuit.plane.y(centreOf(line).lat)).toBeCloseTo(0);
});

it('suggests nothing for an empty trace', () => {
  expect(suggestLine(traceOf([]))).toBeNull();
});

it('suggests nothing until the path closes', () => {
  const trace = driveRoute(
    [
      [0, 0],
      [900, 0],
      [900, 400],
      [0, 400],
    ],
    { speedMps: 30 },
  );

  expect(suggestLine(trace)).toBeNull();
});

it('does not take a crossover for the end of a lap', () => {
  const trace = driveRoute(
    [
      [0, 0],
      [500, 0],
      [500, -200],
      [0, -200],
      [400, 200],
    ],
    { speedMps: 30 },
  );

  expect(suggestLine(trace)).toBeNull();
});

it('does not take circling the paddock for lapping', () => {
  expect(suggestLine(driveLoops({ loops: 3, lapSeconds: 600 }))).toBeNull();
});

it('finds every lap of any simulated stint', () => {
  const stints = fc.record({
    circuit: fc.constantFrom(...CIRCUITS),
    rateHz: fc.constantFrom(1, 10),
    laps: fc.integer({ min: 1, max: 12 }),
    noiseM: fc.nat(6),
    seed: fc.nat(),
  });
  const findsEveryLap = fc.property(stints, (stint) => {
    const { trace } = simulateStint(stint);
    const laps = timedLaps(trace, suggestLine(trace)!).filter((lap) => lap.invalidReason === null);
    expect(laps.length).toBeGreaterThanOrEqual(stint.laps);
  });

  fc.assert(findsEveryLap, { seed: 2, numRuns: 30 });
});
