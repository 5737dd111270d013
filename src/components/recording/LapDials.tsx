import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../contexts/LanguageContext';
import type { CutLap } from '../../domain/laps/lap';
import { formatLapTime } from '../../domain/laps/lapTime';
import type { LiveRecording } from '../../domain/liveRecording';
import { joinFacts } from '../../domain/names';
import type { ColorName } from '../../theme';
import { Column, Row } from '../ui';
import { BigFigure } from './BigFigure';
import { DeltaDial } from './DeltaDial';
import { Dial } from './Dial';

interface LapDialProps {
  label: string;
  lap: CutLap | null;
  color: ColorName;
}

function LapDial({ label, lap, color }: LapDialProps): ReactElement {
  const { common } = useStrings();
  const reason = lap?.invalidReason && common.invalidReasons[lap.invalidReason];
  return (
    <Dial label={joinFacts(label, reason)}>
      <BigFigure
        text={lap ? formatLapTime(lap.timeMs) : common.none}
        characters={8}
        color={lap && !reason ? color : 'inkSoft'}
      />
    </Dial>
  );
}

interface LapDialsProps {
  live: LiveRecording;
  /** The running lap time. It comes ready made, so that its ticks render nothing else. */
  clock: ReactNode;
  isLandscape: boolean;
}

export function LapDials({ live, clock, isLandscape }: LapDialsProps): ReactElement {
  const { common, recording } = useStrings();
  const Pair = isLandscape ? Row : Column;
  return (
    <Column grows>
      <Pair align="stretch" style={styles.thisLap}>
        <Dial label={recording.currentLap}>{clock}</Dial>
        <DeltaDial deltaMs={live.deltaMs} />
      </Pair>
      <Pair align="stretch" style={styles.pastLaps}>
        <LapDial label={recording.lastLap} lap={live.lastLap} color="ink" />
        <LapDial label={common.bestLap} lap={live.bestLap} color="brandInk" />
      </Pair>
    </Column>
  );
}

/** What is shown in place of the dials while times are hidden. */
export function LapCountDial({ lapNumber }: { lapNumber: number }): ReactElement {
  const { common, recording } = useStrings();
  return (
    <Dial label={recording.timesHidden}>
      <BigFigure text={lapNumber === 0 ? common.none : String(lapNumber)} characters={2} />
    </Dial>
  );
}

const styles = StyleSheet.create({
  thisLap: { flex: 3 },
  pastLaps: { flex: 2 },
});
