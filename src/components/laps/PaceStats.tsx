import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../contexts/LanguageContext';
import { formatLapTime, formatSeconds } from '../../domain/laps/lapTime';
import { BEST_COUNT, formatConsistency } from '../../domain/progress/stats';
import { Row, Stat, StepButton } from '../ui';

interface PaceStatsProps {
  pace: { bestAverageMs: number | null; consistencyPercent: number | null; lapCount: number };
  bestCount: number;
  onBestCountChange(count: number): void;
}

/** The best-N average with its choice of N, and consistency with the number of laps behind it. */
export function PaceStats({ pace, bestCount, onBestCountChange }: PaceStatsProps): ReactElement {
  const { common, session } = useStrings();
  const { bestAverageMs: averageMs, consistencyPercent, lapCount } = pace;

  return (
    <Row wraps style={styles.spread}>
      <Row gap="none">
        <Stat
          grows={false}
          value={averageMs === null ? common.none : formatLapTime(averageMs)}
          label={session.bestAverage(bestCount)}
          note={averageMs === null ? session.needsLaps(bestCount) : formatSeconds(averageMs)}
        />
        <StepButton
          icon="remove-circle-outline"
          label={session.averageFewer}
          to={bestCount > BEST_COUNT.min ? bestCount - 1 : undefined}
          onStep={onBestCountChange}
        />
        <StepButton
          icon="add-circle-outline"
          label={session.averageMore}
          to={bestCount < BEST_COUNT.max ? bestCount + 1 : undefined}
          onStep={onBestCountChange}
        />
      </Row>
      <Stat
        grows={false}
        value={consistencyPercent === null ? common.none : formatConsistency(consistencyPercent)}
        label={session.consistency}
        note={session.validLapCount(lapCount)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  spread: { justifyContent: 'space-between' },
});
