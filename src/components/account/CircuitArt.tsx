import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { useTheme } from '../../contexts/ThemeContext';

/** From the start/finish line round to the car, which is about to complete its lap. */
const LAP_SO_FAR = `M150 150 H52 C22 150 12 122 32 104 L104 38 C122 22 146 32 142 56
  C138 84 160 104 186 88 C212 72 214 20 262 20 H298 C328 20 334 54 308 66 L276 80
  C256 89 258 108 280 110 C314 113 312 150 280 150 H206`;
const CAR = { cx: 206, cy: 150 };
const CHEQUERS = 'M150 138 V162 M154 142 V162 M158 138 V162';

/** A made-up circuit with a lap drawn on it. It takes whatever height is spare. */
export function CircuitArt(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg viewBox="0 0 344 170" width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id="pace" x1="0" y1="0" x2="1" y2="0">
            <Stop offset="0" stopColor={colors.brand} />
            <Stop offset="0.55" stopColor={colors.brandInk} />
            <Stop offset="1" stopColor={colors.faster} />
          </LinearGradient>
        </Defs>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={`${LAP_SO_FAR} Z`} stroke={colors.hairline} strokeWidth={24} />
          <Path d={`${LAP_SO_FAR} Z`} stroke={colors.panel} strokeWidth={21} />
          <Path d={LAP_SO_FAR} stroke="url(#pace)" strokeWidth={4} />
        </G>
        <Path d={CHEQUERS} stroke={colors.ink} strokeWidth={4} strokeDasharray="4 4" />
        <Circle {...CAR} r={14} fill={colors.brandInk} opacity={0.25} />
        <Circle {...CAR} r={6} fill={colors.brand} stroke={colors.onBrand} strokeWidth={2.5} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1 },
});
