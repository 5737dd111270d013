import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../contexts/LanguageContext';
import { useTheme } from '../../contexts/ThemeContext';
import { formatGap } from '../../domain/laps/lapTime';
import { space, type ColorName } from '../../theme';
import { BigFigure } from './BigFigure';
import { Dial } from './Dial';

const FULL_BAR_MS = 2000;
/** A smaller delta is within GPS noise, and would flash between green and red. */
const LEVEL_MS = 50;
/** A car this far behind is in the pits or cooling down, and has no use for a delta. */
const ABANDONED_LAP_MS = 60_000;

function fillOf(deltaMs: number): ColorName | undefined {
  if (Math.abs(deltaMs) < LEVEL_MS) return undefined;
  return deltaMs < 0 ? 'faster' : 'slower';
}

/** Grows from the middle: to the right for time gained, to the left for time lost. */
function DeltaBar({ deltaMs, color }: { deltaMs: number; color: ColorName }): ReactElement {
  const ink = { backgroundColor: useTheme().colors[color] };
  const percent = 50 * Math.min(1, Math.abs(deltaMs) / FULL_BAR_MS);
  const leftPercent = deltaMs < 0 ? 50 : 50 - percent;
  return (
    <View style={styles.bar}>
      <View style={[styles.part, styles.track, ink]} />
      <View style={[styles.part, ink, { left: `${leftPercent}%`, width: `${percent}%` }]} />
      <View style={[styles.middle, ink]} />
    </View>
  );
}

export function DeltaDial({ deltaMs }: { deltaMs: number | null }): ReactElement {
  const { common, recording } = useStrings();
  const isShown = deltaMs !== null && deltaMs < ABANDONED_LAP_MS;
  const fill = isShown ? fillOf(deltaMs) : undefined;
  const color = fill ? 'canvas' : 'ink';
  return (
    <Dial label={recording.delta} fill={fill}>
      {isShown ? (
        <BigFigure text={formatGap(deltaMs, 2)} characters={5} color={color} />
      ) : (
        <BigFigure text={common.none} characters={5} color="inkSoft" />
      )}
      <DeltaBar deltaMs={isShown ? deltaMs : 0} color={color} />
    </Dial>
  );
}

const styles = StyleSheet.create({
  bar: { height: space.wide, marginHorizontal: space.tight, alignItems: 'center' },
  part: { position: 'absolute', top: space.hair, bottom: space.hair },
  track: { width: '100%', opacity: 0.2 },
  middle: { width: 2, height: '100%' },
});
