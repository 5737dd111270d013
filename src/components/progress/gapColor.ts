import type { ColorName } from '../../theme';

export function gapColor(gapMs: number): ColorName {
  if (gapMs === 0) return 'ink';
  return gapMs < 0 ? 'faster' : 'slower';
}
