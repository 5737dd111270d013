import type { ReactElement } from 'react';
import { useStrings } from '../../contexts/LanguageContext';
import { Button, Card, Column, Text } from '../ui';

export function RestoreCard({ onChoose }: { onChoose(): void }): ReactElement {
  const { restore } = useStrings().backup;
  return (
    <Card>
      <Text role="heading" variant="lead">
        {restore.title}
      </Text>
      <Column gap="base">
        <Text color="inkSoft">{restore.message}</Text>
        <Button
          variant="secondary"
          icon="folder-open-outline"
          label={restore.action}
          onPress={onChoose}
        />
      </Column>
    </Card>
  );
}
