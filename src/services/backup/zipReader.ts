import { Inflate } from 'fflate';
import { ArchiveRefusal } from '../../domain/backup/archive';
import type { ByteSource } from '../../domain/byteSource';
import { crc32 } from './crc32';
import { dataOffsetOf, type ZipEntry } from './zipDirectory';

const STORED_READ_BYTES = 128 * 1024;
/** Small, because deflated bytes can grow a thousandfold. */
const DEFLATED_READ_BYTES = 4 * 1024;

/** The result of decoding bytes from an archive. If they can't be decoded, it is damaged. */
export function unlessDamaged<Result>(decode: () => Result): Result {
  try {
    return decode();
  } catch {
    throw new ArchiveRefusal('damaged');
  }
}

function createInflater(): (stored: Uint8Array) => Uint8Array[] {
  const inflated: Uint8Array[] = [];
  const inflate = new Inflate((bytes) => void inflated.push(bytes));
  return (stored) => {
    unlessDamaged(() => inflate.push(stored));
    return inflated.splice(0);
  };
}

/** Hands over an entry a piece at a time. Only after the last is it known to be undamaged. */
export async function readEntry(
  file: ByteSource,
  entry: ZipEntry,
  onPiece: (bytes: Uint8Array) => Promise<void>,
): Promise<void> {
  const offset = await dataOffsetOf(file, entry);
  const inflate = entry.isDeflated ? createInflater() : null;
  const readBytes = inflate ? DEFLATED_READ_BYTES : STORED_READ_BYTES;
  let bytesLeft = entry.originalBytes;
  let crc = 0;

  for (let done = 0; done < entry.storedBytes; done += readBytes) {
    const stored = await file.read(offset + done, Math.min(readBytes, entry.storedBytes - done));
    for (const piece of inflate ? inflate(stored) : [stored]) {
      bytesLeft -= piece.length;
      if (bytesLeft < 0) throw new ArchiveRefusal('damaged');
      crc = crc32(piece, crc);
      await onPiece(piece);
    }
  }
  if (bytesLeft > 0 || crc !== entry.crc) throw new ArchiveRefusal('damaged');
}
