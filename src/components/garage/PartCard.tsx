import type { ReactElement } from 'react';
import { useStrings } from '../../contexts/LanguageContext';
import { joinFacts } from '../../domain/names';
import type { FittedPart } from '../../domain/wear/parts';
import { Card, Text } from '../ui';
import { NamedWearBar } from './WearBar';
import { drivenHours, partBrand } from './wearWords';

export function PartCard({ part, wear, onPress }: FittedPart & { onPress(): void }): ReactElement {
  const strings = useStrings();
  const used = strings.garage.wear.usedFor(drivenHours(strings, wear.hoursUsed));
  return (
    <Card onPress={onPress}>
      <NamedWearBar variant="strong" part={part} wear={wear} />
      <Text variant="detail" color="inkSoft" numberOfLines={2}>
        {joinFacts(partBrand(part), used)}
      </Text>
    </Card>
  );
}
