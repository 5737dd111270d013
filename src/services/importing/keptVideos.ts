import type { PickedFile, Videos } from '../../device/files';
import type { Database, Transaction } from '../database/database';
import type { Reader, Schema } from '../database/schema';

type StoredChapter = Schema['sessionVideos'];

interface KeptChapter extends Omit<StoredChapter, 'address'> {
  /** Null unless the chapter is playable. */
  uri: string | null;
  state: 'playable' | 'missing' | 'removed';
}

export function listStoredChapters({ query }: Reader, sessionId: string): Promise<StoredChapter[]> {
  return query
    .selectFrom('sessionVideos')
    .selectAll()
    .where('sessionId', '=', sessionId)
    .orderBy('position')
    .execute();
}

/** A session's video files in playing order. Empty if it wasn't imported from video here. */
export async function listChapters(
  reader: Reader,
  videos: Videos,
  sessionId: string,
): Promise<KeptChapter[]> {
  async function locate({ address, ...chapter }: StoredChapter): Promise<KeptChapter> {
    if (address === null) return { ...chapter, uri: null, state: 'removed' };
    const uri = await videos.locate(address);
    return { ...chapter, uri, state: uri ? 'playable' : 'missing' };
  }
  return Promise.all((await listStoredChapters(reader, sessionId)).map(locate));
}

/** Makes a picked file the video of a stored chapter. */
export async function keepChapter(
  { query, userId }: Transaction,
  videos: Videos,
  { sessionId, position }: Pick<StoredChapter, 'sessionId' | 'position'>,
  file: PickedFile,
): Promise<void> {
  await query
    .updateTable('sessionVideos')
    .set({ name: file.name, address: await videos.keep(file, userId) })
    .where('sessionId', '=', sessionId)
    .where('position', '=', position)
    .execute();
}

/** The laps and the trace stay, and the video can be relinked. */
export async function removeVideo({ query }: Transaction, sessionId: string): Promise<void> {
  await query
    .updateTable('sessionVideos')
    .set({ address: null })
    .where('sessionId', '=', sessionId)
    .execute();
}

const underReview = new WeakSet<Database>();

/** Deletes the app's copy of each video that no session uses. After a failure, the next call does. */
export async function clearUnusedVideos(database: Database, videos: Videos): Promise<void> {
  if (underReview.has(database)) return;
  // Holding the connection keeps out an import that has kept its video but not yet committed.
  await database.query
    .connection()
    .execute(async (query) => {
      const rows = await query.selectFrom('sessionVideos').select('address').execute();
      const addresses = rows.flatMap((row) => row.address ?? []);
      await videos.keepOnly(addresses, database.userId);
    })
    .catch(console.warn);
}

/**
 * A failed Confirm can leave its video kept and unused, and the next try needs that copy. So
 * nothing is cleared until the function that this gives is called.
 */
export function spareVideosDuringReview(database: Database, videos: Videos): () => Promise<void> {
  underReview.add(database);
  return () => {
    underReview.delete(database);
    return clearUnusedVideos(database, videos);
  };
}
