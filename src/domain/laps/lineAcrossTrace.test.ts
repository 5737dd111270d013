import { expect, it } from 'vitest';
import { driveRoute, loopPlane, traceOf } from '../../../test/laps/driving';
import { lineAcrossTrace } from './lineAcrossTrace';

const eastward = driveRoute(
  [
    [0, 0],
    [400, 0],
  ],
  { speedMps: 20 },
);

it('lays the line square across the path beside the tap', () => {
  const line = lineAcrossTrace(eastward, loopPlane.toGeo(203, 70))!;

  expect(line.ends.map((end) => [loopPlane.x(end.lon), loopPlane.y(end.lat)])).toEqual([
    [expect.closeTo(203), expect.closeTo(-25)],
    [expect.closeTo(203), expect.closeTo(25)],
  ]);
});

it('nudges the line by less than the distance between two fixes', () => {
  const line = lineAcrossTrace(eastward, loopPlane.toGeo(203, 0), -5)!;

  expect(loopPlane.x(line.ends[0].lon)).toBeCloseTo(198);
});

it('gives no line for a car that never moved', () => {
  const paddock = loopPlane.toGeo(0, 0);
  const parked = traceOf([0, 1000].map((tMs) => ({ tMs, ...paddock, speedMps: 0 })));

  expect(lineAcrossTrace(parked, paddock)).toBeNull();
});
