import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../contexts/LanguageContext';
import type { LoggedLap } from '../../domain/analysis/loggedLap';
import { formatLapTime } from '../../domain/laps/lapTime';
import { IconButton, Row, StepButton, Text } from '../ui';

interface LapStepperProps {
  laps: readonly LoggedLap[];
  lap: LoggedLap;
  onChoose(lapId: string): void;
  onCompare(): void;
}

export function LapStepper({ laps, lap, onChoose, onCompare }: LapStepperProps): ReactElement {
  const { common, session } = useStrings();
  const index = laps.indexOf(lap);
  return (
    <Row gap="none">
      <Row accessible role="heading" grows wraps style={styles.title}>
        <Text variant="lead">{common.lapName(lap.number)}</Text>
        <Text variant="figure" color="brandInk">
          {formatLapTime(lap.timeMs)}
        </Text>
      </Row>
      <StepButton
        icon="chevron-back"
        label={session.previousLap}
        to={laps[index - 1]?.id}
        onStep={onChoose}
      />
      <StepButton
        icon="chevron-forward"
        label={session.nextLap}
        to={laps[index + 1]?.id}
        onStep={onChoose}
      />
      <IconButton icon="git-compare-outline" label={session.compareThisLap} onPress={onCompare} />
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { rowGap: 0 },
});
