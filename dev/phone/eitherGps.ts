import type { Gps } from '../../src/device/recording';

/** Sends each call to the receiver that the dev panel has chosen at that moment. */
export function eitherGps(choose: () => Promise<Gps>): Gps {
  return {
    access: async () => (await choose()).access(),
    askWhileInUse: async () => (await choose()).askWhileInUse(),
    askAlways: async () => (await choose()).askAlways(),
    openServicesSettings: async () => (await choose()).openServicesSettings(),
    watch: async (listener) => (await choose()).watch(listener),
    startTask: async (notice) => (await choose()).startTask(notice),
    stopTask: async () => (await choose()).stopTask(),
  };
}
