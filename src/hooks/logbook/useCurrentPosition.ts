import { useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import type { GeoPoint } from '../../domain/geo';
import { currentPosition, type PositionProblem } from '../../services/logbook/currentPosition';

interface CurrentPosition {
  isLocating: boolean;
  problem: PositionProblem | null;
  locate(worstAccuracyM: number): Promise<GeoPoint | null>;
  openSettings(): void;
}

export function useCurrentPosition(): CurrentPosition {
  const { device } = useServices();
  const [isLocating, setIsLocating] = useState(false);
  const [problem, setProblem] = useState<PositionProblem | null>(null);

  async function locate(worstAccuracyM: number): Promise<GeoPoint | null> {
    setIsLocating(true);
    const outcome = await currentPosition(device, worstAccuracyM).catch(() => 'noFix' as const);
    setIsLocating(false);
    const hasFailed = typeof outcome === 'string';
    setProblem(hasFailed ? outcome : null);
    return hasFailed ? null : outcome;
  }

  return { isLocating, problem, locate, openSettings: device.system.openSettings };
}
