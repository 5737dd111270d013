import type { Files, OpenFile, PickedFile } from '../../device/files';
import type { JobOptions } from '../../domain/longJob';
import { readRecording } from '../../telemetry/readRecording';
import type { Recording } from '../../telemetry/recording';

export async function readPicked(
  files: Files,
  picked: readonly PickedFile[],
  options?: JobOptions,
): Promise<Recording> {
  const opened: OpenFile[] = [];
  try {
    for (const file of picked) opened.push(await files.open(file));
    return await readRecording(opened, options);
  } finally {
    opened.forEach((file) => file.close());
  }
}

/** It never throws: a copy that can't be deleted mustn't hide how the import itself ended. */
export async function releasePicked(files: Files, picked: readonly PickedFile[]): Promise<void> {
  await Promise.all(picked.map((file) => files.release(file).catch(console.warn)));
}
