import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../contexts/LanguageContext';
import { sectorEndShares, type LapAnalysis } from '../../domain/analysis/analyseLaps';
import type { Corner } from '../../domain/analysis/corners';
import { formatSectorTime } from '../../domain/analysis/sectors';
import { Text } from '../ui';
import { AXIS_WIDTH } from './LapPlot';

/** Corner numbers closer together than this share of the lap would print over one another. */
const LEAST_SPACING = 0.05;
const MARK_WIDTH = 80;

function Ruler({ marks }: { marks: { label: string; share: number }[] }): ReactElement {
  return (
    <View aria-hidden style={styles.ruler}>
      {marks.map(({ label, share }) => (
        <Text
          key={label}
          variant="caption"
          color="inkSoft"
          isCentred
          allowFontScaling={false}
          style={[styles.mark, { left: `${share * 100}%` }]}
        >
          {label}
        </Text>
      ))}
    </View>
  );
}

export function CornerRuler({ analysis }: { analysis: LapAnalysis }): ReactElement {
  const { corners, lengthM } = analysis;
  const spaced: Corner[] = [];
  for (const corner of corners) {
    const sinceLastM = corner.apexM - (spaced.at(-1)?.apexM ?? -Infinity);
    if (sinceLastM >= LEAST_SPACING * lengthM) spaced.push(corner);
  }
  const marks = spaced.map(({ number, apexM }) => ({ label: `${number}`, share: apexM / lengthM }));
  return <Ruler marks={marks} />;
}

/** Names the sectors. A lap on its own has their times here too. */
export function SectorRuler({ analysis }: { analysis: LapAnalysis }): ReactElement {
  const { session } = useStrings();
  const edges = [0, ...(sectorEndShares(analysis) ?? []), 1];
  const marks = (analysis.laps[0]!.sectorsMs ?? []).map((timeMs, i) => {
    const name = session.sector(i + 1);
    const label = analysis.laps.length > 1 ? name : `${name}  ${formatSectorTime(timeMs)}`;
    return { label, share: (edges[i]! + edges[i + 1]!) / 2 };
  });
  return <Ruler marks={marks} />;
}

const styles = StyleSheet.create({
  ruler: { height: 16, marginLeft: AXIS_WIDTH },
  mark: { position: 'absolute', width: MARK_WIDTH, marginLeft: -MARK_WIDTH / 2 },
});
