import type { Files, PickedFile, Videos } from '../../src/device/files';
import type { ByteSource } from '../../src/domain/byteSource';

interface TestFiles extends Files {
  /** What the driver picks the next time a picker opens. */
  willPick(...sources: ByteSource[]): void;
  /** The app's copies of picked files, by URI, as on an iPhone. */
  copies: Map<string, ByteSource>;
  shared: { name: string; bytes: Uint8Array }[];
}

interface TestVideos extends Videos {
  kept: Set<string>;
}

export function createTestFiles(): { files: TestFiles; videos: TestVideos } {
  let toPick: ByteSource[] = [];
  let pickCount = 0;
  const copies = new Map<string, ByteSource>();
  const kept = new Set<string>();

  function pick(): PickedFile[] {
    return toPick.splice(0).map((source) => {
      const uri = `picked-${(pickCount += 1)}-${source.name}`;
      copies.set(uri, source);
      return { uri, name: source.name };
    });
  }

  const files: TestFiles = {
    copies,
    shared: [],
    willPick: (...sources) => void (toPick = sources),
    pickRecordings: async () => pick(),
    pickDocument: async () => pick()[0] ?? null,
    open: async ({ uri }) => ({ ...copies.get(uri)!, close: () => undefined }),
    release: async ({ uri }) => void copies.delete(uri),
    async create(name) {
      const parts: Uint8Array[] = [];
      return {
        write: async (bytes) => void parts.push(bytes.slice()),
        share: async () =>
          void files.shared.push({ name, bytes: new Uint8Array(Buffer.concat(parts)) }),
        discard: async () => undefined,
      };
    },
  };

  const videos: TestVideos = {
    kept,
    async keep({ uri }, userId) {
      copies.delete(uri);
      kept.add(`${userId}/${uri}`);
      return `${userId}/${uri}`;
    },
    locate: async (address) => (kept.has(address) ? `file:///videos/${address}` : null),
    async keepOnly(addresses, userId) {
      for (const address of kept) {
        if (address.startsWith(userId) && !addresses.includes(address)) kept.delete(address);
      }
    },
  };

  return { files, videos };
}
