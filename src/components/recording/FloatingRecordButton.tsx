import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../contexts/LanguageContext';
import { useTheme } from '../../contexts/ThemeContext';
import { corner, space } from '../../theme';
import { Icon, Tappable, Text } from '../ui';

const DIAMETER = 76;

interface FloatingRecordButtonProps {
  /** Null when nothing is being recorded. */
  lapNumber: number | null;
  onPress(): void;
}

export function FloatingRecordButton({
  lapNumber,
  onPress,
}: FloatingRecordButtonProps): ReactElement {
  const { colors } = useTheme();
  const { recording } = useStrings();
  const { label, fill, ink } =
    lapNumber === null
      ? ({ label: recording.record, fill: 'brand', ink: 'onBrand' } as const)
      : ({ label: recording.lapNotice(lapNumber), fill: 'slower', ink: 'canvas' } as const);
  const look = { backgroundColor: colors[fill], boxShadow: `0 4px 12px ${colors.scrim}` };

  return (
    <Tappable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, lapNumber !== null && styles.recording, look]}
    >
      <Icon name="radio-button-on" size={28} color={ink} />
      <Text variant="label" color={ink}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: space.base,
    bottom: space.base,
    minWidth: DIAMETER,
    minHeight: DIAMETER,
    alignItems: 'center',
    paddingHorizontal: space.tight,
    borderRadius: corner.pill,
  },
  recording: { flexDirection: 'row', gap: space.tight, paddingHorizontal: space.wide },
});
