import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { corner, space } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Column } from './Stacks';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** The button that says what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Column gap="base" align="center" style={styles.empty}>
      <View style={[styles.badge, { backgroundColor: colors.raised }]}>
        <Icon name={icon} size={32} color="brandInk" />
      </View>
      <Column>
        <Text role="heading" variant="heading" isCentred>
          {title}
        </Text>
        <Text color="inkSoft" isCentred>
          {message}
        </Text>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, justifyContent: 'center', padding: space.wide },
  badge: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
  },
});
