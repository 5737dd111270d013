import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Notice, Notifications } from '../../src/device/recording';

interface Drawer {
  isAllowed: boolean;
  shown: Notice[];
}

export interface StandInNotifications extends Notifications {
  drawer: StoreApi<Drawer>;
}

export function createStandInNotifications(): StandInNotifications {
  const drawer = createStore<Drawer>(() => ({ isAllowed: true, shown: [] }));
  const without = (id: string): Notice[] =>
    drawer.getState().shown.filter((notice) => notice.id !== id);

  return {
    drawer,
    ask: async () => drawer.getState().isAllowed,
    async show(notice) {
      if (!drawer.getState().isAllowed) throw new Error('Notifications are not allowed.');
      drawer.setState({ shown: [...without(notice.id), notice] });
    },
    dismiss: async (id) => drawer.setState({ shown: without(id) }),
  };
}
