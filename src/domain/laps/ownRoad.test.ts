import { expect, it } from 'vitest';
import { timedLaps } from '../../../test/laps/circuitLaps';
import { driveRoute, loopPlane, startFinish, type Waypoint } from '../../../test/laps/driving';
import type { TimingLine } from './timingLine';

/** 4,020 m. Half way round, a diagonal crosses the main straight just after the line. */
const FIGURE_EIGHT: Waypoint[] = [
  [600, 0],
  [600, -300],
  [-215, -300],
  [235, 300],
  [-510, 300],
  [-510, 0],
];

const lapSeconds = (route: Waypoint[], line: TimingLine = startFinish) =>
  timedLaps(driveRoute(route, { speedMps: 20 }), line).map((lap) => Math.round(lap.timeMs / 1000));

it('times whole laps of a figure eight whose crossover is on the line', () => {
  expect(lapSeconds([[-510, 0], ...FIGURE_EIGHT, ...FIGURE_EIGHT, [600, 0]])).toEqual([201, 201]);
});

it('needs only one lap to tell the two roads apart', () => {
  expect(lapSeconds([[-510, 0], ...FIGURE_EIGHT, [50, 0]])).toEqual([201]);
});

it('does not take the other road for the line’s own when a file holds just one lap', () => {
  expect(lapSeconds([[-50, 0], ...FIGURE_EIGHT, [50, 0]])).toEqual([201]);
});

it('tells them apart on a line that is only a centre', () => {
  const line = { kind: 'centre', centre: loopPlane.toGeo(0, 0) } as const;

  expect(lapSeconds([[-510, 0], ...FIGURE_EIGHT, [600, 0]], line)).toEqual([201]);
});

it('counts a pass that comes from the paddock', () => {
  const fromPaddock: Waypoint[] = [
    [-50, 600],
    [-50, 0],
  ];

  expect(lapSeconds([...fromPaddock, ...FIGURE_EIGHT, [600, 0]])).toEqual([201]);
});
