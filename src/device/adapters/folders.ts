import { Directory, Paths, type File } from 'expo-file-system';
import { PRIVATE_FOLDER_NAME } from '../privateFolder';

export const folders = {
  databases: new Directory(Paths.document, PRIVATE_FOLDER_NAME, 'databases'),
  videos: new Directory(Paths.document, PRIVATE_FOLDER_NAME, 'videos'),
  // Not in the cache, which iOS may empty just when a large video has filled the phone.
  picked: new Directory(Paths.document, PRIVATE_FOLDER_NAME, 'picked'),
  outgoing: new Directory(Paths.cache, 'outgoing'),
};

/** Android's pickers give the driver's own file, which must never be moved or deleted. */
export function isDriversOwn(uri: string): boolean {
  return uri.startsWith('content://');
}

export function ensureFolder(folder: Directory): Directory {
  folder.create({ intermediates: true, idempotent: true });
  return folder;
}

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Deletes what earlier runs left: copies whose import never ended, and files already shared. */
export function clearTemporaryFolders(): void {
  try {
    deleteIfPresent(folders.picked);
    deleteIfPresent(folders.outgoing);
  } catch (error) {
    // Tidying up must not keep the app, or a recording, from starting.
    console.warn('Temporary files were not cleared.', error);
  }
}
