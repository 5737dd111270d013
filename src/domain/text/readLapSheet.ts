import { parseLapTime } from './parseLapTime';

type Reading = { kind: 'lap'; timeMs: number } | { kind: 'heading' | 'noTime' | 'severalTimes' };

export type SheetLine = Reading & { lineNumber: number; text: string };

/** `3`, `3.`, `3)`, `#3`, `Lap 3:` or `3,`, when something follows it. */
const LAP_NUMBER = /^(?:(?:lap|l|ラップ)\s*)?#?\d{1,4}(?:[.):]?[\s;|]+|,\s*)(?=\S)/i;
const STARTS_LIKE_A_LAP = /^(?:(?:lap|l|ラップ)\s*)?#?\d/i;

function readLine(text: string): Reading {
  const wholeLineMs = parseLapTime(text);
  if (wholeLineMs !== null) return { kind: 'lap', timeMs: wholeLineMs };
  // "Best 1:58.432" and the like repeat or sum up the laps.
  if (!STARTS_LIKE_A_LAP.test(text)) return { kind: 'noTime' };

  const cells = text.replace(LAP_NUMBER, '').split(/,?[\s;|*]+|,$/);
  const [timeMs, ...others] = cells.flatMap((cell) => parseLapTime(cell) ?? []);
  if (timeMs === undefined) return { kind: 'noTime' };
  return others.length > 0 ? { kind: 'severalTimes' } : { kind: 'lap', timeMs };
}

/** What each line of a typed or pasted column of lap times holds. Empty lines are left out. */
export function readLapSheet(sheet: string): SheetLine[] {
  let hasReachedLaps = false;
  return sheet.split(/\r\n?|\n/).flatMap((typed, index) => {
    const text = typed.normalize('NFKC').trim();
    if (!text) return [];
    hasReachedLaps ||= STARTS_LIKE_A_LAP.test(text);
    const reading: Reading = hasReachedLaps ? readLine(text) : { kind: 'heading' };
    return { ...reading, lineNumber: index + 1, text };
  });
}

export function lapTimesOf(lines: readonly SheetLine[]): number[] {
  return lines.flatMap((line) => (line.kind === 'lap' ? line.timeMs : []));
}
