import type { ByteSource } from '../../src/domain/byteSource';

/** A file held in memory. */
export function fileOf(content: Uint8Array | string, name = 'recording'): ByteSource {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return {
    name,
    size: bytes.length,
    read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
  };
}
