import type { Files, OutgoingFile } from '../../device/files';

/** Fills a new file and offers it in the share sheet. A file that isn't finished is discarded. */
export async function shareFile(
  files: Files,
  { name, mimeType }: { name: string; mimeType: string },
  fill: (write: OutgoingFile['write']) => Promise<void>,
): Promise<void> {
  const file = await files.create(name);
  try {
    await fill(file.write);
  } catch (error) {
    await file.discard();
    throw error;
  }
  await file.share(mimeType);
}
