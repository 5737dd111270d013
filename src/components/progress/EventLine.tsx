import type { ReactElement } from 'react';
import { useStrings } from '../../contexts/LanguageContext';
import { formatLapTime } from '../../domain/laps/lapTime';
import { joinFacts } from '../../domain/names';
import type { EventProgress } from '../../domain/progress/progress';
import type { ShownEvent } from '../../domain/progress/progressFilters';
import { CONDITIONS } from '../../domain/rows';
import { Column, ListRow, Text } from '../ui';
import { BestMark } from './BestMark';

export interface EventLinks {
  /** What to call an event that was faster than all those shown before it. */
  bestLabel: string;
  onOpenEvent(eventId: string): void;
}

export function EventLine({
  event,
  bestLabel,
  onOpenEvent,
}: EventLinks & { event: EventProgress<ShownEvent> }): ReactElement {
  const { common } = useStrings();
  const conditions = CONDITIONS.filter((each) =>
    event.sessions.some((session) => session.conditions === each),
  ).map((each) => common.conditions[each]);

  return (
    <ListRow
      title={common.date(event.date)}
      detail={joinFacts(event.car?.name, ...conditions)}
      onPress={() => onOpenEvent(event.id)}
    >
      <Column gap="none" align="flex-end">
        <Text variant="figureSmall">{formatLapTime(event.bestLapMs)}</Text>
        {event.isPersonalBest && <BestMark label={bestLabel} />}
      </Column>
    </ListRow>
  );
}
