import { expect, it } from 'vitest';
import { lapTimesOf, readLapSheet } from './readLapSheet';

const kindsOf = (sheet) => readLapSheet(sheet).map((line) => line.kind);

it.each([
  '1:58.432',
  '12 1:58.432',
  '12\t118.432',
  '12;118,432',
  '12,1:58.432',
  '12,118.432',
  '12. 1:58.432',
  '12) 1:58.432',
  'Lap 12: 1:58.432',
  '#12 1:58.432*',
  '12  1:58.432  +0.512',
  '1:58.432,',
])('finds the time in "%s"', (line) => {
  expect(lapTimesOf(readLapSheet(line))).toEqual([118_432]);
});

it('skips a heading', () => {
  expect(kindsOf('Session 2, 10:30\nLap\tLap Tm\n1\t1:58.432')).toEqual([
    'heading',
    'heading',
    'lap',
  ]);
});

it('numbers lines as they were typed, empty ones included', () => {
  const [, unread] = readLapSheet('1:58.432\r\n\r\n1:5x.100');

  expect(unread).toEqual({ kind: 'noTime', lineNumber: 3, text: '1:5x.100' });
});

it('takes no lap from a summary line', () => {
  expect(kindsOf('1:58.432\nBest 1:58.432')).toEqual(['lap', 'noTime']);
});

it('does not guess between a lap time and a running total', () => {
  expect(kindsOf('3 58.432 2:55.123')).toEqual(['severalTimes']);
});
