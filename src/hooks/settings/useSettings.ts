import type { UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useServices } from '../../contexts/ServicesContext';
import type { User } from '../../domain/rows';
import { editDriver, loadDriver } from '../../services/logbook/driver';
import type { PreferenceValues } from '../../services/preferences';
import { useLogbookQuery } from '../useLogbookQuery';
import { useLogbookWrite } from '../useLogbookWrite';

/** The settings that sync with the account. */
export function useDriverSettings(): {
  query: UseQueryResult<User>;
  change(changes: Partial<User>): void;
} {
  const write = useLogbookWrite();
  return {
    query: useLogbookQuery(['driver'], loadDriver),
    change: (changes) => void write((tx) => editDriver(tx, changes)),
  };
}

/** The settings that stay on this phone. */
export function usePhoneSettings(): PreferenceValues & {
  change(changes: Partial<PreferenceValues>): void;
} {
  const { preferences } = useServices();
  return { ...useStore(preferences.store), change: preferences.set };
}
