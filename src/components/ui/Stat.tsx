import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme';
import { Column } from './Stacks';
import { Text } from './Text';

const VARIANTS = { medium: 'figure', large: 'figureLarge', hero: 'figureHero' } as const;

interface StatProps {
  value: string;
  label: string;
  /** A quieter line under the label. */
  note?: string;
  size?: keyof typeof VARIANTS;
  color?: ColorName;
  /** False keeps it as wide as its text. */
  grows?: boolean;
}

/** A big figure over a quiet label. Several in a wrapping Row share its width. */
export function Stat({
  value,
  label,
  note,
  size = 'medium',
  color,
  grows = true,
}: StatProps): ReactElement {
  return (
    <Column accessible gap="none" style={[styles.stat, grows && styles.grows]}>
      <Text variant={VARIANTS[size]} color={color} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="caption" color="inkSoft" numberOfLines={3}>
        {label}
      </Text>
      {note ? (
        <Text variant="caption" color="inkSoft">
          {note}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  stat: { flexShrink: 1 },
  grows: { flexGrow: 1 },
});
