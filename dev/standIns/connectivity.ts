import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Connectivity } from '../../src/device/Device';

interface StandInConnectivity extends Connectivity {
  hasSignal: StoreApi<boolean>;
}

export function createStandInConnectivity(isOnline: boolean): StandInConnectivity {
  const hasSignal = createStore(() => isOnline);
  return {
    hasSignal,
    isOnline: async () => hasSignal.getState(),
    onChange: (listener) => hasSignal.subscribe((isNowOnline) => listener(isNowOnline)),
  };
}
