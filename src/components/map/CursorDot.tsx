import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { useTheme } from '../../contexts/ThemeContext';
import { valueAt } from '../../domain/analysis/cursor';
import { planeAround } from '../../domain/geo';
import { corner } from '../../theme';
import type { DrawnPath } from './useDrawnPaths';
import { toScreen, type Viewport } from './viewport';

const SIZE = 16;

interface CursorDotProps {
  viewport: Viewport;
  path: DrawnPath;
  cursor: DerivedValue<number>;
}

/** Follows the cursor on the UI thread, with no render. */
export function CursorDot({ viewport, path, cursor }: CursorDotProps): ReactElement {
  const { colors } = useTheme();
  const { eastM, northM } = useMemo(() => {
    const plane = planeAround(path.points[0]!);
    return {
      eastM: path.points.map((point) => plane.x(point.lon)),
      northM: path.points.map((point) => plane.y(point.lat)),
    };
  }, [path]);
  const { x, y } = toScreen(viewport, path.points[0]!);
  const { metresPerPoint } = viewport;

  const position = useAnimatedStyle(() => ({
    transform: [
      { translateX: x + valueAt(eastM, cursor.get()) / metresPerPoint },
      { translateY: y - valueAt(northM, cursor.get()) / metresPerPoint },
    ],
  }));
  const backgroundColor = path.speeds ? colors.ink : path.colors[0];
  return (
    <Animated.View style={[styles.dot, { backgroundColor, borderColor: colors.panel }, position]} />
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    left: -SIZE / 2,
    top: -SIZE / 2,
    width: SIZE,
    height: SIZE,
    borderRadius: corner.pill,
    borderWidth: 2,
    pointerEvents: 'none',
  },
});
