import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';

function Gap(): ReactElement {
  return <View style={styles.gap} />;
}

/** A tab's long list of cards. Its end scrolls clear of the floating button. */
export function CardList<Item extends { id: string }>(props: FlashListProps<Item>): ReactElement {
  return (
    <FlashList
      keyExtractor={(item) => item.id}
      // Left on, a new first item would be added above the top of the screen.
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={Gap}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: space.base, paddingBottom: 2 * space.screen + space.base },
  gap: { height: space.tight },
});
