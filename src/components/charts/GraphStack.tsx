import { Fragment, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../contexts/LanguageContext';
import type { LapAnalysis } from '../../domain/analysis/analyseLaps';
import { DISTANCE_UNITS, type UnitSystem } from '../../domain/units';
import { space } from '../../theme';
import { Card, Row, Text } from '../ui';
import { WHOLE, type Channel } from './channels';
import type { Cursor } from './cursor';
import { LapGraph } from './LapGraph';
import { CornerRuler, SectorRuler } from './LapRulers';
import { ReadOut } from './ReadOut';

interface GraphStackProps {
  analysis: LapAnalysis;
  /** A graph is left out when no lap has its channel. */
  graphs: { channel: Channel; height: number }[];
  cursor: Cursor;
  units: UnitSystem;
}

/** Graphs on one distance axis, with the sectors above and the corners under the first. */
export function GraphStack({ graphs, ...shared }: GraphStackProps): ReactElement {
  const { session } = useStrings();
  const { analysis, cursor, units } = shared;
  const distancesM = useMemo(() => [0, analysis.lengthM], [analysis]);
  const present = graphs.filter(({ channel }) => analysis.laps.some((lap) => lap[channel.column]));

  return (
    <Card style={styles.card}>
      <SectorRuler analysis={analysis} />
      {present.map((graph, index) => (
        <Fragment key={graph.channel.column}>
          <LapGraph {...shared} {...graph} />
          {index === 0 && <CornerRuler analysis={analysis} />}
        </Fragment>
      ))}
      <Row aria-hidden gap="hair">
        <Text variant="caption" color="inkSoft" style={styles.hint}>
          {session.dragHint}
        </Text>
        <ReadOut
          values={distancesM}
          figure={{ ...DISTANCE_UNITS[units], ...WHOLE }}
          cursor={cursor}
        />
        <Text variant="caption" color="inkSoft">
          {DISTANCE_UNITS[units].symbol}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.tight, gap: space.hair, overflow: 'hidden' },
  hint: { flex: 1 },
});
