import { Stack, useLocalSearchParams, useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PartHistory } from '../../components/garage/PartHistory';
import { WearBanner, WearCard } from '../../components/garage/WearCard';
import { drivenHours, partBrand, partName } from '../../components/garage/wearWords';
import { Button, Card, IconButton, Loaded, Row, Screen, Stat, Text } from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';
import { carName, joinFacts } from '../../domain/names';
import type { FittedPart, PastPart } from '../../domain/wear/parts';
import { isMeasured } from '../../domain/wear/wear';
import { useLogbookQuery } from '../../hooks/useLogbookQuery';
import { loadPartPage } from '../../services/garage/parts';
import { MeasureSheet } from './MeasureSheet';
import { PastParts } from './PastParts';

function OnTheCar({ part, wear }: FittedPart): ReactElement {
  const { garage } = useStrings();
  const router = useRouter();
  const [isMeasuring, setIsMeasuring] = useState(false);
  const isReplacingNext = wear.status === 'replaceNow' || !isMeasured(part);

  return (
    <>
      <WearBanner part={part} wear={wear} />
      <WearCard part={part} wear={wear} />
      <Row>
        {isMeasured(part) && (
          <Button
            variant={isReplacingNext ? 'secondary' : 'primary'}
            icon="resize-outline"
            label={garage.measure.action}
            onPress={() => setIsMeasuring(true)}
            style={styles.action}
          />
        )}
        <Button
          variant={isReplacingNext ? 'primary' : 'secondary'}
          icon="swap-horizontal"
          label={garage.replace.action}
          onPress={() => router.push(`/edit/consumable?replaces=${part.id}`)}
          style={styles.action}
        />
      </Row>
      <PartHistory part={part} wear={wear} />
      {isMeasuring && isMeasured(part) && (
        <MeasureSheet part={part} onClose={() => setIsMeasuring(false)} />
      )}
    </>
  );
}

function Replaced({ part, hoursLasted }: PastPart): ReactElement {
  const strings = useStrings();
  return (
    <>
      <Card>
        <Stat
          size="hero"
          value={drivenHours(strings, hoursLasted)}
          label={strings.garage.replace.lasted}
        />
      </Card>
      <PartHistory part={part} wear={null} />
    </>
  );
}

export function ConsumableScreen(): ReactElement {
  const { consumableId } = useLocalSearchParams<{ consumableId: string }>();
  const strings = useStrings();
  const router = useRouter();
  const query = useLogbookQuery(['partPage', consumableId], (reader) =>
    loadPartPage(reader, consumableId),
  );
  const headerRight = (): ReactElement => (
    <IconButton
      icon="create-outline"
      label={strings.garage.part.edit}
      onPress={() => router.push(`/edit/consumable?consumableId=${consumableId}`)}
    />
  );

  return (
    <Loaded query={query}>
      {({ car, shown }) => (
        <Screen>
          <Stack.Screen options={{ title: partName(strings, shown.part), headerRight }} />
          <Text color="inkSoft" numberOfLines={2}>
            {joinFacts(partBrand(shown.part), carName(car))}
          </Text>
          {'wear' in shown ? <OnTheCar {...shown} /> : <Replaced {...shown} />}
          <PastParts carId={car.id} sameJobAs={shown.part} />
        </Screen>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1 },
});
