import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { CIRCUITS } from '../../../dev/simulation/circuits';
import { anyTwoLaps, flyingLap, timedLaps } from '../../../test/laps/circuitLaps';
import {
  driveLoops,
  fixesOf,
  loopPlane,
  pointOnLoop,
  startFinish,
  traceOf,
  withDrift,
  withoutFixes,
  withStop,
} from '../../../test/laps/driving';
import { compareLaps } from './compareLaps';
import { shareAtElapsed, valueAt } from './cursor';
import type { TracedLap } from './tracedLap';

const against = (reference: TracedLap, lap: TracedLap) => compareLaps([reference, lap]).laps[1]!;
const widestDeltaMs = (reference: TracedLap, lap: TracedLap) =>
  Math.max(...against(reference, lap).deltaMs.map(Math.abs));

describe.each(CIRCUITS)('the same driving at $name shows no delta', (circuit) => {
  const reference = flyingLap({ circuit });
  const byPhone = flyingLap({ circuit, rateHz: 1 });
  const { startMs } = byPhone;
  const withGap = {
    ...byPhone,
    trace: withoutFixes(byPhone.trace, startMs + 10_000, startMs + 35_000),
  };

  it('at 1 Hz against 25 Hz', () => {
    expect(widestDeltaMs(reference, byPhone)).toBeLessThan(25);
  });

  it('when GPS has drifted 14 m', () => {
    const [drifted] = timedLaps(withDrift(byPhone.trace, { eastM: 10, northM: -10 }), circuit.line);

    expect(widestDeltaMs(reference, drifted!)).toBeLessThan(50);
  });

  it('when the lap lost GPS', () => {
    expect(widestDeltaMs(reference, withGap)).toBeLessThan(50);
  });

  it('once past where the reference lost GPS', () => {
    expect(Math.abs(valueAt(against(withGap, reference).deltaMs, 0.7))).toBeLessThan(100);
  });
});

it('matches by position, so weaving over extra distance shows no delta', () => {
  const trace = driveLoops({ loops: 2, rateHz: 10 });
  const centreY = loopPlane.y(pointOnLoop(0.25).lat);
  const weaving = fixesOf(trace).map((fix) => {
    const scale = fix.tMs < 120_000 ? 1 + 0.01 * Math.sin((Math.PI * fix.tMs) / 1500) : 1;
    const y = centreY + (loopPlane.y(fix.lat) - centreY) * scale;
    return { ...fix, ...loopPlane.toGeo(loopPlane.x(fix.lon) * scale, y) };
  });
  const [steady, longer] = [trace, traceOf(weaving)].flatMap((of) => timedLaps(of, startFinish));

  expect(longer!.distanceM - steady!.distanceM).toBeGreaterThan(15);
  expect(widestDeltaMs(steady!, longer!)).toBeLessThan(25);
});

it('shows a stop where it happened', () => {
  const trace = driveLoops({ loops: 2 });
  const stopped = withStop(trace, { atMs: 132_000, seconds: 30 });

  const { deltaMs } = against(
    timedLaps(trace, startFinish)[0]!,
    timedLaps(stopped, startFinish)[0]!,
  );

  expect(valueAt(deltaMs, 0.45)).toBeCloseTo(0, -2);
  expect(valueAt(deltaMs, 0.55)).toBeCloseTo(30_000, -2);
});

it('keeps time running forwards against a reference that stood on the line', () => {
  const trace = driveLoops({ loops: 2, rateHz: 25 });
  const [standing] = timedLaps(withStop(trace, { atMs: 86_880, seconds: 200 }), startFinish);
  const [lap] = timedLaps(trace, { kind: 'centre', centre: pointOnLoop(-0.002) });

  const { elapsedMs } = against(standing!, lap!);

  expect(elapsedMs).toEqual(elapsedMs.slice().sort());
});

it('says so when a lap was timed on another line', () => {
  const trace = driveLoops({ loops: 3 });
  const [elsewhere] = timedLaps(trace, { kind: 'centre', centre: pointOnLoop(0.3) });

  expect(against(timedLaps(trace, startFinish)[0]!, elsewhere!).isMatched).toBe(false);
});

it('has no RPM for a trace without it', () => {
  const [lap] = compareLaps(timedLaps(driveLoops({ loops: 2 }), startFinish)).laps;

  expect(lap!.rpm).toBeNull();
});

it('prepares an out-lap that starts at a standstill', () => {
  const { trace, startMs } = flyingLap();
  const waiting = withStop(trace, { atMs: 0, seconds: 60 });

  const [lap] = compareLaps([{ trace: waiting, startMs: 0, timeMs: startMs + 60_000 }]).laps;

  expect([lap!.elapsedMs[0], lap!.elapsedMs.at(-1)]).toEqual([0, startMs + 60_000]);
});

it('runs any delta from 0 to exactly the difference in lap time', () => {
  const endsExactly = fc.property(anyTwoLaps, ([reference, lap]) => {
    const { deltaMs } = against(reference, lap);
    expect([deltaMs[0], deltaMs.at(-1)]).toEqual([0, lap.timeMs - reference.timeMs]);
  });

  fc.assert(endsExactly, { seed: 4, numRuns: 25 });
});

it('brings a cursor back to its place from the time under it', () => {
  const shares = fc.double({ min: 0, max: 1, noNaN: true });
  const comesBack = fc.property(anyTwoLaps, shares, ([reference, lap], share) => {
    const { elapsedMs } = against(reference, lap);
    expect(shareAtElapsed(elapsedMs, valueAt(elapsedMs, share))).toBeCloseTo(share, 6);
  });

  fc.assert(comesBack, { seed: 5, numRuns: 25 });
});
