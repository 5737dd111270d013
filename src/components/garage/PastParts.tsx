import type { ReactElement } from 'react';
import { useStrings } from '../../contexts/LanguageContext';
import type { PastPart } from '../../domain/wear/parts';
import { ListRow, Section, Text } from '../ui';
import { ShortList } from './ShortList';
import { drivenHours, joinFacts, partBrand, partName } from './wearWords';

interface PastPartsProps {
  parts: readonly PastPart[];
  onOpen(partId: string): void;
}

export function PastParts({ parts, onOpen }: PastPartsProps): ReactElement | null {
  const strings = useStrings();
  const { replace } = strings.garage;
  if (parts.length === 0) return null;

  return (
    <Section title={replace.past}>
      <ShortList
        items={parts}
        renderRow={({ part, hoursLasted }) => (
          <ListRow
            key={part.id}
            title={partName(strings, part)}
            detail={joinFacts(partBrand(part), strings.common.date(part.replacedOn))}
            onPress={() => onOpen(part.id)}
          >
            <Text variant="label">{replace.lastedFor(drivenHours(strings, hoursLasted))}</Text>
          </ListRow>
        )}
      />
    </Section>
  );
}
