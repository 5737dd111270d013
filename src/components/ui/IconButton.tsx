import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'brandInk',
}: IconButtonProps): ReactElement {
  return (
    <Tappable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} size={24} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
});
