import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Column, Icon, Text } from '../ui';

/** Stands where the picture would be. */
export function VideoNotice({ message }: { message: string }): ReactElement {
  return (
    <Column align="center" grows style={styles.notice}>
      <Icon name="videocam-off-outline" size={24} />
      <Text variant="caption" color="inkSoft" isCentred>
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { justifyContent: 'center', padding: space.tight },
});
