const HEADLINES = {
  unsupported: 'Unsupported file',
  noGps: 'No GPS data found',
  tooLarge: 'File too large',
} as const;

const KIND_OF_REASON = {
  unknownFormat: 'unsupported',
  emptyFile: 'unsupported',
  needsExport: 'unsupported',
  damagedVideo: 'unsupported',
  notOneRecording: 'unsupported',
  digitsLost: 'unsupported',
  unclearTimes: 'unsupported',
  trimmedClip: 'noGps',
  videoWithoutTelemetry: 'noGps',
  cameraWithoutGps: 'noGps',
  neverLocked: 'noGps',
  noPositions: 'noGps',
  noTimes: 'noGps',
  logTooLarge: 'tooLarge',
  videoTooLarge: 'tooLarge',
  indexTooLarge: 'tooLarge',
  tooManyFixes: 'tooLarge',
} as const;

export type RefusalKind = keyof typeof HEADLINES;
export type RefusalReason = keyof typeof KIND_OF_REASON;

/** Why a file gives no trace. The locale files say what the driver can do about each reason. */
export class ImportRefusal extends Error {
  readonly kind: RefusalKind;

  constructor(readonly reason: RefusalReason) {
    super(HEADLINES[KIND_OF_REASON[reason]]);
    this.kind = KIND_OF_REASON[reason];
  }
}
