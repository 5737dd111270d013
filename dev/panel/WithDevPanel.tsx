import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { corner, palettes, space } from '../../src/theme';

const colors = palettes.dark;

interface WithDevPanelProps {
  controls: ReactNode;
  /** The app. */
  children: ReactNode;
}

/** Adds a slim tab to the screen's right edge, which opens the controls over the app. */
export function WithDevPanel({ controls, children }: WithDevPanelProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.app}>
      {children}
      <Pressable
        role="button"
        aria-label="Dev panel"
        aria-expanded={isOpen}
        hitSlop={space.tight}
        onPress={() => setIsOpen(!isOpen)}
        style={isOpen ? styles.scrim : styles.tab}
      />
      {isOpen && (
        <ScrollView style={styles.panel} contentContainerStyle={styles.controls}>
          {controls}
        </ScrollView>
      )}
    </View>
  );
}

const PANEL_WIDTH = 300;

const styles = StyleSheet.create({
  app: { flex: 1 },
  tab: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: space.tight,
    height: 72,
    borderTopLeftRadius: corner.control,
    borderBottomLeftRadius: corner.control,
    backgroundColor: colors.caution,
  },
  scrim: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    right: PANEL_WIDTH,
    backgroundColor: colors.scrim,
  },
  panel: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: 0,
    width: PANEL_WIDTH,
    backgroundColor: colors.canvas,
  },
  controls: { paddingHorizontal: space.base, paddingVertical: space.screen, gap: space.tight },
});
