import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { corner, space, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Stacks';
import { Text } from './Text';

interface ChipProps {
  label: string;
  icon?: IconName;
  color?: ColorName;
}

/** A small fact in a pill. For pills that can be tapped, see Choices. */
export function Chip({ label, icon, color = 'inkSoft' }: ChipProps): ReactElement {
  const { colors } = useTheme();
  const borderColor = colors[color === 'inkSoft' ? 'hairline' : color];
  return (
    <Row gap="hair" style={[styles.chip, { borderColor }]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="caption" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    borderRadius: corner.pill,
    borderWidth: 1,
    paddingHorizontal: space.tight,
    paddingVertical: space.hair,
  },
  label: { flexShrink: 1 },
});
