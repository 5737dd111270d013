import { Stack } from 'expo-router';
import { useState, type ReactElement } from 'react';
import licences from '../../../assets/licences.json';
import { CardList, ListRow, RowGroup, Sheet, Text } from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';

const ROWS = licences.map((licence, index) => ({ ...licence, id: String(index) }));

export function LicencesScreen(): ReactElement {
  const { legal } = useStrings();
  const [opened, setOpened] = useState<(typeof ROWS)[number] | null>(null);

  return (
    <>
      <Stack.Screen options={{ title: legal.licences }} />
      <CardList
        data={ROWS}
        renderItem={({ item: licence }) => (
          <RowGroup>
            <ListRow
              title={licence.packages[0]!}
              detail={
                licence.packages.length > 1 ? legal.andOthers(licence.packages.length - 1) : ''
              }
              onPress={() => setOpened(licence)}
            />
          </RowGroup>
        )}
      />
      {opened && (
        <Sheet title={opened.packages[0]!} onClose={() => setOpened(null)}>
          {/* An iPhone draws each Text as one picture, and leaves a very tall one blank. */}
          {opened.text.split(/\n\s*\n/).map((paragraph, index) => (
            <Text key={index} variant="detail" color="inkSoft" selectable>
              {paragraph.replace(/\s+/g, ' ').trim()}
            </Text>
          ))}
          <Text variant="caption">{opened.packages.join(', ')}</Text>
        </Sheet>
      )}
    </>
  );
}
