import type { ColorName } from '../../theme';

/** A compared lap has a letter and a dash pattern as well as a colour. */
interface LapLook {
  letter: string;
  color: ColorName;
  dashes?: number[];
}

const LOOKS: readonly LapLook[] = [
  { letter: 'A', color: 'brandInk' },
  { letter: 'B', color: 'caution', dashes: [7, 2] },
  { letter: 'C', color: 'ink', dashes: [2, 2] },
  { letter: 'D', color: 'faster', dashes: [7, 2, 2, 2] },
];

export function lookOf(lapIndex: number): LapLook {
  return LOOKS[lapIndex]!;
}
