import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../contexts/LanguageContext';
import type { OptimalLap } from '../../domain/analysis/sectors';
import { formatGap, formatLapTime } from '../../domain/laps/lapTime';
import { BEST_COUNT, bestAverageMs, consistencyPercent } from '../../domain/progress/stats';
import type { Lap } from '../../domain/rows';
import { Card, Divider, Row, Stat } from '../ui';
import { PaceStats } from './PaceStats';

interface SessionStatsProps {
  laps: readonly Lap[];
  bestLap: Lap | null;
  optimalLap: OptimalLap | null;
}

export function SessionStats({ laps, bestLap, optimalLap }: SessionStatsProps): ReactElement {
  const { common, session } = useStrings();
  const [bestCount, setBestCount] = useState<number>(BEST_COUNT.initial);
  const lapTimesMs = laps.filter((lap) => lap.valid).map((lap) => lap.timeMs);
  const pace = {
    bestAverageMs: bestAverageMs(lapTimesMs, bestCount),
    consistencyPercent: consistencyPercent(lapTimesMs),
    lapCount: lapTimesMs.length,
  };

  return (
    <Card>
      <Row wraps align="flex-end" style={styles.spread}>
        <Stat
          size="hero"
          color="brandInk"
          value={bestLap ? formatLapTime(bestLap.timeMs) : common.none}
          label={common.bestLap}
        />
        {bestLap && optimalLap && (
          <Stat
            grows={false}
            value={formatLapTime(optimalLap.timeMs)}
            label={session.optimalLap}
            note={
              optimalLap.timeMs < bestLap.timeMs
                ? formatGap(optimalLap.timeMs - bestLap.timeMs)
                : undefined
            }
          />
        )}
      </Row>
      <Divider />
      <PaceStats pace={pace} bestCount={bestCount} onBestCountChange={setBestCount} />
    </Card>
  );
}

const styles = StyleSheet.create({
  spread: { justifyContent: 'space-between' },
});
