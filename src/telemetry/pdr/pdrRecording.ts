import { millisecondsInDay } from 'date-fns/constants';
import { ImportRefusal } from '../../domain/importing/importRefusal';
import { durationMsOf } from '../../domain/traces/trace';
import type { TraceBuilder } from '../../domain/traces/TraceBuilder';
import type { Movie } from '../mp4/movie';
import type { Losses } from '../mp4/readSamples';
import type { Recording } from '../recording';

// Both kinds of recorder store SI values.
export const DEGREES_PER_RADIAN = 180 / Math.PI;
export const RPM_PER_RADIAN_A_SECOND = 60 / (2 * Math.PI);
export const G_PER_MPS2 = 1 / 9.80665;
export const TICKS_PER_MS = 10_000;
/** A later time is garbled, or is the recorder's mark for "no time yet". */
export const LATEST_TICKS = millisecondsInDay * TICKS_PER_MS;

/** What either kind of recorder logged. Its times count from the video's first frame. */
interface PdrLog extends Losses {
  builder: TraceBuilder;
  lapMarksMs: number[];
  /** Epoch time of the first frame. */
  filmedAtMs: number | null;
}

/** The car's clock has no dependable zone, so it is taken to be the phone's. */
export function parseCarClock(text: string): number | null {
  const parts = /^(\d{4}-\d\d-\d\d)T(\d\d)[-:](\d\d)[-:](\d\d)/.exec(text);
  const epochMs = parts ? Date.parse(`${parts[1]}T${parts[2]}:${parts[3]}:${parts[4]}`) : NaN;
  return Number.isNaN(epochMs) ? null : epochMs;
}

export function pdrRecording(movie: Movie, log: PdrLog): Recording {
  const built = log.builder.build();
  if (!built) {
    throw new ImportRefusal(log.isCutOff || log.skippedRows > 0 ? 'damagedVideo' : 'neverLocked');
  }
  const { trace, firstFixMs, damagedFixes } = built;
  return {
    format: movie.format,
    source: 'videoRecorder',
    trace,
    startedAtMs: log.filmedAtMs === null ? null : Math.round(log.filmedAtMs + firstFixMs),
    statedRateHz: null,
    gate: null,
    lapMarksMs: log.lapMarksMs
      .map((markMs) => markMs - firstFixMs)
      .filter((markMs) => markMs >= 0 && markMs <= durationMsOf(trace)),
    chapters: [{ fileIndex: 0, startMs: 0 - firstFixMs, durationMs: movie.durationMs }],
    skippedRows: log.skippedRows + damagedFixes,
    isCutOff: log.isCutOff,
  };
}
