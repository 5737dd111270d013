import { type AlignedLap, compareLaps, type Comparison } from './compareLaps';
import { type CornerLoss, costliestCorners } from './cornerLosses';
import type { Corner } from './corners';
import { shareAtElapsed } from './cursor';
import type { LoggedLap } from './loggedLap';
import { type SectorTimesMs, sectorTimesMs } from './sectors';
import type { TracedLap } from './tracedLap';
import { placeCorners, type TrackGuide } from './trackGuide';

export interface AnalysedLap extends AlignedLap, Omit<LoggedLap, 'rateHz'> {
  sectorsMs: SectorTimesMs | null;
  /** Against the reference lap, worst first. */
  losses: CornerLoss[];
}

/** All that the graphs, the map and the tables show of one lap, or of several compared. */
export interface LapAnalysis extends Comparison {
  laps: AnalysedLap[];
  corners: Corner[];
}

export function analyseLaps(
  guide: TrackGuide,
  laps: readonly (LoggedLap & TracedLap)[],
): LapAnalysis {
  const comparison = compareLaps(laps);
  const corners = placeCorners(guide, laps[0]!, comparison);
  return {
    ...comparison,
    corners,
    laps: laps.map(({ trace, ...lap }, index) => ({
      ...lap,
      ...comparison.laps[index]!,
      sectorsMs: sectorTimesMs(guide.course, { ...lap, trace }),
      losses: costliestCorners(comparison, corners, index),
    })),
  };
}

/** Where the first two sectors end, as shares of the lap's distance. */
export function sectorEndShares({ laps }: LapAnalysis): [number, number] | null {
  const { sectorsMs, elapsedMs } = laps[0]!;
  if (!sectorsMs) return null;
  const [firstMs, secondMs] = sectorsMs;
  return [shareAtElapsed(elapsedMs, firstMs), shareAtElapsed(elapsedMs, firstMs + secondMs)];
}
