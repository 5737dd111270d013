import { closeSync, fstatSync, openSync, readSync } from 'node:fs';
import { basename } from 'node:path';
import type { ByteSource } from '../src/domain/byteSource';

export interface DiskFile extends ByteSource {
  bytesRead: number;
  close(): void;
}

/** Reads block, as a phone's file handle does, so that only a reader's own yielding frees timers. */
export function openDiskFile(path: string): DiskFile {
  const descriptor = openSync(path, 'r');
  const file: DiskFile = {
    name: basename(path),
    size: fstatSync(descriptor).size,
    bytesRead: 0,
    async read(offset, length) {
      const bytes = new Uint8Array(Math.max(0, Math.min(length, file.size - offset)));
      const count = readSync(descriptor, bytes, 0, bytes.length, offset);
      file.bytesRead += count;
      return bytes.subarray(0, count);
    },
    close: () => closeSync(descriptor),
  };
  return file;
}
