import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../contexts/LanguageContext';
import { valueAt } from '../../domain/analysis/cursor';
import { DISTANCE_UNITS, type UnitSystem } from '../../domain/units';
import { space } from '../../theme';
import { Row, Text } from '../ui';
import { formatAmount, formatFigure } from './channels';
import type { Cursor } from './cursor';
import { lookOf } from './lapLooks';
import { LapPlot, type LapPlotProps } from './LapPlot';
import { ReadOut } from './ReadOut';
import { Scrubber } from './Scrubber';

interface LapGraphProps extends LapPlotProps {
  cursor: Cursor;
  units: UnitSystem;
  height: number;
}

/** One channel by distance, under its title and each lap's value at the cursor. */
export function LapGraph({ cursor, units, height, ...plot }: LapGraphProps): ReactElement {
  const { session } = useStrings();
  const { analysis, channel, onlyLap } = plot;
  const isOverlay = analysis.laps.length > 1 && onlyLap === undefined;
  const readings = analysis.laps.flatMap((lap, index) => {
    const values = lap[channel.column];
    const isAlwaysZero = channel.column === 'deltaMs' && index === 0;
    const isRead = values && !isAlwaysZero && index === (onlyLap ?? index);
    return isRead ? [{ values, ...lookOf(index) }] : [];
  });

  function describe(share: number): string {
    const figures = readings.map(({ values, letter }) => {
      const figure = formatFigure(valueAt(values, share), channel);
      return `${isOverlay ? letter : ''} ${figure} ${channel.symbol}`.trim();
    });
    const distance = formatAmount(share * analysis.lengthM, DISTANCE_UNITS[units]);
    return `${distance}: ${figures.join(', ')}`;
  }

  return (
    <View>
      <Row aria-hidden gap="none">
        <Text variant="caption" color="inkSoft" numberOfLines={1} style={styles.title}>
          {channel.title}
        </Text>
        {readings.map(({ values, letter, color }) => (
          <Row key={letter} gap="none">
            {isOverlay && (
              <Text variant="caption" color={color} style={styles.letter}>
                {letter}
              </Text>
            )}
            <ReadOut
              values={values}
              figure={channel}
              cursor={cursor}
              color={isOverlay ? color : 'ink'}
              textAlign={isOverlay ? 'left' : 'right'}
              testID={`${channel.column} ${letter}`}
            />
          </Row>
        ))}
        <Text variant="caption" color="inkSoft" style={styles.unit}>
          {channel.symbol}
        </Text>
      </Row>
      <Scrubber cursor={cursor} label={session.graph(channel.title)} describe={describe}>
        <View style={{ height }}>
          <LapPlot {...plot} />
        </View>
      </Scrubber>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  unit: { marginLeft: space.hair },
  letter: { marginHorizontal: space.hair },
});
