import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../contexts/LanguageContext';
import { formatGap } from '../../domain/laps/lapTime';
import { SHORT_TREND_DAYS, type Progress } from '../../domain/progress/progress';
import { gapColor } from '../laps/TimeGap';
import { Card, Row, Stat } from '../ui';

function PaceTrend({ paceTrend }: Progress): ReactElement {
  const { common, progress } = useStrings();
  const label = progress.paceTrend;
  if (paceTrend.kind !== 'slope') {
    return <Stat label={label} value={common.none} note={progress.noTrend[paceTrend.kind]} />;
  }
  // Rounded as it is shown, so that 0.00 takes no colour.
  const gapMs = Math.round(paceTrend.secondsPerMonth * 100) * 10;
  return (
    <Stat
      label={label}
      value={progress.seconds(formatGap(gapMs, 2))}
      color={gapColor(gapMs)}
      note={paceTrend.isShortSpan ? progress.shortTrend(SHORT_TREND_DAYS) : progress.perMonth}
    />
  );
}

function SeasonGain({ gainOnLastSeason: gain, seasons }: Progress): ReactElement {
  const { common, progress } = useStrings();
  const label = progress.seasonGain;
  if (!gain) return <Stat label={label} value={common.none} note={progress.noEarlierSeason} />;
  return (
    <Stat
      label={label}
      value={progress.seconds(formatGap(gain.gapMs))}
      color={gapColor(gain.gapMs)}
      note={progress.seasonPair(seasons.at(-1)!.year, gain.overYear)}
    />
  );
}

export function TrendStats({ progress }: { progress: Progress }): ReactElement {
  return (
    <Row gap="base" align="stretch">
      <Card style={styles.tile}>
        <SeasonGain {...progress} />
      </Card>
      <Card style={styles.tile}>
        <PaceTrend {...progress} />
      </Card>
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
});
