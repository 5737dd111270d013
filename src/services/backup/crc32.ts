// Checksums are most of the work of an export or a restore. fflate's goes a byte at a time, and
// without a JIT this one, which goes four at a time, is over twice as fast.

const POLYNOMIAL = 0xedb88320;

/** Table n holds what each byte adds to the checksum when n more bytes follow it. */
function createTable(bytesAfter: number): Int32Array {
  return Int32Array.from({ length: 256 }, (_, byte) => {
    let crc = byte;
    for (let bit = 0; bit < 8 * (bytesAfter + 1); bit += 1) {
      crc = crc & 1 ? POLYNOMIAL ^ (crc >>> 1) : crc >>> 1;
    }
    return crc;
  });
}

const TABLES = [createTable(0), createTable(1), createTable(2), createTable(3)] as const;

/** ZIP's checksum, as a signed number. Pass that of the bytes before these to carry on from it. */
export function crc32(bytes: Uint8Array, before = 0): number {
  const [last, third, second, first] = TABLES;
  const wordBytes = bytes.length - (bytes.length % 4);
  const words = new Int32Array(new Uint8Array(bytes.subarray(0, wordBytes)).buffer);
  let crc = ~before;
  for (let at = 0, count = words.length; at < count; at += 1) {
    crc ^= words[at]!;
    crc =
      first[crc & 255]! ^ second[(crc >> 8) & 255]! ^ third[(crc >> 16) & 255]! ^ last[crc >>> 24]!;
  }
  for (const byte of bytes.subarray(wordBytes)) crc = last[(crc ^ byte) & 255]! ^ (crc >>> 8);
  return ~crc;
}
