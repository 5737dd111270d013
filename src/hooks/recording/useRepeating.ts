import { useEffect } from 'react';
import { useServices } from '../../contexts/ServicesContext';

/** Calls back at each interval, while the app is in front. */
export function useRepeating(intervalMs: number, callback: () => unknown): void {
  const { clock, foreground } = useServices().device;

  useEffect(() => {
    let cancel = clock.after(intervalMs, function repeat() {
      cancel = clock.after(intervalMs, repeat);
      if (foreground.isActive()) callback();
    });
    return () => cancel();
  }, [callback, clock, foreground, intervalMs]);
}
