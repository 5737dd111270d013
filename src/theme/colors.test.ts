import { describe, expect, it } from 'vitest';
import { palettes } from './colors';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const share = parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first, second) {
  const [darker, lighter] = [luminance(first), luminance(second)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each(Object.entries(palettes))('the %s theme', (_, colors) => {
  it.each(['ink', 'inkSoft', 'brandInk', 'faster', 'slower', 'caution'])(
    'gives %s text 4.5:1 on the canvas and on cards',
    (ink) => {
      expect(contrast(colors[ink], colors.canvas)).toBeGreaterThanOrEqual(4.5);
      expect(contrast(colors[ink], colors.panel)).toBeGreaterThanOrEqual(4.5);
    },
  );
});
