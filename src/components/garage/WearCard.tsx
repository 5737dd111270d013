import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../contexts/LanguageContext';
import type { FittedPart } from '../../domain/wear/parts';
import { roundLeft, roundRate } from '../../domain/wear/rounding';
import { measurementOf } from '../../domain/wear/partTimes';
import { isMeasured } from '../../domain/wear/wear';
import { space } from '../../theme';
import { Banner, Card, Column, Divider, Row, Stat, Text } from '../ui';
import { WearBar } from './WearBar';
import { drivenHours, WEAR_COLORS } from './wearWords';

export function WearBanner({ part, wear }: FittedPart): ReactElement | null {
  const words = useStrings().garage.wear;
  if (wear.status === 'low')
    return <Banner tone="caution" title={words.low} message={words.checkFirst} />;
  if (wear.status !== 'replaceNow') return null;

  function reason(): string {
    if (!isMeasured(part)) return words.lifeIsOver;
    return part.currentValue <= part.minValue ? words.atMinimum : words.probablyAtMinimum;
  }
  return <Banner tone="error" title={words.replaceNow} message={reason()} />;
}

function HoursLeft({ part, wear }: FittedPart): ReactElement {
  const { hours, wear: words } = useStrings().garage;
  if (wear.hoursLeft !== null) {
    const value = hours(roundLeft(wear.hoursLeft));
    return (
      <Stat size="hero" value={value} label={words.remaining} color={WEAR_COLORS[wear.status]} />
    );
  }
  const showsNoWear =
    isMeasured(part) && measurementOf(part) && part.currentValue >= part.startValue;
  return (
    <Column gap="hair">
      <Text variant="heading">{words.notEnoughData}</Text>
      <Text variant="detail" color="inkSoft">
        {showsNoWear ? words.needsWear : words.needsMeasurement}
      </Text>
    </Column>
  );
}

export function WearCard({ part, wear }: FittedPart): ReactElement {
  const strings = useStrings();
  const { hours, wear: words } = strings.garage;
  const amount = (value: number): string => words.amount(value, part.unit);

  return (
    <Card style={styles.card}>
      <HoursLeft part={part} wear={wear} />
      <Column gap="hair">
        <WearBar part={part} wear={wear} />
        <Text variant="caption" color="inkSoft">
          {isMeasured(part)
            ? words.startAndMinimum(amount(part.startValue), amount(part.minValue))
            : words.lifeOf(hours(part.serviceLifeHours ?? 0))}
        </Text>
      </Column>
      <Divider />
      <Row gap="base" align="flex-start" wraps>
        {wear.ratePerHour !== null && (
          <Stat value={words.perHour(amount(roundRate(wear.ratePerHour)))} label={words.rate} />
        )}
        {wear.eventsLeft !== null && (
          <Stat value={String(roundLeft(wear.eventsLeft))} label={words.eventsLeft} />
        )}
        <Stat value={drivenHours(strings, wear.hoursUsed)} label={words.used} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.base },
});
