import {
  anyManifest,
  ARCHIVE_PATHS,
  ARCHIVE_VERSION,
  ArchiveRefusal,
  LARGEST_ARCHIVE_BYTES,
  manifestSchema,
  type Manifest,
} from '../../domain/backup/archive';
import type { ByteSource } from '../../domain/byteSource';
import { groupBy } from '../../domain/groupBy';
import { TABLE_NAMES, type TableName } from '../../domain/rows';
import { readZipDirectory, type ZipEntry } from './zipDirectory';
import { readEntry, unlessDamaged } from './zipReader';

const LARGEST_MANIFEST_BYTES = 16 * 1024 * 1024;

/** An archive of a version that this release reads, with none of its entries missing. */
export interface Archive {
  file: ByteSource;
  exportedAt: string;
  tables: { table: TableName; entry: ZipEntry }[];
  traces: { sessionId: string; entry: ZipEntry; videos: Manifest['videos'] }[];
}

async function readManifest(file: ByteSource, entry: ZipEntry): Promise<Manifest> {
  if (entry.originalBytes > LARGEST_MANIFEST_BYTES) throw new ArchiveRefusal('damaged');
  const decoder = new TextDecoder();
  let text = '';
  await readEntry(file, entry, async (bytes) => {
    text += decoder.decode(bytes, { stream: true });
  });
  const { version } = unlessDamaged(() => anyManifest.parse(JSON.parse(text)));
  if (version > ARCHIVE_VERSION) throw new ArchiveRefusal('newerVersion');
  return unlessDamaged(() => manifestSchema.parse(JSON.parse(text)));
}

export async function openArchive(file: ByteSource): Promise<Archive> {
  if (file.size > LARGEST_ARCHIVE_BYTES) throw new ArchiveRefusal('tooLarge');
  const entries = await readZipDirectory(file);
  // An archive that was unpacked and zipped again has everything inside a folder.
  const manifestPath = [...entries.keys()].find(
    (path) => path.split('/').at(-1) === ARCHIVE_PATHS.manifest,
  );
  if (!manifestPath) throw new ArchiveRefusal('foreign');
  const folder = manifestPath.slice(0, -ARCHIVE_PATHS.manifest.length);

  function entryAt(path: string): ZipEntry {
    const entry = entries.get(folder + path);
    if (!entry) throw new ArchiveRefusal('damaged');
    return entry;
  }

  const { exportedAt, traces, videos } = await readManifest(file, entryAt(ARCHIVE_PATHS.manifest));
  const videosBySession = groupBy(videos, (video) => video.sessionId);
  return {
    file,
    exportedAt,
    tables: TABLE_NAMES.map((table) => ({ table, entry: entryAt(ARCHIVE_PATHS.rows(table)) })),
    traces: traces.map((id) => ({
      sessionId: id,
      entry: entryAt(ARCHIVE_PATHS.trace(id)),
      videos: videosBySession.get(id) ?? [],
    })),
  };
}
