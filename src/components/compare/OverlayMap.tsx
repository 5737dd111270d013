import { useMemo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { lookOf } from '../charts/lapLooks';
import { LapMap, type LapViewProps } from '../laps/LapMap';

const SHARE_OF_SCREEN = 0.2;

/** Every compared lap's line, each in its own colour. */
export function OverlayMap(view: LapViewProps): ReactElement {
  const { colors } = useTheme();
  const { laps } = view.analysis;
  const height = Math.round(useWindowDimensions().height * SHARE_OF_SCREEN);
  const paths = useMemo(
    () => laps.map((lap, index) => ({ ...lap, color: colors[lookOf(index).color] })),
    [laps, colors],
  );
  return <LapMap {...view} paths={paths} height={height} />;
}
