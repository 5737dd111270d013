import { createContext } from 'react';
import type { NativeViews } from '../device/views';
import { useProvided } from './useProvided';

export const NativeViewsContext = createContext<NativeViews | null>(null);

export function useNativeViews(): NativeViews {
  return useProvided(NativeViewsContext);
}
