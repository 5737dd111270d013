import type { ByteSource } from '../../src/domain/byteSource';
import { lineAcrossTrace } from '../../src/domain/laps/lineAcrossTrace';
import type { TimingLine } from '../../src/domain/laps/timingLine';
import type { Trace } from '../../src/domain/traces/trace';
import { prepareImport } from '../../src/services/importing/prepareImport';
import {
  saveImport,
  suggestedDecision,
  type ImportDecision,
} from '../../src/services/importing/saveImport';
import { writeVbo } from '../../src/telemetry/vbo/writeVbo';
import { driveLoops, fixesOf, pointOnLoop, startFinish } from '../laps/driving';
import type { TestPhone } from '../phone/testPhone';
import { fileOf } from '../telemetry/byteSources';

/** Late morning at the test loop, on the date of `givenEvent`. */
export const DRIVEN_AT_MS = Date.parse('2027-05-15T10:00:00Z');

/** A logger's file of a trace, with its date and its own start/finish gate. */
export function logOf(trace: Trace, startedAtMs = DRIVEN_AT_MS) {
  return fileOf([...writeVbo({ trace, startedAtMs, line: startFinish })].join(''), 'stint.vbo');
}

/** A log with elapsed seconds, and no date or gate. */
export function undatedLogOf(trace: Trace) {
  const rows = fixesOf(trace).map((fix) => [fix.tMs / 1000, fix.lat, fix.lon].join());
  return fileOf(['Time,Latitude,Longitude', ...rows, ''].join('\n'), 'stint.csv');
}

/** A start/finish line a share of the way round the test loop. */
export function lineAt(share: number): TimingLine {
  return lineAcrossTrace(driveLoops({ loops: 1, rateHz: 10 }), pointOnLoop(share))!;
}

/** Picks and reads files, up to the preview. */
export async function previewOf({ database, device }: TestPhone, ...files: ByteSource[]) {
  device.files.willPick(...files);
  return prepareImport(database, device, { picked: await device.files.pickRecordings() });
}

/** Imports files as suggested, but for the driver's changes. Gives the session's id. */
export async function importFiles(
  phone: TestPhone,
  files: ByteSource[],
  changes: Partial<ImportDecision> = {},
) {
  const draft = await previewOf(phone, ...files);
  const decision = { ...suggestedDecision(draft), trackName: 'New Ring', ...changes };
  return phone.database.write((tx) => saveImport(tx, phone.device.videos, draft, decision));
}
