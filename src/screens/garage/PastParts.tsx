import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { drivenHours, partBrand, partName } from '../../components/garage/wearWords';
import { ListRow, PagedRows, Section, Text } from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';
import { joinFacts } from '../../domain/names';
import { useLogbookQuery } from '../../hooks/useLogbookQuery';
import { listPastParts, type PastPartsFilter } from '../../services/garage/parts';

const PAGE_LENGTH = 8;

export function PastParts(filter: PastPartsFilter): ReactElement | null {
  const strings = useStrings();
  const router = useRouter();
  const [count, setCount] = useState(PAGE_LENGTH);
  const page = useLogbookQuery(['pastParts', filter, count], (reader) =>
    listPastParts(reader, filter, count),
  ).data;
  if (!page?.parts.length) return null;
  const { replace } = strings.garage;

  return (
    <Section title={replace.past}>
      <PagedRows hasMore={page.hasMore} onShowMore={() => setCount(count + PAGE_LENGTH)}>
        {page.parts.map(({ part, hoursLasted }) => (
          <ListRow
            key={part.id}
            title={partName(strings, part)}
            detail={joinFacts(partBrand(part), strings.common.date(part.replacedOn))}
            onPress={() => router.push(`/consumable/${part.id}`)}
          >
            <Text variant="label">{replace.lastedFor(drivenHours(strings, hoursLasted))}</Text>
          </ListRow>
        ))}
      </PagedRows>
    </Section>
  );
}
