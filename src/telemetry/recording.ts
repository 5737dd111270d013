import type { TimingLine } from '../domain/laps/timingLine';
import type { Session } from '../domain/rows';
import type { Trace } from '../domain/traces/trace';

/** One video file of a recording. */
export interface Chapter {
  /** Which of the files given to the reader it is. */
  fileIndex: number;
  /** The trace time of the file's first frame. Negative when GPS locked after filming began. */
  startMs: number;
  durationMs: number;
}

/** What every reader makes of a file. */
export interface Recording {
  format: 'vbo' | 'csv' | 'gpx' | 'nmea' | 'gopro' | 'marlin' | 'alivedrive';
  source: Extract<Session['source'], 'videoRecorder' | 'actionCam' | 'gpsLogger'>;
  trace: Trace;
  /** Epoch time of the first fix, or null when the file has no date. */
  startedAtMs: number | null;
  /** The receiver's own rate where the file states one and fills in rows between fixes. */
  statedRateHz: number | null;
  /** The file's own start/finish gate. It can be left over from another venue. */
  gate: TimingLine | null;
  /** Trace times at which the device itself began a lap. */
  lapMarksMs: number[];
  /** In playing order. Empty for a data log. */
  chapters: Chapter[];
  skippedRows: number;
  isCutOff: boolean;
}
