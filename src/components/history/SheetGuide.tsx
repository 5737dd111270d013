import type { ReactElement } from 'react';
import { useStrings } from '../../contexts/LanguageContext';
import { Button, Column, Remark, Text } from '../ui';
import { SheetExample } from './SheetExample';

export function SheetGuide({ onChoose }: { onChoose(): void }): ReactElement {
  const { history } = useStrings();
  return (
    <Column gap="wide">
      <Column>
        <Text role="heading" variant="heading">
          {history.headline}
        </Text>
        <Text color="inkSoft">{history.intro}</Text>
      </Column>
      <SheetExample />
      <Column>
        <Remark icon="add-circle-outline" text={history.optionalColumns} />
        <Remark icon="eye-outline" text={history.previewFirst} />
        <Remark icon="document-outline" text={history.limit} />
      </Column>
      <Button size="large" icon="folder-open-outline" label={history.choose} onPress={onChoose} />
    </Column>
  );
}
