import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Gps, GpsFix, LocationAccess } from '../../src/device/recording';

type GpsState = LocationAccess & { isTaskRunning: boolean };

export interface StandInGps extends Gps {
  state: StoreApi<GpsState>;
  /** Gives a fix to whoever watches in the foreground. */
  report(fix: GpsFix): void;
}

/** A receiver whose driver allows whatever hasn't been asked yet. */
export function createStandInGps(): StandInGps {
  const state = createStore<GpsState>(() => ({
    permission: 'notAsked',
    isPrecise: true,
    areServicesOn: true,
    isTaskRunning: false,
  }));
  const watchers = new Set<(fix: GpsFix) => void>();

  return {
    state,
    report: (fix) => watchers.forEach((watcher) => watcher(fix)),
    access: async () => state.getState(),
    async askWhileInUse() {
      if (state.getState().permission === 'notAsked') state.setState({ permission: 'whileInUse' });
    },
    askAlways: async () => state.setState({ permission: 'always' }),
    openServicesSettings: async () => state.setState({ areServicesOn: true }),
    async watch(watcher) {
      watchers.add(watcher);
      return () => void watchers.delete(watcher);
    },
    startTask: async () => state.setState({ isTaskRunning: true }),
    stopTask: async () => state.setState({ isTaskRunning: false }),
  };
}
