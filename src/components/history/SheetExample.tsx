import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../contexts/LanguageContext';
import { useTheme } from '../../contexts/ThemeContext';
import { space } from '../../theme';
import { Column, Row, RowGroup, Text } from '../ui';

export function SheetExample(): ReactElement {
  const { history } = useStrings();
  const { colors } = useTheme();
  return (
    <Column role="table" aria-label={history.exampleLabel}>
      <RowGroup>
        <Row role="row" style={[styles.row, { backgroundColor: colors.raised }]}>
          {Object.values(history.fields).map((heading) => (
            <Text key={heading} role="columnheader" variant="label" style={styles.cell}>
              {heading}
            </Text>
          ))}
        </Row>
        {history.exampleRows.map((cells) => (
          <Row key={cells.join()} role="row" style={styles.row}>
            {cells.map((cell) => (
              <Text
                key={cell}
                role="cell"
                variant="figureSmall"
                color="inkSoft"
                style={styles.cell}
              >
                {cell}
              </Text>
            ))}
          </Row>
        ))}
      </RowGroup>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { padding: space.tight },
  cell: { flex: 1 },
});
