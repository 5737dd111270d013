import type { Device } from '../../device/Device';
import { ImportRefusal } from '../../domain/importing/importRefusal';
import { haveSamePath } from '../../domain/importing/sameRun';
import type { JobOptions } from '../../domain/longJob';
import type { Recording } from '../../telemetry/recording';
import type { Database } from '../database/database';
import type { Reader } from '../database/schema';
import { loadTrace } from '../logbook/traces';
import { keepChapter, listStoredChapters } from './keptVideos';
import { readPicked, releasePicked } from './pickedFiles';

type RelinkOutcome = 'relinked' | 'cancelled' | 'otherRecording';

/** Which picked file is which of the session's chapters: the one as long, and with the same path. */
async function matchChapters(
  reader: Reader,
  sessionId: string,
  recording: Recording,
): Promise<{ position: number; fileIndex: number }[]> {
  const trace = await loadTrace(reader, sessionId);
  if (!trace) return [];
  return (await listStoredChapters(reader, sessionId)).flatMap((stored) => {
    const match = recording.chapters.find(
      ({ startMs, durationMs }) =>
        Math.round(durationMs) === Math.round(stored.durationMs) &&
        haveSamePath(recording.trace, trace, stored.startMs - startMs),
    );
    return match ? [{ position: stored.position, fileIndex: match.fileIndex }] : [];
  });
}

/** Asks the driver for a session's video again: all of its chapters or some, under any names. */
export async function relinkVideo(
  database: Database,
  { files, videos }: Pick<Device, 'files' | 'videos'>,
  sessionId: string,
  options?: JobOptions,
): Promise<RelinkOutcome> {
  const picked = await files.pickRecordings();
  if (picked.length === 0) return 'cancelled';
  try {
    const recording = await readPicked(files, picked, options);
    const matches = await matchChapters(database, sessionId, recording);
    if (matches.length === 0) return 'otherRecording';
    await database.write(async (tx) => {
      for (const { position, fileIndex } of matches) {
        await keepChapter(tx, videos, { sessionId, position }, picked[fileIndex]!);
      }
    });
    return 'relinked';
  } catch (error) {
    if (error instanceof ImportRefusal) return 'otherRecording';
    throw error;
  } finally {
    await releasePicked(files, picked);
  }
}
