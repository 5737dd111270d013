import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { GpsChip } from '../../components/recording/GpsChip';
import { HoldToStop } from '../../components/recording/HoldToStop';
import { LapCountDial, LapDials } from '../../components/recording/LapDials';
import { Column, IconButton, Row, Text } from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';
import type { LiveRecording } from '../../domain/liveRecording';
import { joinFacts } from '../../domain/names';
import { useGpsSignal } from '../../hooks/recording/useGps';
import { usePhoneSettings } from '../../hooks/settings/useSettings';
import { useUnits } from '../../hooks/useUnits';
import { space } from '../../theme';
import { InCarBanner } from './InCarBanner';
import { LapClock } from './LapClock';

interface InCarProps {
  live: LiveRecording;
  isStopping: boolean;
  onStop(): void;
}

export function InCar({ live, isStopping, onStop }: InCarProps): ReactElement {
  const { common, recording } = useStrings();
  const router = useRouter();
  const { units } = useUnits();
  const { hidesTimes } = usePhoneSettings();
  const signal = useGpsSignal(live.gps);
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const stopButton = <HoldToStop isBusy={isStopping} onStop={onStop} />;
  const place =
    live.lineStatus === 'known' ? live.placeName : recording.lineStatus[live.lineStatus];

  return (
    <Column grows style={styles.display}>
      <Row>
        <IconButton icon="chevron-down" color="ink" label={recording.leave} onPress={router.back} />
        <Column gap="none" grows>
          <Text role="heading" variant="title" numberOfLines={1} adjustsFontSizeToFit>
            {live.lapNumber === 0 ? recording.outLap : common.lapName(live.lapNumber)}
          </Text>
          <Text variant="caption" color="inkSoft" numberOfLines={1}>
            {joinFacts(recording.lapsTimed(live.lastLap?.number ?? 0), place)}
          </Text>
        </Column>
        <GpsChip signal={signal} units={units} />
        {isLandscape && stopButton}
      </Row>
      <InCarBanner live={live} signal={signal} />
      {hidesTimes ? (
        <LapCountDial lapNumber={live.lapNumber} />
      ) : (
        <LapDials
          live={signal.quality === 'lost' ? { ...live, deltaMs: null } : live}
          clock={<LapClock startSteadyMs={live.lapStartSteadyMs} />}
          isLandscape={isLandscape}
        />
      )}
      {!isLandscape && stopButton}
    </Column>
  );
}

const styles = StyleSheet.create({
  display: { padding: space.tight },
});
