import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../../contexts/ThemeContext';
import type { Corner } from '../../domain/setups/sheet';
import { Column, Row } from '../ui';

const VIEW = { width: 100, height: 210 };
const TIRES = [
  { x: 2, y: 28 },
  { x: 84, y: 28 },
  { x: 2, y: 146 },
  { x: 84, y: 146 },
];
const BODY =
  'M50 3C72 3 84 9 87 26L88 62C85 80 85 122 88 142L88 184C87 200 76 204 50 204C24 204 13 200 12 184L12 142C15 122 15 80 12 62L13 26C16 9 28 3 50 3Z';
const WINDOWS = 'M22 74Q50 58 78 74L72 98Q50 92 28 98ZM29 146Q50 150 71 146L74 166Q50 176 26 166Z';
const PANEL_LINES = 'M28 98L29 146M72 98L71 146M36 20L31 60M64 20L69 60M20 22L30 13M80 22L70 13';

function CarFromAbove({ width, height }: typeof VIEW): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={width} height={height} viewBox={`0 0 ${VIEW.width} ${VIEW.height}`}>
      {TIRES.map(({ x, y }) => (
        <Rect key={`${x},${y}`} x={x} y={y} width={14} height={36} rx={5} fill={colors.brandInk} />
      ))}
      <Path d={BODY} fill={colors.raised} stroke={colors.inkSoft} strokeWidth={1.5} />
      <Path d={WINDOWS} fill={colors.inkSoft} opacity={0.4} />
      <Path d={PANEL_LINES} stroke={colors.inkSoft} strokeLinecap="round" opacity={0.5} />
      <Rect
        x={10}
        y={192}
        width={80}
        height={9}
        rx={3}
        fill={colors.raised}
        stroke={colors.inkSoft}
        strokeWidth={1.5}
      />
    </Svg>
  );
}

interface CarCornersProps {
  carWidth: number;
  renderCorner(corner: Corner): ReactNode;
}

/** A car from above, nose up, with something beside each wheel. */
export function CarCorners({ carWidth, renderCorner }: CarCornersProps): ReactElement {
  const carHeight = (carWidth * VIEW.height) / VIEW.width;
  const renderAxle = (left: Corner, right: Corner): ReactElement => (
    <Row align="flex-start">
      <Column grows>{renderCorner(left)}</Column>
      <View style={{ width: carWidth }} />
      <Column grows>{renderCorner(right)}</Column>
    </Row>
  );

  return (
    <Column gap="base" style={[styles.axles, { minHeight: carHeight }]}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.car]}>
        <CarFromAbove width={carWidth} height={carHeight} />
      </View>
      {renderAxle('frontLeft', 'frontRight')}
      {renderAxle('rearLeft', 'rearRight')}
    </Column>
  );
}

const styles = StyleSheet.create({
  axles: { justifyContent: 'space-around' },
  car: { alignItems: 'center', justifyContent: 'center' },
});
