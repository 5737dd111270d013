import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../contexts/LanguageContext';
import type { SheetEvent } from '../../domain/setups/sheet';
import { space } from '../../theme';
import { Button, Column, Pair, Row, Text } from '../ui';
import { LapStat } from './LapStat';

interface SheetEventRowProps {
  event: SheetEvent;
  onOpenLaps(): void;
  onEdit(): void;
  onCompare(): void;
}

/** A setup, by the event that it ran at and the laps that it produced. */
export function SheetEventRow({
  event,
  onOpenLaps,
  onEdit,
  onCompare,
}: SheetEventRowProps): ReactElement {
  const { common, setups } = useStrings();
  const action = { variant: 'secondary', size: 'small', style: styles.action } as const;
  return (
    <Column style={styles.row}>
      <Column gap="none">
        <Text variant="strong" numberOfLines={2}>
          {event.place}
        </Text>
        <Text variant="detail" color="inkSoft">
          {common.date(event.date)}
        </Text>
      </Column>
      <Pair>
        <LapStat label={common.bestLap} timeMs={event.bestLapMs} />
        <LapStat label={setups.compare.average} timeMs={event.averageLapMs} isAverage />
      </Pair>
      <Row wraps>
        <Button {...action} label={common.lapCount(event.lapCount)} onPress={onOpenLaps} />
        <Button {...action} label={common.edit} onPress={onEdit} />
        <Button {...action} label={setups.compare.action} onPress={onCompare} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { padding: space.base },
  action: { flexGrow: 1 },
});
