import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { CIRCUITS } from '../../../dev/simulation/circuits';
import { simulateStint } from '../../../dev/simulation/stint';
import { timedLaps } from '../../../test/laps/circuitLaps';
import {
  driveLaps,
  driveLoops,
  driveRoute,
  fixesOf,
  LOOP_LENGTH_M,
  loopPlane,
  pointOnLoop,
  startFinish,
  traceOf,
  type Waypoint,
  withDrift,
  withoutFixes,
  withStop,
} from '../../../test/laps/driving';
import type { Trace } from '../traces/trace';
import { cutLaps, type CutOptions } from './cutLaps';
import { learnLengthM } from './judgeLaps';
import type { TimingLine } from './timingLine';

const cut = (trace: Trace, options: Partial<CutOptions> = {}) =>
  cutLaps(trace, startFinish, { lengthM: null, isImported: false, ...options });
const lapSeconds = (trace: Trace, line: TimingLine = startFinish) =>
  timedLaps(trace, line).map((lap) => Math.round(lap.timeMs / 10) / 100);
const reasons = (trace: Trace, options: Partial<CutOptions> = {}) =>
  cut(trace, options).map((lap) => lap.invalidReason);

/** From the line round a block 1,000 m long, back along a straight that is `backM` to the north. */
const roundBlock = (backM: number): Waypoint[] => [
  [500, 0],
  [500, backM],
  [-500, backM],
  [-500, 0],
];
const driveBlocks = (backsM: number[], from: Waypoint[] = [[-110, 0]]) =>
  driveRoute([...from, ...backsM.flatMap(roundBlock), [110, 0]], { speedMps: 20 });

describe('timing', () => {
  it('rounds a lap’s time once, so that equal laps read the same', () => {
    const laps = timedLaps(driveLoops({ loops: 6, lapSeconds: 90.0003, rateHz: 10 }), startFinish);

    expect(laps.map((lap) => lap.timeMs)).toEqual([90_000, 90_000, 90_000, 90_000, 90_000]);
  });

  it('numbers the out-lap 0, marks it invalid, and times the laps after it', () => {
    expect(cut(driveLoops({ loops: 3 }))).toMatchObject([
      { number: 0, startMs: 0, invalidReason: 'outLap' },
      { number: 1, timeMs: 90_000, invalidReason: null },
      { number: 2, timeMs: 90_000, invalidReason: null },
    ]);
  });

  it('times laps whose crossings fall between 1 Hz fixes', () => {
    const trace = driveLoops({ loops: 4, lapSeconds: 90.37, rateHz: 1 });

    expect(lapSeconds(trace)).toEqual([90.37, 90.37, 90.37]);
  });

  it('counts a fix that lies exactly on the line once', () => {
    expect(lapSeconds(driveBlocks([200, 200], [[-100, 0]]))).toEqual([120, 120]);
  });

  it.each([0, 1, 30])('finds no lap in %i fixes that never reach the line', (count) => {
    const trace = traceOf(fixesOf(driveLoops({ loops: 1 })).slice(0, count));

    expect(cut(trace, { isImported: true })).toEqual([]);
  });

  it('counts the 20 s from the last accepted crossing', () => {
    expect(lapSeconds(driveLoops({ loops: 5, lapSeconds: 15, rateHz: 10 }))).toEqual([30, 30]);
  });

  it('looks for no crossing across a gap over 5 s', () => {
    const trace = withoutFixes(driveLoops({ loops: 3 }), 174_000, 180_000);

    expect(lapSeconds(trace)).toEqual([180]);
  });

  it('makes no laps from the wandering GPS of a car parked on the line', () => {
    const parked = Array.from({ length: 120 }, (_, second) => ({
      tMs: second * 1000,
      ...loopPlane.toGeo(Math.sin(second / 4), 0),
      speedMps: 0.2,
    }));

    expect(cut(traceOf(parked))).toEqual([]);
  });

  it('makes no lap of a spin that takes the car back over the line', () => {
    const spin: Waypoint[] = [
      [-100, 0],
      [30, 0],
      [-30, 5],
      [100, 0],
    ];

    expect(lapSeconds(driveRoute(spin, { speedMps: 4 }))).toEqual([]);
  });

  it('times any simulated stint to 0.02 s', () => {
    const stints = fc.record({
      circuit: fc.constantFrom(...CIRCUITS),
      rateHz: fc.constantFrom(1, 5, 10, 25),
      seed: fc.nat(),
      pace: fc.double({ min: 0.7, max: 1, noNaN: true }),
    });
    const timesEveryLap = fc.property(stints, (stint) => {
      const { trace, lapTimesMs } = simulateStint({ ...stint, laps: 3 });
      const laps = timedLaps(trace, stint.circuit.line);
      lapTimesMs.forEach((ms, i) => expect(Math.abs(laps[i]!.timeMs - ms)).toBeLessThan(20));
    });

    fc.assert(timesEveryLap, { seed: 1, numRuns: 25 });
  });
});

