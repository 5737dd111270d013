import type { ByteSource } from '../../domain/byteSource';
import type { Checkpoint } from '../../domain/longJob';

/** Small enough for the slowest reader to get through between two frames or so. */
const CHUNK_BYTES = 32 * 1024;
const LONGEST_LINE = 64 * 1024;

/** A logger that loses power leaves runs of zero bytes on its card. */
export function withoutZeroBytes(text: string): string {
  return text.replaceAll('\0', '');
}

/** The lines of a Windows file keep their `\r`: splitting on a pattern is many times slower. */
export function splitLines(text: string): string[] {
  return text.split(text.includes('\n') ? '\n' : '\r');
}

export async function readChunks(
  file: ByteSource,
  checkpoint: Checkpoint,
  onText: (text: string) => void,
): Promise<void> {
  const decoder = new TextDecoder();
  for (let offset = 0; offset < file.size; offset += CHUNK_BYTES) {
    await checkpoint(offset / file.size);
    const bytes = await file.read(offset, CHUNK_BYTES);
    onText(withoutZeroBytes(decoder.decode(bytes, { stream: true })));
  }
  await checkpoint(1);
}

export interface RowReader {
  /** How many lines come before the first row. */
  headerLines: number;
  read(row: string): void;
  /** Asked only about a last row that has no line break after it. */
  isWhole(row: string): boolean;
}

export async function readRows(
  file: ByteSource,
  checkpoint: Checkpoint,
  reader: RowReader,
): Promise<{ isCutOff: boolean }> {
  let linesToSkip = reader.headerLines;
  let unfinished = '';
  await readChunks(file, checkpoint, (text) => {
    const lines = splitLines(text);
    lines[0] = unfinished + lines[0];
    unfinished = lines.pop()!.slice(0, LONGEST_LINE);
    for (let at = linesToSkip; at < lines.length; at += 1) reader.read(lines[at]!);
    linesToSkip = Math.max(0, linesToSkip - lines.length);
  });
  if (linesToSkip > 0 || unfinished.trim() === '') return { isCutOff: false };
  if (!reader.isWhole(unfinished)) return { isCutOff: true };
  reader.read(unfinished);
  return { isCutOff: false };
}
