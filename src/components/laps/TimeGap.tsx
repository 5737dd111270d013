import type { ReactElement } from 'react';
import { formatGap } from '../../domain/laps/lapTime';
import type { ColorName } from '../../theme';
import { Text } from '../ui';

export function gapColor(gapMs: number): ColorName {
  if (gapMs === 0) return 'ink';
  return gapMs < 0 ? 'faster' : 'slower';
}

/** A difference in time, with its sign and its colour. */
export function TimeGap({ gapMs }: { gapMs: number }): ReactElement {
  return (
    <Text variant="figureSmall" color={gapColor(gapMs)}>
      {formatGap(gapMs)}
    </Text>
  );
}
