import { Stack, useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { ActionTile } from '../../components/logbook/ActionTile';
import { EventHeadline } from '../../components/logbook/EventCard';
import { SessionRow } from '../../components/logbook/SessionRow';
import {
  Card,
  IconButton,
  ListRow,
  Loaded,
  Row,
  RowGroup,
  Screen,
  Section,
  Text,
} from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';
import type { EventDetail } from '../../domain/summaries';
import { useEventDetail } from '../../hooks/logbook/useEventDetail';
import { EventSetup } from '../setups/EventSetup';

function Sessions({ event }: { event: EventDetail }): ReactElement {
  const router = useRouter();
  const words = useStrings().logbook.event;
  return (
    <Section title={words.sessions}>
      <Row align="stretch">
        <ActionTile
          icon="stopwatch"
          label={words.record}
          onPress={() => router.push(`/record?eventId=${event.id}`)}
        />
        <ActionTile
          icon="download"
          label={words.import}
          onPress={() => router.push(`/import?eventId=${event.id}`)}
        />
        <ActionTile
          icon="keypad"
          label={words.addSession}
          onPress={() => router.push(`/edit/laps?eventId=${event.id}`)}
        />
      </Row>
      {event.sessions.length === 0 ? (
        <Text color="inkSoft">{words.noSessions}</Text>
      ) : (
        <RowGroup>
          {event.sessions.map((session, index) => (
            <SessionRow
              key={session.id}
              session={session}
              number={index + 1}
              eventBestMs={event.bestLapMs}
              onPress={() =>
                router.push(session.state === 'recording' ? '/record' : `/session/${session.id}`)
              }
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}

export function EventScreen(): ReactElement {
  const router = useRouter();
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const { common, logbook } = useStrings();
  const { detail, openNextDay } = useEventDetail(eventId);
  const headerRight = (): ReactElement => (
    <IconButton
      icon="create-outline"
      label={logbook.event.editTitle}
      onPress={() => router.push(`/edit/event?eventId=${eventId}`)}
    />
  );

  return (
    <Loaded query={detail}>
      {(event) => (
        <Screen>
          <Stack.Screen options={{ title: common.date(event.date), headerRight }} />
          <EventHeadline event={event} />
          <Sessions event={event} />
          <EventSetup eventId={event.id} />
          {event.notes ? (
            <Section title={common.notes}>
              <Card>
                <Text selectable>{event.notes}</Text>
              </Card>
            </Section>
          ) : null}
          <RowGroup>
            <ListRow
              icon="trending-up"
              title={logbook.event.progress}
              onPress={() => router.push(`/track/${event.trackId}?layoutId=${event.layoutId}`)}
            />
            <ListRow
              icon="calendar-outline"
              title={logbook.event.addNextDay}
              detail={logbook.event.addNextDayDetail}
              onPress={openNextDay}
            />
          </RowGroup>
        </Screen>
      )}
    </Loaded>
  );
}
