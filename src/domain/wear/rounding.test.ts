import { expect, it } from 'vitest';
import { roundLeft, roundRate } from './rounding';

it('never rounds 0.99 h up to the hour at which the warning ends', () => {
  expect(roundLeft(0.99)).toBe(0.9);
});

it('loses no tenth to float error', () => {
  expect(roundLeft(0.7 + 0.1)).toBe(0.8);
});

it('rounds a rate up', () => {
  expect(roundRate(1.111)).toBe(1.12);
});

it('adds no hundredth to a rate for float error', () => {
  expect(roundRate(0.1 + 0.2)).toBe(0.3);
});

it('keeps the thousandths of a slow rate', () => {
  expect(roundRate(0.0121)).toBe(0.013);
});
