import type { FileHandle } from 'expo-file-system';
import type { OpenFile } from '../files';

type ReadHandle = Pick<FileHandle, 'size' | 'offset' | 'readBytes' | 'close'>;

function isByteCount(value: number): boolean {
  return Number.isInteger(value) && value >= 0;
}

/** Offsets and lengths can come from a damaged file, and the native side checks neither. */
export function readThrough(handle: ReadHandle, name: string): OpenFile {
  const { size } = handle;
  if (size === null) {
    handle.close();
    throw new Error(`${name} is a stream, so it can't be read in pieces.`);
  }

  return {
    name,
    size,
    async read(offset, length) {
      if (!isByteCount(offset) || !isByteCount(length)) {
        throw new RangeError(`Can't read ${length} bytes at offset ${offset}.`);
      }
      const count = Math.min(length, size - offset);
      if (count <= 0) return new Uint8Array(0);
      handle.offset = offset;
      return handle.readBytes(count);
    },
    close: () => handle.close(),
  };
}
