import { useEffect, useState } from 'react';
import { useServices } from '../contexts/ServicesContext';

/** Null until the phone has answered, so that neither state flashes by. */
function useSignal(): boolean | null {
  const { connectivity } = useServices().device;
  const [hasSignal, setHasSignal] = useState<boolean | null>(null);

  useEffect(() => {
    void connectivity.isOnline().then(setHasSignal);
    return connectivity.onChange(setHasSignal);
  }, [connectivity]);

  return hasSignal;
}

export function useIsOnline(): boolean {
  return useSignal() === true;
}

export function useIsOffline(): boolean {
  return useSignal() === false;
}
