import type { Trace } from '../traces/trace';
import { cutLaps } from './cutLaps';
import { timedLapsOf, type CutLap } from './lap';
import { givesLaps, type LayoutFit, type LayoutGeometry } from './layoutFit';
import { lineOf, type TimingLine } from './timingLine';

/** A trace that is about to be timed at a layout. */
export interface LineSetting {
  trace: Trace;
  isImported: boolean;
  layout: LayoutGeometry;
  fit: LayoutFit;
  /** For when the layout's line gives no laps. */
  suggestedLine: TimingLine | null;
}

export interface LineChoice {
  /** Where the driver put the line, if they moved it. */
  ownLine: TimingLine | null;
  /** Whom the line is for, where the layout already has one. */
  scope: 'session' | 'layout';
}

export interface LinePlan {
  line: TimingLine | null;
  laps: CutLap[];
  isLayoutsLine: boolean;
  /** Whether the choice's scope decides anything. */
  hasScope: boolean;
  /** Whether saving stores the line on the layout, and times its other sessions again. */
  movesLayoutLine: boolean;
}

/** Which line times a trace, and what saving it does to the layout. */
export function planLine(setting: LineSetting, { ownLine, scope }: LineChoice): LinePlan {
  const { trace, isImported, layout, fit, suggestedLine } = setting;
  const isLayoutsLine = ownLine === null && givesLaps(fit);
  const line = isLayoutsLine ? lineOf(layout) : (ownLine ?? suggestedLine);
  const isElsewhere = fit.kind === 'elsewhere';
  const lengthM = isElsewhere ? null : layout.lengthM;
  const laps = line ? cutLaps(trace, line, { lengthM, isImported }) : [];

  const suitsLayout = !isElsewhere && timedLapsOf(laps).length > 0;
  const hasScope = suitsLayout && fit.kind !== 'noLine';
  const movesLayoutLine = hasScope ? scope === 'layout' : suitsLayout;
  return { line, laps, isLayoutsLine, hasScope, movesLayoutLine };
}
