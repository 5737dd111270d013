import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { PartCard } from '../../components/garage/PartCard';
import { SheetEventRow } from '../../components/setups/SheetEventRow';
import { Button, Card, Column, EmptyState, PagedRows, Text } from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';
import type { CarPage } from '../../services/garage/cars';
import { PastParts } from './PastParts';

const SETUPS_PER_PAGE = 10;

function ConsumablesTab({ car }: CarPage): ReactElement {
  const words = useStrings().garage.part;
  const router = useRouter();
  const open = (partId: string): void => router.push(`/consumable/${partId}`);
  const add = (): void => router.push({ pathname: '/edit/consumable', params: { carId: car.id } });
  const isEmpty = car.parts.length === 0;

  return (
    <>
      {isEmpty ? (
        <EmptyState icon="disc-outline" title={words.emptyTitle} message={words.emptyMessage} />
      ) : (
        <Column>
          {car.parts.map((fitted) => (
            <PartCard key={fitted.part.id} {...fitted} onPress={() => open(fitted.part.id)} />
          ))}
        </Column>
      )}
      <Button
        variant={isEmpty ? 'primary' : 'secondary'}
        icon="add"
        label={words.add}
        onPress={add}
      />
      <PastParts carId={car.id} />
    </>
  );
}

function SetupsTab({ sheetEvents }: CarPage): ReactElement {
  const { setups } = useStrings();
  const router = useRouter();
  const [count, setCount] = useState(SETUPS_PER_PAGE);
  if (sheetEvents.length === 0) {
    return (
      <EmptyState
        icon="construct-outline"
        title={setups.emptyTitle}
        message={setups.emptyMessage}
      />
    );
  }
  return (
    <PagedRows
      hasMore={sheetEvents.length > count}
      onShowMore={() => setCount(count + SETUPS_PER_PAGE)}
    >
      {sheetEvents.slice(0, count).map((event) => (
        <SheetEventRow
          key={event.eventId}
          event={event}
          onOpenLaps={() => router.push(`/event/${event.eventId}`)}
          onEdit={() => router.push(`/edit/setup?eventId=${event.eventId}`)}
          onCompare={() => router.push(`/compare-setups?eventId=${event.eventId}`)}
        />
      ))}
    </PagedRows>
  );
}

function ModsTab({ car, mods }: CarPage): ReactElement {
  const { common, garage } = useStrings();
  const router = useRouter();
  const edit = (modId?: string): void =>
    router.push({ pathname: '/edit/mod', params: { carId: car.id, modId } });
  const isEmpty = mods.length === 0;

  return (
    <>
      {isEmpty ? (
        <EmptyState
          icon="build-outline"
          title={garage.mod.emptyTitle}
          message={garage.mod.emptyMessage}
        />
      ) : (
        <Column>
          {mods.map((mod) => (
            <Card key={mod.id} onPress={() => edit(mod.id)}>
              <Column gap="none">
                <Text variant="strong">{mod.name}</Text>
                <Text variant="detail" color="inkSoft">
                  {common.date(mod.installedOn)}
                </Text>
              </Column>
              {mod.notes ? (
                <Text variant="detail" numberOfLines={3}>
                  {mod.notes}
                </Text>
              ) : null}
            </Card>
          ))}
        </Column>
      )}
      <Button
        variant={isEmpty ? 'primary' : 'secondary'}
        icon="add"
        label={garage.mod.add}
        onPress={edit}
      />
    </>
  );
}

export const CAR_TABS = { consumables: ConsumablesTab, setups: SetupsTab, mods: ModsTab };
