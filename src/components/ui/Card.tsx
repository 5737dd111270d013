import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { corner, space } from '../../theme';
import { Tappable } from './Tappable';

interface CardProps {
  children: ReactNode;
  onPress?(): void;
  /** What a screen reader calls a card that can be tapped. Left out, it reads the content. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, label, style }: CardProps): ReactElement {
  const { colors } = useTheme();
  const look = [
    styles.card,
    { backgroundColor: colors.panel, borderColor: colors.hairline },
    style,
  ];
  if (!onPress) return <View style={look}>{children}</View>;
  return (
    <Tappable aria-label={label} onPress={() => onPress()} style={look}>
      {children}
    </Tappable>
  );
}

export function Divider(): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.hairline }]} />;
}

/** A card of rows that run to its edges, with a hairline between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={styles.rowGroup}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={(row as ReactElement).key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: corner.card, borderWidth: 1, padding: space.base, gap: space.tight },
  divider: { height: 1 },
  rowGroup: { padding: 0, gap: 0, overflow: 'hidden' },
});