describe('the line', () => {
  it('is at least 50 m wide', () => {
    expect(lapSeconds(withDrift(driveLoops({ loops: 2 }), { northM: -24 }))).toEqual([90]);
  });

  it('misses a car that passes beyond its end', () => {
    expect(lapSeconds(withDrift(driveLoops({ loops: 2 }), { northM: -30 }))).toEqual([]);
  });

  it('keeps its own width when drawn wider', () => {
    const ends = [loopPlane.toGeo(0, -80), loopPlane.toGeo(0, 80)] as const;
    const trace = withDrift(driveLoops({ loops: 2 }), { northM: -70 });

    expect(lapSeconds(trace, { kind: 'ends', ends: [...ends] })).toEqual([90]);
  });

  it('gives the same laps with its ends swapped', () => {
    const [first, second] = startFinish.ends;
    const trace = driveBlocks([15, 15]);

    const swapped = timedLaps(trace, { kind: 'ends', ends: [second, first] });

    expect(swapped).toEqual(timedLaps(trace, startFinish));
  });

  it('ignores an oncoming straight within its width', () => {
    expect(lapSeconds(driveBlocks([15, 15]))).toEqual([101.5, 101.5]);
  });

  it('takes the direction nearer its centre, even when the other comes first', () => {
    const trace = driveBlocks(
      [15],
      [
        [100, 15],
        [-500, 15],
        [-500, 0],
      ],
    );

    expect(cut(trace)[1]!.startMs).toBe(55_750);
  });

  it('is squared to the path when only its centre is known', () => {
    const centre = pointOnLoop(0.3);

    expect(lapSeconds(driveLoops({ loops: 3 }), { kind: 'centre', centre })).toEqual([90, 90]);
  });

  it('is not squared to a crawl across it on the way out of the paddock', () => {
    const crawl = fixesOf(
      driveRoute(
        [
          [0, -40],
          [0, 40],
          [90, 0],
        ],
        { speedMps: 3 },
      ),
    );
    const laps = fixesOf(driveLoops({ loops: 3 })).map((fix) => ({
      ...fix,
      tMs: fix.tMs + 61_000,
    }));
    const line = { kind: 'centre', centre: loopPlane.toGeo(-1, 0) } as const;

    expect(lapSeconds(traceOf([...crawl, ...laps]), line)).toEqual([90, 90]);
  });

  it('is taken as a centre when both ends are at one place', () => {
    const end = pointOnLoop(0);

    expect(lapSeconds(driveLoops({ loops: 2 }), { kind: 'ends', ends: [end, end] })).toEqual([90]);
  });
});

