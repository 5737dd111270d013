import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { Files, OutgoingFile, PickedFile } from '../files';
import { deleteIfPresent, ensureFolder, folders, isDriversOwn } from './folders';
import { readThrough } from './readThrough';

// Logger formats have no MIME type, so both pickers offer every file.
const ANY_TYPE = '*/*';

// A name can hold a track's. Android's URI parser throws on brackets, bars and carets.
const UNSAFE_IN_FILE_NAME = /[/\\:*?"<>|[\]^]/g;

/** Room for a log, whose name may hold its date. A video takes too long to copy. */
const MOST_COPIED_BYTES = 100 * 1024 * 1024;

/** iOS hands over a copy, in an inbox that it can empty within minutes. */
async function moveOutOfInbox({ uri, name }: PickedFile): Promise<PickedFile> {
  if (isDriversOwn(uri)) return { uri, name };
  const copy = new File(uri);
  // The iOS player tells a video's type by its extension.
  const moved = new File(ensureFolder(folders.picked), randomUUID() + copy.extension);
  await copy.move(moved);
  return { uri: moved.uri, name };
}

async function pickDocuments({ multiple }: { multiple: boolean }): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({
    type: ANY_TYPE,
    multiple,
    copyToCacheDirectory: false,
  });
  return Promise.all((assets ?? []).map(moveOutOfInbox));
}

/** Android's Recent, Downloads and Drive give an id such as `msf:42`. A copy gets the real name. */
async function realNameOf(file: File): Promise<string> {
  if (file.extension !== '' || file.size > MOST_COPIED_BYTES) return file.name;
  const folder = ensureFolder(new Directory(folders.picked, randomUUID()));
  try {
    await file.copy(folder);
    return folder.info().files?.[0] ?? file.name;
  } finally {
    folder.delete();
  }
}

/** Only this picker takes a lasting grant from Android, so that a video plays after a restart. */
async function pickInPlace(): Promise<PickedFile[]> {
  const { result } = await File.pickFileAsync({ mimeTypes: [ANY_TYPE], multipleFiles: true });
  return Promise.all(
    (result ?? []).map(async (file) => ({ uri: file.uri, name: await realNameOf(file) })),
  );
}

async function createOutgoing(name: string): Promise<OutgoingFile> {
  // A folder of its own, as another app may still be reading the last file of this name.
  const folder = ensureFolder(new Directory(folders.outgoing, randomUUID()));
  const file = new File(folder, name.replace(UNSAFE_IN_FILE_NAME, '-'));
  file.create();
  const handle = file.open(FileMode.WriteOnly);
  return {
    write: (bytes) => handle.writeBytes(bytes),
    async share(mimeType) {
      handle.close();
      await shareAsync(file.uri, { mimeType });
    },
    async discard() {
      handle.close();
      deleteIfPresent(folder);
    },
  };
}

export const files: Files = {
  pickRecordings: () =>
    Platform.OS === 'android' ? pickInPlace() : pickDocuments({ multiple: true }),
  async pickDocument() {
    const [document] = await pickDocuments({ multiple: false });
    return document ?? null;
  },
  open: async ({ uri, name }) => readThrough(new File(uri).open(FileMode.ReadOnly), name),
  async release({ uri }) {
    if (!isDriversOwn(uri)) deleteIfPresent(new File(uri));
  },
  create: createOutgoing,
};
