import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCursor } from '../../components/charts/cursor';
import { LapStepper } from '../../components/laps/LapStepper';
import { LapTelemetry } from '../../components/laps/LapTelemetry';
import { Column, Loaded } from '../../components/ui';
import { MissingVideo } from '../../components/video/MissingVideo';
import type { LoggedLap } from '../../domain/analysis/loggedLap';
import type { SessionLaps } from '../../hooks/session/useSessionLaps';
import type { SessionVideo } from '../../hooks/session/useSessionVideo';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useUnits } from '../../hooks/useUnits';
import { Relinking } from './Relinking';

/** The screen's header, and the row that names the lap. */
const HEADINGS_HEIGHT = 132;

interface ChosenLapProps {
  tracedLaps: readonly LoggedLap[];
  laps: SessionLaps;
  video: SessionVideo;
}

/** One screenful about the chosen lap. */
export function ChosenLap({ tracedLaps, laps, video }: ChosenLapProps): ReactElement | null {
  const view = { cursor: useCursor(), units: useUnits().units, isOnline: useIsOnline() };
  const insets = useSafeAreaInsets();
  const height = useWindowDimensions().height - insets.top - insets.bottom - HEADINGS_HEIGHT;
  if (!laps.chosenLap) return null;

  return (
    <View>
      <LapStepper
        laps={tracedLaps}
        lap={laps.chosenLap}
        onChoose={laps.choose}
        onCompare={laps.compareInSession}
      />
      <Column style={{ minHeight: height }}>
        {video.missingNames.length > 0 && (
          <Relinking sessionId={laps.chosenLap.sessionId}>
            {(relink) => (
              <MissingVideo names={video.missingNames} onRelink={relink} onRemove={video.remove} />
            )}
          </Relinking>
        )}
        <Loaded query={laps.analysis}>
          {(analysis) => (
            <LapTelemetry {...view} analysis={analysis} footage={video.playable} height={height} />
          )}
        </Loaded>
      </Column>
    </View>
  );
}