describe('a crossing missed through drift', () => {
  const missSecondCrossing = (loops: number, byM: number) =>
    withDrift(driveLoops({ loops }), { northM: -byM, fromMs: 160_000, toMs: 190_000 });

  it('splits the double lap where it passed within 60 m', () => {
    expect(lapSeconds(missSecondCrossing(6, 45))).toEqual([90, 90, 90, 90, 90]);
  });

  it('leaves the double lap invalid when it passed further off', () => {
    expect(reasons(missSecondCrossing(6, 70))).toEqual(['outLap', 'distance', null, null, null]);
  });

  it("splits a session's only lap by the layout's length", () => {
    const trace = missSecondCrossing(3, 45);

    expect(reasons(trace, { lengthM: LOOP_LENGTH_M })).toEqual(['outLap', null, null]);
  });

  it('splits a triple lap twice', () => {
    const drift = { northM: -45, fromMs: 160_000, toMs: 280_000 };

    expect(lapSeconds(withDrift(driveLoops({ loops: 5 }), drift))).toEqual([90, 90, 90, 90]);
  });

  it('saves the clean half of a double lap that also lost GPS', () => {
    const trace = withoutFixes(missSecondCrossing(4, 45), 200_000, 250_000);

    expect(reasons(trace)).toEqual(['outLap', null, 'gpsGap', null]);
  });
});

describe('a file cut at the line', () => {
  const lapFrom = (startMs: number) =>
    Array.from({ length: 91 }, (_, second) => ({
      tMs: startMs + second * 1000,
      // Half a metre inside the line at each end.
      ...pointOnLoop(0.0002 + (0.9996 * second) / 90),
      speedMps: 30,
    }));

  it('has a lap from its first fix to its last, and no out-lap', () => {
    const laps = cut(traceOf(lapFrom(0)), { isImported: true });

    expect(laps).toMatchObject([{ number: 1, timeMs: 90_000, invalidReason: null }]);
  });

  it('has the laps of each outing, and none for the pause between them', () => {
    const laps = cut(traceOf([...lapFrom(0), ...lapFrom(3_600_000)]), { isImported: true });

    expect(laps.map((lap) => lap.timeMs)).toEqual([90_000, 90_000]);
  });

  it('is not assumed of a live recording', () => {
    expect(cut(traceOf(lapFrom(0)), { isImported: false })).toEqual([]);
  });
});

describe('judging', () => {
  it.each([
    { seconds: 5, reason: null },
    { seconds: 6, reason: 'gpsGap' },
  ])('gives $reason for $seconds s without a fix', ({ seconds, reason }) => {
    const trace = withoutFixes(driveLoops({ loops: 3 }), 100_000, 100_000 + seconds * 1000);

    expect(reasons(trace)).toEqual(['outLap', reason, null]);
  });

  it.each([
    { seconds: 4, reason: null },
    { seconds: 5, reason: 'stop' },
  ])('gives $reason for standing $seconds s', ({ seconds, reason }) => {
    const trace = withStop(driveLoops({ loops: 3 }), { atMs: 100_000, seconds });

    expect(reasons(trace)).toEqual(['outLap', reason, null]);
  });

  it('marks a lap from which the clock lost three seconds of driving', () => {
    const fixes = fixesOf(withoutFixes(driveLoops({ loops: 3 }), 100_000, 104_000));
    const setBack = fixes.map((fix) => (fix.tMs > 100_000 ? { ...fix, tMs: fix.tMs - 3000 } : fix));

    expect(reasons(traceOf(setBack))).toEqual(['outLap', 'gpsGap', null]);
  });

  it('marks a short cut', () => {
    expect(reasons(driveBlocks([400, 200, 400]))).toEqual(['outLap', null, 'distance', null]);
  });

  it("marks a short cut by the layout's length when laps are few", () => {
    expect(reasons(driveBlocks([200]), { lengthM: 2800 })).toEqual(['outLap', 'distance']);
  });

  it("trusts three laps over the layout's length", () => {
    expect(reasons(driveLoops({ loops: 4 }), { lengthM: 900 })).toEqual([
      'outLap',
      null,
      null,
      null,
    ]);
  });

  it('marks a lap over three times the median', () => {
    expect(reasons(driveLaps([90, 271, 90]))).toEqual(['outLap', null, 'tooSlow', null]);
  });
});

describe("learning a layout's length", () => {
  it('takes it from three valid laps', () => {
    expect(learnLengthM(cut(driveLoops({ loops: 4 })))).toBeCloseTo(LOOP_LENGTH_M, -1);
  });

  it('waits when there are fewer', () => {
    expect(learnLengthM(cut(driveLoops({ loops: 3 })))).toBeNull();
  });
});
