import { secondsInDay } from 'date-fns/constants';
import { CONDITIONS, type Conditions } from '../rows';
import { parseDecimal } from '../text/parseDecimal';
import { parseLapTime } from '../text/parseLapTime';
import { plainText } from './plainText';

const LONGEST_TIME_CELL = 40;
// Time cells that have lost their format. With fewer digits the milliseconds would be a guess.
const SHARE_OF_DAY = /^0[.,]\d{8,}$/;
const SCIENTIFIC = /^\d[.,]\d{5,}e[+-]\d\d?$/i;
const WHOLE_NUMBER = /^(\d{1,9}|\d{1,3}([.,'\s]\d{3}){1,2})$/;

const YES =
  /^(yes|y|true|1|valid|ok|ja|j|wahr|waar|oui|vrai|si|sim|vero|verdadero|はい|有効|[○〇✓✔])$/;
const NO =
  /^(no|n|false|0|invalid|nein|nee|nej|falsch|onwaar|non|faux|nao|falso|いいえ|無効|[×✗])$/;

const WEATHER: Record<Conditions, RegExp> = {
  dry: /^(dry|sunny|trocken|sec|seco|asciutto|droog|torrt?|ドライ|晴れ?)$/i,
  damp: /^(damp|feucht|humide|húmedo|umido|vochtig|ダンプ|ハーフウェット|セミウェット)$/i,
  wet: /^(wet|rainy?|nass|regen|mouillé|pluie|mojado|lluvia|bagnato|molhado|nat|ウェット|雨)$/i,
};

export function readLapTimeMs(cell: string): number | null {
  if (cell.length > LONGEST_TIME_CELL) return null;
  // People type an apostrophe first to stop a spreadsheet from reformatting the time.
  const text = cell.replace(/^'/, '');
  if (!SHARE_OF_DAY.test(text) && !SCIENTIFIC.test(text)) return parseLapTime(text);
  const value = Number(text.replace(',', '.'));
  return parseLapTime((value < 1 ? value * secondsInDay : value).toFixed(3));
}

export function readMilliseconds(cell: string): number | null {
  const timeMs = WHOLE_NUMBER.test(cell) ? Number(cell.replace(/\D/g, '')) : 0;
  return timeMs > 0 ? timeMs : null;
}

/** `1`, `01` and `1.0` are one session. */
export function readSessionLabel(cell: string): string {
  const number = parseDecimal(cell);
  return Number.isInteger(number) ? String(number) : cell;
}

export function readYesOrNo(cell: string): boolean | null {
  const word = plainText(cell);
  if (YES.test(word)) return true;
  return NO.test(word) ? false : null;
}

export function readConditions(cell: string): Conditions | null {
  return CONDITIONS.find((conditions) => WEATHER[conditions].test(cell)) ?? null;
}
