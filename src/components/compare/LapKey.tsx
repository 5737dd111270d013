import type { ReactElement } from 'react';
import Svg, { Line } from 'react-native-svg';
import { useTheme } from '../../contexts/ThemeContext';
import { lookOf } from '../charts/lapLooks';
import { Column, Text } from '../ui';

const WIDTH = 25;

/** A compared lap's letter over a sample of its line. */
export function LapKey({ lapIndex }: { lapIndex: number }): ReactElement {
  const { colors } = useTheme();
  const { letter, color, dashes } = lookOf(lapIndex);
  return (
    <Column gap="none" align="center">
      <Text variant="strong" color={color}>
        {letter}
      </Text>
      <Svg width={WIDTH} height={4}>
        <Line
          x2={WIDTH}
          y1={2}
          y2={2}
          stroke={colors[color]}
          strokeWidth={2}
          strokeDasharray={dashes}
        />
      </Svg>
    </Column>
  );
}
