import { expect, it } from 'vitest';
import { driveRoute, loopPlane, traceOf } from '../../../test/driving';
import { lineAcrossTrace } from './lineAcrossTrace';

it('lays the line square across the path beside the tap', () => {
  const eastward = driveRoute(
    [
      [0, 0],
      [400, 0],
    ],
    { speedMps: 20 },
  );

  const line = lineAcrossTrace(eastward, loopPlane.toGeo(203, 70))!;

  expect(line.ends.map((end) => [loopPlane.x(end.lon), loopPlane.y(end.lat)])).toEqual([
    [expect.closeTo(200), expect.closeTo(-25)],
    [expect.closeTo(200), expect.closeTo(25)],
  ]);
});

it('gives no line for a car that never moved', () => {
  const paddock = loopPlane.toGeo(0, 0);
  const parked = traceOf([0, 1000].map((tMs) => ({ tMs, ...paddock, speedMps: 0 })));

  expect(lineAcrossTrace(parked, paddock)).toBeNull();
});
