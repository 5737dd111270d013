import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { Row, Text } from '../ui';

/** The chart's diamond, with what it stands for. */
export function BestMark({ label }: { label: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <Row gap="hair">
      <View style={[styles.diamond, { backgroundColor: colors.brandInk }]} />
      <Text variant="caption" color="inkSoft">
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  diamond: { width: 8, height: 8, margin: 2, transform: [{ rotate: '45deg' }] },
});
