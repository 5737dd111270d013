import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { corner, space } from '../../theme';
import { Row } from './Stacks';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
  /** A second line, shown in a SelectField's list. */
  detail?: string;
}

/** The options of a locale file's table of labels, such as `common.conditions`. */
export function optionsOf<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

interface ChoicesProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
}

/** One choice among a few, as pills that wrap. */
export function Choices<Value>({
  label,
  options,
  value,
  onChange,
}: ChoicesProps<Value>): ReactElement {
  const { colors } = useTheme();
  const chosen = { backgroundColor: colors.brand, borderColor: colors.brand };
  const other = { backgroundColor: colors.raised, borderColor: colors.hairline };

  return (
    <Row role="radiogroup" aria-label={label} wraps style={styles.group}>
      {options.map((option) => (
        <Tappable
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.target}
        >
          <Row style={[styles.pill, option.value === value ? chosen : other]}>
            <Text
              variant="label"
              color={option.value === value ? 'onBrand' : 'ink'}
              numberOfLines={1}
            >
              {option.label}
            </Text>
          </Row>
        </Tappable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { rowGap: 0 },
  target: { maxWidth: '100%' },
  pill: {
    minHeight: 38,
    justifyContent: 'center',
    borderRadius: corner.pill,
    borderWidth: 1,
    paddingHorizontal: space.base,
  },
});
