import { surveyOf } from '../traces/survey';
import type { Trace } from '../traces/trace';
import { crossingsAmong } from './crossings';
import { judgeLaps, measureLap, measureLaps } from './judgeLaps';
import type { CutLap } from './lap';
import { onOwnRoad } from './ownRoad';
import { findPasses } from './passes';
import { squareLine } from './squareLine';
import type { TimingLine } from './timingLine';

/** Less than this between two crossings is a spin, or the pause between two outings of a file. */
const SHORTEST_LAP_M = 150;

export interface CutOptions {
  /** The layout's length, as learnt from earlier sessions. */
  lengthM: number | null;
  /** A file may have been cut at the line; a live recording never is. */
  isImported: boolean;
}

/** The out-lap and every lap from line to line. What follows the last crossing is not a lap. */
export function cutLaps(trace: Trace, line: TimingLine, options: CutOptions): CutLap[] {
  const beam = squareLine(trace, line);
  if (!beam) return [];
  const passes = onOwnRoad(findPasses(trace, beam, options.isImported), trace);
  const survey = surveyOf(trace);
  const crossingsMs = crossingsAmong(passes, beam, survey, options.lengthM);
  if (crossingsMs.length === 0) return [];

  const driven = measureLaps(survey, crossingsMs).filter((lap) => lap.distanceM >= SHORTEST_LAP_M);
  const timed = judgeLaps(driven, options.lengthM);

  const { timeMs, distanceM } = measureLap(survey, 0, crossingsMs[0]!);
  if (timeMs === 0) return timed;
  return [{ number: 0, startMs: 0, timeMs, distanceM, invalidReason: 'outLap' }, ...timed];
}
