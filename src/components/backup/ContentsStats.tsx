import type { ReactElement } from 'react';
import { useLanguage, useStrings } from '../../contexts/LanguageContext';
import type { LogbookContents } from '../../domain/backup/archive';
import { optionsOf, Row, Stat } from '../ui';

export function ContentsStats({ contents }: { contents: LogbookContents }): ReactElement {
  const language = useLanguage();
  const { backup } = useStrings();
  return (
    <Row wraps>
      {optionsOf(backup.contents).map(({ value: kind, label }) => (
        <Stat
          key={kind}
          size="large"
          value={contents[kind].toLocaleString(language)}
          label={label}
        />
      ))}
    </Row>
  );
}
