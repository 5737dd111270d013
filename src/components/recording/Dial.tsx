import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { space, type ColorName } from '../../theme';
import { Card, Column, Text } from '../ui';

/** Larger labels would take their room from the figures. */
export const MOST_LABEL_SCALE = 1.3;

interface DialProps {
  label: string;
  fill?: ColorName;
  children: ReactNode;
}

/** One reading of the in-car display. It shares the room equally with its siblings. */
export function Dial({ label, fill, children }: DialProps): ReactElement {
  const { colors } = useTheme();
  const filled = fill && { backgroundColor: colors[fill], borderColor: colors[fill] };
  return (
    <Card style={[styles.dial, filled]}>
      <Column accessible gap="none" grows>
        <Text
          variant="label"
          color={fill ? 'canvas' : 'inkSoft'}
          isCentred
          numberOfLines={1}
          maxFontSizeMultiplier={MOST_LABEL_SCALE}
        >
          {label}
        </Text>
        {children}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  dial: { flex: 1, padding: space.tight, overflow: 'hidden' },
});
