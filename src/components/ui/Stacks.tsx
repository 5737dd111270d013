import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { space } from '../../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  align?: ViewStyle['alignItems'];
  /** Takes the room that its siblings leave. */
  grows?: boolean;
}

export function Column({ gap = 'tight', align, grows, style, ...props }: StackProps): ReactElement {
  const layout = { gap: gap === 'none' ? 0 : space[gap], alignItems: align };
  return <View style={[layout, grows && styles.grows, style]} {...props} />;
}

export function Row({ wraps, style, ...props }: StackProps & { wraps?: boolean }): ReactElement {
  return <Column align="center" style={[styles.row, wraps && styles.wraps, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wraps: { flexWrap: 'wrap' },
  grows: { flex: 1, minWidth: 0 },
});
