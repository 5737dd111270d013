import { describe, expect, it } from 'vitest';
import { driveLoops, fixesOf, loopPlane, traceOf, withoutFixes } from '../../../test/laps/driving';
import { distanceToTraceM, rateHzOf } from './measures';

describe("a trace's rate", () => {
  it.each([0.5, 1, 10, 18, 25])('is %f Hz even on a clock rounded to hundredths', (rateHz) => {
    const fixes = fixesOf(driveLoops({ loops: 1, rateHz }));
    const rounded = fixes.map((fix) => ({ ...fix, tMs: Math.round(fix.tMs / 10) * 10 }));

    expect(rateHzOf(traceOf(rounded))).toBe(rateHz);
  });

  it('is not lowered by a gap', () => {
    expect(rateHzOf(withoutFixes(driveLoops({ loops: 1, rateHz: 10 }), 10_000, 80_000))).toBe(10);
  });

  it('is unknown from one fix', () => {
    expect(rateHzOf(traceOf(fixesOf(driveLoops({ loops: 1 })).slice(0, 1)))).toBeNull();
  });
});

it('measures from a point to the nearest part of a trace', () => {
  const southOfTrack = loopPlane.toGeo(0, -3000);

  expect(distanceToTraceM(driveLoops({ loops: 1 }), southOfTrack)).toBeCloseTo(3000, 0);
});
