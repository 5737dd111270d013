import { ImportRefusal } from '../../domain/importing/importRefusal';
import type { TimingLine } from '../../domain/laps/timingLine';
import { rateHzOf } from '../../domain/traces/measures';
import { durationMsOf } from '../../domain/traces/trace';
import type { BuiltTrace, TraceBuilder } from '../../domain/traces/TraceBuilder';
import type { Recording } from '../recording';

/** Outside these years a date is garbled, or from a logger whose clock was never set. */
const BELIEVABLE = { fromMs: Date.UTC(1995, 0), toMs: Date.UTC(2100, 0) };

/** What a file says beside its fixes, not yet checked. A figure that it lacks is NaN. */
interface Findings {
  format: Recording['format'];
  startedAtMs: number;
  isCutOff: boolean;
  gate?: TimingLine | null;
  receiverRateHz?: number;
  /** On the file's own clock. */
  lapStartsMs?: readonly number[];
  /** Rows too damaged to be offered to the builder. */
  unreadableRows?: number;
}

export function buildOrRefuse(builder: TraceBuilder): BuiltTrace {
  const built = builder.build();
  if (built && built.trace.tMs.length > 1) return built;
  throw new ImportRefusal(builder.positionsOffered > 1 ? 'noTimes' : 'noPositions');
}

export function loggerRecording(built: BuiltTrace, findings: Findings): Recording {
  const { trace, firstFixMs, damagedFixes } = built;
  const {
    startedAtMs,
    gate,
    receiverRateHz = NaN,
    lapStartsMs = [],
    unreadableRows = 0,
  } = findings;
  const isDated = startedAtMs >= BELIEVABLE.fromMs && startedAtMs < BELIEVABLE.toMs;
  const isFilledIn = receiverRateHz > 0 && receiverRateHz < (rateHzOf(trace) ?? 0);
  const marksMs = lapStartsMs.map((ms) => ms - firstFixMs);
  return {
    format: findings.format,
    source: 'gpsLogger',
    trace,
    startedAtMs: isDated ? Math.round(startedAtMs) : null,
    statedRateHz: isFilledIn ? receiverRateHz : null,
    gate: gate && isOnEarth(gate) ? gate : null,
    lapMarksMs: marksMs.filter((ms) => ms >= 0 && ms <= durationMsOf(trace)),
    chapters: [],
    skippedRows: damagedFixes + unreadableRows,
    isCutOff: findings.isCutOff,
  };
}

function isOnEarth(line: TimingLine): boolean {
  const points = line.kind === 'ends' ? line.ends : [line.centre];
  return points.every(({ lat, lon }) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180);
}
