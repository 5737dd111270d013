import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useTheme } from '../../contexts/ThemeContext';
import { TAP_SLOP, WITHIN_SLOP } from '../ui';
import { moveCursor, useRestingShare, type Cursor, type CursorHolder } from './cursor';
import { AXIS_WIDTH } from './LapPlot';

const SPOKEN_STEP_SHARE = 0.02;
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ScrubberProps {
  cursor: Cursor;
  label: string;
  /** What a screen reader says of a place on the lap. */
  describe(share: number): string;
  children: ReactNode;
}

/** Lays the cursor over a plot, and lets a finger or a screen reader move it. */
export function Scrubber({ cursor, label, describe, children }: ScrubberProps): ReactElement {
  const { colors } = useTheme();
  const { share, heldBy } = cursor;
  const plotWidth = useSharedValue(1);
  const restingShare = useRestingShare(cursor);

  const moveTo = (x: number, holder: CursorHolder): void => {
    'worklet';
    moveCursor(cursor, (x - AXIS_WIDTH) / plotWidth.get(), holder);
  };
  const drag = usePanGesture({
    testID: label,
    activeOffsetX: WITHIN_SLOP,
    failOffsetY: WITHIN_SLOP,
    onActivate: ({ x }) => moveTo(x, 'finger'),
    onUpdate: ({ x }) => moveTo(x, 'finger'),
    onDeactivate: () => heldBy.set('nobody'),
  });
  const tap = useTapGesture({ maxDistance: TAP_SLOP, onActivate: ({ x }) => moveTo(x, 'nobody') });
  const gesture = useCompetingGestures(drag, tap);
  const position = useAnimatedStyle(() => ({
    transform: [{ translateX: share.get() * plotWidth.get() }],
  }));

  function step({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    moveCursor(cursor, share.get() + direction * SPOKEN_STEP_SHARE, 'nobody');
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        // VoiceOver takes its adjustable trait from this, and not from `role="slider"`.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={describe(restingShare)}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={step}
        onLayout={({ nativeEvent }) => plotWidth.set(nativeEvent.layout.width - AXIS_WIDTH)}
      >
        <View style={styles.untouchable}>{children}</View>
        <Animated.View style={[styles.line, { backgroundColor: colors.ink }, position]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
  line: { position: 'absolute', top: 0, bottom: 0, left: AXIS_WIDTH - 1, width: 1.5 },
});
