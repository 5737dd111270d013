import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../contexts/LanguageContext';
import { useTheme } from '../../contexts/ThemeContext';
import { corner, space } from '../../theme';
import { IconButton, Row } from '../ui';

interface ZoomButtonsProps {
  /** One above the other. */
  isUpright: boolean;
  onZoomIn(): void;
  onZoomOut(): void;
}

export function ZoomButtons({ isUpright, onZoomIn, onZoomOut }: ZoomButtonsProps): ReactElement {
  const { map } = useStrings();
  const { colors } = useTheme();
  return (
    <Row gap="none" style={isUpright && styles.upright}>
      <View style={[styles.backing, { backgroundColor: colors.raised }]} />
      <IconButton icon="remove" label={map.zoomOut} onPress={onZoomOut} />
      <IconButton icon="add" label={map.zoomIn} onPress={onZoomIn} />
    </Row>
  );
}

const styles = StyleSheet.create({
  upright: { flexDirection: 'column-reverse' },
  backing: { position: 'absolute', inset: space.tight, borderRadius: corner.pill },
});
