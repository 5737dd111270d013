import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { corner, space, TOUCH_TARGET } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Column } from './Stacks';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A label over an input, with its hint or error beneath. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const note = error ?? hint;
  useAnnouncement(error && `${label}: ${error}`);

  return (
    <Column gap="hair">
      <Text variant="label" color="inkSoft">
        {label}
      </Text>
      {children}
      {note ? (
        <Text variant="detail" color={error ? 'slower' : 'inkSoft'} aria-live="polite">
          {note}
        </Text>
      ) : null}
    </Column>
  );
}

type InputBox = Pick<ViewStyle, keyof typeof styles.box | 'backgroundColor' | 'borderColor'>;

/** The look that every input shares. */
export function useInputBox(error?: string): InputBox {
  const { colors } = useTheme();
  const borderColor = error ? colors.slower : colors.hairline;
  return { ...styles.box, backgroundColor: colors.panel, borderColor };
}

interface PickerBoxProps extends Pick<FieldProps, 'label' | 'error'> {
  text: string;
  isPlaceholder?: boolean;
  icon: IconName;
  onPress(): void;
}

/** An input that shows its value and opens a picker. */
export function PickerBox({
  label,
  error,
  text,
  isPlaceholder,
  icon,
  onPress,
}: PickerBoxProps): ReactElement {
  const box = useInputBox(error);
  return (
    <Tappable
      aria-label={`${label}: ${text}`}
      onPress={() => onPress()}
      style={[box, styles.picker]}
    >
      <Text color={isPlaceholder ? 'inkSoft' : 'ink'} numberOfLines={2} style={styles.value}>
        {text}
      </Text>
      <Icon name={icon} size={18} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: TOUCH_TARGET,
    borderRadius: corner.control,
    borderWidth: 1,
    paddingHorizontal: 12,
    paddingVertical: space.tight,
  },
  picker: { flexDirection: 'row', alignItems: 'center', gap: space.tight },
  value: { flex: 1 },
});
