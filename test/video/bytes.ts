import type { ByteSource } from '../../src/domain/byteSource';

// Big-endian fields, from which the video writers build their files.

function numbers(width: number, set: (view: DataView, at: number, value: number) => void) {
  return (values: number | readonly number[]) => {
    const list = typeof values === 'number' ? [values] : values;
    const view = new DataView(new ArrayBuffer(list.length * width));
    list.forEach((value, index) => set(view, index * width, value));
    return new Uint8Array(view.buffer);
  };
}

export const int8 = numbers(1, (view, at, value) => view.setInt8(at, Math.round(value)));
export const int16 = numbers(2, (view, at, value) => view.setInt16(at, Math.round(value)));
export const int32 = numbers(4, (view, at, value) => view.setInt32(at, Math.round(value)));
export const int64 = numbers(8, (view, at, value) =>
  view.setBigInt64(at, BigInt(Math.round(value))),
);
export const float32 = numbers(4, (view, at, value) => view.setFloat32(at, value));
export const float64 = numbers(8, (view, at, value) => view.setFloat64(at, value));

export const zeros = (length: number) => new Uint8Array(length);

/** ASCII, padded with NULs to `length`. */
export function text(value: string, length = value.length) {
  return Uint8Array.from(value.padEnd(length, '\0'), (letter) => letter.charCodeAt(0));
}

export function join(parts: readonly Uint8Array[]): Uint8Array {
  const joined = zeros(parts.reduce((length, part) => length + part.length, 0));
  let at = 0;
  for (const part of parts) {
    joined.set(part, at);
    at += part.length;
  }
  return joined;
}

/** A file that is all zeros apart from its pieces, so that gigabytes cost nothing. */
export interface SparseFile {
  size: number;
  pieces: { offset: number; bytes: Uint8Array }[];
}

export function bytesIn({ size, pieces }: SparseFile, from = 0, to = size): Uint8Array {
  const range = zeros(Math.max(0, Math.min(to, size) - from));
  for (const { offset, bytes } of pieces) {
    if (offset >= to || offset + bytes.length <= from) continue;
    range.set(bytes.subarray(Math.max(0, from - offset), to - offset), Math.max(0, offset - from));
  }
  return range;
}

/** It throws on any read that could crash a phone's file handle or exhaust its memory. */
export function strictFile(content: Uint8Array | SparseFile) {
  const sparse =
    'pieces' in content
      ? content
      : { size: content.length, pieces: [{ offset: 0, bytes: content }] };
  const file: ByteSource & { bytesRead: number } = {
    name: 'video.mp4',
    size: sparse.size,
    bytesRead: 0,
    async read(offset, length) {
      const isWhole = [offset, length].every((value) => Number.isInteger(value) && value >= 0);
      if (!isWhole || offset + length > sparse.size) {
        throw new Error(`Asked for ${length} bytes at ${offset} of ${sparse.size}`);
      }
      file.bytesRead += length;
      return bytesIn(sparse, offset, offset + length);
    },
  };
  return file;
}

/** A copy with `bytes` written `at` a distance from the end of the nth `marker`. */
export function patched(
  original: Uint8Array,
  { marker, nth = 0, at, bytes }: { marker: string; nth?: number; at: number; bytes: Uint8Array },
) {
  const copy = Buffer.from(original);
  const found = [...copy.toString('latin1').matchAll(new RegExp(marker, 'g'))].at(nth)!;
  copy.set(bytes, found.index + marker.length + at);
  return new Uint8Array(copy);
}
