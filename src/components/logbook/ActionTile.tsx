import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Card, Icon, Text, type IconName } from '../ui';

interface ActionTileProps {
  icon: IconName;
  label: string;
  onPress(): void;
}

export function ActionTile({ icon, label, onPress }: ActionTileProps): ReactElement {
  return (
    <Card label={label} onPress={onPress} style={styles.tile}>
      <Icon name={icon} size={26} color="brandInk" />
      <Text variant="label" isCentred>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', gap: space.hair, paddingHorizontal: space.hair },
});
