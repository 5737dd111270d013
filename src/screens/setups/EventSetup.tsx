import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { SheetSummary } from '../../components/setups/SheetSummary';
import { Button, ListRow, Pair, RowGroup, Section } from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';
import { useLogbookQuery } from '../../hooks/useLogbookQuery';
import { useUnits } from '../../hooks/useUnits';
import { findUndeleted } from '../../services/database/rows';

/** The section of Event detail that holds the day's setup sheet. */
export function EventSetup({ eventId }: { eventId: string }): ReactElement | null {
  const { setups } = useStrings();
  const router = useRouter();
  const { pressureUnit } = useUnits();
  const sheet = useLogbookQuery(['sheet', eventId], (reader) =>
    findUndeleted(reader, 'setups', eventId),
  ).data;
  if (sheet === undefined) return null;

  const edit = (): void => router.push({ pathname: '/edit/setup', params: { eventId } });
  const compare = (): void => router.push({ pathname: '/compare-setups', params: { eventId } });

  if (sheet === null) {
    return (
      <Section title={setups.title}>
        <RowGroup>
          <ListRow
            icon="construct-outline"
            title={setups.add}
            detail={setups.addDetail}
            onPress={edit}
          />
        </RowGroup>
      </Section>
    );
  }
  return (
    <Section title={setups.title}>
      <SheetSummary sheet={sheet} pressureUnit={pressureUnit} />
      <Pair>
        <Button variant="secondary" size="small" label={setups.edit} onPress={edit} />
        <Button variant="secondary" size="small" label={setups.compare.action} onPress={compare} />
      </Pair>
    </Section>
  );
}
