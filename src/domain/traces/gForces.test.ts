import { expect, it } from 'vitest';
import {
  driveLoops,
  fixesOf,
  LOOP_LENGTH_M,
  traceOf,
  withDrift,
  withoutFixes,
} from '../../../test/laps/driving';
import { planeAround } from '../geo';
import { gForcesOf } from './gForces';

const G_MPS2 = 9.80665;
const LOOP_G = 30 ** 2 / (LOOP_LENGTH_M / (2 * Math.PI)) / G_MPS2;

it.each([1, 25])('gives a left turn its positive G at %i Hz', (rateHz) => {
  const { gLat } = gForcesOf(driveLoops({ loops: 1, rateHz }));

  expect(gLat[40]).toBeCloseTo(LOOP_G, 3);
});

it('gives braking a negative G', () => {
  const trace = driveLoops({ loops: 1, rateHz: 10 });
  const speedMps = Float32Array.from(trace.tMs, (tMs) => Math.max(0, 50 - (G_MPS2 * tMs) / 1000));

  expect(gForcesOf({ ...trace, speedMps }).gLon[20]).toBeCloseTo(-1, 3);
});

it("keeps the source's own channel", () => {
  const trace = driveLoops({ loops: 1 });
  const gLat = trace.speedMps.map(() => 0.5);

  expect(gForcesOf({ ...trace, gLat }).gLat).toBe(gLat);
});

it('shows no swerve where the position jumps', () => {
  const trace = withDrift(driveLoops({ loops: 1 }), { northM: 15, fromMs: 42_000 });

  expect(Math.max(...gForcesOf(trace).gLat)).toBeCloseTo(LOOP_G, 2);
});

it('steadies the cornering of a phone whose position zigzags', () => {
  const zigzag = fixesOf(driveLoops({ loops: 1 })).map((fix, second) => {
    const offM = second % 2 ? 8 : -8;
    return { ...fix, ...planeAround(fix).toGeo(offM, offM) };
  });

  expect(gForcesOf(traceOf(zigzag)).gLat[44]).toBeCloseTo(LOOP_G, 1);
});

it('works nothing out across a GPS gap', () => {
  const trace = withoutFixes(driveLoops({ loops: 1 }), 20_000, 50_000);

  expect(gForcesOf(trace).gLat[20]).toBe(0);
});
