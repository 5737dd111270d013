import { analyseLaps, type LapAnalysis } from '../../domain/analysis/analyseLaps';
import { bestLapOf, type LoggedLap } from '../../domain/analysis/loggedLap';
import { type SectorTimesMs, sectorTimesMs } from '../../domain/analysis/sectors';
import type { TracedLap } from '../../domain/analysis/tracedLap';
import { type TrackGuide, trackGuideOf } from '../../domain/analysis/trackGuide';
import { isTimed } from '../../domain/laps/lap';
import { createCheckpoint, type JobOptions } from '../../domain/longJob';
import type { Reader } from '../database/schema';
import { loadTrace } from '../logbook/traces';

/** Laps to work on, with the lap that gives their layout its sectors and corners. */
export interface GuidedLaps {
  laps: LoggedLap[];
  guideLap: LoggedLap | null;
}

export type SectorsByLapId = Map<string, SectorTimesMs | null>;

/** Does one screen's work on traces, reading each of them once. Give it at least one lap. */
export interface LapAnalyst {
  analyse(guided: GuidedLaps): Promise<LapAnalysis>;
  timeSectors(guided: GuidedLaps, options?: JobOptions): Promise<SectorsByLapId>;
}

/** Shares one result among all who ask with the same key. A failure is forgotten. */
function createMemo<Value>(): (key: string, make: () => Promise<Value>) => Promise<Value> {
  const results = new Map<string, Promise<Value>>();
  return (key, make) => {
    const result = results.get(key) ?? make();
    results.set(key, result);
    result.catch(() => results.delete(key));
    return result;
  };
}

export function createLapAnalyst(reader: Reader): LapAnalyst {
  const traces = createMemo<TracedLap['trace'] | null>();
  const guides = createMemo<TrackGuide>();

  async function withTrace(lap: LoggedLap): Promise<LoggedLap & TracedLap> {
    const trace = await traces(lap.sessionId, () => loadTrace(reader, lap.sessionId));
    if (!trace) throw new Error(`Session ${lap.sessionId} has no trace on this phone.`);
    return { ...lap, trace };
  }

  function guideFrom(lap: LoggedLap): Promise<TrackGuide> {
    return guides(`${lap.id} ${lap.startMs}`, async () => trackGuideOf(await withTrace(lap)));
  }

  /** A lap that was timed on another line than the layout's guide is its own guide. */
  async function guideFor(lap: LoggedLap, guideLap: LoggedLap | null): Promise<TrackGuide> {
    const guide = await guideFrom(guideLap ?? lap);
    const isOutLap = lap.number === 0;
    return isOutLap || sectorTimesMs(guide.course, await withTrace(lap)) ? guide : guideFrom(lap);
  }

  return {
    async analyse({ laps, guideLap }) {
      const checkpoint = createCheckpoint();
      const guide = await guideFor(laps[0]!, guideLap);
      await checkpoint(0.5);
      return analyseLaps(guide, await Promise.all(laps.map(withTrace)));
    },

    async timeSectors({ laps, guideLap }, options) {
      const checkpoint = createCheckpoint(options);
      const { course } = await guideFor(bestLapOf(laps) ?? laps.at(-1)!, guideLap);
      const sectors: SectorsByLapId = new Map();
      for (const lap of laps.filter(isTimed)) {
        await checkpoint(sectors.size / laps.length);
        sectors.set(lap.id, sectorTimesMs(course, await withTrace(lap)));
      }
      return sectors;
    },
  };
}
