import fc from 'fast-check';
import zlib from 'node:zlib';
import { expect, it } from 'vitest';
import { crc32 } from './crc32';

it('agrees with zlib, however the bytes are split', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 100, size: 'max' }), fc.nat(100), (bytes, at) => {
      const crc = crc32(bytes.subarray(at), crc32(bytes.subarray(0, at)));

      expect(crc >>> 0).toBe(zlib.crc32(bytes));
    }),
    { seed: 8 },
  );
});
