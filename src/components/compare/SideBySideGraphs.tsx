import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { LapAnalysis } from '../../domain/analysis/analyseLaps';
import { formatLapTime } from '../../domain/laps/lapTime';
import type { UnitSystem } from '../../domain/units';
import { space } from '../../theme';
import { useChannels } from '../charts/channels';
import type { Cursor } from '../charts/cursor';
import { LapGraph } from '../charts/LapGraph';
import { ReadOut } from '../charts/ReadOut';
import { Card, Row, Text } from '../ui';
import { LapKey } from './LapKey';

const GRAPH_HEIGHT = 80;

interface SideBySideGraphsProps {
  analysis: LapAnalysis;
  cursor: Cursor;
  units: UnitSystem;
}

/** A card for each lap: its speed graph, and its other values at the cursor. */
export function SideBySideGraphs({ analysis, cursor, units }: SideBySideGraphsProps): ReactElement {
  const { speed, elapsed, rpm, gLat, gLon } = useChannels(units);

  return (
    <Row wraps align="stretch">
      {analysis.laps.map((lap, index) => (
        <Card key={lap.id} style={styles.card}>
          <Row accessible style={styles.spread}>
            <LapKey lapIndex={index} />
            <Text variant="figure">{formatLapTime(lap.timeMs)}</Text>
          </Row>
          <LapGraph
            analysis={analysis}
            channel={speed}
            onlyLap={index}
            cursor={cursor}
            units={units}
            height={GRAPH_HEIGHT}
          />
          {[elapsed, rpm, gLat, gLon].map((channel) => {
            const values = lap[channel.column];
            if (!values) return null;
            return (
              <Row key={channel.column} aria-hidden gap="none" style={styles.spread}>
                <Text variant="caption" color="inkSoft" numberOfLines={1} style={styles.title}>
                  {channel.title}
                </Text>
                <ReadOut values={values} figure={channel} cursor={cursor} />
              </Row>
            );
          })}
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flexBasis: '40%', flexGrow: 1, maxWidth: '50%', padding: space.tight, gap: space.hair },
  spread: { justifyContent: 'space-between' },
  title: { flex: 1 },
});
