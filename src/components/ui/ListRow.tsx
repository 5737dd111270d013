import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Switch } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { space, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stacks';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface ListRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  color?: ColorName;
  /** Shown at the row's end. */
  children?: ReactNode;
  /** Makes the row a button with a chevron. */
  onPress?(): void;
}

export function ListRow({
  title,
  detail,
  icon,
  color,
  children,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <Row gap="base" style={styles.row}>
      {icon && <Icon name={icon} size={22} color={color} />}
      <Column gap="none" grows>
        <Text color={color} numberOfLines={3}>
          {title}
        </Text>
        {detail ? (
          <Text variant="detail" color="inkSoft">
            {detail}
          </Text>
        ) : null}
      </Column>
      <Row gap="hair">
        {children}
        {onPress && <Icon name="chevron-forward" size={18} />}
      </Row>
    </Row>
  );
  return onPress ? <Tappable onPress={() => onPress()}>{content}</Tappable> : content;
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'detail' | 'icon'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch's target. */
export function SwitchRow({ isOn, onChange, ...row }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Tappable
      role="switch"
      aria-label={row.title}
      accessibilityHint={row.detail}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <ListRow {...row}>
        <Row aria-hidden style={styles.untouchable}>
          <Switch
            value={isOn}
            thumbColor={colors.onBrand}
            trackColor={{ true: colors.brand, false: colors.inkSoft }}
          />
        </Row>
      </ListRow>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingHorizontal: space.base, paddingVertical: space.tight },
  untouchable: { pointerEvents: 'none' },
});
