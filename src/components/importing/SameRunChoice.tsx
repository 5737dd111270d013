import type { ReactElement } from 'react';
import { useStrings } from '../../contexts/LanguageContext';
import { hasClock } from '../../domain/importing/madeUpStart';
import type { Counted } from '../../domain/importing/sameRun';
import { formatLapTime } from '../../domain/laps/lapTime';
import { joinFacts } from '../../domain/names';
import type { SessionSummary } from '../../domain/summaries';
import { Banner, Choices, Column, Divider, optionsOf, Row, Text } from '../ui';

function Rival({ session }: { session: SessionSummary }): ReactElement {
  const { common, logbook } = useStrings();
  const { source, rateHz, startedAt, state, lapCount, bestLapMs } = session;
  const laps = state === 'recording' ? logbook.event.recording : common.lapCount(lapCount);
  return (
    <Row accessible>
      <Column gap="none" grows>
        <Text variant="label">{common.timedWith(common.sources[source], rateHz)}</Text>
        <Text variant="detail" color="inkSoft">
          {joinFacts(common.date(startedAt), hasClock(session) && common.time(startedAt), laps)}
        </Text>
      </Column>
      <Text variant="figure">{bestLapMs === null ? common.none : formatLapTime(bestLapMs)}</Text>
    </Row>
  );
}

interface SameRunChoiceProps {
  /** The sessions that seem to hold the file's run. */
  rivals: readonly SessionSummary[];
  counted: Counted | null;
  onChange(counted: Counted): void;
}

export function SameRunChoice({ rivals, counted, onChange }: SameRunChoiceProps): ReactElement {
  const words = useStrings().importing.sameRun;
  return (
    <Banner tone="caution" title={words.title}>
      {rivals.map((session) => (
        <Rival key={session.id} session={session} />
      ))}
      <Divider />
      <Text variant="label">{words.question}</Text>
      <Choices
        label={words.question}
        options={optionsOf(words.answers)}
        value={counted}
        onChange={onChange}
      />
      {counted && (
        <Text variant="detail" color="inkSoft">
          {words.effects[counted]}
        </Text>
      )}
    </Banner>
  );
}
