import { Inflate, ZipPassThrough } from 'fflate';
import { ArchiveRefusal } from '../../domain/backup/archive';
import type { ByteSource } from '../../domain/byteSource';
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
  // fflate offers its CRC-32 only through an entry that is being written.
  const checksum = new ZipPassThrough('');
  checksum.ondata = () => undefined;

  for (let done = 0; done < entry.storedBytes; done += readBytes) {
    const stored = await file.read(offset + done, Math.min(readBytes, entry.storedBytes - done));
    for (const piece of inflate ? inflate(stored) : [stored]) {
      if (checksum.size + piece.length > entry.originalBytes) throw new ArchiveRefusal('damaged');
      checksum.push(piece);
      await onPiece(piece);
    }
  }
  checksum.push(new Uint8Array(0), true);
  if (checksum.size !== entry.originalBytes || checksum.crc !== entry.crc) {
    throw new ArchiveRefusal('damaged');
  }
}
