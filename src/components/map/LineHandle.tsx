import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useTheme } from '../../contexts/ThemeContext';
import type { GeoPoint } from '../../domain/geo';
import { corner, TOUCH_TARGET } from '../../theme';
import { toGeo, toScreen, type Viewport } from './viewport';

interface LineHandleProps {
  viewport: Viewport;
  point: GeoPoint;
  onDrag(point: GeoPoint): void;
}

/** A ring to drag. It takes the touch at the first move, before the page can start to scroll. */
export function LineHandle({ viewport, point, onDrag }: LineHandleProps): ReactElement {
  const { colors } = useTheme();
  const at = toScreen(viewport, point);
  const grabbedAt = useRef(at);
  const drag = usePanGesture({
    runOnJS: true,
    minDistance: 1,
    onActivate: () => {
      grabbedAt.current = at;
    },
    onUpdate: ({ translationX, translationY }) => {
      const { x, y } = grabbedAt.current;
      onDrag(toGeo(viewport, { x: x + translationX, y: y + translationY }));
    },
  });

  return (
    <View aria-hidden style={[styles.place, { left: at.x, top: at.y }]}>
      <GestureDetector gesture={drag}>
        <View style={[styles.ring, { borderColor: colors.brandInk }]} />
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', margin: -TOUCH_TARGET / 2 },
  ring: { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: corner.pill, borderWidth: 2 },
});
