import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStore } from '../../src/device/Device';

/** What the dev panel sets. */
export interface DevSettings {
  gpsSource: 'simulated' | 'real';
  speedUp: number;
  gpsQuality: 'good' | 'weak' | 'lost';
  isParked: boolean;
  hasSignal: boolean;
}

export function createDevSettings(): StoreApi<DevSettings> {
  return createStore<DevSettings>(() => ({
    gpsSource: 'simulated',
    speedUp: 1,
    gpsQuality: 'good',
    isParked: false,
    hasSignal: true,
  }));
}

/** Loads a store's saved state, and from then on saves each change. */
export async function keepAcrossReloads<State>(
  store: StoreApi<State>,
  storage: KeyValueStore,
  key: string,
): Promise<void> {
  const saved = await storage.get(key);
  if (saved) store.setState(JSON.parse(saved));
  store.subscribe((state) => void storage.set(key, JSON.stringify(state)));
}
