import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import type { Files, PickedFile, Videos } from '../../src/device/files';
import { sampleRecording } from '../sampleRecording';
import { choose } from './browserDialogs';

const SAMPLE = 'Sample recording';
const OWN_FILES = 'Files on this computer';

/** Picked files, by an id that stands in for a phone's URI. */
const picked = new Map<string, File>();

function hold(file: File): PickedFile {
  const uri = randomUUID();
  picked.set(uri, file);
  return { uri, name: file.name };
}

async function pick(multiple: boolean): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple, base64: false });
  return (assets ?? []).map((asset) => hold(asset.file!));
}

async function pickRecordings(): Promise<PickedFile[]> {
  const choice = await choose('Import', 'The sample is five laps by a simulated car.', [
    SAMPLE,
    OWN_FILES,
  ]);
  if (choice === null) return [];
  if (choice === OWN_FILES) return pick(true);
  const { name, text } = sampleRecording(Date.now());
  return [hold(new File([text], name))];
}

export const files: Files = {
  pickRecordings,
  pickDocument: async () => (await pick(false))[0] ?? null,
  async open({ uri, name }) {
    const blob = picked.get(uri)!;
    return {
      name,
      size: blob.size,
      read: async (offset, length) =>
        new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
      close: () => undefined,
    };
  },
  release: async ({ uri }) => void picked.delete(uri),
  async create(name) {
    const parts: BlobPart[] = [];
    return {
      write: async (bytes) => void parts.push(bytes.slice()),
      async share(type) {
        const href = URL.createObjectURL(new Blob(parts, { type }));
        Object.assign(document.createElement('a'), { href, download: name }).click();
      },
      discard: async () => undefined,
    };
  },
};

/** In the browser's private file system, which outlasts a reload. */
async function videoFolder(userId: string): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle(`videos-${userId}`, { create: true });
}

/** A new URL for the same video would restart its player. */
const playableUrls = new Map<string, string>();

export const videos: Videos = {
  async keep({ uri }, userId) {
    const copy = await (await videoFolder(userId)).getFileHandle(uri, { create: true });
    await picked
      .get(uri)!
      .stream()
      .pipeTo(await copy.createWritable());
    return `${userId}/${uri}`;
  },
  async locate(address) {
    const [userId, name] = address.split('/') as [string, string];
    const copy = await (await videoFolder(userId)).getFileHandle(name).catch(() => null);
    if (!copy) return null;
    if (!playableUrls.has(address))
      playableUrls.set(address, URL.createObjectURL(await copy.getFile()));
    return playableUrls.get(address)!;
  },
  async keepOnly(addresses, userId) {
    const folder = await videoFolder(userId);
    for await (const name of folder.keys()) {
      if (!addresses.includes(`${userId}/${name}`)) await folder.removeEntry(name);
    }
  },
};
