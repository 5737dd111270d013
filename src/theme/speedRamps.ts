import type { ColorScheme } from './colors';

/** Slowest first. Each colour is lighter than the last, so the order holds without seeing hue. */
// prettier-ignore
export const speedRamps: Record<ColorScheme, readonly string[]> = {
  dark: ['#6d4aff', '#9345ee', '#b845d3', '#d850ae', '#ee6588', '#fa8263', '#fda443', '#fbc92f', '#f0f03c'],
  light: ['#0d0887', '#41049d', '#6a00a8', '#8f0da4', '#b12a90', '#cc4778', '#e16462', '#f2844b', '#fca636'],
};
