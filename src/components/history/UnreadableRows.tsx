import type { ReactElement } from 'react';
import { useStrings } from '../../contexts/LanguageContext';
import type { UnreadableRow } from '../../domain/history/sheet';
import { ListRow, Section, Text } from '../ui';
import { FoldedRows } from './FoldedRows';

const LONGEST_QUOTE = 80;

function shortened(text: string): string {
  return text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text;
}

export function UnreadableRows({ rows }: { rows: UnreadableRow[] }): ReactElement | null {
  const { history } = useStrings();
  if (rows.length === 0) return null;
  return (
    <Section title={history.unreadable(rows.length)}>
      <Text variant="detail" color="inkSoft">
        {history.unreadableHint}
      </Text>
      <FoldedRows items={rows}>
        {({ line, reason, text }) => (
          <ListRow
            key={line}
            icon="warning-outline"
            color="caution"
            title={history.line(line, history.reasons[reason])}
            detail={shortened(text)}
          />
        )}
      </FoldedRows>
    </Section>
  );
}
