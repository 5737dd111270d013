import { analyseLaps } from '../../src/domain/analysis/analyseLaps';
import type { TracedLap } from '../../src/domain/analysis/tracedLap';
import { trackGuideOf } from '../../src/domain/analysis/trackGuide';

const LOGGED = {
  sessionId: 'session',
  source: 'gpsLogger',
  date: '2027-05-15',
  startedAt: '2027-05-15T09:00:00Z',
  conditions: null,
  rateHz: null,
  valid: true,
  invalidReason: null,
} as const;

/** Analyses laps that are in no logbook. The first is the reference. */
export function analysisOf(laps: TracedLap[], guideLap = laps[0]!) {
  const logged = laps.map((lap, i) => ({ ...lap, ...LOGGED, id: `lap-${i}`, number: i + 1 }));
  return analyseLaps(trackGuideOf(guideLap), logged);
}
