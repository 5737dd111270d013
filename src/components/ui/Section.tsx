import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Column, Row } from './Stacks';
import { Text } from './Text';

interface SectionProps {
  title: string;
  /** Shown beside the title: usually a small quiet Button. */
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <Column style={!action && styles.spaced}>
      <Row>
        <Text role="heading" variant="lead" style={styles.title}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  spaced: { marginTop: space.tight },
  title: { flex: 1 },
});
