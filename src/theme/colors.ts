const dark = {
  canvas: '#0a0b14',
  panel: '#111320',
  raised: '#1a1d2e',
  hairline: '#262a45',
  ink: '#e2e8f0',
  inkSoft: '#94a3b8',
  /** For fills, under `onBrand` text. */
  brand: '#4f46e5',
  /** For text, lines and best laps. */
  brandInk: '#818cf8',
  onBrand: '#ffffff',
  faster: '#10b981',
  slower: '#f87171',
  caution: '#fbbf24',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export type Palette = typeof dark;
export type ColorName = keyof Palette;

const light: Palette = {
  canvas: '#f8f8fd',
  panel: '#ffffff',
  raised: '#f0f0f8',
  hairline: '#e5e7eb',
  ink: '#1a1b2e',
  inkSoft: '#4b5563',
  brand: '#4f46e5',
  brandInk: '#4f46e5',
  onBrand: '#ffffff',
  faster: '#047857',
  slower: '#b91c1c',
  caution: '#b45309',
  scrim: 'rgba(10, 11, 20, 0.4)',
};

export const palettes = { dark, light };
export type ColorScheme = keyof typeof palettes;
