import { Directory, File } from 'expo-file-system';
import type { Videos } from '../files';
import { ensureFolder, folders, isDriversOwn } from './folders';

/** A relative name, because iOS moves the app's folders at each update. */
function addressOf(userId: string, fileName: string): string {
  return `${userId}/${fileName}`;
}

export const videos: Videos = {
  async keep({ uri }, userId) {
    if (isDriversOwn(uri)) return uri;
    const copy = new File(uri);
    const kept = new File(ensureFolder(new Directory(folders.videos, userId)), copy.name);
    // It is there already when the driver tries a failed save again.
    if (!kept.exists) await copy.move(kept);
    return addressOf(userId, kept.name);
  },

  async locate(address) {
    const video = isDriversOwn(address) ? new File(address) : new File(folders.videos, address);
    return video.exists ? video.uri : null;
  },

  async keepOnly(addresses, userId) {
    const folder = new Directory(folders.videos, userId);
    if (!folder.exists) return;
    const wanted = new Set(addresses);
    for (const video of folder.list()) {
      if (!wanted.has(addressOf(userId, video.name))) video.delete();
    }
  },
};
