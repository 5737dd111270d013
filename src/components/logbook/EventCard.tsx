import type { ReactElement } from 'react';
import { useStrings } from '../../contexts/LanguageContext';
import { formatLapTime } from '../../domain/laps/lapTime';
import { joinFacts, placeName } from '../../domain/names';
import type { EventSummary } from '../../domain/summaries';
import { Card, Chip, Column, Icon, Row, Stat, Text } from '../ui';

function PersonalBestChip(): ReactElement {
  return <Chip icon="trophy" color="brandInk" label={useStrings().common.personalBest} />;
}

export function EventCard({
  event,
  onPress,
}: {
  event: EventSummary;
  onPress(): void;
}): ReactElement {
  const { common, logbook } = useStrings();
  const facts = joinFacts(
    common.date(event.date),
    event.carName,
    event.lapCount > 0 ? common.lapCount(event.lapCount) : logbook.event.noLaps,
  );

  return (
    <Card onPress={onPress}>
      <Row>
        <Column gap="none" grows>
          <Text variant="strong" numberOfLines={2}>
            {placeName(event.trackName, event.layoutName)}
          </Text>
          <Text variant="detail" color="inkSoft" numberOfLines={2}>
            {facts}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} />
      </Row>
      {event.bestLapMs !== null && (
        <Row gap="base" wraps>
          <Text variant="figureLarge" color={event.isPersonalBest ? 'brandInk' : 'ink'}>
            {formatLapTime(event.bestLapMs)}
          </Text>
          {event.isPersonalBest && <PersonalBestChip />}
        </Row>
      )}
    </Card>
  );
}

/** The head of an event's own page. */
export function EventHeadline({ event }: { event: EventSummary }): ReactElement {
  const { common, logbook } = useStrings();
  const facts = joinFacts(event.layoutName, event.carName, event.organiser);

  return (
    <>
      <Column gap="hair">
        <Text role="heading" variant="title" numberOfLines={3}>
          {event.trackName}
        </Text>
        {facts ? (
          <Text color="inkSoft" numberOfLines={3}>
            {facts}
          </Text>
        ) : null}
      </Column>
      {event.bestLapMs !== null && (
        <Card>
          <Row wraps>
            <Stat
              size="hero"
              color="brandInk"
              value={formatLapTime(event.bestLapMs)}
              label={common.bestLap}
            />
            {event.isPersonalBest && <PersonalBestChip />}
          </Row>
          <Row wraps>
            <Stat value={String(event.lapCount)} label={logbook.event.validLaps} />
            <Stat
              value={logbook.event.minutes(Math.round(event.drivenMs / 60_000))}
              label={logbook.event.onTrack}
            />
          </Row>
        </Card>
      )}
    </>
  );
}
