import { expect, it } from 'vitest';
import { CIRCUITS } from '../../../dev/simulation/circuits';
import { flyingLap, timedLaps } from '../../../test/laps/circuitLaps';
import {
  driveLaps,
  driveRoute,
  fixesOf,
  pointOnLoop,
  startFinish,
  withDrift,
} from '../../../test/laps/driving';
import { endMsOf } from '../laps/lap';
import { createLiveDelta, type LiveDelta } from './liveDelta';
import type { TracedLap } from './tracedLap';

function deltasThrough(lap: TracedLap, live: LiveDelta, fromMs = 0) {
  return fixesOf(lap.trace)
    .filter((fix) => fix.tMs >= lap.startMs + fromMs && fix.tMs <= endMsOf(lap))
    .map((fix) => live(fix, fix.tMs - lap.startMs) ?? NaN);
}

const [best, slower] = timedLaps(driveLaps([90, 92], { rateHz: 10 }), startFinish);

it('grows to the difference in lap time', () => {
  expect(deltasThrough(slower!, createLiveDelta(best!)).at(-1)).toBeCloseTo(2000, -1);
});

it('finds the car when it is picked up in mid-lap', () => {
  expect(deltasThrough(slower!, createLiveDelta(best!), 46_000)[0]).toBeCloseTo(1000, -1);
});

it('has nothing to say away from the circuit', () => {
  expect(createLiveDelta(flyingLap())(pointOnLoop(0), 1000)).toBeNull();
});

it.each(CIRCUITS)('stays near zero at 1 Hz for the same driving at $name', (circuit) => {
  const live = createLiveDelta(flyingLap({ circuit }));

  const deltasMs = deltasThrough(flyingLap({ circuit, rateHz: 1 }), live);

  expect(Math.max(...deltasMs.map(Math.abs))).toBeLessThan(25);
});

it('is not captured by a neighbouring straight that drift has made the nearer one', () => {
  const trace = driveRoute(
    [
      [0, 0],
      [600, 0],
      [600, 15],
      [0, 15],
    ],
    { speedMps: 15 },
  );
  const outAndBack = { trace, startMs: 0, timeMs: 81_000 };
  const wayOut = { trace: withDrift(trace, { northM: 12 }), startMs: 0, timeMs: 38_000 };

  const deltasMs = deltasThrough(wayOut, createLiveDelta(outAndBack));

  expect(Math.max(...deltasMs.map(Math.abs))).toBeLessThan(25);
});
