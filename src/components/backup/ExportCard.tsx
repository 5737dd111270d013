import type { ReactElement } from 'react';
import { useStrings } from '../../contexts/LanguageContext';
import type { ExportContents } from '../../domain/backup/archive';
import { Button, Card, Column, Remark, Text } from '../ui';
import { ContentsStats } from './ContentsStats';

interface ExportCardProps {
  contents: ExportContents;
  onExport(): void;
}

export function ExportCard({ contents, onExport }: ExportCardProps): ReactElement {
  const strings = useStrings().backup.export;
  return (
    <Card>
      <Text role="heading" variant="lead">
        {strings.title}
      </Text>
      <Column gap="base">
        <Text color="inkSoft">{strings.message}</Text>
        <ContentsStats contents={contents} />
        <Button icon="share-outline" label={strings.action} onPress={onExport} />
        <Column>
          <Remark icon="videocam-off-outline" text={strings.noVideo} />
          <Remark icon="lock-closed-outline" text={strings.isPrivate} />
          {contents.isRecording && (
            <Remark icon="radio-button-on" text={strings.withoutRecording} />
          )}
        </Column>
      </Column>
    </Card>
  );
}
