import { isExists } from 'date-fns/isExists';
import { utcDateOf } from '../calendar';
import { plainText } from './plainText';
import type { DateOrder, SheetDate } from './sheet';

/** How each month's name starts in the languages of western Europe. */
const MONTHS = [
  /^(jan|ene|gen)/,
  /^(feb|fev)/,
  /^(mar|mrz|mrt|maa)/,
  /^(apr|avr|abr)/,
  /^(may|mai|mag|mei|maj)/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|aou|ago)/,
  /^(sep|set)/,
  /^(oct|okt|ott|out)/,
  /^nov/,
  /^(dec|dez|dic)/,
];
const [FIRST_YEAR, LAST_YEAR] = [1960, 2099];
const REIWA_YEAR_ZERO = 2018;
const TIME_OF_DAY = /(\d\d?):(\d\d)[\d:.,]*\s*(?:([ap])\.? ?m)?.*/i;

function isoDate(yearText: string, month: number, day: number): string | null {
  const century = Number(yearText) < FIRST_YEAR % 100 ? '20' : '19';
  const year = Number(yearText.length === 2 ? century + yearText : yearText);
  if (year < FIRST_YEAR || year > LAST_YEAR || !isExists(year, month - 1, day)) return null;
  return utcDateOf(Date.UTC(year, month - 1, day));
}

/** Spreadsheets count days from 30 December 1899. */
function fromSerial(days: number): string | null {
  const date = new Date(Date.UTC(1899, 11, 30 + days));
  return isoDate(String(date.getUTCFullYear()), date.getUTCMonth() + 1, date.getUTCDate());
}

/** The last, because Tuesday is `mardi` in French and `martes` in Spanish. */
function namedMonth(text: string): number | undefined {
  const words = text.match(/[a-z]{3,}/g) ?? [];
  return words.map((word) => MONTHS.findIndex((month) => month.test(word)) + 1).findLast(Boolean);
}

function withNamedMonth(text: string, month: number): string | null {
  const [first, second, ...more] = text.match(/\d+/g) ?? [];
  const isRangeOfDays = /\d ?[-–/&] ?\d/.test(text);
  if (!first || !second || more.length > 0 || isRangeOfDays) return null;
  if (first.length === 4) return isoDate(first, month, Number(second));
  return isoDate(second, month, Number(first));
}

type Readings = Record<DateOrder, string | null>;

function eitherWay(date: string | null): Readings {
  return { dayFirst: date, monthFirst: date };
}

function readingsOf(text: string, isYearFirst: boolean): Readings {
  const month = namedMonth(text);
  if (month) return eitherWay(withNamedMonth(text, month));
  if (/^\d{5}([.,]\d+)?$/.test(text)) return eitherWay(fromSerial(parseInt(text, 10)));

  const spaced = text.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3');
  const [first, second, third, ...more] = spaced.match(/\d+/g) ?? [];
  if (!first || !second || !third || more.length > 0) return eitherWay(null);
  if (first.length === 4 || text.includes('年') || (isYearFirst && third.length < 4)) {
    return eitherWay(isoDate(first, Number(second), Number(third)));
  }
  return {
    dayFirst: isoDate(third, Number(second), Number(first)),
    monthFirst: isoDate(third, Number(first), Number(second)),
  };
}

/** `isYearFirst` is for a Japanese sheet, where 24/5/3 is 3 May 2024. */
export function readSheetDate(text: string, isYearFirst: boolean): SheetDate | null {
  const day = plainText(text)
    .replace(TIME_OF_DAY, '')
    .replace(/^(?:令和|r) ?(\d\d?)/, (_, year: string) => String(REIWA_YEAR_ZERO + Number(year)))
    .trim();
  const { dayFirst, monthFirst } = readingsOf(day, isYearFirst);
  if (dayFirst && monthFirst) return { text, dayFirst, monthFirst, proves: null };
  if (dayFirst) return { text, dayFirst, monthFirst: dayFirst, proves: 'dayFirst' };
  if (monthFirst) return { text, dayFirst: monthFirst, monthFirst, proves: 'monthFirst' };
  return null;
}

export function readMinuteOfDay(text: string): number | null {
  const [, hours, minutes, halfOfDay] = TIME_OF_DAY.exec(text) ?? [];
  const afternoonHours = halfOfDay?.toLowerCase() === 'p' ? 12 : 0;
  const hour = halfOfDay ? (Number(hours) % 12) + afternoonHours : Number(hours);
  const minuteOfDay = hour * 60 + Number(minutes);
  // Spreadsheets write midnight for a date that has no time.
  return minuteOfDay > 0 && minuteOfDay < 24 * 60 ? minuteOfDay : null;
}

export function isAmbiguous(date: SheetDate): boolean {
  return date.dayFirst !== date.monthFirst;
}

/** The order of day and month in a sheet, or null if nothing in it tells. */
export function dateOrderOf(dates: readonly SheetDate[], separator: string): DateOrder | null {
  const ambiguous = dates.filter(isAmbiguous);
  if (ambiguous.length === 0) return 'dayFirst';
  const [proven, alsoProven] = new Set(dates.map((date) => date.proves).filter(Boolean));
  if (proven) return alsoProven ? null : proven;
  // No country that saves with semicolons and writes 03.05.2024 puts the month first.
  const isContinental = separator === ';' && ambiguous.every(({ text }) => /^\d+\./.test(text));
  return isContinental ? 'dayFirst' : null;
}
