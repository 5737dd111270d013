import { expect, it } from 'vitest';
import {
  driveLoops,
  fixesOf,
  pointOnLoop,
  startFinish,
  withDrift,
} from '../../../test/laps/driving';
import type { Trace } from '../traces/trace';
import { passesNearLine } from './passes';
import type { TimingLine } from './timingLine';

function secondsNear(trace: Trace, line: TimingLine) {
  const fixes = fixesOf(trace);
  const near = fixes.slice(1).filter((fix, i) => passesNearLine(fixes[i]!, fix, line));
  return near.map((fix) => fix.tMs / 1000);
}

it('picks out only the steps that cross the line', () => {
  expect(secondsNear(driveLoops({ loops: 2 }), startFinish)).toEqual([87, 177]);
});

it('picks out a step that drifts past the end of the line', () => {
  const trace = withDrift(driveLoops({ loops: 1 }), { northM: -55 });

  expect(secondsNear(trace, startFinish)).toEqual([87]);
});

it('picks out every step near a line that is only a centre', () => {
  const line = { kind: 'centre', centre: pointOnLoop(0) } as const;

  expect(secondsNear(driveLoops({ loops: 1 }), line)).toEqual([85, 86, 87, 88, 89]);
});
