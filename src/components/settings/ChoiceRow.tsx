import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Choices, Row, Text } from '../ui';

/** A setting's name beside its choices, or above them where there isn't room. */
export function ChoiceRow<Value>(choices: ComponentProps<typeof Choices<Value>>): ReactElement {
  return (
    <Row wraps style={styles.row}>
      <Text>{choices.label}</Text>
      <Choices {...choices} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'space-between',
    rowGap: 0,
    paddingHorizontal: space.base,
    paddingVertical: space.tight,
  },
});
