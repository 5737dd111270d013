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
  '12 1m 58.432s',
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

it.each([
  '12',
  'Lap 12',
  '12\tPIT\t45.2',
  '12\t10:31:00\tOUT',
  '13.05.2024',
  '2024-05-13 10:30',
  '911 GT3 992',
])('takes no lap from "%s" in a column of laps', (line) => {
  expect(kindsOf(`1:58.432\n${line}`)).toEqual(['lap', 'noTime']);
});

it('takes a whole number as seconds when nothing else was typed', () => {
  expect(lapTimesOf(readLapSheet('118'))).toEqual([118_000]);
});
