import { expect, it } from 'vitest';
import { readMinuteOfDay, readSheetDate } from './sheetDate';

it.each([
  '2024-05-03',
  '2024/5/3',
  '2024. 05. 03.',
  '20240503',
  '2024-05-03T23:30:00-07:00',
  '2024-05-03 2:30 PM',
  '3 May 2024',
  '3-May-24',
  '03MAY2024',
  'Friday, May 3rd, 2024',
  'May 3, 24',
  '3. Mai 2024',
  'martes, 3 de mayo de 2024',
  '45415',
  '45415,75',
  '2024年5月3日',
  '２０２４／５／３',
  '令和6年5月3日',
  'R6.5.3',
])('reads %s as 3 May 2024', (text) => {
  expect(readSheetDate(text, false)).toMatchObject({
    dayFirst: '2024-05-03',
    monthFirst: '2024-05-03',
  });
});

it('reads 03/05/24 both ways', () => {
  expect(readSheetDate('03/05/24', false)).toMatchObject({
    dayFirst: '2024-05-03',
    monthFirst: '2024-03-05',
  });
});

it('puts a short year first in a Japanese sheet', () => {
  expect(readSheetDate('24/5/3', true)?.dayFirst).toBe('2024-05-03');
});

it('takes the year 98 for 1998', () => {
  expect(readSheetDate('23/5/98', false)?.dayFirst).toBe('1998-05-23');
});

it.each(['', 'TBC', '2024', '3 May', 'May 2024', '13-14 May', '3/5', '31/02/2024', '13/13/2024'])(
  'refuses "%s"',
  (text) => {
    expect(readSheetDate(text, false)).toBeNull();
  },
);

it.each([
  ['2024-05-03 14:30:59', 14 * 60 + 30],
  ['2:30 PM', 14 * 60 + 30],
  ['12:05 p.m.', 12 * 60 + 5],
  ['2024-05-03 00:00', null],
  ['2024-05-03', null],
])('reads the time of day in %s', (text, minuteOfDay) => {
  expect(readMinuteOfDay(text)).toBe(minuteOfDay);
});
