import type { KeyValueStore } from '../device/Device';

interface StoredJson<Value> {
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
  remove(): Promise<void>;
}

export function storedJson<Value>(store: KeyValueStore, key: string): StoredJson<Value> {
  return {
    read: async () => JSON.parse((await store.get(key)) ?? 'null'),
    write: (value) => store.set(key, JSON.stringify(value)),
    remove: () => store.remove(key),
  };
}
