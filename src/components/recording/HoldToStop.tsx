import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useStrings } from '../../contexts/LanguageContext';
import { useTheme } from '../../contexts/ThemeContext';
import { corner, space } from '../../theme';
import { Icon, Row, Tappable, Text } from '../ui';
import { MOST_LABEL_SCALE } from './Dial';

const HOLD_MS = 1200;

interface HoldToStopProps {
  isBusy: boolean;
  onStop(): void;
}

/** A knee or a glove can't stop a recording. A screen reader's double tap can, without a hold. */
export function HoldToStop({ isBusy, onStop }: HoldToStopProps): ReactElement {
  const { colors } = useTheme();
  const { recording } = useStrings();
  const [isHeld, setIsHeld] = useState(false);
  const finishHold = useEffectEvent(() => {
    setIsHeld(false);
    onStop();
  });

  useEffect(() => {
    if (!isHeld) return undefined;
    const timer = setTimeout(() => finishHold(), HOLD_MS);
    return () => clearTimeout(timer);
  }, [isHeld]);

  function stopAtOnce(): void {
    if (!isBusy) onStop();
  }

  return (
    <Tappable
      aria-label={recording.stop}
      accessibilityActions={[{ name: 'activate', label: recording.stop }]}
      // TalkBack sends its double tap as the action, and VoiceOver as a tap.
      onAccessibilityAction={stopAtOnce}
      onAccessibilityTap={stopAtOnce}
      disabled={isBusy}
      onPressIn={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      style={[styles.button, { borderColor: colors.slower }]}
    >
      <Animated.View
        style={[
          styles.progress,
          {
            backgroundColor: colors.slower,
            width: isHeld || isBusy ? '100%' : '0%',
            transitionProperty: 'width',
            transitionDuration: isHeld ? HOLD_MS : 0,
            transitionTimingFunction: 'linear',
          },
        ]}
      />
      <Row style={styles.label}>
        <Icon name="stop" color="slower" />
        <Text variant="lead" selectable={false} maxFontSizeMultiplier={MOST_LABEL_SCALE}>
          {isBusy ? recording.saving : recording.holdToStop}
        </Text>
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 56, borderRadius: corner.control, borderWidth: 1, overflow: 'hidden' },
  progress: { position: 'absolute', top: 0, bottom: 0, left: 0, opacity: 0.5 },
  label: { justifyContent: 'center', paddingHorizontal: space.base },
});
