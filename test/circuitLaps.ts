import { CIRCUITS } from '../dev/simulation/circuits';
import { simulateStint, type StintOptions } from '../dev/simulation/stint';
import type { TracedLap } from '../src/domain/analysis/tracedLap';
import { cutLaps } from '../src/domain/laps/cutLaps';
import type { TimingLine } from '../src/domain/timingLine';
import type { Trace } from '../src/domain/traces/trace';

/** A live recording's laps from line to line, each with the trace. */
export function timedLaps(trace: Trace, line: TimingLine) {
  const laps = cutLaps(trace, line, { lengthM: null, isImported: false });
  return laps.filter((lap) => lap.number > 0).map((lap) => ({ ...lap, trace }));
}

/** One flying lap of an invented circuit. The same options give the same lap. */
export function flyingLap(options: Partial<StintOptions> = {}): TracedLap {
  const { circuit = CIRCUITS[0] } = options;
  const { trace } = simulateStint({ circuit, laps: 1, rateHz: 25, variation: 0, ...options });
  return timedLaps(trace, circuit.line)[0]!;
}
