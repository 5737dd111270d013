import type { ByteSource } from '../domain/byteSource';
import { ImportRefusal } from '../domain/importing/importRefusal';
import { LIMITS } from '../domain/limits';
import { createCheckpoint, type Checkpoint, type JobOptions } from '../domain/longJob';
import { readCsv } from './csv/readCsv';
import { readGpx } from './gpx/readGpx';
import { withoutZeroBytes } from './logs/readText';
import { readNmea } from './nmea/readNmea';
import { isMp4, readVideo } from './readVideo';
import type { Recording } from './recording';
import { readVbo } from './vbo/readVbo';

/** Enough for any log's header and its first rows. */
const HEAD_BYTES = 64 * 1024;
/** Zip and gzip, which hold RaceChrono's and Harry's own files, and a spreadsheet's. */
const ARCHIVE_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0x1f, 0x8b],
];
/** These have no signature that their makers publish. */
const NATIVE_NAME = /\.(rcz|hlptrz?|xr[kz]|drk|ldx?|vbb|dlap|xls)$/i;

type LogReader = (file: ByteSource, checkpoint: Checkpoint, head: string) => Promise<Recording>;

const READERS_BY_MARK: readonly [RegExp, LogReader][] = [
  [/\[(header|column names)\]/i, readVbo],
  [/<(\w+:)?gpx[\s>]/, readGpx],
  [/\$[A-Z]{2}(RMC|GGA),/, readNmea],
];

/**
 * Reads one log, or the chapters of one video, whatever the files are called. Throws an
 * `ImportRefusal` when they give no trace, and a `CancelledError` once the signal aborts.
 */
export async function readRecording(
  files: readonly ByteSource[],
  options?: JobOptions,
): Promise<Recording> {
  const [file] = files;
  if (!file || files.some(({ size }) => size === 0)) throw new ImportRefusal('emptyFile');
  const checkpoint = createCheckpoint(options);
  const headBytes = await file.read(0, HEAD_BYTES);
  if (isMp4(headBytes)) return readVideo(files, checkpoint);

  if (files.length > 1) throw new ImportRefusal('notOneRecording');
  if (isArchive(headBytes)) throw new ImportRefusal('needsExport');
  if (file.size > LIMITS.logBytes) throw new ImportRefusal('logTooLarge');
  return readLog(file, checkpoint, withoutZeroBytes(new TextDecoder().decode(headBytes)));
}

function isArchive(head: Uint8Array): boolean {
  return ARCHIVE_SIGNATURES.some((signature) => signature.every((byte, at) => head[at] === byte));
}

async function readLog(file: ByteSource, checkpoint: Checkpoint, head: string): Promise<Recording> {
  const read = READERS_BY_MARK.find(([mark]) => mark.test(head))?.[1] ?? readCsv;
  try {
    return await read(file, checkpoint, head);
  } catch (error) {
    const isUnknown = error instanceof ImportRefusal && error.reason === 'unknownFormat';
    throw isUnknown && NATIVE_NAME.test(file.name) ? new ImportRefusal('needsExport') : error;
  }
}
