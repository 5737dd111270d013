import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../contexts/LanguageContext';
import type { FittedPart } from '../../domain/wear/parts';
import { isDue } from '../../domain/wear/wear';
import { Column, Icon, ProgressBar, Row, Text } from '../ui';
import { partName, WEAR_COLORS, wearState } from './wearWords';

export function WearBar({ part, wear }: FittedPart): ReactElement | null {
  const strings = useStrings();
  // Without a rate, a bar would show a part that has been driven on as no more worn.
  if (wear.status === 'notEnoughData' && wear.hoursSinceMeasured > 0) return null;
  const label = strings.garage.wear.lifeLeft(partName(strings, part));
  return <ProgressBar fraction={wear.shareLeft} color={WEAR_COLORS[wear.status]} label={label} />;
}

/** A part's name and what is left of it, over its bar. */
export function NamedWearBar({
  part,
  wear,
  variant,
}: FittedPart & { variant: 'strong' | 'detail' }): ReactElement {
  const strings = useStrings();
  const color = WEAR_COLORS[wear.status];
  return (
    <Column gap={variant === 'strong' ? 'tight' : 'hair'}>
      <Row gap="hair">
        <Text variant={variant} numberOfLines={2} style={styles.name}>
          {partName(strings, part)}
        </Text>
        {isDue(wear) && <Icon name="warning" size={16} color={color} />}
        <Text variant="label" color={color}>
          {wearState(strings, wear)}
        </Text>
      </Row>
      <WearBar part={part} wear={wear} />
    </Column>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
});
