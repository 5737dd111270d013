import type { ReactElement } from 'react';
import { useStrings } from '../../contexts/LanguageContext';
import { formatLapTime, formatSeconds } from '../../domain/laps/lapTime';
import { joinFacts } from '../../domain/names';
import { Stat } from '../ui';

interface LapStatProps {
  label: string;
  timeMs: number | null;
  isAverage?: boolean;
}

export function LapStat({ label, timeMs, isAverage = false }: LapStatProps): ReactElement {
  const { none } = useStrings().common;
  if (timeMs === null) return <Stat value={none} label={label} />;
  if (isAverage)
    return <Stat value={formatLapTime(timeMs)} label={joinFacts(label, formatSeconds(timeMs))} />;
  return <Stat value={formatLapTime(timeMs)} label={label} color="brandInk" />;
}
