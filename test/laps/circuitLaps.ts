import fc from 'fast-check';
import { CIRCUITS } from '../../dev/simulation/circuits';
import { simulateStint, type StintOptions } from '../../dev/simulation/stint';
import type { TracedLap } from '../../src/domain/analysis/tracedLap';
import { cutLaps } from '../../src/domain/laps/cutLaps';
import { isTimed } from '../../src/domain/laps/lap';
import type { TimingLine } from '../../src/domain/laps/timingLine';
import type { Trace } from '../../src/domain/traces/trace';

/** A live recording's laps from line to line, each with the trace. */
export function timedLaps(trace: Trace, line: TimingLine) {
  const laps = cutLaps(trace, line, { lengthM: null, isImported: false });
  return laps.filter(isTimed).map((lap) => ({ ...lap, trace }));
}

/** One flying lap of an invented circuit. The same options give the same lap. */
export function flyingLap(options: Partial<StintOptions> = {}): TracedLap {
  const { circuit = CIRCUITS[0] } = options;
  const { trace } = simulateStint({ circuit, laps: 1, rateHz: 25, variation: 0, ...options });
  return timedLaps(trace, circuit.line)[0]!;
}

const anyDriving = fc.record({
  seed: fc.nat(),
  rateHz: fc.constantFrom(1, 10, 25),
  noiseM: fc.nat(5),
  pace: fc.double({ min: 0.75, max: 1, noNaN: true }),
  variation: fc.constant(0.2),
});

/** Two laps of one circuit, on different days and with different receivers. */
export const anyTwoLaps = fc
  .tuple(fc.constantFrom(...CIRCUITS), anyDriving, anyDriving)
  .map(([circuit, first, second]) => {
    return [flyingLap({ circuit, ...first }), flyingLap({ circuit, ...second })] as const;
  });
