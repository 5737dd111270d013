import { useStore } from 'zustand';
import { useServices } from '../../contexts/ServicesContext';
import type { AccountState } from '../../services/account/account';

export function useAccount(): AccountState {
  return useStore(useServices().account.store);
}
