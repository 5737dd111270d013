import type { Files } from '../device/files';
import type { ByteSource } from '../domain/byteSource';

/** Has the driver pick a file, which is open while `work` runs. Cancelling the picker skips it. */
export async function withPickedDocument(
  files: Files,
  work: (file: ByteSource) => Promise<void>,
): Promise<void> {
  const picked = await files.pickDocument();
  if (!picked) return;
  try {
    const file = await files.open(picked);
    await work(file).finally(() => file.close());
  } finally {
    await files.release(picked);
  }
}
