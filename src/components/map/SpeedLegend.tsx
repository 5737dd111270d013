import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../contexts/LanguageContext';
import { useTheme } from '../../contexts/ThemeContext';
import { SPEED_UNITS, type UnitSystem } from '../../domain/units';
import { corner, space } from '../../theme';
import { speedRamps } from '../../theme/speedRamps';
import { Row, Text } from '../ui';
import type { SpeedRange } from './useDrawnPaths';

interface SpeedLegendProps {
  speeds: SpeedRange;
  units: UnitSystem;
}

export function SpeedLegend({ speeds, units }: SpeedLegendProps): ReactElement {
  const { map } = useStrings();
  const ramp = speedRamps[useTheme().scheme];
  const { symbol, perStored } = SPEED_UNITS[units];
  const slowest = String(Math.round(speeds.slowestMps * perStored));
  const fastest = `${Math.round(speeds.fastestMps * perStored)} ${symbol}`;

  return (
    <Row accessible role="img" aria-label={map.speedLegend(slowest, fastest)}>
      <Text variant="caption" color="inkSoft">
        {slowest}
      </Text>
      <Row gap="none" grows style={styles.ramp}>
        {ramp.map((backgroundColor) => (
          <View key={backgroundColor} style={[styles.band, { backgroundColor }]} />
        ))}
      </Row>
      <Text variant="caption" color="inkSoft">
        {fastest}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  ramp: { maxWidth: 144, borderRadius: corner.pill, overflow: 'hidden' },
  band: { flex: 1, height: space.tight },
});
