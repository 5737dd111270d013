import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Line } from 'react-native-svg';
import { useTheme } from '../../contexts/ThemeContext';
import { centreOf, type TimingLine } from '../../domain/laps/timingLine';
import { toScreen, type ScreenPoint, type Viewport } from './viewport';

const CHEQUER = 4;
/** True to scale, the line would vanish on a long circuit. */
const LEAST_LENGTH = 6 * CHEQUER;

function Chequers({ from, to }: { from: ScreenPoint; to: ScreenPoint }): ReactElement {
  const { colors } = useTheme();
  const half = Math.max(LEAST_LENGTH, Math.hypot(to.x - from.x, to.y - from.y)) / 2;
  const degrees = (Math.atan2(to.y - from.y, to.x - from.x) * 180) / Math.PI;
  return (
    <G transform={`rotate(${degrees})`}>
      <Line x1={-half} x2={half} stroke={colors.panel} strokeWidth={2 * CHEQUER} />
      <G stroke={colors.ink} strokeWidth={CHEQUER} strokeDasharray={[CHEQUER, CHEQUER]}>
        <Line x1={-half} x2={half} y1={-CHEQUER / 2} y2={-CHEQUER / 2} />
        <Line x1={CHEQUER - half} x2={half} y1={CHEQUER / 2} y2={CHEQUER / 2} />
      </G>
    </G>
  );
}

interface StartFinishProps {
  viewport: Viewport;
  line: TimingLine;
}

/** A chequered bar, or a dot for a line that is only a centre. */
export function StartFinish({ viewport, line }: StartFinishProps): ReactElement {
  const { colors } = useTheme();
  const { x, y } = toScreen(viewport, centreOf(line));
  return (
    <Svg width={viewport.width} height={viewport.height} style={StyleSheet.absoluteFill}>
      <G transform={`translate(${x} ${y})`}>
        {line.kind === 'ends' ? (
          <Chequers from={toScreen(viewport, line.ends[0])} to={toScreen(viewport, line.ends[1])} />
        ) : (
          <Circle r={2 * CHEQUER} fill={colors.ink} stroke={colors.panel} strokeWidth={2} />
        )}
      </G>
    </Svg>
  );
}
