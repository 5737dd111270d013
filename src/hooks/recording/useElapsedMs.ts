import { useCallback, useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useRepeating } from './useRepeating';

const TICK_MS = 100;

/** The time since a moment on the steady clock. Its caller renders ten times a second. */
export function useElapsedMs(sinceSteadyMs: number | null): number | null {
  const { clock } = useServices().device;
  const [nowMs, setNowMs] = useState(clock.steadyMs);
  const tick = useCallback(() => setNowMs(clock.steadyMs()), [clock]);
  useRepeating(TICK_MS, tick);
  return sinceSteadyMs === null ? null : Math.max(0, nowMs - sinceSteadyMs);
}
