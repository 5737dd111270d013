import type { ReactElement } from 'react';
import { BigFigure } from '../../components/recording/BigFigure';
import { useStrings } from '../../contexts/LanguageContext';
import { formatToTenths } from '../../domain/laps/lapTime';
import { useElapsedMs } from '../../hooks/recording/useElapsedMs';

/** The running lap time, to a tenth. Nothing else renders when it ticks. */
export function LapClock({ startSteadyMs }: { startSteadyMs: number | null }): ReactElement {
  const { common } = useStrings();
  const elapsedMs = useElapsedMs(startSteadyMs);
  if (elapsedMs === null) return <BigFigure text={common.none} characters={6} color="inkSoft" />;
  return <BigFigure text={formatToTenths(elapsedMs)} characters={6} />;
}
