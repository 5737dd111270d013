import { useEffect, useState } from 'react';
import { useServices } from '../contexts/ServicesContext';

export function useIsOnline(): boolean {
  const { connectivity } = useServices().device;
  const [isOnline, setIsOnline] = useState(false);

  useEffect(() => {
    void connectivity.isOnline().then(setIsOnline);
    return connectivity.onChange(setIsOnline);
  }, [connectivity]);

  return isOnline;
}
