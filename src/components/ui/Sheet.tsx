import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStrings } from '../../contexts/LanguageContext';
import { useTheme } from '../../contexts/ThemeContext';
import { corner, space } from '../../theme';
import { IconButton } from './IconButton';
import { Row } from './Stacks';
import { Text } from './Text';

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A panel over the foot of the screen, open for as long as it is rendered. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const { colors } = useTheme();
  const { common } = useStrings();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const look = { backgroundColor: colors.canvas, borderColor: colors.hairline };

  return (
    <Modal
      transparent
      // Given both, an iPhone would turn the sheet over a screen that is held upright.
      supportedOrientations={[width > height ? 'landscape' : 'portrait']}
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, { backgroundColor: colors.scrim }]}
      >
        <Pressable
          aria-hidden
          onPress={onClose}
          style={[styles.fill, { minHeight: insets.top + space.screen }]}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.panel, look, { paddingLeft: insets.left, paddingRight: insets.right }]}
        >
          <Row style={styles.header}>
            <Text role="heading" variant="lead" style={styles.fill}>
              {title}
            </Text>
            <IconButton icon="close" color="inkSoft" label={common.close} onPress={onClose} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.base }]}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panel: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopLeftRadius: corner.card,
    borderTopRightRadius: corner.card,
  },
  header: { paddingLeft: space.base, paddingRight: space.hair, paddingVertical: space.hair },
  content: { paddingHorizontal: space.base, gap: space.base },
});
