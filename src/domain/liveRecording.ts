import type { CutLap } from './laps/lap';

export type PromptKind = 'twoHours' | 'parked';
export type SaveProblem = 'diskFull' | 'writeFailed';

/** The last that was heard from the receiver. */
export interface GpsReading {
  accuracyM: number | null;
  atSteadyMs: number;
}

export interface GpsSignal {
  quality: 'searching' | 'good' | 'weak' | 'lost';
  accuracyM: number | null;
}

/** What the driver is shown and told of a running recording. */
export interface LiveRecording {
  sessionId: string;
  placeName: string;
  lineStatus: 'known' | 'provisional' | 'searching';
  /** The lap being driven. 0 is the out-lap. */
  lapNumber: number;
  /** On the phone's steady clock. Null until a fix has tied that clock to GPS time. */
  lapStartSteadyMs: number | null;
  /** The last timed lap. Its number is the count of laps. */
  lastLap: CutLap | null;
  bestLap: CutLap | null;
  deltaMs: number | null;
  gps: GpsReading | null;
  /** Why the driver is asked whether to stop. */
  prompt: PromptKind | null;
  saveProblem: SaveProblem | null;
}

const WEAK_ACCURACY_M = 10;
/** A receiver that is silent for this long has lost its signal. */
export const GPS_SILENCE_MS = 5000;

export function signalOf(reading: GpsReading | null, isSilent: boolean): GpsSignal {
  if (isSilent) return { quality: 'lost', accuracyM: null };
  if (!reading) return { quality: 'searching', accuracyM: null };
  const { accuracyM } = reading;
  return { quality: (accuracyM ?? 0) > WEAK_ACCURACY_M ? 'weak' : 'good', accuracyM };
}
