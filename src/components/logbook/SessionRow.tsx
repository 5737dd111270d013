import type { ReactElement } from 'react';
import { useStrings } from '../../contexts/LanguageContext';
import { hasClock } from '../../domain/importing/madeUpStart';
import { formatLapTime } from '../../domain/laps/lapTime';
import { joinFacts } from '../../domain/names';
import type { SessionSummary } from '../../domain/summaries';
import { Chip, ListRow, Text } from '../ui';

interface SessionRowProps {
  session: SessionSummary;
  number: number;
  eventBestMs: number | null;
  onPress(): void;
}

function Outcome({
  session,
  eventBestMs,
}: Pick<SessionRowProps, 'session' | 'eventBestMs'>): ReactElement {
  const { common, logbook } = useStrings();
  if (session.state === 'recording')
    return <Chip icon="radio-button-on" color="slower" label={logbook.event.recording} />;
  if (session.supersededBy) return <Chip label={logbook.event.notCounted} />;
  if (session.bestLapMs === null) return <Text color="inkSoft">{common.none}</Text>;
  return (
    <Text variant="figure" color={session.bestLapMs === eventBestMs ? 'brandInk' : 'ink'}>
      {formatLapTime(session.bestLapMs)}
    </Text>
  );
}

export function SessionRow({
  session,
  number,
  eventBestMs,
  onPress,
}: SessionRowProps): ReactElement {
  const { common, logbook } = useStrings();
  const facts = joinFacts(
    hasClock(session) && common.time(session.startedAt),
    session.state === 'finalised' && common.lapCount(session.lapCount),
    session.conditions && common.conditions[session.conditions],
  );
  const timedWith = common.timedWith(common.sources[session.source], session.rateHz);

  return (
    <ListRow
      title={logbook.event.sessionName(number)}
      detail={`${facts}\n${timedWith}`}
      onPress={onPress}
    >
      <Outcome session={session} eventBestMs={eventBestMs} />
    </ListRow>
  );
}
