import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Screen, Text } from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';
import { useServices } from '../../contexts/ServicesContext';
import type { GeoPoint } from '../../domain/geo';
import { useDestination } from '../../hooks/recording/useDestination';
import { useStart } from '../../hooks/recording/useStartAndStop';
import type { Paddock } from '../../services/recording/destination';
import { space } from '../../theme';
import { DrivingOptions } from '../settings/DrivingOptions';
import { ChosenEvent } from './ChosenEvent';
import { DestinationFields } from './DestinationFields';

interface StartFormProps {
  paddock: Paddock;
  position: GeoPoint | null;
  canStart: boolean;
  /** Warnings, shown above the form. */
  children: ReactNode;
}

export function StartForm({ paddock, position, canStart, children }: StartFormProps): ReactElement {
  const { recording } = useStrings();
  const { device } = useServices();
  const choice = useDestination(paddock, position);
  const { isStarting, start } = useStart();
  const event = paddock.chosenEvent;

  return (
    <>
      <Screen>
        {children}
        {event ? (
          <ChosenEvent paddock={paddock} event={event} />
        ) : (
          <DestinationFields paddock={paddock} choice={choice} />
        )}
        <DrivingOptions />
        {device.system.forceQuitStopsGps && (
          <Text variant="detail" color="inkSoft">
            {recording.forceQuitReminder}
          </Text>
        )}
      </Screen>
      <Button
        size="large"
        icon="radio-button-on"
        label={recording.start}
        isBusy={isStarting}
        isDisabled={!canStart}
        onPress={() => start(event ? { kind: 'event', eventId: event.id } : choice.destination)}
        style={styles.start}
      />
    </>
  );
}

const styles = StyleSheet.create({
  start: { margin: space.base, marginTop: space.tight },
});
