import { getDocumentAsync } from 'expo-document-picker';
import type { Files, PickedFile, Videos } from '../../src/device/files';

async function pick(multiple: boolean): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple, base64: false });
  return assets ?? [];
}

export const files: Files = {
  pickRecordings: () => pick(true),
  pickDocument: async () => (await pick(false))[0] ?? null,
  async open({ uri, name }) {
    const blob = await (await fetch(uri)).blob();
    return {
      name,
      size: blob.size,
      read: async (offset, length) =>
        new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
      close: () => undefined,
    };
  },
  release: async ({ uri }) => URL.revokeObjectURL(uri),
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

export const videos: Videos = {
  keep: async ({ uri }) => uri,
  locate: (address) =>
    fetch(address).then(
      () => address,
      () => null,
    ),
  keepOnly: async () => undefined,
};
