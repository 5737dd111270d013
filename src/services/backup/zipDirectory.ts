import { ArchiveRefusal } from '../../domain/backup/archive';
import type { ByteSource } from '../../domain/byteSource';

// fflate's streaming reader finds the end of an entry by searching for a signature, which the
// bytes of a trace can hold by chance. The directory at the end of the file has the true sizes.

const SIGNATURES = { entry: 0x04034b50, listing: 0x02014b50, end: 0x06054b50 };
const ENTRY_HEADER_BYTES = 30;
const LISTING_BYTES = 46;
const END_BYTES = 22;
const LONGEST_COMMENT_BYTES = 0xffff;
const LARGEST_DIRECTORY_BYTES = 16 * 1024 * 1024;

export interface ZipEntry {
  headerOffset: number;
  isDeflated: boolean;
  storedBytes: number;
  originalBytes: number;
  crc: number;
}

async function readView(file: ByteSource, offset: number, length: number): Promise<DataView> {
  if (offset + length > file.size) throw new ArchiveRefusal('damaged');
  const bytes = await file.read(offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

async function isZip(file: ByteSource): Promise<boolean> {
  return file.size >= 4 && (await readView(file, 0, 4)).getUint32(0, true) === SIGNATURES.entry;
}

async function readListings(file: ByteSource): Promise<DataView> {
  const tailBytes = Math.min(file.size, END_BYTES + LONGEST_COMMENT_BYTES);
  const tail = await readView(file, file.size - tailBytes, tailBytes);
  for (let at = tailBytes - END_BYTES; at >= 0; at -= 1) {
    if (tail.getUint32(at, true) !== SIGNATURES.end) continue;
    const length = tail.getUint32(at + 12, true);
    const offset = tail.getUint32(at + 16, true);
    if (length > LARGEST_DIRECTORY_BYTES) throw new ArchiveRefusal('damaged');
    return readView(file, offset, length);
  }
  throw new ArchiveRefusal('cutOff');
}

/** A ZIP file's entries, by path. */
export async function readZipDirectory(file: ByteSource): Promise<Map<string, ZipEntry>> {
  if (!(await isZip(file))) throw new ArchiveRefusal('foreign');
  const listings = await readListings(file);
  const entries = new Map<string, ZipEntry>();
  let at = 0;
  while (at + LISTING_BYTES <= listings.byteLength) {
    const pathBytes = listings.getUint16(at + 28, true);
    const extraBytes = listings.getUint16(at + 30, true);
    const commentBytes = listings.getUint16(at + 32, true);
    const next = at + LISTING_BYTES + pathBytes + extraBytes + commentBytes;
    if (listings.getUint32(at, true) !== SIGNATURES.listing || next > listings.byteLength) {
      throw new ArchiveRefusal('damaged');
    }
    const pathOffset = listings.byteOffset + at + LISTING_BYTES;
    entries.set(new TextDecoder().decode(new Uint8Array(listings.buffer, pathOffset, pathBytes)), {
      isDeflated: listings.getUint16(at + 10, true) !== 0,
      crc: listings.getInt32(at + 16, true),
      storedBytes: listings.getUint32(at + 20, true),
      originalBytes: listings.getUint32(at + 24, true),
      headerOffset: listings.getUint32(at + 42, true),
    });
    at = next;
  }
  return entries;
}

/** Where an entry's stored bytes start, once it is sure that they all lie within the file. */
export async function dataOffsetOf(file: ByteSource, entry: ZipEntry): Promise<number> {
  const header = await readView(file, entry.headerOffset, ENTRY_HEADER_BYTES);
  const pathBytes = header.getUint16(26, true);
  const extraBytes = header.getUint16(28, true);
  const offset = entry.headerOffset + ENTRY_HEADER_BYTES + pathBytes + extraBytes;
  if (offset + entry.storedBytes > file.size) throw new ArchiveRefusal('damaged');
  return offset;
}
