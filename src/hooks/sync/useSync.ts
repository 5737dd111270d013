import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from '../../contexts/ServicesContext';
import { statusOf, type SyncState, type SyncStatus } from '../../services/sync/syncState';

export function useSyncState(): SyncState {
  return useStore(useServices().sync.store);
}

/** All that the badge needs. A round that changes neither value renders nothing. */
export function useSyncStatus(): { status: SyncStatus; unsentCount: number } {
  return useStore(
    useServices().sync.store,
    useShallow((state) => ({ status: statusOf(state), unsentCount: state.queue.total })),
  );
}

export function useSyncNow(): { isSyncing: boolean; syncNow(): void } {
  const { isPending, mutate } = useMutation({ mutationFn: useServices().sync.syncNow });
  return { isSyncing: isPending, syncNow: mutate };
}
