import { median } from 'simple-statistics';
import type { Layout } from '../rows';
import { distanceToTraceM } from '../traces/measures';
import { thinTrace } from '../traces/thin';
import type { Trace } from '../traces/trace';
import { cutLaps } from './cutLaps';
import { isUsualDistance } from './judgeLaps';
import { timedLapsOf } from './lap';
import { AT_TRACK_M, centreOf, lineOf, type LineColumns } from './timingLine';

const SEARCH_STEP_MS = 20_000;

export type LayoutGeometry = LineColumns & Pick<Layout, 'lengthM'>;

/** How a trace sits on a layout, going by the layout's line and length. */
export type LayoutFit =
  | { kind: 'fits' }
  | { kind: 'otherLength' }
  | { kind: 'missesLine' }
  | { kind: 'noLine' }
  | { kind: 'elsewhere'; distanceM: number };

function distanceToLineM(trace: Trace, layout: LineColumns): number {
  const line = lineOf(layout);
  return line ? distanceToTraceM(thinTrace(trace, SEARCH_STEP_MS), centreOf(line)) : 0;
}

/** A trace from elsewhere says nothing about a layout's line or length. */
export function isElsewhere(trace: Trace, layout: LineColumns): boolean {
  return distanceToLineM(trace, layout) > AT_TRACK_M;
}

export function fitOf(trace: Trace, layout: LayoutGeometry): LayoutFit {
  const line = lineOf(layout);
  if (!line) return { kind: 'noLine' };
  const distanceM = distanceToLineM(trace, layout);
  if (distanceM > AT_TRACK_M) return { kind: 'elsewhere', distanceM };

  const laps = cutLaps(trace, line, { lengthM: null, isImported: true });
  if (timedLapsOf(laps).length === 0) return { kind: 'missesLine' };
  const lengthsM = laps.filter((lap) => lap.invalidReason === null).map((lap) => lap.distanceM);
  if (layout.lengthM === null || lengthsM.length === 0) return { kind: 'fits' };
  return { kind: isUsualDistance(median(lengthsM), layout.lengthM) ? 'fits' : 'otherLength' };
}

export function givesLaps(fit: LayoutFit): boolean {
  return fit.kind === 'fits' || fit.kind === 'otherLength';
}

/** Whether a trace looks as if it wasn't driven on the layout. */
export function isDoubtful(fit: LayoutFit): fit is Exclude<LayoutFit, { kind: 'fits' | 'noLine' }> {
  return fit.kind !== 'fits' && fit.kind !== 'noLine';
}
