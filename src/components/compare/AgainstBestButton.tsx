import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../contexts/LanguageContext';
import { Button } from '../ui';

interface AgainstBestButtonProps {
  /** False when the personal best has no trace here, and the next best stands in. */
  isPersonalBest: boolean;
  onPress(): void;
}

export function AgainstBestButton({
  isPersonalBest,
  onPress,
}: AgainstBestButtonProps): ReactElement {
  const { compare } = useStrings();
  const label = isPersonalBest ? compare.againstPersonalBest : compare.againstFastestTraced;
  return (
    <Button
      variant="secondary"
      size="small"
      icon="trophy-outline"
      label={label}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
