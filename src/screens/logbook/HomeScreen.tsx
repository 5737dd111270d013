import { useRouter } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActionTile } from '../../components/logbook/ActionTile';
import { EventCard } from '../../components/logbook/EventCard';
import {
  Button,
  CardList,
  Column,
  EmptyState,
  Loaded,
  Logo,
  Row,
  Section,
  Text,
} from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';
import { seasonOf } from '../../domain/progress/progress';
import { useEventList } from '../../hooks/logbook/useEventList';
import { space } from '../../theme';
import { WearWarnings } from '../garage/WearWarnings';
import { RecordButton } from '../recording/RecordButton';
import { SyncBadge } from '../sync/SyncBadge';

function Brand(): ReactElement {
  return (
    <Row>
      <Logo size={30} />
      <Text role="heading" variant="heading">
        {useStrings().common.appName}
      </Text>
    </Row>
  );
}

function Actions(): ReactElement {
  const router = useRouter();
  const { home } = useStrings().logbook;
  return (
    <Column style={styles.actions}>
      <Row align="stretch">
        <ActionTile
          icon="add-circle"
          label={home.newEvent}
          onPress={() => router.push('/edit/event')}
        />
        <ActionTile icon="download" label={home.import} onPress={() => router.push('/import')} />
      </Row>
      <WearWarnings onOpen={(partId) => router.push(`/consumable/${partId}`)} />
    </Column>
  );
}

function FirstTrackDay(): ReactElement {
  const router = useRouter();
  const { home } = useStrings().logbook;
  return (
    <EmptyState icon="flag-outline" title={home.emptyTitle} message={home.emptyMessage}>
      <Button icon="add" label={home.emptyAction} onPress={() => router.push('/edit/event')} />
    </EmptyState>
  );
}

export function HomeScreen(): ReactElement {
  const router = useRouter();
  const { query, loadMore } = useEventList();

  return (
    <Column grows>
      <Tabs.Screen options={{ headerTitle: () => <Brand />, headerRight: () => <SyncBadge /> }} />
      <Loaded query={query}>
        {(newestFirst) => (
          <CardList
            data={newestFirst}
            ListHeaderComponent={Actions}
            ListEmptyComponent={FirstTrackDay}
            onEndReached={loadMore}
            renderItem={({ item: event, index }) => {
              const newer = newestFirst[index - 1];
              const opensSeason = !newer || seasonOf(newer.date) !== seasonOf(event.date);
              return (
                <Column>
                  {opensSeason && <Section title={String(seasonOf(event.date))} />}
                  <EventCard event={event} onPress={() => router.push(`/event/${event.id}`)} />
                </Column>
              );
            }}
          />
        )}
      </Loaded>
      <RecordButton />
    </Column>
  );
}

const styles = StyleSheet.create({
  actions: { marginBottom: space.tight },
});
