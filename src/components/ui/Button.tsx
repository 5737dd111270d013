import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { corner, space, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

type Variant = 'primary' | 'secondary' | 'quiet' | 'danger';

const LOOKS: Record<Variant, { ink: ColorName; fill?: ColorName; border?: ColorName }> = {
  primary: { ink: 'onBrand', fill: 'brand', border: 'brand' },
  secondary: { ink: 'ink', fill: 'raised', border: 'hairline' },
  quiet: { ink: 'brandInk' },
  danger: { ink: 'slower', border: 'hairline' },
};

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: Variant;
  size?: 'small' | 'medium' | 'large';
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { ink, fill, border } = LOOKS[variant];
  const look = {
    backgroundColor: fill && colors[fill],
    borderColor: border ? colors[border] : 'transparent',
  };

  return (
    <Tappable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[size], look, style]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      <Text
        variant={size === 'small' ? 'label' : 'strong'}
        color={ink}
        isCentred
        style={styles.label}
      >
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tight,
    paddingVertical: space.hair,
    borderRadius: corner.control,
    borderWidth: 1,
  },
  small: { paddingHorizontal: space.tight, gap: space.hair },
  medium: { paddingHorizontal: space.base },
  large: { paddingHorizontal: space.wide, minHeight: 56 },
  label: { flexShrink: 1 },
});
