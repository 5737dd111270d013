import { Zip, ZipDeflate, type ZipInputFile } from 'fflate';
import type { OutgoingFile } from '../../device/files';
import { ArchiveRefusal, LARGEST_ARCHIVE_BYTES } from '../../domain/backup/archive';
import { crc32 } from './crc32';

// Each takes about a frame without a JIT.
const DEFLATED_SLICE_BYTES = 8 * 1024;
const STORED_SLICE_BYTES = 128 * 1024;

interface ZipWriter {
  addText(path: string, pieces: Iterable<string>): Promise<void>;
  /** Not compressed: measurements hardly shrink, and deflating them would take minutes. */
  addBytes(path: string, pieces: Iterable<Uint8Array>): Promise<void>;
  end(): Promise<void>;
}

type Entry = ZipInputFile & Pick<ZipDeflate, 'push'>;

/** fflate's `ZipPassThrough`, with the faster checksum. */
function storedEntry(filename: string): Entry {
  return {
    filename,
    compression: 0,
    size: 0,
    crc: 0,
    push(bytes, isLast = false) {
      this.size += bytes.length;
      this.crc = crc32(bytes, this.crc);
      this.ondata!(null, bytes.slice(), isLast);
    },
  };
}

function* encoded(pieces: Iterable<string>): Generator<Uint8Array> {
  for (const piece of pieces) yield new TextEncoder().encode(piece);
}

/** Writes a ZIP file a slice at a time, and awaits `afterSlice` with the length of each. */
export function createZipWriter(
  write: OutgoingFile['write'],
  afterSlice: (byteCount: number) => Promise<void>,
): ZipWriter {
  const unwritten: Uint8Array[] = [];
  let bytesWritten = 0;
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    if (bytes.length > 0) unwritten.push(bytes);
  });

  async function flush(): Promise<void> {
    for (const bytes of unwritten.splice(0)) {
      bytesWritten += bytes.length;
      if (bytesWritten > LARGEST_ARCHIVE_BYTES) throw new ArchiveRefusal('tooLarge');
      await write(bytes);
    }
  }

  async function add(
    entry: Entry,
    pieces: Iterable<Uint8Array>,
    sliceBytes: number,
  ): Promise<void> {
    zip.add(entry);
    for (const piece of pieces) {
      for (let start = 0; start < piece.length; start += sliceBytes) {
        const slice = piece.subarray(start, start + sliceBytes);
        entry.push(slice);
        await flush();
        await afterSlice(slice.length);
      }
    }
    entry.push(new Uint8Array(0), true);
    await flush();
  }

  return {
    addText: (path, pieces) =>
      add(new ZipDeflate(path, { level: 1 }), encoded(pieces), DEFLATED_SLICE_BYTES),
    addBytes: (path, pieces) => add(storedEntry(path), pieces, STORED_SLICE_BYTES),
    end() {
      zip.end();
      return flush();
    },
  };
}
