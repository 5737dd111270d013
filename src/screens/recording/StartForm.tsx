import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, RowGroup, Screen, SwitchRow, Text } from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';
import { useServices } from '../../contexts/ServicesContext';
import type { GeoPoint } from '../../domain/geo';
import { useDestination } from '../../hooks/recording/useDestination';
import { useDrivingOptions } from '../../hooks/recording/useRecording';
import { useStart } from '../../hooks/recording/useStartAndStop';
import type { Paddock } from '../../services/recording/destination';
import { space } from '../../theme';
import { DestinationFields, EventSummary } from './DestinationFields';

interface StartFormProps {
  paddock: Paddock;
  position: GeoPoint | null;
  canStart: boolean;
  /** Warnings, shown above the form. */
  children: ReactNode;
}

export function StartForm({ paddock, position, canStart, children }: StartFormProps): ReactElement {
  const { recording } = useStrings();
  const { device, preferences } = useServices();
  const { speaksLapTimes, hidesTimes } = useDrivingOptions();
  const choice = useDestination(paddock, position);
  const { isStarting, start } = useStart();
  const event = paddock.chosenEvent;

  return (
    <>
      <Screen>
        {children}
        {event ? (
          <EventSummary paddock={paddock} event={event} />
        ) : (
          <DestinationFields paddock={paddock} choice={choice} />
        )}
        <RowGroup>
          <SwitchRow
            icon="volume-high-outline"
            {...recording.speak}
            isOn={speaksLapTimes}
            onChange={(isOn) => preferences.set({ speaksLapTimes: isOn })}
          />
          <SwitchRow
            icon="eye-off-outline"
            {...recording.hide}
            isOn={hidesTimes}
            onChange={(isOn) => preferences.set({ hidesTimes: isOn })}
          />
        </RowGroup>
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
