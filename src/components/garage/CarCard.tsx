import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../contexts/LanguageContext';
import { carName, joinFacts } from '../../domain/names';
import type { CarSummary } from '../../domain/wear/parts';
import { isDue } from '../../domain/wear/wear';
import { space, TOUCH_TARGET } from '../../theme';
import { Card, Column, Divider, Icon, Pair, Stat, Tappable, Text } from '../ui';
import { NamedWearBar } from './WearBar';
import { drivenHours } from './wearWords';

const PARTS_SHOWN = 3;

interface CarCardProps {
  car: CarSummary;
  onMakeDefault(): void;
  /** Makes the card a button, which also shows the car's most urgent parts. */
  onOpen?(): void;
}

export function CarCard({ car, onMakeDefault, onOpen }: CarCardProps): ReactElement {
  const strings = useStrings();
  const { garage } = strings;
  const model = [car.year, car.nickname && `${car.make} ${car.model}`].filter(Boolean).join(' ');
  const facts = joinFacts(model, car.isDefault ? garage.defaultCar : null);
  const urgent = onOpen
    ? car.parts.filter(({ wear }, rank) => rank < PARTS_SHOWN || isDue(wear))
    : [];

  return (
    <View>
      <Card onPress={onOpen} style={styles.card}>
        <Column gap="none" style={styles.heading}>
          <Text variant="heading" numberOfLines={2}>
            {carName(car)}
          </Text>
          {facts ? (
            <Text variant="detail" color="inkSoft" numberOfLines={2}>
              {facts}
            </Text>
          ) : null}
        </Column>
        <Pair>
          <Stat
            size="large"
            value={drivenHours(strings, car.hoursOnTrack)}
            label={garage.hoursOnTrack}
          />
          <Stat size="large" value={String(car.eventCount)} label={garage.events} />
        </Pair>
        {urgent.length > 0 && <Divider />}
        {urgent.map((fitted) => (
          <NamedWearBar key={fitted.part.id} variant="detail" {...fitted} />
        ))}
      </Card>
      <Tappable
        role="radio"
        aria-checked={car.isDefault}
        aria-label={garage.defaultStar(carName(car))}
        onPress={() => onMakeDefault()}
        style={styles.star}
      >
        <Icon
          name={car.isDefault ? 'star' : 'star-outline'}
          size={24}
          color={car.isDefault ? 'brandInk' : 'inkSoft'}
        />
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.base },
  heading: { paddingRight: TOUCH_TARGET - space.tight },
  star: { position: 'absolute', top: space.hair, right: space.hair, alignItems: 'center' },
});
