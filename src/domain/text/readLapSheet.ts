import { parseLapTime } from './parseLapTime';

type Reading = { kind: 'lap'; timeMs: number } | { kind: 'heading' | 'noTime' | 'severalTimes' };

export type SheetLine = Reading & { lineNumber: number; text: string };

/** `3`, `3.`, `3)`, `#3`, `Lap 3:` or `3,`, when something follows it. */
const LAP_NUMBER = /^(?:(?:lap|l|ラップ)\s*)?#?\d{1,4}(?:[.):]?[\s;|]+|,\s*)(?=\S)/i;
const STARTS_LIKE_A_LAP = /^(?:(?:lap|l|ラップ)\s*)?#?\d/i;
const WHOLE_NUMBER = /^\d+$/;
const SECONDS_AND_FRACTION = /^\d+[.,"]\d/;
const MINUTES_AND_FRACTION = /[:'’′m分]\d\d[.,"”秒]\d/;

function readLine(text: string, isAlone: boolean): Reading {
  // The number of a lap that has no time must not become a 12-second best.
  if (!isAlone && WHOLE_NUMBER.test(text)) return { kind: 'noTime' };
  const afterLapNumber = text.replace(LAP_NUMBER, '');
  const wholeLineMs = parseLapTime(text) ?? parseLapTime(afterLapNumber);
  if (wholeLineMs !== null) return { kind: 'lap', timeMs: wholeLineMs };
  // "Best 1:58.432" and the like repeat or sum up the laps.
  if (!STARTS_LIKE_A_LAP.test(text)) return { kind: 'noTime' };
  return readCells(afterLapNumber.split(/,?[\s;|*]+|,$/));
}

/** Among other cells, `10:30` is a time of day, and a late `132.5` is a speed or a sector. */
function readCells(cells: string[]): Reading {
  const [time, ...others] = cells.filter((cell) => parseLapTime(cell) !== null);
  if (others.length > 0) return { kind: 'severalTimes' };
  if (time === undefined) return { kind: 'noTime' };
  const isLapTime =
    MINUTES_AND_FRACTION.test(time) || (time === cells[0] && SECONDS_AND_FRACTION.test(time));
  return isLapTime ? { kind: 'lap', timeMs: parseLapTime(time)! } : { kind: 'noTime' };
}

/** What each line of a typed or pasted column of lap times holds. Empty lines are left out. */
export function readLapSheet(sheet: string): SheetLine[] {
  const isOneLine = !/[\r\n]/.test(sheet.trim());
  let hasReachedLaps = false;
  return sheet.split(/\r\n?|\n/).flatMap((typed, index) => {
    const text = typed.normalize('NFKC').trim();
    if (!text) return [];
    hasReachedLaps ||= STARTS_LIKE_A_LAP.test(text);
    const reading: Reading = hasReachedLaps ? readLine(text, isOneLine) : { kind: 'heading' };
    return { ...reading, lineNumber: index + 1, text };
  });
}

export function lapTimesOf(lines: readonly SheetLine[]): number[] {
  return lines.flatMap((line) => (line.kind === 'lap' ? line.timeMs : []));
}
